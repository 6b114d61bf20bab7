import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** A `TextInput` that keeps its bottom sheet above the keyboard. Valid only inside a sheet. */
export interface SheetTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}
