import Constants from 'expo-constants';
import { Appearance } from 'react-native';

import type { Services } from '../Services';
import { createNativeForegroundService } from './createNativeForegroundService';
import { nativeCallAudio } from './nativeCallAudio';
import { nativeDeviceFiles } from './nativeDeviceFiles';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeWebRtc } from './nativeWebRtc';

export function createNativeServices(): Services {
  return {
    hostedServiceUrl: Constants.expoConfig?.extra?.hostedServiceUrl,
    secureStorage: nativeSecureStorage,
    deviceFiles: nativeDeviceFiles,
    webRtc: nativeWebRtc,
    callAudio: nativeCallAudio,
    foregroundService: createNativeForegroundService(),
    setNativeColorScheme: Appearance.setColorScheme,
  };
}
