import type { Api, PushPayload } from '@/api/generated';
import type { Unsubscribe } from '@/lib/subscriptions';

/** The push is acknowledged when the promise resolves, and delivered again if it rejects. */
export type PushListener = (payload: PushPayload) => Promise<void>;

/** The server and the signed-in API client of one account. */
export type PushSource = { baseUrl: string; api: Api };

/** Delivers one account's pushes. A payload holds only ids. */
export type PushGateway = {
  /**
   * Registers this device under the secret `token`, and delivers pushes as they arrive. Resolves
   * once connected or after the request timeout; connection attempts continue until `unregister`.
   */
  register(token: string): Promise<void>;
  /** Stops live delivery. The server queues pushes for as long as the device is signed in. */
  unregister(): void;
  onMessage(listener: PushListener): Unsubscribe;
  /** Delivers the queued pushes once, without a connection. */
  collectQueue(): Promise<void>;
};
