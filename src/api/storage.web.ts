import type {KeyValueStorage} from '../types/device';

export const deviceStorage: KeyValueStorage = {
  get: key => localStorage.getItem(key) ?? undefined,
  set: (key, text) => localStorage.setItem(key, text),
  delete: key => localStorage.removeItem(key),
  keys: async () => Object.keys(localStorage),
};
