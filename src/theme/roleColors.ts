import type { ColorScheme } from './colors';
import { useThemeScheme } from './ThemeContext';

const darkRoleColors = {
  blue: '#58a6ff',
  purple: '#b083f8',
  pink: '#ec6cb9',
  orange: '#f0883e',
  green: '#3fb96e',
  teal: '#2bb3c0',
  red: '#f4716a',
  yellow: '#d9a326',
};

type RoleColors = typeof darkRoleColors;

/** The avatar hues, each in a shade that is legible as text on the scheme's surfaces. */
export const roleColorsByScheme: Record<ColorScheme, RoleColors> = {
  dark: darkRoleColors,
  light: {
    blue: '#0960cc',
    purple: '#6e40c9',
    pink: '#a82e81',
    orange: '#a84308',
    green: '#177245',
    teal: '#116b78',
    red: '#c0302c',
    yellow: '#855900',
  },
};

export function useRoleColors(): RoleColors {
  return roleColorsByScheme[useThemeScheme()];
}
