import type * as phone from './textBox';

export const selectAll: typeof phone.selectAll = box => {
  if (box instanceof HTMLInputElement) box.select();
};

// React drops an input event after which the text is the same.
export const onRetyped: typeof phone.onRetyped = (box, text, hear) => {
  if (!(box instanceof HTMLInputElement)) return undefined;
  const listener = () => box.value === text && hear();
  box.addEventListener('input', listener);
  return () => box.removeEventListener('input', listener);
};
