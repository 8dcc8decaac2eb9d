import type { RealtimeConnection } from '@/realtime/RealtimeConnection';
import type { PeerConnection, StatsEntry, StatsSource, WebRtc } from '@/services/WebRtc';

import type { CallSessionStore } from './sessionState';

export type RelayLinkOptions = {
  webRtc: WebRtc;
  connection: RealtimeConnection;
  store: CallSessionStore;
  onStateChange: () => void;
};

/** One peer connection to the relay, which is restarted or replaced when it breaks. */
export abstract class RelayLink {
  protected readonly options: RelayLinkOptions;
  protected peerConnection: PeerConnection | null = null;
  protected needsIceRestart = false;
  protected needsReplacement = false;

  constructor(options: RelayLinkOptions) {
    this.options = options;
  }

  get isConnected(): boolean {
    return this.peerConnection?.connectionState === 'connected';
  }

  requestIceRestart(): void {
    this.needsIceRestart = this.peerConnection !== null;
  }

  /** Deferred to the next negotiation, because closing leaves pending operations unsettled. */
  requestReplacement(): void {
    this.needsReplacement = true;
  }

  close(): void {
    if (this.peerConnection) {
      this.peerConnection.onconnectionstatechange = null;
      this.peerConnection.close();
    }
    this.peerConnection = null;
    this.needsIceRestart = false;
    this.needsReplacement = false;
  }

  protected get participantId(): string {
    return this.options.store.getState().participantId;
  }

  protected open(): PeerConnection {
    const { webRtc, store, onStateChange } = this.options;
    const { iceServers, endReason } = store.getState();
    if (endReason) throw new Error(`call session has ended: ${endReason}`);
    const peerConnection = webRtc.createPeerConnection({ bundlePolicy: 'max-bundle', iceServers });
    peerConnection.onconnectionstatechange = () => {
      const state = peerConnection.connectionState;
      if (state === 'disconnected') this.requestIceRestart();
      if (state === 'failed' || state === 'closed') this.requestReplacement();
      onStateChange();
    };
    this.peerConnection = peerConnection;
    return peerConnection;
  }
}

export async function readStats(source: StatsSource | null | undefined): Promise<StatsEntry[]> {
  return source ? [...(await source.getStats()).values()] : [];
}
