import { createContext, useContext } from 'react';

import { type Colors, colorsByScheme, type ColorScheme } from './colors';

/** Nest a provider to give part of the app a fixed scheme. */
export const ThemeContext = createContext<ColorScheme>('dark');

export function useThemeScheme(): ColorScheme {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return colorsByScheme[useThemeScheme()];
}
