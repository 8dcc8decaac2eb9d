import { useMutation } from '@tanstack/react-query';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/account/Account';
import { signOut } from '@/account/accountLifecycle';
import { DestructiveRow } from '@/components/DestructiveRow';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const signOutMutation = useMutation({ mutationFn: () => signOut(account) });

  return (
    <DestructiveRow
      icon={SignOutIcon}
      title={t('settings.signOut')}
      confirmation={{
        title: t('settings.signOutTitle', { serverName: account.server.name }),
        message: t('settings.signOutMessage'),
        confirmLabel: t('settings.signOut'),
      }}
      isPending={signOutMutation.isPending}
      onConfirm={() => signOutMutation.mutate()}
    />
  );
}
