import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Community } from '@/api/generated';
import { SettingsRow } from '@/components/SettingsRow';
import { useDisclosure } from '@/hooks/useDisclosure';

import { describeMute } from './describeMute';
import { useCommunityLevel } from './LevelCard';
import { MuteSheet } from './MuteSheet';
import { useMutedIds, useNotificationSetting } from './notificationSettings';

export function CommunityNotificationsRow({ community }: { community: Community }): ReactNode {
  const { t } = useTranslation();
  const { id, name } = community;
  const sheet = useDisclosure();
  const setting = useNotificationSetting(id);
  const level = useCommunityLevel(id);
  const isMuted = useMutedIds().includes(id);
  return (
    <>
      <SettingsRow
        icon={isMuted ? BellSlashIcon : BellIcon}
        title={t('notifications.title')}
        description={isMuted ? describeMute(setting) : t(`notifications.mute.levels.${level}`)}
        onPress={sheet.open}
      />
      <MuteSheet
        target={{ kind: 'community', id, name }}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
