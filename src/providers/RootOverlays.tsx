import type { ReactNode } from 'react';

import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { ToastHost } from '@/components/ToastHost';
import { useActiveCall } from '@/features/calls/activeCall';
import { NotificationBannerHost } from '@/features/notifications/NotificationBannerHost';
import { ThemeContext, useThemeScheme } from '@/theme/ThemeContext';

/** The overlays that appear above any screen. Above the call screen they are dark, as it is. */
export function RootOverlays(): ReactNode {
  const scheme = useThemeScheme();
  const isCallScreenOpen = useActiveCall((state) => state.isScreenOpen);
  return (
    <ThemeContext value={isCallScreenOpen ? 'dark' : scheme}>
      <NotificationBannerHost />
      <ConfirmationDialog />
      <ToastHost />
    </ThemeContext>
  );
}
