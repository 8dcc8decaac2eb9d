import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

type ChatIntroductionProps = { picture: ReactNode; title: string; description: string };

export function ChatIntroduction({
  picture,
  title,
  description,
}: ChatIntroductionProps): ReactNode {
  return (
    <View style={styles.introduction}>
      <View style={styles.picture}>{picture}</View>
      <Text variant="title" numberOfLines={2}>
        {title}
      </Text>
      <Text color="textMuted">{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { padding: spacing.lg, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  picture: { alignSelf: 'flex-start', marginBottom: spacing.md },
});
