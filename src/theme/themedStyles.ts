import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { type Colors, colorsByScheme, type ColorScheme } from './colors';
import { useThemeScheme } from './ThemeContext';

type ThemedStyles<Styles> = Record<ColorScheme, Styles>;

/** Builds a style sheet once for each colour scheme. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): ThemedStyles<Styles> {
  return { dark: buildStyles(colorsByScheme.dark), light: buildStyles(colorsByScheme.light) };
}

export function useStyles<Styles>(themedStyles: ThemedStyles<Styles>): Styles {
  return themedStyles[useThemeScheme()];
}
