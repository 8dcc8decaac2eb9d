import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen once the content beside it has rendered. */
export function HideSplashScreen(): null {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return null;
}
