import { createTestAccount } from '@test/createTestAccount';
import { buildAttachment, buildSyncState, SCOPE_ID } from '@test/factories';
import { renderWithAccount } from '@test/renderWithAccount';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { Account } from '@/account/Account';
import type { WriteQueue } from '@/account/WriteQueue';
import { answerConfirmation } from '@/components/confirmAction';
import { EMPTY_DRAFT, getDraft, updateDraft } from '@/features/messages/drafts';
import { enqueueMessageChange, getMessageChangeQueue } from '@/features/messages/messageChanges';
import { enqueueMessage, getOutbox } from '@/features/messages/outbox';
import { getSyncQuery } from '@/features/sync/syncQueries';
import { mergeSyncStates } from '@/features/sync/syncSnapshot';

import { UndeliverableMessagesButton } from './UndeliverableMessagesButton';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('@/components/toast');

const LOST_SCOPE_ID = 'L'.repeat(26);

let account: Account;

function failAllWrites<Payload>({ store }: WriteQueue<Payload>) {
  const { writes } = store.getState();
  store.setState({ writes: writes.map((write) => ({ ...write, failureCode: 'not_found' })) });
}

function pressButton(name: string) {
  const button = screen.getByRole('button', { name });
  // A handler's promise can stay pending until a confirmation is answered.
  return act(async () => void fireEvent.press(button));
}

async function openSheet() {
  await renderWithAccount(account, <UndeliverableMessagesButton />);
  await pressButton('1 unsent message');
}

beforeEach(async () => {
  account = await createTestAccount();
  const snapshot = mergeSyncStates(undefined, buildSyncState());
  account.queryClient.setQueryData(getSyncQuery(account).queryKey, snapshot);
});

test('the draft and failed messages of an accessible chat are not listed', async () => {
  updateDraft(account, SCOPE_ID, { text: 'Draft' });
  enqueueMessage(account, { scopeId: SCOPE_ID, body: 'Hello', replyTo: null });
  failAllWrites(getOutbox(account));

  await renderWithAccount(account, <UndeliverableMessagesButton />);

  expect(screen.queryByRole('button')).toBeNull();
});

test('a failed message of a lost chat is listed', async () => {
  enqueueMessage(account, { scopeId: LOST_SCOPE_ID, body: 'Hello', replyTo: null });
  failAllWrites(getOutbox(account));

  await openSheet();

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('a failed edit of a message that is not found is listed', async () => {
  enqueueMessageChange(account, 'message', { type: 'edit', body: 'Edited' });
  failAllWrites(getMessageChangeQueue(account));

  await openSheet();

  expect(screen.getByText('Edited')).toBeOnTheScreen();
});

test('the draft of a lost chat can be copied', async () => {
  updateDraft(account, LOST_SCOPE_ID, { text: 'Draft' });
  await openSheet();

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('Draft');
});

test('deleting the draft of a lost chat removes it with its files', async () => {
  const attachments = [buildAttachment({ url: 'local:alice/map.pdf' })];
  updateDraft(account, LOST_SCOPE_ID, { attachments });
  await openSheet();

  await pressButton('Delete');
  await act(async () => answerConfirmation(true));

  expect(getDraft(account, LOST_SCOPE_ID)).toBe(EMPTY_DRAFT);
  expect(account.services.deviceFiles.remove).toHaveBeenCalledWith('alice/map.pdf');
});
