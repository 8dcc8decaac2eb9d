import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';

type NewPasswordFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  onSubmitEditing: () => void;
};

export function NewPasswordField<Values extends FieldValues>(
  props: NewPasswordFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      hint={t('auth.passwordHint')}
      isPassword
      autoComplete="new-password"
      returnKeyType="go"
      {...props}
    />
  );
}
