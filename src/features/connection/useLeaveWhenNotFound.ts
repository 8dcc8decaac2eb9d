import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { getErrorCode } from '@/api/ApiError';
import { showToast } from '@/components/toast';

/** Returns to Home with `message` when the screen's query says that the user has lost access. */
export function useLeaveWhenNotFound(queryError: unknown, message: string): void {
  useLeaveWhenAccessLost(getErrorCode(queryError) === 'not_found', message);
}

export function useLeaveWhenAccessLost(isAccessLost: boolean, message: string): void {
  const shouldLeave = useIsFocused() && isAccessLost;
  useEffect(() => {
    if (!shouldLeave) return;
    showToast('warning', message);
    router.dismissTo('/');
  }, [shouldLeave, message]);
}
