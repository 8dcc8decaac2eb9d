import { focusManager } from '@tanstack/react-query';
import { buildCall, buildParticipant, PARTICIPANT_ID } from '@test/callFactories';
import { createFakeStream, createFakeWebRtc, FakePeerConnection } from '@test/createFakeWebRtc';
import { createTestAccount } from '@test/createTestAccount';
import { FakeSocket } from '@test/FakeSocket';
import { Platform } from 'react-native';

import type { Call } from '@/api/generated';
import type { Services } from '@/services/Services';

import { CallSession, HEARTBEAT_INTERVAL_MS, RECONNECT_TIMEOUT_MS } from './CallSession';
import { SCREEN_CONSENT_TIMEOUT_MS } from './LocalMedia';

jest.mock('socket.io-client', () => require('@test/FakeSocket'));

const JOINED_CALL = { call: buildCall(), participantId: PARTICIPANT_ID, iceServers: [] };

let session: CallSession;
let services: Services;
let acks: Record<string, unknown>;

function listPayloads(eventName: string) {
  const { calls } = FakeSocket.current.respond.mock;
  return calls.filter(([name]) => name === eventName).map(([, payload]) => payload);
}

function receiveCallState(overrides: Partial<Call>) {
  FakeSocket.current.emit('call.state', { call: buildCall({ revision: 2, ...overrides }) });
}

beforeEach(async () => {
  jest.useFakeTimers();
  const account = await createTestAccount();
  services = account.services;
  services.webRtc = createFakeWebRtc();
  acks = {
    'call.heartbeat': { data: JOINED_CALL },
    'call.publish': { data: { sdp: 'answer' } },
  };
  FakeSocket.current.respond.mockImplementation(async (eventName, { activeSources }) =>
    eventName === 'call.update'
      ? { data: buildCall({ participants: [buildParticipant({ activeSources })] }) }
      : (acks[eventName] ?? { data: null }),
  );
  session = new CallSession(account, JOINED_CALL, 'video');
  await jest.advanceTimersByTimeAsync(0);
  FakePeerConnection.current.changeState('connected');
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  session.end('left');
  focusManager.setFocused(true);
  jest.useRealTimers();
});

test('a video call reports its microphone and camera', () => {
  expect(listPayloads('call.update').at(-1).activeSources).toEqual(['microphone', 'camera']);
});

test('in the background, only Android reports its camera', async () => {
  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(0);

  const { activeSources } = listPayloads('call.update').at(-1);
  expect(activeSources.includes('camera')).toBe(Platform.OS === 'android');
});

test('the foreground service has a type for each captured device', () => {
  expect(services.foregroundService.setHolder).toHaveBeenLastCalledWith(
    'call',
    expect.objectContaining({ types: ['mediaPlayback', 'microphone', 'camera'] }),
  );
});

test('muting takes effect while the socket is down', () => {
  FakeSocket.current.disconnect();

  session.localMedia.disableSource('microphone');

  expect(session.store.getState().localTracks.microphone?.enabled).toBe(false);
});

test('a source that is no longer allowed is switched off', () => {
  receiveCallState({ participants: [buildParticipant({ allowedSources: ['microphone'] })] });

  expect(session.store.getState().activeSources).toEqual(['microphone']);
});

test('flipping the camera keeps its resolution', async () => {
  await session.localMedia.flipCamera();

  expect(session.store.getState().localTracks.camera?.applyConstraints).toHaveBeenCalledWith(
    expect.objectContaining({ facingMode: 'environment', width: 1280, height: 720 }),
  );
});

test('a capture that is granted after leaving is released', async () => {
  const stream = createFakeStream();
  jest.mocked(services.webRtc.getDisplayMedia).mockResolvedValue(stream);

  const capture = session.localMedia.enableSource('screen');
  session.end('left');
  await capture;

  expect(services.webRtc.releaseStream).toHaveBeenLastCalledWith(stream);
});

test('a screen track without frames counts as refused', async () => {
  void session.localMedia.enableSource('screen');

  await jest.advanceTimersByTimeAsync(SCREEN_CONSENT_TIMEOUT_MS);

  expect(session.store.getState().deniedSources).toEqual(['screen']);
});

test('a disconnected publisher restarts ICE', async () => {
  FakePeerConnection.current.changeState('disconnected');
  await jest.advanceTimersByTimeAsync(0);

  expect(session.store.getState().status).toBe('reconnecting');
  expect(listPayloads('call.publish').at(-1).isIceRestart).toBe(true);
});

test('a failed publisher is replaced', async () => {
  const failedConnection = FakePeerConnection.current;

  failedConnection.changeState('failed');
  await jest.advanceTimersByTimeAsync(0);

  expect(failedConnection.close).toHaveBeenCalled();
  expect(FakePeerConnection.current).not.toBe(failedConnection);
});

test('a refused offer is repeated after the next heartbeat', async () => {
  acks['call.publish'] = { error: { code: 'relay_refused', message: '' } };
  FakePeerConnection.current.changeState('failed');
  await jest.advanceTimersByTimeAsync(0);
  const offerCount = listPayloads('call.publish').length;

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(listPayloads('call.publish')).toHaveLength(offerCount + 1);
});

test('the call fails when it cannot reconnect in time', async () => {
  FakePeerConnection.current.changeState('disconnected');

  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

  expect(session.store.getState().endReason).toBe('connection_lost');
});

test('a heartbeat ends a call whose final event was lost', async () => {
  acks['call.heartbeat'] = { error: { code: 'call_ended', message: '' } };

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(session.store.getState().endReason).toBe('call_ended');
});

test('the end of the call releases the devices and the foreground service', () => {
  receiveCallState({ state: 'ended', participants: [] });

  expect(services.webRtc.releaseStream).toHaveBeenCalledTimes(2);
  expect(services.foregroundService.removeHolder).toHaveBeenCalledWith('call');
});
