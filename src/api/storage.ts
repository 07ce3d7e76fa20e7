import {MMKVLoader} from 'react-native-mmkv-storage';
import type {KeyValueStorage} from '../types/device';

const mmkv = new MMKVLoader().initialize();

export const deviceStorage: KeyValueStorage = {
  get(key) {
    // A missing key is null. Undefined means that the native store did not answer.
    const text = mmkv.getString(key);
    if (text === undefined) throw new Error(`Could not read "${key}"`);
    return text ?? undefined;
  },
  // These answer true even if the write fails, so the store reads each write back instead.
  set: (key, text) => void mmkv.setString(key, text),
  delete: key => void mmkv.removeItem(key),
  keys: async () => (await mmkv.indexer.getKeys()) ?? [],
};
