import type { TextInputProps } from 'react-native';

/** For a field whose return key moves to the next field, without closing the keyboard. */
export const NEXT_FIELD_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } satisfies TextInputProps;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
