import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReplyPreview } from '@/api/generated';
import { Span, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useChat } from '@/features/chat/ChatContext';
import { MentionName } from '@/features/messages/MentionNameContext';
import { MessageSnippet } from '@/features/messages/MessageSnippet';
import { UserAvatar } from '@/features/users/UserAvatar';
import { useUser } from '@/features/users/userQueries';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

const AVATAR_SIZE = 16;

/** One line above a reply that shows the original. Pressing it jumps to the original. */
export function ReplyReference({ original }: { original: ReplyPreview | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.reference}>
      <View style={styles.connector} />
      {original ? (
        <OriginalMessage original={original} />
      ) : (
        <Text variant="footnote" font="italic" color="textMuted">
          {t('chat.originalUnavailable')}
        </Text>
      )}
    </View>
  );
}

function OriginalMessage({ original }: { original: ReplyPreview }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const { store } = useChat();
  const { authorId, sequenceNumber } = original;
  const author = useUser(authorId);
  return (
    <Touchable
      accessibilityHint={t('chat.jumpToOriginal')}
      hitSlop={{ top: spacing.md, bottom: spacing.md }}
      onPress={() => store.setState({ scrollRequest: { target: 'message', sequenceNumber } })}
      style={styles.original}
    >
      <UserAvatar user={author} size={AVATAR_SIZE} />
      <Text variant="footnote" color="textMuted" numberOfLines={1} style={styles.text}>
        <Span font="semibold">
          <MentionName kind="user" id={authorId} />
        </Span>
        {'  '}
        <MessageSnippet preview={original} />
      </Text>
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  reference: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xxs },
  connector: {
    width: 28,
    marginLeft: sizes.messageAvatar / 2,
    marginTop: spacing.sm,
    borderLeftWidth: 2,
    borderTopWidth: 2,
    borderTopLeftRadius: radius.sm,
    borderColor: colors.divider,
  },
  original: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
}));
