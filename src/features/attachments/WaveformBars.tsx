import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/ThemeContext';

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 24;

type WaveformBarsProps = {
  levels: number[];
  color: ColorName;
  /** The fraction of the bars that is drawn at full strength. */
  progress: number;
};

export function WaveformBars({ levels, color, progress }: WaveformBarsProps): ReactNode {
  const backgroundColor = useColors()[color];
  return (
    <View style={styles.bars}>
      {levels.map((level, index) => {
        const height = Math.max(BAR_WIDTH, level * MAX_BAR_HEIGHT);
        const opacity = index < progress * levels.length ? 1 : 0.5;
        return <View key={index} style={[styles.bar, { height, opacity, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
    pointerEvents: 'none',
  },
  bar: { width: BAR_WIDTH, flexShrink: 1, borderRadius: BAR_WIDTH },
});
