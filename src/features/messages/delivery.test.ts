import AsyncStorage from '@react-native-async-storage/async-storage';
import { DeliverySimulation } from '@test/DeliverySimulation';
import { ALICE_ID, BOB_ID, SCOPE_ID } from '@test/factories';
import { noop } from 'es-toolkit/function';
import fc from 'fast-check';

import { extendWindow } from './messagePaging';
import { getCachedWindow } from './messageQueries';
import { enqueueMessage } from './outbox';

jest.mock('socket.io-client', () => require('@test/FakeSocket'));
jest.useFakeTimers();

const RUN_OPTIONS = { seed: 20_270_109, numRuns: 60 };

const ACTION_WEIGHTS = {
  deliverPacket: 12,
  dropPacket: 2,
  sendMessage: 3,
  receiveMessage: 3,
  reactToMessage: 2,
  deleteMessage: 1,
  loadOlderPage: 1,
  goOffline: 1,
  goOnline: 2,
  restartApp: 1,
};

type Step = { action: string; index: number };

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
        arbitrary: fc.constant(action),
        weight,
      })),
    ),
    index: fc.nat(50),
  }),
  { maxLength: 120, size: 'max' },
);

async function runSimulation(steps: Step[]) {
  await AsyncStorage.clear();
  jest.clearAllTimers();
  const simulation = new DeliverySimulation();
  const { server } = simulation;
  const sentBodies: string[] = [];
  const actions: Record<string, (index: number) => unknown> = {
    deliverPacket: (index) => simulation.settlePacket(index, 'deliver'),
    dropPacket: (index) => simulation.settlePacket(index, 'drop'),
    sendMessage: () => {
      const body = `Sent ${sentBodies.length}`;
      sentBodies.push(body);
      enqueueMessage(simulation.account, { scopeId: SCOPE_ID, body, replyTo: null });
    },
    receiveMessage: () => server.storeMessage({}),
    reactToMessage: (index) =>
      server.changeMessage(index, { reactions: [{ emoji: '👍', userIds: [BOB_ID] }] }),
    deleteMessage: (index) => server.changeMessage(index, { deletedAt: '2027-01-09T13:00:00Z' }),
    loadOlderPage: () => {
      extendWindow(simulation.account, SCOPE_ID, 'latest', 'older').catch(noop);
    },
    goOffline: () => simulation.setReachable(false),
    goOnline: () => simulation.setReachable(true),
    restartApp: () => simulation.restartApp(),
  };

  await simulation.restartApp();
  for (const { action, index } of steps) {
    await actions[action]?.(index);
    await jest.advanceTimersByTimeAsync(100);
  }
  await simulation.runToCompletion();
  return { server, sentBodies, window: getCachedWindow(simulation.account, SCOPE_ID, 'latest') };
}

test('every sent message is stored once and in order, whatever the network does', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { server, sentBodies } = await runSimulation(steps);

    const storedMessages = server.messages.filter(({ authorId }) => authorId === ALICE_ID);
    expect(storedMessages.map(({ body }) => body)).toEqual(sentBodies);
  });

  await fc.assert(property, RUN_OPTIONS);
});

test('the cached history ends equal to a fresh fetch, whatever the network does', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { server, window } = await runSimulation(steps);

    const startIndex = window?.hasOlder ? -window.messages.length : 0;
    expect(window?.messages).toEqual(server.messages.slice(startIndex));
  });

  await fc.assert(property, RUN_OPTIONS);
});
