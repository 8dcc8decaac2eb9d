import type { PushPayload } from '@/api/generated';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import type { PushGateway, PushListener, PushSource } from '@/services/PushGateway';

import { getBackoffDelayMs } from './backoff';
import { RealtimeConnection } from './RealtimeConnection';
import { subscribeToNetworkChanges } from './subscribeToNetworkChanges';

const PUSH_NAMESPACE = '/push';

/** The server's own delivery: a queue per device, and a connection that carries only pushes. */
export class ServerPushGateway implements PushGateway {
  private readonly source: PushSource;
  private readonly listeners = new Set<PushListener>();
  private closeConnection: Unsubscribe | null = null;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(source: PushSource) {
    this.source = source;
  }

  async register(token: string): Promise<void> {
    this.unregister();
    const connection = this.createConnection(token);
    this.closeConnection = combineSubscriptions(
      connection.subscribe('push', (payload) => this.retryOnFailure(this.deliverPush(payload))),
      connection.subscribeToConnect(() => this.retryOnFailure(this.collectQueue())),
      connection.subscribe('events.missed', () => this.retryOnFailure(this.collectQueue())),
      subscribeToNetworkChanges(connection),
      connection.retain(),
    );
    await connection.waitForConnection();
  }

  unregister(): void {
    clearTimeout(this.retryTimer);
    this.closeConnection?.();
    this.closeConnection = null;
  }

  onMessage(listener: PushListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async collectQueue(): Promise<void> {
    const { data } = await this.source.api.listPushes();
    const errors: unknown[] = [];
    for (const payload of data.items) {
      // A push that fails must not hold back the later ones.
      await this.deliverPush(payload).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
    this.failureCount = 0;
  }

  /** Registration is part of a connection attempt, so it is retried with the same backoff. */
  private createConnection(token: string): RealtimeConnection {
    let isRegistered = false;
    const registerToken = async (): Promise<string> => {
      await this.source.api.registerPushDevice({ body: { token } });
      isRegistered = true;
      return token;
    };
    const tokens = {
      getAccessToken: async () => (isRegistered ? token : registerToken()),
      replaceAccessToken: registerToken,
    };
    return new RealtimeConnection(this.source.baseUrl, tokens, PUSH_NAMESPACE);
  }

  private async deliverPush(payload: PushPayload): Promise<void> {
    if (this.listeners.size === 0) return;
    await Promise.all([...this.listeners].map((listener) => listener(payload)));
    await this.source.api.acknowledgePush({ path: payload });
  }

  private retryOnFailure(delivery: Promise<void>): void {
    delivery.catch(() => {
      if (!this.closeConnection) return;
      this.failureCount += 1;
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(
        () => this.retryOnFailure(this.collectQueue()),
        getBackoffDelayMs(this.failureCount),
      );
    });
  }
}
