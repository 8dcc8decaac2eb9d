import { t } from 'i18next';

import { confirmAction } from '@/components/confirmAction';
import { useActiveCall } from '@/features/calls/activeCall';

/** Asks only during a call, which ends when its account leaves the screen. */
export async function confirmLeavingServer(): Promise<boolean> {
  if (useActiveCall.getState().scopeId === null) return true;
  return confirmAction({
    title: t('servers.leaveCallTitle'),
    message: t('servers.leaveCallMessage'),
    confirmLabel: t('servers.leaveCall'),
  });
}
