import type { PushPayload } from '@/api/generated';
import type { Unsubscribe } from '@/lib/subscriptions';
import type { PushGateway, PushListener } from '@/services/PushGateway';

/** Fires test payloads. Like the server, it queues them while it is not registered. */
export class FakePushGateway implements PushGateway {
  token: string | null = null;

  private readonly listeners = new Set<PushListener>();
  private readonly queue = new Set<PushPayload>();

  async register(token: string): Promise<void> {
    this.token = token;
    await this.collectQueue();
  }

  unregister(): void {
    this.token = null;
  }

  onMessage(listener: PushListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async collectQueue(): Promise<void> {
    for (const payload of this.queue) {
      await Promise.all([...this.listeners].map((listener) => listener(payload)));
      this.queue.delete(payload);
    }
  }

  async firePush(payload: PushPayload): Promise<void> {
    this.queue.add(payload);
    if (this.token !== null) await this.collectQueue();
  }
}
