import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

/** The root of a screen: the base surface, clear of the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

type ScreenScrollViewProps = {
  children: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isAboveTabBar?: boolean;
};

/** Scrolling content with screen margins, which keeps the focused field above the keyboard. */
export function ScreenScrollView({
  children,
  isAboveTabBar = false,
}: ScreenScrollViewProps): ReactNode {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (isAboveTabBar ? 0 : insets.bottom);
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxxl * 2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceBase },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
}));
