import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { SCOPE_ID } from '@test/factories';

import type { Unsubscribe } from '@/lib/subscriptions';

import { RealtimeConnection } from './RealtimeConnection';

let ackServer: ChildProcess;
let baseUrl: string;
let releaseConnection: Unsubscribe;

beforeAll(async () => {
  const child = spawn('server/.venv/bin/python', ['test/ack_server.py']);
  const [output] = await once(child.stdout, 'data');
  ackServer = child;
  baseUrl = `http://127.0.0.1:${Number(output)}/chat`;
});
afterEach(() => releaseConnection());
afterAll(() => ackServer.kill());

function waitForConnect(connection: RealtimeConnection) {
  return new Promise<void>((resolve) => connection.subscribeToConnect(resolve));
}

async function openConnection(accessToken = 'valid') {
  const connection = new RealtimeConnection(baseUrl, {
    getAccessToken: async () => accessToken,
    replaceAccessToken: async () => 'valid',
  });
  releaseConnection = connection.retain();
  await waitForConnect(connection);
  return connection;
}

function sendMessage(connection: RealtimeConnection, body: string) {
  return connection.request('message.send', { scopeId: SCOPE_ID, clientMessageId: 'id', body });
}

test('a request resolves with the data in its ack', async () => {
  const connection = await openConnection();

  await expect(sendMessage(connection, 'Hello')).resolves.toMatchObject({ body: 'Hello' });
});

test('a request rejects with the error code in its ack', async () => {
  const connection = await openConnection();

  await expect(sendMessage(connection, 'refuse')).rejects.toMatchObject({
    code: 'privacy_refused',
  });
});

test('a subscriber receives server events', async () => {
  const connection = await openConnection();
  const listener = jest.fn();
  connection.subscribe('message.new', listener);

  const message = await sendMessage(connection, 'Hello');

  expect(listener).toHaveBeenCalledWith({ message });
});

test('a rejected token is replaced for the next attempt', async () => {
  const connection = await openConnection('expired');

  expect(connection.isConnected).toBe(true);
});

test('the connection comes back after the server closes it', async () => {
  const connection = await openConnection();

  await expect(sendMessage(connection, 'disconnect')).rejects.toMatchObject({ code: 'network' });
  await waitForConnect(connection);

  await expect(sendMessage(connection, 'Hello')).resolves.toMatchObject({ body: 'Hello' });
});
