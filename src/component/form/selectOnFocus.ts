import type {TextInputProps} from 'react-native';

/** Props that make a box select its text as it gains focus. */
export const selectOnFocus = (onFocus: () => void): TextInputProps => ({
  selectTextOnFocus: true,
  onFocus,
});
