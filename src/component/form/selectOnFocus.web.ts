import type {TextInputProps} from 'react-native';

// react-native-web selects on a timer, which can swallow a first character typed straight after
// Next and turn "-1.5" into "1.5". This selects at once.
export const selectOnFocus = (onFocus: () => void): TextInputProps => ({
  onFocus({target}) {
    if (target instanceof HTMLInputElement) target.select();
    onFocus();
  },
});
