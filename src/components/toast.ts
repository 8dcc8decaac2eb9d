import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { getErrorMessage } from '@/api/getErrorMessage';

export function showToast(kind: 'success' | 'warning' | 'error', message: string): void {
  // Using the message as the id replaces an identical toast instead of stacking it.
  toast[kind](message, { id: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
