/** The app's real PushGateway against the real server, without a browser. */

import { randomUUID } from 'node:crypto';
import { mock } from 'node:test';

import { test as base, expect } from '@playwright/test';

import type { PushPayload } from '@/api/generated';
import { ServerPushGateway } from '@/realtime/ServerPushGateway';

import { SERVER_URL } from './support/environment';
import { createDm, sendMessages, type TestUser } from './support/users';

type Device = { alice: TestUser; bob: TestUser; dmId: string; gateway: ServerPushGateway };

const test = base.extend<{ device: Device }>({
  /** Bob's registered gateway, and his DM with Alice. */
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  device: async ({}, provide) => {
    const { alice, bob, dmId } = await createDm();
    const gateway = new ServerPushGateway({ baseUrl: SERVER_URL, api: bob.api });
    const listPushes = mock.method(bob.api, 'listPushes');
    await gateway.register(randomUUID());
    // Connecting starts a collection of the queue, which must not find a test's push.
    await Promise.all(listPushes.mock.calls.map(({ result }) => result));
    await provide({ alice, bob, dmId, gateway });
    gateway.unregister();
  },
});

function recordPayloads(gateway: ServerPushGateway) {
  const payloads: PushPayload[] = [];
  gateway.onMessage(async (payload) => void payloads.push(payload));
  return payloads;
}

async function listQueue({ api }: TestUser) {
  return (await api.listPushes()).data.items;
}

async function queuePushWhileOffline({ alice, bob, dmId, gateway }: Device) {
  gateway.unregister();
  await sendMessages(alice, dmId, ['Are you there?']);
  await expect.poll(() => listQueue(bob)).toHaveLength(1);
  return listQueue(bob);
}

test.describe('ServerPushGateway', { tag: '@push' }, () => {
  test('delivers a payload of ids and acknowledges it', async ({ device }) => {
    const { alice, bob, dmId, gateway } = device;
    const payloads = recordPayloads(gateway);

    await sendMessages(alice, dmId, ['Secret plan']);

    await expect.poll(() => payloads[0]).toEqual({ pushId: expect.any(String), subjectId: dmId });
    await expect.poll(() => listQueue(bob)).toEqual([]);
  });

  test('delivers what was queued while it was offline', async ({ device }) => {
    const payloads = recordPayloads(device.gateway);
    const queue = await queuePushWhileOffline(device);
    expect(payloads).toEqual([]);

    await device.gateway.register(randomUUID());

    await expect.poll(() => payloads).toEqual(queue);
  });

  test('collects the queue without a connection', async ({ device }) => {
    const payloads = recordPayloads(device.gateway);
    const queue = await queuePushWhileOffline(device);

    await device.gateway.collectQueue();

    expect(payloads).toEqual(queue);
    expect(await listQueue(device.bob)).toEqual([]);
  });

  test('delivers a push again after its listener fails', async ({ device }) => {
    const { alice, dmId, gateway } = device;
    const pushIds: string[] = [];
    gateway.onMessage(async ({ pushId }) => {
      pushIds.push(pushId);
      if (pushIds.length === 1) throw new Error('content fetch failed');
    });

    await sendMessages(alice, dmId, ['Hello']);

    await expect.poll(() => pushIds).toHaveLength(2);
    expect(pushIds[1]).toBe(pushIds[0]);
  });

  test('does not make the user appear online', async ({ device }) => {
    const { data } = await device.alice.api.getSyncState();

    expect(data.onlineUserIds).toEqual([]);
  });
});
