import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useDisclosure } from '@/hooks/useDisclosure';

import { AddFriendSheet } from './AddFriendSheet';

export function AddFriendButton({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Button
        label={t(isCompact ? 'friends.addFriend' : 'friends.addAFriend')}
        icon={UserPlusIcon}
        variant={isCompact ? 'soft' : 'primary'}
        isCompact={isCompact}
        onPress={sheet.open}
      />
      <AddFriendSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
