import type { TextInput } from 'react-native';

/** The phone ignores this if something has been typed since. */
export const selectAll = (input: TextInput, length: number): void => input.setSelection(0, length);
