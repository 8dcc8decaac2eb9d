import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Message, TextRange } from '@/api/generated';
import { Span, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getChannelHref } from '@/features/channels/channelRoutes';
import { CommunityProvider } from '@/features/channels/chat/CommunityProvider';
import { getConversationHref } from '@/features/conversations/conversationRoutes';
import { MentionName } from '@/features/messages/MentionNameContext';
import { useScopeDetails } from '@/features/scopes/useScopeDetails';
import { UserAvatar } from '@/features/users/UserAvatar';
import { useUser } from '@/features/users/userQueries';
import { formatListTimestamp } from '@/i18n/formatters';
import { sizes, spacing } from '@/theme/metrics';

import { AttachmentSummary } from './AttachmentSummary';
import { MessageExcerpt } from './MessageExcerpt';
import { ScopeLabel } from './ScopeLabel';

type MessageResultRowProps = {
  message: Message;
  showsScope: boolean;
  highlights?: TextRange[];
  /** Follows the author's name, such as "mentioned you". */
  authorAction?: string;
  /** Positioned relative to the avatar. */
  avatarOverlay?: ReactNode;
};

/** A message outside its chat. Pressing it opens the chat at that message. */
export function MessageResultRow(props: MessageResultRowProps): ReactNode {
  const { message, showsScope, highlights, authorAction, avatarOverlay } = props;
  const { scopeId, authorId, sequenceNumber } = message;
  const author = useUser(authorId);
  const scope = useScopeDetails(scopeId);

  function openMessage(): void {
    Keyboard.dismiss();
    router.navigate(
      scope.communityId
        ? getChannelHref(scope.communityId, scopeId, sequenceNumber)
        : getConversationHref(scopeId, sequenceNumber),
    );
  }

  const row = (
    <Touchable feedback="highlight" onPress={openMessage} style={styles.row}>
      <View style={styles.avatar}>
        <UserAvatar user={author} size={sizes.messageAvatar} />
        {avatarOverlay}
      </View>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text color="textMuted" numberOfLines={authorAction ? 4 : 1} style={styles.content}>
            <Span font="semibold" color="textPrimary">
              <MentionName kind="user" id={authorId} />
            </Span>
            {authorAction && ` ${authorAction}`}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.time}>
            {formatListTimestamp(message.createdAt)}
          </Text>
        </View>
        {showsScope && <ScopeLabel scope={scope} authorId={authorId} />}
        <MessageExcerpt message={message} highlights={highlights} />
        <AttachmentSummary attachments={message.attachments} />
      </View>
    </Touchable>
  );
  if (!scope.community) return row;
  return <CommunityProvider community={scope.community}>{row}</CommunityProvider>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  avatar: { marginTop: spacing.xxs },
  content: { flex: 1, minWidth: 0 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  time: { flexShrink: 0 },
});
