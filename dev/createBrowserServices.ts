import { asyncNoop } from 'es-toolkit/function';

import { ServerPushGateway } from '@/realtime/ServerPushGateway';
import type { Services } from '@/services/Services';

import { browserCallAudio } from './browserCallAudio';
import { browserDeviceFiles } from './browserDeviceFiles';
import { browserNotifier } from './browserNotifier';
import { browserSecureStorage } from './browserSecureStorage';
import { browserWebRtc } from './browserWebRtc';
import { FakePushGateway } from './FakePushGateway';

declare global {
  /** Set by end-to-end tests, which run one exported preview against several servers. */
  var hostedServiceUrlOverride: string | undefined;
  /** Runs the task that a phone runs periodically while the app is closed. */
  var runBackgroundRefresh: () => Promise<void>;
  /** Replaces the server's delivery when the preview is opened with `?fakePush`. */
  var fakePushGateway: FakePushGateway | undefined;
}

export function createBrowserServices(): Services {
  const parameters = new URLSearchParams(location.search);
  if (parameters.has('fakePush')) globalThis.fakePushGateway = new FakePushGateway();
  return {
    hostedServiceUrl:
      globalThis.hostedServiceUrlOverride ??
      `http://${location.hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`,
    secureStorage: browserSecureStorage,
    deviceFiles: browserDeviceFiles,
    webRtc: browserWebRtc,
    callAudio: browserCallAudio,
    foregroundService: { setHolder: asyncNoop, removeHolder: asyncNoop },
    createPushGateway: (source) => globalThis.fakePushGateway ?? new ServerPushGateway(source),
    notifier: browserNotifier,
    backgroundExecution: {
      canStayConnected: !parameters.has('ios'),
      setRefreshTask: (task) => (globalThis.runBackgroundRefresh = task),
      isBatteryRestricted: async () => true,
      openBatterySettings: async () => alert('A phone opens its battery settings here.'),
    },
    requestCameraPermission: async () => ({
      granted: localStorage.getItem('cameraPermissionAnswer') !== 'refuse',
    }),
    setNativeColorScheme: (scheme) => {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
  };
}
