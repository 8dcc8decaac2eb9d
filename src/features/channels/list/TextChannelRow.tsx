import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Channel } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { useScopeState } from '@/features/sync/readState';

import { getChannelHref } from '../channelRoutes';
import { getUnreadLabel } from '../getUnreadLabel';
import { ChannelRow } from './ChannelRow';

export function TextChannelRow({ channel }: { channel: Channel }): ReactNode {
  const { unreadCount = 0, mentionCount = 0 } = useScopeState(channel.id) ?? {};
  return (
    <ChannelRow
      channel={channel}
      isEmphasized={unreadCount > 0}
      statusLabel={getUnreadLabel(unreadCount, mentionCount)}
      trailing={<Badge count={mentionCount} />}
      onPress={() => router.push(getChannelHref(channel.communityId, channel.id))}
    />
  );
}
