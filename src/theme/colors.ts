const darkColors = {
  surfaceSunken: '#080b10',
  surfaceBase: '#0d1117',
  surfaceCard: '#161b22',
  surfaceRaised: '#1c2128',
  surfacePressed: '#262c36',
  surfaceMention: '#25231c',
  divider: '#2a313b',
  scrim: '#000000a6',
  textPrimary: '#f3f6fb',
  textMuted: '#939eab',
  textOnFill: '#ffffff',
  tintOnFill: '#00000038',
  primaryText: '#58a6ff',
  primaryFill: '#1f6feb',
  primaryTint: '#58a6ff29',
  pendingFill: '#1a4fa3',
  dangerText: '#ff6b63',
  dangerFill: '#da3633',
  dangerTint: '#ff6b6329',
  successText: '#3fb950',
  successFill: '#238636',
  successTint: '#3fb95029',
  onlineDot: '#3fb950',
  warningText: '#e3b341',
  warningTint: '#e3b34129',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'dark' | 'light';

const lightColors: Colors = {
  ...darkColors,
  surfaceSunken: '#eaeef3',
  surfaceBase: '#ffffff',
  surfaceCard: '#f3f5f8',
  surfaceRaised: '#f3f5f8',
  surfacePressed: '#e4e9ef',
  surfaceMention: '#fcf6e6',
  divider: '#d8dee6',
  scrim: '#12171e73',
  textPrimary: '#12171e',
  textMuted: '#59636e',
  primaryText: '#0960cc',
  primaryTint: '#0960cc1a',
  pendingFill: '#4f74b0',
  dangerText: '#c31d28',
  dangerTint: '#c9202b1a',
  successText: '#17752f',
  successTint: '#17752f1a',
  onlineDot: '#2da44e',
  warningText: '#855900',
  warningTint: '#d9a32629',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

/** What a colour means: interactive, destructive, live or temporary. */
export type Tone = 'primary' | 'danger' | 'success' | 'warning';
