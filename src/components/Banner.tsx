import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import type { Tone } from '@/theme/colors';
import { durationsMs, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

type BannerProps = { tone: Tone; icon: IconComponent; message: string };

export function Banner({ tone, icon, message }: BannerProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  useVoiceOverAnnouncement(message);
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.short)}
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon icon={icon} color={`${tone}Text`} size={16} weight="bold" />
      <Text variant="footnote" font="semibold" color={`${tone}Text`} style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  message: { flexShrink: 1 },
});
