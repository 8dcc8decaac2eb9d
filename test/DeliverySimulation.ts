import { QueryObserver } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';

import type { Account } from '@/account/Account';
import { ApiError } from '@/api/ApiError';
import { getMessageWindowQuery } from '@/features/messages/messageQueries';
import { combineSubscriptions } from '@/lib/subscriptions';
import { startAccount } from '@/providers/startAccount';

import { createTestAccount } from './createTestAccount';
import { ALICE_ID, SCOPE_ID } from './factories';
import { FakeMessageServer } from './FakeMessageServer';
import { FakeSocket } from './FakeSocket';

const SYNC_ROUND_MS = 31_000;

/** A request, event, ack or response on its way. */
type Packet = { deliver: () => void; drop: () => void };

/** The app's real messaging code with an open chat, behind a network that the test controls. */
export class DeliverySimulation {
  account!: Account;
  readonly server = new FakeMessageServer((message) => {
    const socket = FakeSocket.current;
    const eventName =
      message.revision === message.sequenceNumber ? 'message.new' : 'message.update';
    const deliver = () => socket.active && socket.emit(eventName, { message });
    this.packets.push({ deliver, drop: noop });
  });

  private packets: Packet[] = [];
  private stopApp = noop;

  /** Starts the app from its storage. What was in flight to an earlier run never arrives. */
  async restartApp() {
    this.stopApp();
    this.account = await createTestAccount();
    this.server.serveAccount(this.account, (response) => this.transmitOverHttp(response));
    const socket = FakeSocket.current;
    socket.respond.mockImplementation(async (eventName, { clientMessageId, body }) => {
      if (eventName !== 'message.send') return { data: null };
      await this.transmitOverSocket(socket);
      const data = this.server.storeMessage({ authorId: ALICE_ID, clientMessageId, body });
      await this.transmitOverSocket(socket);
      return { data };
    });
    const chatQuery = getMessageWindowQuery(this.account, SCOPE_ID, 'latest');
    this.stopApp = combineSubscriptions(
      startAccount(this.account),
      new QueryObserver(this.account.queryClient, chatQuery).subscribe(noop),
    );
  }

  /** Delivers or drops one of the packets in flight, which need not be the oldest. */
  settlePacket(index: number, outcome: keyof Packet) {
    this.packets.splice(index % this.packets.length, 1)[0]?.[outcome]();
  }

  setReachable(isReachable: boolean) {
    FakeSocket.current.isReachable = isReachable;
    this.account.connection.handleNetworkChange(isReachable);
  }

  /** Restores the network, lets one periodic sync pass, and stops the app. */
  async runToCompletion() {
    this.setReachable(true);
    await this.deliverAllPackets();
    await jest.advanceTimersByTimeAsync(SYNC_ROUND_MS);
    await this.deliverAllPackets();
    this.stopApp();
  }

  private async deliverAllPackets() {
    do {
      this.settlePacket(0, 'deliver');
      await jest.advanceTimersByTimeAsync(0);
    } while (this.packets.length > 0);
  }

  private transmitOverHttp(response: unknown) {
    const error = new ApiError({ code: 'network', message: 'response was dropped' });
    return new Promise((resolve, reject) => {
      this.packets.push({ deliver: () => resolve(response), drop: () => reject(error) });
    });
  }

  /** A socket loses a packet only by breaking. */
  private transmitOverSocket(socket: FakeSocket) {
    return new Promise<void>((resolve) => {
      this.packets.push({ deliver: resolve, drop: () => socket.disconnect() });
    });
  }
}
