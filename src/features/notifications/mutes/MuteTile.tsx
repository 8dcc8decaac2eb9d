import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/ActionTile';
import { useScopeDetails } from '@/features/scopes/useScopeDetails';
import { useDisclosure } from '@/hooks/useDisclosure';

import { MuteSheet } from './MuteSheet';
import { useMutedIds } from './notificationSettings';

export function MuteTile({ scopeId }: { scopeId: string }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const isMuted = useMutedIds().includes(scopeId);
  const { name = t('notifications.title'), communityId } = useScopeDetails(scopeId);
  return (
    <>
      <ActionTile
        icon={isMuted ? BellSlashIcon : BellIcon}
        label={t(isMuted ? 'notifications.mute.muted' : 'notifications.mute.action')}
        onPress={sheet.open}
      />
      <MuteSheet
        target={{ kind: communityId ? 'channel' : 'conversation', id: scopeId, name, communityId }}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
