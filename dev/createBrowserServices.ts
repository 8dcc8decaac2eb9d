import { asyncNoop } from 'es-toolkit/function';

import type { Services } from '@/services/Services';

import { browserCallAudio } from './browserCallAudio';
import { browserDeviceFiles } from './browserDeviceFiles';
import { browserSecureStorage } from './browserSecureStorage';
import { browserWebRtc } from './browserWebRtc';

declare global {
  /** Set by end-to-end tests, which run one exported preview against several servers. */
  var hostedServiceUrlOverride: string | undefined;
}

export function createBrowserServices(): Services {
  return {
    hostedServiceUrl:
      globalThis.hostedServiceUrlOverride ??
      `http://${location.hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`,
    secureStorage: browserSecureStorage,
    deviceFiles: browserDeviceFiles,
    webRtc: browserWebRtc,
    callAudio: browserCallAudio,
    foregroundService: { setHolder: asyncNoop, removeHolder: asyncNoop },
    setNativeColorScheme: (scheme) => {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
  };
}
