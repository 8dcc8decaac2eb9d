import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { sessionStore } from '@/account/sessionStore';
import { preferenceStore } from '@/features/settings/preferenceStore';
import { useIsHydrated } from '@/hooks/useIsHydrated';
import { fontAssets } from '@/theme/typography';

import { InactiveAccounts } from './InactiveAccounts';
import { RootOverlays } from './RootOverlays';
import { ThemeProvider } from './ThemeProvider';

export function RootProviders({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const areSessionsLoaded = useIsHydrated(sessionStore);
  const arePreferencesLoaded = useIsHydrated(preferenceStore);
  const isReady = (areFontsLoaded || fontError) && areSessionsLoaded && arePreferencesLoaded;

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          {children}
          <InactiveAccounts />
          <RootOverlays />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
