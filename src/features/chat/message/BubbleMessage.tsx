import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import { Bubble } from '@/components/Bubble';
import { Text } from '@/components/Text';
import { ProfileLink } from '@/features/users/ProfileLink';
import { UserName } from '@/features/users/UserName';
import { formatTime } from '@/i18n/formatters';
import { spacing } from '@/theme/metrics';

import type { ChatRow } from '../list/chatRows';
import { ReactionBar } from '../reactions/ReactionBar';
import { MessageText } from '../text/MessageText';
import { AuthorAvatar } from './AuthorAvatar';
import { MessageAttachments } from './MessageAttachments';
import { MessageMenu } from './MessageMenu';
import { PinnedMark } from './PinnedMark';
import { ReplyQuote } from './ReplyQuote';
import { SendStatus } from './SendStatus';

const AVATAR_SIZE = 28;

/** The layout of a message in a DM. */
export function DmMessage({ row }: { row: ChatRow }): ReactNode {
  return <BubbleMessage row={row} showsAuthor={false} />;
}

/** The layout of a message in a group, which names the other members. */
export function GroupMessage({ row }: { row: ChatRow }): ReactNode {
  const { userId } = useAccount();
  return <BubbleMessage row={row} showsAuthor={row.message.authorId !== userId} />;
}

function BubbleMessage({ row, showsAuthor }: { row: ChatRow; showsAuthor: boolean }): ReactNode {
  const { message, sendState, startsGroup, endsGroup } = row;
  const isOwn = message.authorId === useAccount().userId;
  const ownKind = sendState === 'sent' ? 'outgoing' : 'unsent';
  const hasText = message.body !== '' || message.deletedAt !== null;
  return (
    <View style={[styles.row, isOwn && styles.ownRow, startsGroup && styles.groupStart]}>
      {showsAuthor && (
        <View style={styles.avatar}>
          {startsGroup && <AuthorAvatar userId={message.authorId} size={AVATAR_SIZE} />}
        </View>
      )}
      <View style={[styles.column, isOwn && styles.ownColumn]}>
        {showsAuthor && startsGroup && (
          <View style={styles.content}>
            <ProfileLink userId={message.authorId}>
              <Text
                variant="footnote"
                font="semibold"
                color="textMuted"
                numberOfLines={1}
                style={styles.caption}
              >
                <UserName userId={message.authorId} />
              </Text>
            </ProfileLink>
          </View>
        )}
        <MessageAttachments row={row} isOutgoing={isOwn} />
        {(hasText || message.replyToId !== null) && (
          <View style={styles.content}>
            <MessageMenu row={row}>
              <Bubble
                kind={isOwn ? ownKind : 'incoming'}
                hasTail={endsGroup}
                isHollow={message.deletedAt !== null}
              >
                {message.replyToId !== null && (
                  <ReplyQuote original={message.replyTo} isOnFill={isOwn} />
                )}
                {hasText && <MessageText message={message} isOnFill={isOwn} />}
              </Bubble>
            </MessageMenu>
          </View>
        )}
        <ReactionBar message={message} />
        <SendStatus row={row} alignment="flex-end" />
        <BubbleFooter row={row} />
      </View>
    </View>
  );
}

function BubbleFooter({ row: { message, sendState, endsGroup } }: { row: ChatRow }): ReactNode {
  const showsTime = endsGroup && sendState === 'sent';
  const isPinned = message.pinnedAt !== null;
  if (!showsTime && !isPinned) return null;
  return (
    <View style={[styles.caption, styles.footer]}>
      {showsTime && (
        <Text variant="caption" color="textMuted">
          {formatTime(message.createdAt)}
        </Text>
      )}
      {isPinned && <PinnedMark />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 1.5,
  },
  ownRow: { justifyContent: 'flex-end' },
  groupStart: { paddingTop: spacing.sm },
  avatar: { width: AVATAR_SIZE },
  column: { width: '78%', alignItems: 'flex-start', gap: spacing.xs },
  ownColumn: { alignItems: 'flex-end' },
  content: { maxWidth: '100%' },
  caption: { paddingHorizontal: 6 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
