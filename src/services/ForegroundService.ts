/** Each type must also be listed for plugins/withForegroundService in app.config.ts. */
export type ForegroundServiceType = 'mediaPlayback' | 'microphone' | 'camera' | 'remoteMessaging';

export type ForegroundServiceHolder = {
  /** Android refuses `microphone` and `camera` unless their permissions are granted. */
  types: ForegroundServiceType[];
  /** The holder with the highest priority supplies the notification's text. */
  priority: number;
  title: string;
  body: string;
};

/** Keeps the app and its timers running in the background on Android while it has any holder. */
export type ForegroundService = {
  /** Adds the holder called `name`, or updates it. */
  setHolder(name: string, holder: ForegroundServiceHolder): Promise<void>;
  removeHolder(name: string): Promise<void>;
};
