import { router } from 'expo-router';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/getErrorMessage';
import { Button } from '@/components/Button';
import type { ButtonVariant } from '@/components/buttonColors';
import { InlineError } from '@/components/InlineError';
import { useSelectedServer } from '@/features/servers/serverSelection';

import { requestHostedLoginGrant } from './hostedLogin';
import { useHostedSignUpStore } from './hostedSignUpStore';
import { useAuthActions } from './useAuthActions';

/** Renders nothing on a server without hosted login. */
export function HostedLoginButton({ variant }: { variant: ButtonVariant }): ReactNode {
  const { t } = useTranslation();
  const { server, info } = useSelectedServer();
  const { signInWithHostedLogin } = useAuthActions();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const providerName = info.hostedLoginName;

  async function signIn(): Promise<void> {
    const grant = await requestHostedLoginGrant(server);
    if (!grant) return;
    const newcomer = await signInWithHostedLogin(grant);
    if (!newcomer) return;
    useHostedSignUpStore.setState({ signUp: { serverId: server.id, grant, newcomer } });
    router.push('/choose-username');
  }

  function showError(error: unknown): void {
    setErrorMessage(
      error instanceof ApiError
        ? getErrorMessage(error)
        : t('auth.hostedLoginFailed', { providerName }),
    );
  }

  async function handlePress(): Promise<void> {
    setErrorMessage(undefined);
    setIsSigningIn(true);
    await signIn().catch(showError);
    setIsSigningIn(false);
  }

  if (info.authMode === 'password') return null;
  return (
    <>
      <InlineError message={errorMessage} />
      <Button
        label={t('auth.hostedLogin', { providerName })}
        icon={IdentificationBadgeIcon}
        variant={variant}
        isLoading={isSigningIn}
        onPress={handlePress}
      />
    </>
  );
}
