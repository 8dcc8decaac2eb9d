import { LinearGradient } from 'expo-linear-gradient';
import { HandWavingIcon } from 'phosphor-react-native/src/icons/HandWaving';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ILLUSTRATION_GRADIENT } from '@/theme/gradients';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

const DOT_OPACITIES = [1, 0.75, 0.5];

export function ChatIllustration(): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.greeting}>
        <LinearGradient colors={ILLUSTRATION_GRADIENT} style={styles.avatar}>
          <Icon icon={HandWavingIcon} color="textOnFill" weight="fill" />
        </LinearGradient>
        <View style={styles.incoming}>
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </View>
      </View>
      <View style={styles.outgoing}>
        {DOT_OPACITIES.map((opacity) => (
          <View key={opacity} style={[styles.dot, { opacity }]} />
        ))}
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  illustration: { width: 186, gap: 20, marginBottom: spacing.md },
  greeting: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  avatar: { padding: spacing.sm, borderRadius: radius.full },
  incoming: {
    width: 116,
    gap: spacing.sm,
    padding: 14,
    borderRadius: radius.xl,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: colors.surfaceCard,
    transform: [{ rotate: '-4deg' }],
  },
  line: { height: spacing.sm, borderRadius: radius.full, backgroundColor: colors.divider },
  shortLine: { width: '60%' },
  outgoing: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 22,
    paddingVertical: 19,
    borderRadius: radius.xl,
    borderBottomRightRadius: radius.sm,
    backgroundColor: colors.primaryFill,
    transform: [{ rotate: '4deg' }],
  },
  dot: { width: 9, height: 9, borderRadius: radius.full, backgroundColor: colors.textOnFill },
}));
