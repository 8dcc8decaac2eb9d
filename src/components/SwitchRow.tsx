import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs, opacity, radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { type RowLabelProps, SettingsRow } from './SettingsRow';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * spacing.xxs;

type SwitchRowProps = RowLabelProps & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

/** A row of a `Card` that toggles wherever it is pressed. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...label
}: SwitchRowProps): ReactNode {
  const styles = useStyles(themedStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      feedback="highlight"
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <SettingsRow
        {...label}
        trailing={
          <View
            style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabledTrack]}
          >
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  // A disabled row dims only its switch, because its description gives the reason.
  row: { opacity: 1 },
  track: {
    width: TRACK_WIDTH,
    padding: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  activeTrack: { backgroundColor: colors.primaryFill },
  disabledTrack: { opacity: opacity.disabled },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.textOnFill,
    boxShadow: `0 1px 2px ${colors.tintOnFill}`,
  },
}));
