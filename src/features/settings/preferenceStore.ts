import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_PREFERENCES = ['system', 'dark', 'light'] as const;

type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** Preferences of this phone, shared by all of its accounts. */
export const preferenceStore = createStore(
  persist((): { theme: ThemePreference } => ({ theme: 'system' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useThemePreference(): ThemePreference {
  return useStore(preferenceStore).theme;
}
