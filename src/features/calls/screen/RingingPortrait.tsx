import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { getAvatarGradient } from '@/theme/gradients';
import { radius, spacing } from '@/theme/metrics';

import type { CallSubject } from '../callText';

const AVATAR_SIZE = 128;
const HALO_SIZE = 200;
const PULSE_DURATION_MS = 900;

/** A glow in the subject's colour, behind a whole screen. */
export function RingingBackdrop({ subject }: { subject: CallSubject }): ReactNode {
  const [, hue] = getAvatarGradient(subject.id);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={subject.id} cx="50%" cy="27%" r="58%" gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={hue} stopOpacity={0.45} />
            <Stop offset={1} stopColor={hue} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${subject.id})`} />
      </Svg>
    </View>
  );
}

type RingingPortraitProps = { subject: CallSubject; children: ReactNode };

/** The subject's avatar in a pulsing halo, their name, and `children` below it. */
export function RingingPortrait({ subject, children }: RingingPortraitProps): ReactNode {
  const [hue] = getAvatarGradient(subject.id);
  const scale = useSharedValue(0.9);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <View style={styles.portrait}>
      <View style={styles.avatar}>
        <Animated.View style={[styles.outerHalo, { backgroundColor: `${hue}14` }, pulseStyle]}>
          <View style={[styles.innerHalo, { backgroundColor: `${hue}29` }]} />
        </Animated.View>
        <Avatar {...subject} size={AVATAR_SIZE} />
      </View>
      <Text
        role="heading"
        variant="display"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
      >
        {subject.name}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  avatar: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
  outerHalo: { position: 'absolute', inset: 0, padding: 20, borderRadius: radius.full },
  innerHalo: { flex: 1, borderRadius: radius.full },
});
