import { Text } from '@/components/Text';
import type { TextFieldProps } from '@/components/TextField';

export const USERNAME_INPUT_PROPS: Partial<TextFieldProps> = {
  leading: <Text color="textMuted">@</Text>,
  autoComplete: 'off',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const MAILED_CODE_INPUT_PROPS: Partial<TextFieldProps> = {
  placeholder: 'XXXX-XXXX',
  autoComplete: 'one-time-code',
  autoCapitalize: 'characters',
  autoCorrect: false,
};

/** Makes the return key move to the next field without closing the keyboard. */
export function getNextFieldProps(focusNextField: () => void): Partial<TextFieldProps> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
