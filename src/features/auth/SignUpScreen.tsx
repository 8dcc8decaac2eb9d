import { valibotResolver } from '@hookform/resolvers/valibot';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { useSelectedServer } from '@/features/servers/serverSelection';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { signUpSchema } from './authSchemas';
import { AuthScreenLayout } from './AuthScreenLayout';
import { EmailField, NewPasswordField } from './credentialFields';
import { HostedLoginButton } from './HostedLoginButton';
import { getNextFieldProps } from './inputProps';
import { NewcomerFields } from './NewcomerFields';
import { useAuthActions } from './useAuthActions';
import { useInitialInviteCode } from './useInitialInviteCode';

export function SignUpScreen(): ReactNode {
  const { info } = useSelectedServer();
  // Without passwords, an account is created by its first hosted login.
  return info.authMode === 'oidc' ? <Redirect href="/sign-in" /> : <PasswordSignUpScreen />;
}

function PasswordSignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const { signUp } = useAuthActions();
  const { registrationMode } = useSelectedServer().info;
  const inviteCode = useInitialInviteCode(registrationMode);
  const form = useForm({
    resolver: valibotResolver(signUpSchema),
    mode: 'onTouched',
    defaultValues: { inviteCode, displayName: '', username: '', email: '', password: '' },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(form, signUp, {
    invalid_registration_code: 'inviteCode',
    username_taken: 'username',
    email_taken: 'email',
  });

  return (
    <AuthScreenLayout
      title={t('auth.signUpTitle')}
      submitButton={
        <>
          <Button label={t('auth.signUp')} isLoading={isSubmitting} onPress={submit} />
          <HostedLoginButton variant="soft" />
        </>
      }
      alternative={{
        prompt: t('auth.signInPrompt'),
        label: t('auth.signIn'),
        onPress: () => router.dismissTo('/sign-in'),
      }}
    >
      <FormProvider {...form}>
        <NewcomerFields
          registrationMode={registrationMode}
          returnKeyProps={getNextFieldProps(() => form.setFocus('email'))}
        />
      </FormProvider>
      <EmailField
        control={form.control}
        name="email"
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submit}
      />
      <InlineError message={formError} />
    </AuthScreenLayout>
  );
}
