import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/StateView';

import { AddFriendButton } from './AddFriendButton';

export function NoFriendsState(): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      icon={UsersIcon}
      title={t('friends.emptyTitle')}
      description={t('friends.emptyDescription')}
    >
      <AddFriendButton />
    </StateView>
  );
}
