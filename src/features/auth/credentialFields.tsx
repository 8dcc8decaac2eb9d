import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/FormTextField';

type CredentialFieldProps<Values extends FieldValues> = Omit<
  FormTextFieldProps<Values>,
  'label'
> & {
  label?: string;
};

export function EmailField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      // iOS offers a saved password only for a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('accountSettings.currentPassword')}
      isPassword
      autoComplete="current-password"
      returnKeyType="go"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint')}
      isPassword
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
