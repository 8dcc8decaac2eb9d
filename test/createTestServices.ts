import { mockDeep } from 'jest-mock-extended';

import type { Services } from '@/services/Services';

/** Every method of a service that is not listed here is a Jest mock. */
export function createTestServices(): Services {
  const secrets = new Map<string, string>();
  return mockDeep<Services>({
    hostedServiceUrl: 'https://hosted.example',
    secureStorage: {
      getItem: async (key: string) => secrets.get(key) ?? null,
      setItem: async (key: string, value: string) => void secrets.set(key, value),
      removeItem: async (key: string) => void secrets.delete(key),
    },
  });
}
