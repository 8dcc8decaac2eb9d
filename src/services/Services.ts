import { createRequiredContext } from '@/lib/createRequiredContext';

import type { SecureStorage } from './SecureStorage';

/** The device capabilities and build configuration that an entry point passes to `createApp`. */
export type Services = {
  hostedServiceUrl: string;
  secureStorage: SecureStorage;
  /** Themes what the system draws for the app, such as menus and pickers. */
  setNativeColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
};

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
