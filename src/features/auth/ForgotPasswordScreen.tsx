import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '@/components/Button';
import { InlineError } from '@/components/InlineError';
import { StateView } from '@/components/StateView';
import { useSelectedServer } from '@/features/servers/serverSelection';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { navigateBack } from '@/lib/navigation';

import { emailSchema } from './authSchemas';
import { AuthScreenLayout } from './AuthScreenLayout';
import { EmailField } from './credentialFields';
import { useAuthActions } from './useAuthActions';

const codeRequestSchema = v.object({ email: emailSchema });

type ForgotPasswordScreenProps = { initialEmail: string };

export function ForgotPasswordScreen(props: ForgotPasswordScreenProps): ReactNode {
  const { t } = useTranslation();
  const { server, info } = useSelectedServer();
  if (info.isMailEnabled) return <CodeRequestForm {...props} />;
  return (
    <AuthScreenLayout
      title={t('auth.resetTitle')}
      submitButton={<Button label={t('auth.backToSignIn')} onPress={navigateBack} />}
    >
      <StateView
        icon={LifebuoyIcon}
        title={t('auth.resetUnavailableTitle')}
        description={t('auth.resetUnavailableDescription', { serverName: server.name })}
      />
    </AuthScreenLayout>
  );
}

function CodeRequestForm({ initialEmail }: ForgotPasswordScreenProps): ReactNode {
  const { t } = useTranslation();
  const { requestResetCode } = useAuthActions();
  const form = useForm({
    resolver: valibotResolver(codeRequestSchema),
    mode: 'onTouched',
    defaultValues: { email: initialEmail },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(form, async ({ email }) => {
    await requestResetCode(email);
    router.push({ pathname: '/reset-password', params: { email } });
  });

  return (
    <AuthScreenLayout
      title={t('auth.resetTitle')}
      description={t('auth.resetDescription')}
      submitButton={<Button label={t('auth.sendCode')} isLoading={isSubmitting} onPress={submit} />}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <InlineError message={formError} />
    </AuthScreenLayout>
  );
}
