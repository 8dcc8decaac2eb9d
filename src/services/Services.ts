import { createRequiredContext } from '@/lib/createRequiredContext';

import type { BackgroundExecution } from './BackgroundExecution';
import type { CallAudio } from './CallAudio';
import type { DeviceFiles } from './DeviceFiles';
import type { ForegroundService } from './ForegroundService';
import type { Notifier } from './Notifier';
import type { PushGateway, PushSource } from './PushGateway';
import type { SecureStorage } from './SecureStorage';
import type { WebRtc } from './WebRtc';

/** The device capabilities and build configuration that an entry point passes to `createApp`. */
export type Services = {
  hostedServiceUrl: string;
  secureStorage: SecureStorage;
  deviceFiles: DeviceFiles;
  webRtc: WebRtc;
  callAudio: CallAudio;
  foregroundService: ForegroundService;
  backgroundExecution: BackgroundExecution;
  createPushGateway: (source: PushSource) => PushGateway;
  notifier: Notifier;
  /** Prompts if the user has not yet answered. The system camera opens only when granted. */
  requestCameraPermission: () => Promise<{ granted: boolean }>;
  /** Themes what the system draws for the app, such as menus and pickers. */
  setNativeColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
};

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
