import { createTestAccount } from '@test/createTestAccount';

import { enqueueMessageChange, getMessageChangeQueue } from './messageChanges';

/** Queues `change` behind a failed edit of the same message, and returns the queued changes. */
async function listChangesAfterFailedEdit(change: Parameters<typeof enqueueMessageChange>[2]) {
  const account = await createTestAccount();
  const { store } = getMessageChangeQueue(account);
  const payload = { type: 'edit', messageId: 'message', body: 'Failed', createdAt: '' } as const;
  store.setState({ writes: [{ id: 'edit', payload, attemptCount: 3, failureCode: 'timeout' }] });
  enqueueMessageChange(account, 'message', change);
  return store.getState().writes.map((write) => write.payload);
}

test('a pin keeps the text of a failed edit', async () => {
  const changes = await listChangesAfterFailedEdit({ type: 'pin', isPinned: true });

  expect(changes).toMatchObject([{ body: 'Failed' }, { type: 'pin' }]);
});

test('a new edit replaces a failed one', async () => {
  const changes = await listChangesAfterFailedEdit({ type: 'edit', body: 'New' });

  expect(changes).toMatchObject([{ body: 'New' }]);
});
