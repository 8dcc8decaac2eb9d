import { isToday } from 'date-fns/isToday';
import { t } from 'i18next';
import { useMemo } from 'react';

import { useAccount } from '@/account/Account';
import type { Channel, Community } from '@/api/generated';
import { IconTile } from '@/components/Icon';
import type { ChatScope } from '@/features/chat/ChatScope';
import { ChatIntroduction } from '@/features/chat/list/ChatIntroduction';
import { ChatSkeleton } from '@/features/chat/list/ChatSkeleton';
import { useIsBefore } from '@/hooks/useDeadline';
import { formatDate, formatTime } from '@/i18n/formatters';

import { getChannelGlyph } from '../ChannelIcon';
import { getChannelMentionLabel, suggestChannelMentions } from './channelMentions';
import { ChannelMessage } from './ChannelMessage';
import { SlowModeNotice } from './SlowModeNotice';

export function useChannelChatScope(community: Community, channel: Channel): ChatScope {
  const account = useAccount();
  const { roles, channels } = community;
  const timeoutUntil = useIsBefore(community.timeoutUntil) ? community.timeoutUntil : null;
  return useMemo(() => {
    const sources = { account, channel, roles, channels };
    const composerDisabledReason = getComposerDisabledReason(channel, timeoutUntil);
    const hasSlowMode = channel.slowModeSeconds > 0 && composerDisabledReason === null;
    return {
      id: channel.id,
      placeholder: t('chat.placeholder', { name: `#${channel.name}` }),
      composerDisabledReason,
      composerNotice: hasSlowMode && <SlowModeNotice channel={channel} />,
      canParticipate: timeoutUntil === null,
      canAttachFiles: channel.permissions.includes('attach_files'),
      canManageMessages: channel.permissions.includes('manage_messages'),
      canPinMessages: channel.permissions.includes('manage_messages'),
      introduction: (
        <ChatIntroduction
          picture={<IconTile icon={getChannelGlyph(channel)} size={64} />}
          title={t('channels.welcome', { name: channel.name })}
          description={channel.topic || t('channels.introduction')}
        />
      ),
      skeleton: <ChatSkeleton />,
      MessageLayout: ChannelMessage,
      suggestMentions: (query) => suggestChannelMentions(sources, query),
      getMentionLabel: (mention) => getChannelMentionLabel(sources, mention),
    };
  }, [account, channel, roles, channels, timeoutUntil]);
}

function getComposerDisabledReason(channel: Channel, timeoutUntil: string | null): string | null {
  if (!channel.permissions.includes('send_messages')) return t('channels.cannotSend');
  if (timeoutUntil === null) return null;
  const time = formatTime(timeoutUntil);
  return isToday(timeoutUntil)
    ? t('channels.timedOutUntilTime', { time })
    : t('channels.timedOutUntilDate', { date: formatDate(timeoutUntil), time });
}
