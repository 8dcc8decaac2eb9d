import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colorsByScheme } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { ThemeContext } from '@/theme/ThemeContext';

/** The root of a call screen, which is dark in both themes. */
export function CallSurface({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ThemeContext value="dark">
      <StatusBar style="light" />
      {/* Sheets render in the nearest provider, so this one gives them the dark theme. */}
      <BottomSheetModalProvider>
        <View style={[styles.surface, { paddingTop: top, paddingBottom: bottom + spacing.sm }]}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: colorsByScheme.dark.surfaceSunken },
});
