import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Span, Text } from '@/components/Text';
import { MentionName } from '@/features/messages/MentionNameContext';
import { useTypingUserIds } from '@/features/messages/typing';
import { spacing } from '@/theme/metrics';

import { useChat } from '../ChatContext';

/** Keeps its height while nobody types, so that the messages above it do not move. */
export function TypingIndicator(): ReactNode {
  const { t } = useTranslation();
  const [firstUserId, secondUserId] = useTypingUserIds(useChat().scope.id);
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.indicator}>
      {secondUserId && t('chat.severalTyping')}
      {firstUserId && !secondUserId && (
        <>
          <Span font="bold" color="textPrimary">
            <MentionName kind="user" id={firstUserId} />
          </Span>
          {t('chat.isTyping')}
        </>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  indicator: { minHeight: 20, paddingHorizontal: spacing.lg, paddingTop: spacing.xxs },
});
