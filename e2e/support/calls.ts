import type { Locator, Page } from '@playwright/test';
import { sumBy } from 'es-toolkit/math';

import type { CallKind } from '@/api/generated';

import { tapButton } from './actions';
import { openConversation } from './chat';
import { getChannelRow, getRailItem } from './communities';
import { canRunRelay } from './environment';
import { test as base, expect } from './fixtures';
import { createDm, sendMessages, type TestUser } from './users';

declare global {
  var recordedPeerConnections: RTCPeerConnection[];
  var recordedTracks: MediaStreamTrack[];
}

type MediaCounter = 'framesDecoded' | 'packetsReceived' | 'packetsSent' | 'totalAudioEnergy';
type RtpStats = Partial<Record<MediaCounter | 'frameWidth', number>> & { kind: string };

type OpenDm = Record<'alice' | 'bob', TestUser> & Record<'alicePage' | 'bobPage', Page>;

export const test = base.extend<{ dm: OpenDm }>({
  openApp: async ({ openApp }, provide) => {
    requireRelay();
    await provide(async (user, options) => {
      const page = await openApp(user, options);
      await page.evaluate(recordMediaObjects);
      return page;
    });
  },

  /** Two friends, each with their DM open. */
  dm: async ({ openApp }, provide) => {
    const { alice, bob, dmId } = await createDm();
    await sendMessages(alice, dmId, ['Are you free for a call?']);
    const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob)]);
    await openConversation(alicePage, 'Bob');
    await openConversation(bobPage, 'Alice');
    await provide({ alice, bob, alicePage, bobPage });
  },
});

export { expect };

/** Without a relay, skips the test, or fails it when CI is set. */
export function requireRelay(): void {
  const reason = 'calls need janus on PATH and scripts/run-in-network-namespace.sh';
  if (process.env.CI) expect(canRunRelay(), reason).toBe(true);
  base.skip(!canRunRelay(), reason);
}

export async function connectCall(
  { alicePage, bobPage }: Pick<OpenDm, 'alicePage' | 'bobPage'>,
  kind: CallKind = 'voice',
): Promise<void> {
  await tapButton(alicePage, `Start ${kind} call`);
  await tapButton(bobPage, 'Accept');
  await expectAudio(alicePage);
  await expectAudio(bobPage);
}

export async function joinVoiceChannel(page: Page): Promise<void> {
  await getRailItem(page).tap();
  await getChannelRow(page, 'Lounge').tap();
  await expect(page.getByText(/^Connected ·/)).toBeVisible();
}

/** Matches the tile's label, such as "Bob, muted, camera on". */
export function getTile(page: Page, label: string | RegExp): Locator {
  return page.getByRole('group', { name: label });
}

function readRtpStats(page: Page): Promise<RtpStats[]> {
  return page.evaluate(async () => {
    const open = recordedPeerConnections.filter((item) => item.connectionState !== 'closed');
    const reports = await Promise.all(open.map((item) => item.getStats()));
    return reports
      .flatMap((report) => [...report.values()])
      .filter(({ type }) => type === 'inbound-rtp' || type === 'outbound-rtp');
  });
}

async function readCounter(
  page: Page,
  kind: 'audio' | 'video',
  counter: MediaCounter,
): Promise<number> {
  return sumBy(await readRtpStats(page), (item) => (item.kind === kind ? (item[counter] ?? 0) : 0));
}

async function expectIncrease(read: () => Promise<number>, amount: number): Promise<void> {
  await expect.poll(read).toBeGreaterThan((await read()) + amount);
}

export function expectAudio(page: Page): Promise<void> {
  return expectIncrease(() => readCounter(page, 'audio', 'totalAudioEnergy'), 0.001);
}

export function expectVideo(page: Page): Promise<void> {
  return expectIncrease(() => readCounter(page, 'video', 'framesDecoded'), 5);
}

export async function countAudibleStreams(page: Page): Promise<number> {
  return (await readRtpStats(page)).filter(({ totalAudioEnergy }) => totalAudioEnergy).length;
}

export async function readVideoWidth(page: Page): Promise<number | undefined> {
  return (await readRtpStats(page)).find(({ framesDecoded }) => framesDecoded)?.frameWidth;
}

export async function countDecodedVideos(page: Page): Promise<number> {
  return (await readRtpStats(page)).filter(({ framesDecoded }) => framesDecoded).length;
}

/** Expects that `receiver` gets no packet of `kind` while `sender` sends 100. */
export async function expectNoPackets(
  sender: Page,
  receiver: Page,
  kind: 'audio' | 'video',
): Promise<void> {
  await expect(async () => {
    const previousCount = await readCounter(receiver, kind, 'packetsReceived');
    await expectIncrease(() => readCounter(sender, kind, 'packetsSent'), 100);
    expect(await readCounter(receiver, kind, 'packetsReceived')).toBe(previousCount);
  }).toPass({ timeout: 30_000 });
}

export async function denyCapture(
  page: Page,
  method: 'getUserMedia' | 'getDisplayMedia',
): Promise<void> {
  await page.evaluate((name) => {
    navigator.mediaDevices[name] = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  }, method);
}

/** From its next heartbeat, the app gets no events or acks, so only the relay can restrict it. */
export async function ignoreServerCallState(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { send } = WebSocket.prototype;
    const socket = await new Promise<WebSocket>((resolve) => {
      WebSocket.prototype.send = function (data) {
        if (String(data).includes('call.heartbeat')) resolve(this);
        send.call(this, data);
      };
    });
    const { onmessage } = socket;
    const pingPacket = '2';
    socket.onmessage = (event) => event.data === pingPacket && onmessage?.call(socket, event);
  });
}

/** Runs in the page. */
export function recordMediaObjects(): void {
  globalThis.recordedPeerConnections = [];
  globalThis.recordedTracks = [];
  globalThis.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configuration);
      recordedPeerConnections.push(this);
    }
  };
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    recordedTracks.push(...stream.getTracks());
    return stream;
  };
}
