import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Preferences of this phone, shared by all of its accounts. */
export const notificationPreferenceStore = createStore(
  persist(
    () => ({
      hidesText: false,
      staysConnected: true,
      // Android reports a permission that was never requested as denied.
      hasRequestedPermission: false,
      hasDismissedPrompt: false,
    }),
    { name: 'notificationPreferences', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);
