import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Icon } from '@/components/Icon';
import { InlineError } from '@/components/InlineError';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { signUpSchema, usernameSchema } from './authSchemas';
import { AuthScreenLayout } from './AuthScreenLayout';
import { EMAIL_INPUT_PROPS, getNextFieldProps, USERNAME_INPUT_PROPS } from './inputProps';
import { useAuthActions } from './useAuthActions';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const { signUp } = useAuthActions();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    mode: 'onTouched',
    defaultValues: { displayName: '', username: '', email: '', password: '' },
  });
  const { control } = form;
  const { submit, isSubmitting, formError } = useFormSubmit(form, signUp, {
    username_taken: 'username',
    email_taken: 'email',
  });
  const username = useWatch({ control, name: 'username' });
  const { errors } = useFormState({ control });
  const isUsernameValid = usernameSchema.safeParse(username).success && !errors.username;

  return (
    <AuthScreenLayout
      title={t('auth.signUpTitle')}
      submitButton={<Button label={t('auth.signUp')} isLoading={isSubmitting} onPress={submit} />}
      alternative={{
        prompt: t('auth.signInPrompt'),
        label: t('auth.signIn'),
        onPress: () => router.dismissTo('/sign-in'),
      }}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        {...getNextFieldProps(() => form.setFocus('username'))}
      />
      <FormTextField
        control={control}
        name="username"
        label={t('auth.username')}
        hint={t('auth.usernameHint')}
        trailing={
          isUsernameValid && <Icon icon={CheckCircleIcon} color="successText" weight="fill" />
        }
        {...USERNAME_INPUT_PROPS}
        {...getNextFieldProps(() => form.setFocus('email'))}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        isPassword
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <InlineError message={formError} />
    </AuthScreenLayout>
  );
}
