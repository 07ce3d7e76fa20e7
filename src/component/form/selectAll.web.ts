import type {selectAll as onPhones} from './selectAll';

export const selectAll: typeof onPhones = box => {
  if (box instanceof HTMLInputElement) box.select();
};
