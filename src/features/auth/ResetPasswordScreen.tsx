import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import { showErrorToast, showToast } from '@/components/toast';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { mailedCodeSchema, newPasswordSchema } from './authSchemas';
import { AuthScreenLayout } from './AuthScreenLayout';
import { NewPasswordField } from './credentialFields';
import { getNextFieldProps, MAILED_CODE_INPUT_PROPS } from './inputProps';
import { useAuthActions } from './useAuthActions';

const resetSchema = v.object({ code: mailedCodeSchema, newPassword: newPasswordSchema });

export function ResetPasswordScreen({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { requestResetCode, resetPassword } = useAuthActions();
  const form = useForm({
    resolver: valibotResolver(resetSchema),
    mode: 'onTouched',
    defaultValues: { code: '', newPassword: '' },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(
    form,
    (values) => resetPassword({ email, ...values }),
    { invalid_mailed_code: 'code' },
  );

  function resendCode(): void {
    requestResetCode(email).then(() => showToast('success', t('auth.codeResent')), showErrorToast);
  }

  return (
    <AuthScreenLayout
      title={t('auth.checkEmailTitle')}
      description={t('auth.resetCodeSent', { email })}
      submitButton={
        <Button label={t('auth.setPassword')} isLoading={isSubmitting} onPress={submit} />
      }
      alternative={{
        prompt: t('auth.resendPrompt'),
        label: t('auth.resendCode'),
        onPress: resendCode,
      }}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.mailedCode')}
        {...MAILED_CODE_INPUT_PROPS}
        {...getNextFieldProps(() => form.setFocus('newPassword'))}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submit} />
      <InlineError message={formError} />
    </AuthScreenLayout>
  );
}
