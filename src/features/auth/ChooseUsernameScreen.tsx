import { valibotResolver } from '@hookform/resolvers/valibot';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { useSelectedServer } from '@/features/servers/serverSelection';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { newcomerSchema } from './authSchemas';
import { AuthScreenLayout } from './AuthScreenLayout';
import { type HostedSignUp, useHostedSignUpStore } from './hostedSignUpStore';
import { NewcomerFields } from './NewcomerFields';
import { useAuthActions } from './useAuthActions';
import { useInitialInviteCode } from './useInitialInviteCode';

/** Creates the account of someone who has used the hosted login for the first time. */
export function ChooseUsernameScreen(): ReactNode {
  const { server } = useSelectedServer();
  const signUp = useHostedSignUpStore((state) => state.signUp);
  if (signUp?.serverId !== server.id) return <Redirect href="/sign-in" />;
  return <ChooseUsernameForm {...signUp} />;
}

function ChooseUsernameForm({ grant, newcomer }: HostedSignUp): ReactNode {
  const { t } = useTranslation();
  const providerName = useSelectedServer().info.hostedLoginName;
  const { signUpWithHostedLogin } = useAuthActions();
  const inviteCode = useInitialInviteCode(newcomer.registrationMode);
  const form = useForm({
    resolver: valibotResolver(newcomerSchema),
    mode: 'onTouched',
    defaultValues: {
      inviteCode,
      displayName: newcomer.suggestedDisplayName,
      username: newcomer.suggestedUsername,
    },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(
    form,
    (values) => signUpWithHostedLogin({ ...grant, ...values }),
    { invalid_registration_code: 'inviteCode', username_taken: 'username' },
  );

  return (
    <AuthScreenLayout
      title={t('auth.chooseUsernameTitle')}
      description={t('auth.chooseUsernameDescription', { providerName })}
      submitButton={<Button label={t('auth.signUp')} isLoading={isSubmitting} onPress={submit} />}
    >
      <FormProvider {...form}>
        <NewcomerFields
          registrationMode={newcomer.registrationMode}
          returnKeyProps={{ returnKeyType: 'go', onSubmitEditing: submit }}
        />
      </FormProvider>
      <InlineError message={formError} />
    </AuthScreenLayout>
  );
}
