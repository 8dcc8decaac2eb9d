import Constants from 'expo-constants';
import { Appearance } from 'react-native';

import type { Services } from '../Services';
import { nativeSecureStorage } from './nativeSecureStorage';

export function createNativeServices(): Services {
  return {
    hostedServiceUrl: Constants.expoConfig?.extra?.hostedServiceUrl,
    secureStorage: nativeSecureStorage,
    setNativeColorScheme: Appearance.setColorScheme,
  };
}
