import { useMutation } from '@tanstack/react-query';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { signOut } from '@/account/accountLifecycle';
import { confirmAction } from '@/components/confirmAction';
import { SettingsRow } from '@/components/SettingsRow';
import { Spinner } from '@/components/Spinner';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const signOutMutation = useMutation({ mutationFn: () => signOut(account) });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.signOutTitle', { serverName: account.server.name }),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
    });
    if (isConfirmed) signOutMutation.mutate();
  }

  return (
    <SettingsRow
      icon={SignOutIcon}
      title={t('settings.signOut')}
      isDestructive
      trailing={signOutMutation.isPending && <Spinner />}
      onPress={confirmSignOut}
    />
  );
}
