import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useActiveSession } from '@/account/sessionStore';
import { HideSplashScreen } from '@/providers/HideSplashScreen';
import { RootProviders } from '@/providers/RootProviders';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

export default function RootLayout(): ReactNode {
  const isSignedIn = useActiveSession() !== undefined;
  return (
    <RootProviders>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <>
            {children}
            {/* AccountProvider hides it when the account has loaded. */}
            {route.name !== '(account)' && <HideSplashScreen />}
          </>
        )}
      >
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="connect" options={{ animation: 'fade' }} />
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </RootProviders>
  );
}
