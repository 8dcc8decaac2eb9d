import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { getErrorCode } from '@/api/ApiError';
import { showToast } from '@/components/toast';

/** Returns to Home with `message` when the screen's query says that the user has lost access. */
export function useLeaveWhenNotFound(queryError: unknown, message: string): void {
  const shouldLeave = useIsFocused() && getErrorCode(queryError) === 'not_found';
  useEffect(() => {
    if (!shouldLeave) return;
    showToast('warning', message);
    router.dismissTo('/');
  }, [shouldLeave, message]);
}
