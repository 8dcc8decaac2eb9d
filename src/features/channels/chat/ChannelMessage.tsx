import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Message } from '@/api/generated';
import { Text } from '@/components/Text';
import type { ChatRow } from '@/features/chat/list/chatRows';
import { AuthorAvatar } from '@/features/chat/message/AuthorAvatar';
import { MessageAttachments } from '@/features/chat/message/MessageAttachments';
import { MessageMenu } from '@/features/chat/message/MessageMenu';
import { PinnedMark } from '@/features/chat/message/PinnedMark';
import { SendStatus } from '@/features/chat/message/SendStatus';
import { ReactionBar } from '@/features/chat/reactions/ReactionBar';
import { MessageText } from '@/features/chat/text/MessageText';
import { useMemberQuery } from '@/features/communities/memberQueries';
import { findHighestRole } from '@/features/communities/members/memberDetails';
import { MentionName } from '@/features/messages/MentionNameContext';
import { RoleColoredSpan } from '@/features/roles/RoleColoredSpan';
import { useSyncSelector } from '@/features/sync/syncQueries';
import { mentionsUser } from '@/features/sync/syncSnapshot';
import { useOpenProfile } from '@/features/users/profileTarget';
import { formatTime } from '@/i18n/formatters';
import { opacity, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { useChatCommunity } from './CommunityContext';
import { ReplyReference } from './ReplyReference';

/** The flat layout of a message in a channel. Consecutive messages share one heading. */
export function ChannelMessage({ row }: { row: ChatRow }): ReactNode {
  const styles = useStyles(themedStyles);
  const { message, sendState, startsGroup } = row;
  const isMentioned = useSyncSelector((snapshot) => mentionsUser(message, snapshot));
  return (
    <View style={[styles.row, startsGroup && styles.groupStart, isMentioned && styles.mentioned]}>
      {message.replyToId !== null && <ReplyReference original={message.replyTo} />}
      <View style={styles.columns}>
        <View style={styles.avatar}>
          {startsGroup && <AuthorAvatar userId={message.authorId} size={sizes.messageAvatar} />}
        </View>
        <View style={styles.content}>
          <MessageMenu row={row}>
            <View style={sendState !== 'sent' && styles.unsent}>
              {startsGroup && <MessageHeading message={message} />}
              <MessageText message={message} isOnFill={false} />
            </View>
          </MessageMenu>
          <MessageAttachments row={row} />
          {message.pinnedAt !== null && <PinnedMark />}
          <ReactionBar message={message} />
          <SendStatus row={row} alignment="flex-start" />
        </View>
      </View>
    </View>
  );
}

function MessageHeading({ message }: { message: Message }): ReactNode {
  const styles = useStyles(themedStyles);
  const community = useChatCommunity();
  const openProfile = useOpenProfile();
  const { data: member } = useMemberQuery(community.id, message.authorId);
  return (
    <View style={styles.heading}>
      <Text
        font="semibold"
        numberOfLines={1}
        onPress={() => openProfile(message.authorId)}
        style={styles.author}
      >
        <RoleColoredSpan role={member && findHighestRole(community.roles, member)}>
          <MentionName kind="user" id={message.authorId} />
        </RoleColoredSpan>
      </Text>
      <Text variant="caption" color="textMuted" style={styles.time}>
        {formatTime(message.createdAt)}
      </Text>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  row: {
    paddingLeft: 13,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xxs,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
  groupStart: { marginTop: spacing.sm, paddingTop: spacing.xs },
  mentioned: {
    paddingBottom: 6,
    borderColor: colors.warningText,
    backgroundColor: colors.surfaceMention,
  },
  columns: { flexDirection: 'row', gap: spacing.md },
  avatar: { width: sizes.messageAvatar, paddingTop: spacing.xxs },
  content: { flex: 1, gap: spacing.xs },
  unsent: { opacity: opacity.pressed },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  author: { flexShrink: 1 },
  time: { flexShrink: 0 },
}));
