import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useActiveSession } from '@/account/sessionStore';
import { IncomingCallHost } from '@/features/calls/screen/IncomingCallHost';
import { PendingInviteSheet } from '@/features/invites/PendingInviteSheet';
import { NotificationNavigator } from '@/features/notifications/actions/NotificationNavigator';
import { ProfileSheet } from '@/features/profile/ProfileSheet';
import { ReportSheet } from '@/features/reports/ReportSheet';
import { AccountProvider } from '@/providers/AccountProvider';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

// Puts Home behind a screen that a link or notification opens.
export const unstable_settings = { anchor: '(tabs)' };

export default function AccountLayout(): ReactNode {
  const session = useActiveSession();
  if (!session) return null;
  return (
    <AccountProvider key={session.accountId} session={session}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: route.name === 'call' ? 'slide_from_bottom' : 'default',
        })}
      />
      <ProfileSheet />
      <ReportSheet />
      <PendingInviteSheet />
      <IncomingCallHost />
      <NotificationNavigator />
    </AccountProvider>
  );
}
