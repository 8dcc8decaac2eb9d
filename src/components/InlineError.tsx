import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without a `message`. */
export function InlineError({ message }: { message?: string | null }): ReactNode {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <Icon icon={WarningCircleIcon} color="dangerText" size={18} weight="fill" />
      <Text variant="footnote" color="dangerText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flexShrink: 1 },
});
