import { createDeviceStore } from '@/lib/createDeviceStore';

/** Preferences of this phone, shared by all of its accounts. */
export const notificationPreferenceStore = createDeviceStore(
  {
    hidesText: false,
    staysConnected: true,
    // Android reports a permission that was never requested as denied.
    hasRequestedPermission: false,
    hasDismissedPrompt: false,
  },
  { name: 'notificationPreferences', version: 1 },
);
