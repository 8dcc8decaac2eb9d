import { createTestAccount } from '@test/createTestAccount';
import { BOB_ID, buildMessage, buildTombstone, buildWindow, SCOPE_ID } from '@test/factories';
import { cacheLatestWindow } from '@test/messageCache';
import { renderChat } from '@test/renderChat';
import { act, screen } from '@testing-library/react-native';

import type { Account } from '@/account/Account';
import { updateDraft } from '@/features/messages/drafts';
import { receiveMessage } from '@/features/messages/messageEvents';
import { enqueueMessage } from '@/features/messages/outbox';
import { getBlockQueue } from '@/features/privacy/blocks';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const ORIGINAL = buildMessage(1);
const BOB = { id: BOB_ID, username: 'bob', displayName: 'Bob', avatarUrl: null, isDeleted: false };

function createDraftReply(account: Account) {
  updateDraft(account, SCOPE_ID, { replyTo: ORIGINAL });
}

function enqueueReply(account: Account) {
  enqueueMessage(account, { scopeId: SCOPE_ID, body: 'Reply', replyTo: ORIGINAL });
}

test('a queued message is shown in a chat whose history cannot be loaded', async () => {
  const account = await createTestAccount();
  enqueueMessage(account, { scopeId: SCOPE_ID, body: 'Hello', replyTo: null });

  await renderChat(account);

  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe.each([
  ['a draft reply', createDraftReply],
  ['a queued reply', enqueueReply],
])('%s', (_name, createReply) => {
  async function renderReply() {
    const account = await createTestAccount();
    cacheLatestWindow(account, buildWindow([ORIGINAL]));
    createReply(account);
    await renderChat(account);
    return account;
  }

  test('quotes its original', async () => {
    await renderReply();

    expect(screen.getAllByText(ORIGINAL.body)).toHaveLength(2);
  });

  test('stops quoting an original that is deleted', async () => {
    const account = await renderReply();

    await act(async () => receiveMessage(account, buildTombstone(ORIGINAL)));

    expect(screen.queryByText(ORIGINAL.body)).toBeNull();
  });

  test('stops quoting an author who is blocked', async () => {
    const account = await renderReply();

    await act(async () => getBlockQueue(account).enqueue({ type: 'block', user: BOB }));

    expect(screen.queryByText(ORIGINAL.body)).toBeNull();
  });
});
