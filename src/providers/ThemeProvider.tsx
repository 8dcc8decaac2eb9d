import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useThemePreference } from '@/features/settings/preferenceStore';
import { useServices } from '@/services/Services';
import { colorsByScheme } from '@/theme/colors';
import { ThemeContext } from '@/theme/ThemeContext';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { setNativeColorScheme } = useServices();
  const preference = useThemePreference();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;
  const background = colorsByScheme[scheme].surfaceBase;

  useEffect(() => {
    setNativeColorScheme(preference === 'system' ? 'unspecified' : preference);
    void setBackgroundColorAsync(background);
  }, [setNativeColorScheme, preference, background]);

  const isDark = scheme === 'dark';
  return (
    <ThemeContext value={scheme}>
      <NavigationThemeProvider
        value={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
      >
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
