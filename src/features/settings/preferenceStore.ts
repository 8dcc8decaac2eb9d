import { useStore } from 'zustand';

import { createDeviceStore } from '@/lib/createDeviceStore';

export const THEME_PREFERENCES = ['system', 'dark', 'light'] as const;

type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** Preferences of this phone, shared by all of its accounts. */
export const preferenceStore = createDeviceStore<{ theme: ThemePreference }>(
  { theme: 'system' },
  { name: 'preferences', version: 1 },
);

export function useThemePreference(): ThemePreference {
  return useStore(preferenceStore).theme;
}
