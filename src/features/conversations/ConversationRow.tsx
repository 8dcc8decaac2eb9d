import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { Conversation } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getMessageWindowQuery } from '@/features/messages/messageQueries';
import { MutedIcon } from '@/features/notifications/mutes/MutedIcon';
import { useMutedIds } from '@/features/notifications/mutes/notificationSettings';
import { useScopeState } from '@/features/sync/readState';
import { formatListTimestamp } from '@/i18n/formatters';
import { sizes, spacing } from '@/theme/metrics';

import { ConversationAvatar } from './ConversationAvatar';
import { getConversationTitle } from './conversationDetails';
import { ConversationPreview } from './ConversationPreview';
import { getConversationHref } from './conversationRoutes';

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const unreadCount = useScopeState(conversation.id)?.unreadCount ?? 0;
  const isMuted = useMutedIds().includes(conversation.id);
  const isUnread = unreadCount > 0 && !isMuted;

  function prefetchMessages(): void {
    const query = getMessageWindowQuery(account, conversation.id, 'latest');
    void account.queryClient.prefetchQuery(query);
  }

  return (
    <Touchable
      feedback="highlight"
      onPressIn={prefetchMessages}
      onPress={() => router.navigate(getConversationHref(conversation.id))}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} size={sizes.listAvatar} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <View style={styles.heading}>
            <Text font="semibold" numberOfLines={1} style={styles.title}>
              {getConversationTitle(conversation, account.userId)}
            </Text>
            {isMuted && <MutedIcon />}
          </View>
          <Text variant="caption" color={isUnread ? 'primaryText' : 'textMuted'}>
            {formatListTimestamp(conversation.lastMessageAt)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="footnote"
            color={isUnread ? 'textPrimary' : 'textMuted'}
            numberOfLines={1}
            style={styles.fill}
          >
            <ConversationPreview conversation={conversation} />
          </Text>
          <Badge
            count={isUnread ? unreadCount : 0}
            tone="primary"
            accessibilityLabel={t('conversations.unreadCount', { count: unreadCount })}
          />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.conversationRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  fill: { flex: 1 },
});
