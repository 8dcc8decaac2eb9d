import Constants from 'expo-constants';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Appearance } from 'react-native';

import { ServerPushGateway } from '@/realtime/ServerPushGateway';

import type { Services } from '../Services';
import { createNativeForegroundService } from './createNativeForegroundService';
import { nativeBackgroundExecution } from './nativeBackgroundExecution';
import { nativeCallAudio } from './nativeCallAudio';
import { nativeDeviceFiles } from './nativeDeviceFiles';
import { nativeNotifier } from './nativeNotifier';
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
    backgroundExecution: nativeBackgroundExecution,
    createPushGateway: (source) => new ServerPushGateway(source),
    notifier: nativeNotifier,
    requestCameraPermission: requestCameraPermissionsAsync,
    setNativeColorScheme: Appearance.setColorScheme,
  };
}
