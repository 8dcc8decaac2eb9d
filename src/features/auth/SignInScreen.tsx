import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { StateView } from '@/components/StateView';
import { TextButton } from '@/components/TextButton';
import { useSelectedServer } from '@/features/servers/serverSelection';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { signInSchema } from './authSchemas';
import { AuthScreenLayout } from './AuthScreenLayout';
import { CurrentPasswordField, EmailField } from './credentialFields';
import { HostedLoginButton } from './HostedLoginButton';
import { getNextFieldProps } from './inputProps';
import { useAuthActions } from './useAuthActions';

export function SignInScreen(): ReactNode {
  const { info } = useSelectedServer();
  return info.authMode === 'oidc' ? <HostedSignInScreen /> : <PasswordSignInScreen />;
}

function HostedSignInScreen(): ReactNode {
  const { t } = useTranslation();
  const providerName = useSelectedServer().info.hostedLoginName;
  return (
    <AuthScreenLayout
      title={t('auth.signIn')}
      submitButton={<HostedLoginButton variant="primary" />}
    >
      <StateView
        icon={IdentificationBadgeIcon}
        title={t('auth.hostedLoginTitle', { providerName })}
        description={t('auth.hostedLoginDescription')}
      />
    </AuthScreenLayout>
  );
}

function PasswordSignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useAuthActions();
  const form = useForm({
    resolver: valibotResolver(signInSchema),
    mode: 'onTouched',
    defaultValues: { email: '', password: '' },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(form, signIn);

  return (
    <AuthScreenLayout
      title={t('auth.signInTitle')}
      submitButton={
        <>
          <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submit} />
          <HostedLoginButton variant="soft" />
        </>
      }
      alternative={{
        prompt: t('auth.signUpPrompt'),
        label: t('auth.signUpLink'),
        onPress: () => router.push('/sign-up'),
      }}
    >
      <EmailField
        control={form.control}
        name="email"
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submit}
      />
      <InlineError message={formError} />
      <View style={styles.forgotPassword}>
        <TextButton
          label={t('auth.forgotPassword')}
          variant="footnote"
          onPress={() =>
            router.push({
              pathname: '/forgot-password',
              params: { email: form.getValues('email') },
            })
          }
        />
      </View>
    </AuthScreenLayout>
  );
}

const styles = StyleSheet.create({ forgotPassword: { alignItems: 'flex-start' } });
