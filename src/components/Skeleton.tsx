import { range } from 'es-toolkit/math';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { Card } from './Card';

const PULSE_DURATION_MS = 900;
const ROW_LINE_WIDTHS = ['72%', '55%', '84%', '48%', '66%', '58%'] as const;

type SkeletonProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** A pulsing group of `SkeletonBlock`s. Reanimated skips the pulse under Reduce Motion. */
export function Skeleton({ children, style }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = { width: DimensionValue; height: number; borderRadius?: number };

export function SkeletonBlock(dimensions: SkeletonBlockProps): ReactNode {
  return <View style={[useStyles(themedStyles).block, dimensions]} />;
}

/** The skeleton of a list whose rows have an avatar and two lines. */
export function ListSkeleton(): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <Skeleton style={styles.list}>
      {ROW_LINE_WIDTHS.map((width, index) => (
        <View key={width} style={[styles.row, { opacity: 1 - index * 0.15 }]}>
          <SkeletonBlock width={sizes.listAvatar} height={sizes.listAvatar} />
          <View style={styles.lines}>
            <SkeletonBlock width="35%" height={12} />
            <SkeletonBlock width={width} height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

/** The skeleton of a settings screen: one titled `Card` for each of `rowCounts`. */
export function SettingsSkeleton({ rowCounts }: { rowCounts: number[] }): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <Skeleton style={styles.cards}>
      {rowCounts.map((rowCount, index) => (
        <View key={index} style={[styles.card, { opacity: 1 - index * 0.25 }]}>
          <View style={styles.cardTitle}>
            <SkeletonBlock width="30%" height={10} />
          </View>
          <Card>
            {range(rowCount).map((rowIndex) => (
              <View key={rowIndex} style={styles.cardRow}>
                <SkeletonBlock width={32} height={32} borderRadius={radius.md} />
                <SkeletonBlock width={rowIndex % 2 === 0 ? '50%' : '35%'} height={12} />
              </View>
            ))}
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  block: { borderRadius: radius.full, backgroundColor: colors.surfacePressed },
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  row: {
    height: sizes.conversationRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
  cards: { flex: 1, overflow: 'hidden', gap: spacing.xl, padding: spacing.lg },
  card: { gap: spacing.md },
  cardTitle: { paddingHorizontal: 14 },
  cardRow: {
    height: sizes.settingsRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
  },
}));
