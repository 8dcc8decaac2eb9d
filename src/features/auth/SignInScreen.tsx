import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { InlineError } from '@/components/InlineError';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { signInSchema } from './authSchemas';
import { AuthScreenLayout } from './AuthScreenLayout';
import { EMAIL_INPUT_PROPS, getNextFieldProps } from './inputProps';
import { useAuthActions } from './useAuthActions';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useAuthActions();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    mode: 'onTouched',
    defaultValues: { email: '', password: '' },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(form, signIn);

  return (
    <AuthScreenLayout
      title={t('auth.signInTitle')}
      submitButton={<Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submit} />}
      alternative={{
        prompt: t('auth.signUpPrompt'),
        label: t('auth.signUpLink'),
        onPress: () => router.push('/sign-up'),
      }}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <InlineError message={formError} />
    </AuthScreenLayout>
  );
}
