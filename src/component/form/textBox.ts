// What a phone and a browser do differently in a text box.
import type {TextInput} from 'react-native';

// `selectTextOnFocus` selects again when Android next lays the box out, which eats the first digit
// typed, and iOS ignores it for a tap. A phone drops this command if a key has come first.
export const selectAll = (box: TextInput, text: string): void => box.setSelection(0, text.length);

type Listen = (box: TextInput | null, text: string, hear: () => void) => (() => void) | undefined;

/** Hears a paste that leaves the text as it was. A phone has no such event. */
export const onRetyped: Listen = () => undefined;
