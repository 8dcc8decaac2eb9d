import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';

import { ApiError, type ApiErrorCode, getErrorCode } from '@/api/ApiError';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import { waitUntil } from '@/lib/waitUntil';
import { getBackoffDelayMs } from '@/realtime/backoff';
import { retainWhile } from '@/realtime/retainWhile';

import type { Account } from './Account';
import { UNSENT_KEY_PREFIX } from './AccountStorage';
import { createAccountStore } from './createAccountStore';

export const MAX_SEND_ATTEMPTS = 3;

const RETRYABLE_CODES: ApiErrorCode[] = ['network', 'timeout', 'internal_error'];
// The socket reconnects with a new token within a heartbeat of its old one expiring.
const TOKEN_RENEWAL_DELAY_MS = 2000;

export type QueuedWrite<Payload> = {
  id: string;
  payload: Payload;
  attemptCount: number;
  /** Null while the write is pending. */
  failureCode: ApiErrorCode | null;
};

type WriteQueueOptions<Payload> = {
  /** The storage key. */
  name: string;
  /** The format version of the stored payloads. */
  version: number;
  /** Writes with the same key are sent one at a time, in order. */
  getOrderingKey: (payload: Payload) => string;
  /**
   * Must be safe to repeat, because a response can be lost after the server has committed.
   * `signal` aborts when the write is removed or the queue stops.
   */
  send: (payload: Payload, signal: AbortSignal) => Promise<void>;
  /** Called when a write leaves the queue, whether it was sent or discarded. */
  onRemove?: (payload: Payload) => void;
  /** A failed write stays in the queue until it is retried or removed. */
  onFailure?: (write: QueuedWrite<Payload>, error: unknown, queue: WriteQueue<Payload>) => void;
};

/** Writes that survive a restart and are sent, with retries, while the account is connected. */
export class WriteQueue<Payload> {
  readonly store: StoreApi<{ writes: QueuedWrite<Payload>[] }>;

  private readonly account: Account;
  private readonly options: WriteQueueOptions<Payload>;
  private readonly keysInFlight = new Set<string>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly abortControllers = new Map<string, AbortController>();
  private startCount = 0;

  constructor(account: Account, options: WriteQueueOptions<Payload>) {
    this.account = account;
    this.options = options;
    this.store = createAccountStore<{ writes: QueuedWrite<Payload>[] }>(
      account,
      { writes: [] },
      { name: UNSENT_KEY_PREFIX + options.name, version: options.version },
    );
  }

  /** The queue runs until every caller has called the function that it got. */
  start(): Unsubscribe {
    const { connection } = this.account;
    this.startCount += 1;
    this.flush();
    return combineSubscriptions(
      this.store.subscribe(() => this.flush()),
      connection.subscribeToConnect(() => this.flush()),
      // A write made just before the app goes to the background is still sent.
      retainWhile(connection, this.store.subscribe, () => this.listPendingWrites().length > 0),
      () => this.stop(),
    );
  }

  enqueue(payload: Payload): void {
    const write = { id: randomUUID(), payload, attemptCount: 0, failureCode: null };
    this.store.setState(({ writes }) => ({ writes: [...writes, write] }));
  }

  /** Runs the queue until its newest write has left it. False after a failure or `timeoutMs`. */
  async sendLastWrite(timeoutMs: number): Promise<boolean> {
    const writeId = this.store.getState().writes.at(-1)?.id;
    const isLastWrite = ({ id }: QueuedWrite<Payload>): boolean => id === writeId;
    const stopQueue = this.start();
    await waitUntil(
      this.store.subscribe,
      () => !this.listPendingWrites().some(isLastWrite),
      timeoutMs,
    );
    stopQueue();
    return !this.store.getState().writes.some(isLastWrite);
  }

  retry(writeId: string): void {
    this.updateWrite(writeId, { attemptCount: 0, failureCode: null });
  }

  remove(writeId: string): void {
    const write = this.store.getState().writes.find(({ id }) => id === writeId);
    if (!write) return;
    this.abortControllers.get(writeId)?.abort();
    this.store.setState(({ writes }) => ({ writes: writes.filter(({ id }) => id !== writeId) }));
    this.options.onRemove?.(write.payload);
  }

  private stop(): void {
    this.startCount -= 1;
    if (this.startCount > 0) return;
    this.retryTimers.forEach((timer) => clearTimeout(timer));
    this.retryTimers.clear();
    this.abortControllers.forEach((controller) => controller.abort());
  }

  private listPendingWrites(): QueuedWrite<Payload>[] {
    return this.store.getState().writes.filter((write) => write.failureCode === null);
  }

  private flush(): void {
    if (this.startCount === 0 || !this.account.connection.isConnected) return;
    for (const write of this.listPendingWrites()) {
      const orderingKey = this.options.getOrderingKey(write.payload);
      if (!this.keysInFlight.has(orderingKey) && !this.retryTimers.has(orderingKey)) {
        void this.sendWrite(write, orderingKey);
      }
    }
  }

  private async sendWrite(write: QueuedWrite<Payload>, orderingKey: string): Promise<void> {
    const controller = new AbortController();
    this.abortControllers.set(write.id, controller);
    this.keysInFlight.add(orderingKey);
    try {
      await this.options.send(write.payload, controller.signal);
      this.remove(write.id);
    } catch (error) {
      // Time without a connection uses none of a write's attempts.
      if (!controller.signal.aborted && this.account.connection.isConnected) {
        this.handleError(write, orderingKey, error);
      }
    }
    this.abortControllers.delete(write.id);
    this.keysInFlight.delete(orderingKey);
    this.flush();
  }

  private handleError(write: QueuedWrite<Payload>, orderingKey: string, error: unknown): void {
    const code = getErrorCode(error);
    const attemptCount = write.attemptCount + 1;
    if (error instanceof ApiError && error.retryAfterSeconds !== null) {
      this.pauseKey(orderingKey, error.retryAfterSeconds * 1000);
    } else if (code === 'unauthorized') {
      this.pauseKey(orderingKey, TOKEN_RENEWAL_DELAY_MS);
    } else if (RETRYABLE_CODES.includes(code) && attemptCount < MAX_SEND_ATTEMPTS) {
      this.updateWrite(write.id, { attemptCount });
      this.pauseKey(orderingKey, getBackoffDelayMs(attemptCount));
    } else {
      this.updateWrite(write.id, { attemptCount, failureCode: code });
      this.options.onFailure?.(write, error, this);
    }
  }

  private pauseKey(orderingKey: string, delayMs: number): void {
    const timer = setTimeout(() => {
      this.retryTimers.delete(orderingKey);
      this.flush();
    }, delayMs);
    this.retryTimers.set(orderingKey, timer);
  }

  private updateWrite(writeId: string, changes: Partial<QueuedWrite<Payload>>): void {
    this.store.setState(({ writes }) => ({
      writes: writes.map((write) => (write.id === writeId ? { ...write, ...changes } : write)),
    }));
  }
}
