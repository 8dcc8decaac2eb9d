import { noop } from 'es-toolkit/function';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReplyPreview } from '@/api/generated';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MentionName } from '@/features/messages/MentionNameContext';
import { MessageSnippet } from '@/features/messages/MessageSnippet';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { useChat } from '../ChatContext';

type ReplyQuoteProps = { original: ReplyPreview | null; isOnFill: boolean };

/** The quoted original inside a reply's bubble. Pressing it jumps to the original. */
export function ReplyQuote({ original, isOnFill }: ReplyQuoteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const { store } = useChat();
  const quoteStyle = [styles.quote, isOnFill && styles.quoteOnFill];
  const textColor = isOnFill ? 'textOnFill' : 'textMuted';

  if (!original) {
    return (
      <View style={quoteStyle}>
        <Text variant="footnote" font="italic" color={textColor}>
          {t('chat.originalUnavailable')}
        </Text>
      </View>
    );
  }
  const { authorId, sequenceNumber } = original;
  return (
    <Touchable
      accessibilityHint={t('chat.jumpToOriginal')}
      onPress={() => store.setState({ scrollRequest: { target: 'message', sequenceNumber } })}
      // Without a handler, the long press that opens the menu would also count as a press.
      onLongPress={noop}
      style={quoteStyle}
    >
      <Text
        variant="footnote"
        font="semibold"
        color={isOnFill ? 'textOnFill' : 'primaryText'}
        numberOfLines={1}
      >
        <MentionName kind="user" id={authorId} />
      </Text>
      <Text variant="footnote" color={textColor} numberOfLines={1}>
        <MessageSnippet preview={original} />
      </Text>
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  quote: {
    marginHorizontal: -5,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderLeftWidth: 3,
    borderColor: colors.primaryText,
    backgroundColor: colors.surfacePressed,
  },
  quoteOnFill: { borderColor: colors.textOnFill, backgroundColor: colors.tintOnFill },
}));
