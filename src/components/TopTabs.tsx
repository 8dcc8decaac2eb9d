import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

type TopTabsProps<Key extends string> = {
  tabs: { key: Key; label: string; badgeCount?: number }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
};

export function TopTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TopTabsProps<Key>): ReactNode {
  const styles = useStyles(themedStyles);
  const tabWidthPercent = 100 / tabs.length;
  const offsetPercent = tabWidthPercent * tabs.findIndex(({ key }) => key === selectedKey);
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${offsetPercent}%`, { duration: durationsMs.medium }),
  }));
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ key, label, badgeCount = 0 }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === selectedKey}
          onPress={() => onSelect(key)}
          style={styles.tab}
        >
          <Text
            font="semibold"
            color={key === selectedKey ? 'primaryText' : 'textMuted'}
            maxFontSizeMultiplier={1.4}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {label}
          </Text>
          <Badge count={badgeCount} />
        </Touchable>
      ))}
      <Animated.View style={[styles.indicator, { width: `${tabWidthPercent}%` }, indicatorStyle]}>
        <View style={styles.underline} />
      </Animated.View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  indicator: { position: 'absolute', bottom: -1, alignItems: 'center' },
  underline: {
    width: '60%',
    height: spacing.xxs,
    borderRadius: 1,
    backgroundColor: colors.primaryText,
  },
}));
