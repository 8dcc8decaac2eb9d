import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { MutedIcon } from '@/features/notifications/mutes/MutedIcon';
import { useMutedIds } from '@/features/notifications/mutes/notificationSettings';
import { useScopeState } from '@/features/sync/readState';

import { getChannelHref } from '../channelRoutes';
import { getUnreadLabel } from '../getUnreadLabel';
import { ChannelRow } from './ChannelRow';

export function TextChannelRow({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const { unreadCount = 0, mentionCount = 0 } = useScopeState(channel.id) ?? {};
  const isMuted = useMutedIds().includes(channel.id);
  return (
    <ChannelRow
      channel={channel}
      isEmphasized={unreadCount > 0 && !isMuted}
      statusLabel={
        isMuted && mentionCount === 0
          ? t('notifications.mute.muted')
          : getUnreadLabel(unreadCount, mentionCount)
      }
      trailing={
        <>
          {isMuted && <MutedIcon />}
          <Badge count={mentionCount} />
        </>
      }
      onPress={() => router.push(getChannelHref(channel.communityId, channel.id))}
    />
  );
}
