import type { Services } from '@/services/Services';

import { browserSecureStorage } from './browserSecureStorage';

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
    setNativeColorScheme: (scheme) => {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
  };
}
