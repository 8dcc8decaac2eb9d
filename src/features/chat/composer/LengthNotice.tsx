import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineError } from '@/components/InlineError';
import { Text } from '@/components/Text';
import { MAX_MESSAGE_LENGTH } from '@/features/messages/outbox';
import { formatNumber } from '@/i18n/formatters';
import { spacing } from '@/theme/metrics';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;

/** A counter near the length limit, and an error above it. Pasted text is never cut off. */
export function LengthNotice({ characterCount }: { characterCount: number }): ReactNode {
  const { t } = useTranslation();
  if (characterCount < COUNTER_THRESHOLD) return null;
  const values = { length: formatNumber(characterCount), limit: formatNumber(MAX_MESSAGE_LENGTH) };
  if (characterCount > MAX_MESSAGE_LENGTH) {
    return (
      <View style={styles.error}>
        <InlineError message={t('chat.tooLong', values)} />
      </View>
    );
  }
  return (
    <Text variant="caption" color="textMuted" style={styles.counter}>
      {t('chat.characterCount', values)}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  counter: { alignSelf: 'flex-end', paddingHorizontal: spacing.sm },
});
