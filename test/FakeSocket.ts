import { EventEmitter } from 'node:events';

/**
 * Stands in for socket.io-client. A test file installs it with
 * `jest.mock('socket.io-client', () => require('@test/FakeSocket'))`.
 */
export class FakeSocket extends EventEmitter {
  /** The socket that was created last. */
  static current: FakeSocket;

  readonly io = new EventEmitter();
  /** Returns the server's ack for an emitted event. */
  readonly respond = jest.fn().mockResolvedValue({ data: null });
  readonly connectionTimes: number[] = [];
  isReachable = true;
  active = false;

  connect() {
    this.connectionTimes.push(Date.now());
    this.active = this.isReachable;
    this.emit(this.isReachable ? 'connect' : 'connect_error', new Error('websocket error'));
  }

  disconnect() {
    if (!this.active) return;
    this.active = false;
    this.emit('disconnect');
  }

  timeout(timeoutMs: number) {
    const emitWithAck = (eventName: string, payload: unknown) =>
      new Promise((resolve, reject) => {
        const rejectAck = () => reject(new Error('no ack'));
        const timer = setTimeout(rejectAck, timeoutMs);
        this.once('disconnect', rejectAck);
        void Promise.resolve(this.respond(eventName, payload)).then((ack) => {
          clearTimeout(timer);
          this.off('disconnect', rejectAck);
          resolve(ack);
        });
      });
    return { emitWithAck };
  }
}

export function io() {
  FakeSocket.current = new FakeSocket().setMaxListeners(Infinity);
  return FakeSocket.current;
}
