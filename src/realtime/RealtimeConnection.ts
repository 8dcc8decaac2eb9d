import { noop, once } from 'es-toolkit/function';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand';

import { ApiError } from '@/api/ApiError';
import type {
  ClientEventPayloads,
  ClientEventResults,
  ErrorBody,
  ServerEvents,
} from '@/api/generated';
import { REQUEST_TIMEOUT_MS, type TokenSource } from '@/api/httpClient';
import type { Unsubscribe } from '@/lib/subscriptions';
import { waitUntil } from '@/lib/waitUntil';

import { getBackoffDelayMs } from './backoff';

/** `connecting` is the first attempt; `reconnecting` follows a failure or a lost connection. */
export type ConnectionStatus = 'closed' | 'connecting' | 'connected' | 'reconnecting';

type Ack<Result> = { data: Result } | { error: ErrorBody };

/** A typed socket that stays connected, with backoff, for as long as it is retained. */
export class RealtimeConnection {
  readonly status = createStore<ConnectionStatus>(() => 'closed');

  private readonly socket: Socket;
  private readonly tokens: TokenSource;
  private socketToken = '';
  private rejectedToken: string | null = null;
  private retainCount = 0;
  private failureCount = 0;
  private isAttemptInFlight = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(baseUrl: string, tokens: TokenSource, namespace = '/') {
    const { origin, pathname } = new URL(`${baseUrl}/socket.io`);
    this.tokens = tokens;
    this.socket = io(origin + namespace, {
      path: pathname,
      auth: (callback) => callback({ token: this.socketToken }),
      transports: ['websocket'],
      timeout: REQUEST_TIMEOUT_MS,
      forceNew: true,
      autoConnect: false,
      // The built-in loop stops after a refused handshake or a disconnect by the server.
      reconnection: false,
    });
    this.socket.on('connect', () => this.handleConnect());
    this.socket.on('connect_error', (error) => this.handleConnectError(error));
    this.socket.on('disconnect', () => this.scheduleRetry());
    // Server pings keep arriving while Android has paused JavaScript timers.
    this.socket.io.on('ping', () => this.renewToken().catch(noop));
  }

  get isConnected(): boolean {
    return this.status.getState() === 'connected';
  }

  /** Keeps the connection open until the returned function is called. */
  retain(): Unsubscribe {
    this.retainCount += 1;
    if (this.retainCount === 1) {
      this.failureCount = 0;
      this.status.setState('connecting');
      void this.attemptConnection();
    }
    return once(() => {
      this.retainCount -= 1;
      if (this.retainCount === 0) this.close();
    });
  }

  /** A socket can outlive its network by a ping timeout, so the network's state overrides it. */
  handleNetworkChange(isOnline: boolean): void {
    if (!isOnline && this.isConnected) {
      this.socket.disconnect();
    } else if (isOnline && this.status.getState() === 'reconnecting') {
      this.failureCount = 0;
      void this.attemptConnection();
    }
  }

  subscribe<Name extends keyof ServerEvents>(
    eventName: Name,
    listener: (event: ServerEvents[Name]) => void,
  ): Unsubscribe {
    this.socket.on<string>(eventName, listener);
    return () => this.socket.off<string>(eventName, listener);
  }

  subscribeToConnect(listener: () => void): Unsubscribe {
    return this.status.subscribe((status) => {
      if (status === 'connected') listener();
    });
  }

  /** Resolves once connected, or after the request timeout. */
  async waitForConnection(): Promise<void> {
    await waitUntil(this.status.subscribe, () => this.isConnected, REQUEST_TIMEOUT_MS);
  }

  /** Emits an event and resolves with the result in its ack. Rejects with an `ApiError`. */
  async request<Name extends keyof ClientEventPayloads>(
    eventName: Name,
    payload: ClientEventPayloads[Name],
  ): Promise<ClientEventResults[Name]> {
    // A disconnected socket would buffer the event and emit it after the caller has given up.
    if (!this.isConnected) {
      throw new ApiError({ code: 'network', message: `${eventName} needs a connected socket` });
    }
    const ack: Ack<ClientEventResults[Name]> = await this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck<string>(eventName, payload)
      .catch((error: Error) => {
        const code = this.isConnected ? 'timeout' : 'network';
        throw new ApiError({ code, message: `${eventName} got no ack: ${error.message}` });
      });
    if ('error' in ack) throw new ApiError(ack.error);
    return ack.data;
  }

  private async attemptConnection(): Promise<void> {
    if (this.isAttemptInFlight) return;
    this.isAttemptInFlight = true;
    clearTimeout(this.retryTimer);
    try {
      this.socketToken = await (this.rejectedToken
        ? this.tokens.replaceAccessToken(this.rejectedToken)
        : this.tokens.getAccessToken());
      this.rejectedToken = null;
      // The connection may have been released, or released and retained, during the refresh.
      if (this.retainCount > 0 && !this.socket.active) this.socket.connect();
    } catch {
      this.scheduleRetry();
    }
  }

  private handleConnect(): void {
    this.isAttemptInFlight = false;
    this.failureCount = 0;
    this.status.setState('connected');
  }

  private handleConnectError(error: Error): void {
    if (error.message === 'unauthorized') this.rejectedToken = this.socketToken;
    this.scheduleRetry();
  }

  private scheduleRetry(): void {
    if (this.retainCount === 0) return;
    this.abortAttempt();
    this.failureCount += 1;
    this.status.setState('reconnecting');
    const delayMs = getBackoffDelayMs(this.failureCount);
    this.retryTimer = setTimeout(() => void this.attemptConnection(), delayMs);
  }

  private async renewToken(): Promise<void> {
    const token = await this.tokens.getAccessToken();
    if (token !== this.socketToken) {
      await this.request('auth.renew', { token });
      this.socketToken = token;
    }
  }

  private abortAttempt(): void {
    clearTimeout(this.retryTimer);
    this.isAttemptInFlight = false;
    this.socket.disconnect();
  }

  private close(): void {
    this.status.setState('closed');
    this.abortAttempt();
  }
}
