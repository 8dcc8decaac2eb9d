import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConversationListPanel } from '@/features/conversations/ConversationListPanel';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { Rail } from './Rail';

export function HomeScreen(): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.xs }]}>
      <Rail />
      <View style={styles.panel}>
        <ConversationListPanel />
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.surfaceSunken },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderCurve: 'continuous',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceBase,
  },
}));
