import { createTestAccount, mockApiMethod } from '@test/createTestAccount';
import { BOB_ID, buildAttachment, buildMessage, buildWindow, SCOPE_ID } from '@test/factories';
import { cacheLatestWindow } from '@test/messageCache';
import { renderWithAccount } from '@test/renderWithAccount';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { Account } from '@/account/Account';
import { enqueueMessageChange } from '@/features/messages/messageChanges';
import { getBlockQueue } from '@/features/privacy/blocks';

import { SharedMediaScreen } from './SharedMediaScreen';

jest.mock('expo-router', () => ({}));
jest.useFakeTimers();

const BOB = { id: BOB_ID, username: 'bob', displayName: 'Bob', avatarUrl: null, isDeleted: false };
const PHOTO = buildAttachment({ kind: 'image', name: 'lake.jpg' });
const MESSAGE = buildMessage(1, { attachments: [PHOTO] });

let account: Account;

async function renderScreen() {
  await renderWithAccount(account, <SharedMediaScreen scopeId={SCOPE_ID} />);
}

async function renderFetchedPhoto() {
  const item = { attachment: PHOTO, authorId: BOB_ID, messageId: MESSAGE.id };
  mockApiMethod(account, 'listSharedAttachments', () => ({ items: [item], nextCursor: null }));
  await renderScreen();
  return screen.findByLabelText(PHOTO.name);
}

beforeEach(async () => {
  account = await createTestAccount();
});

test("a block that is still queued hides that user's photos", async () => {
  await renderFetchedPhoto();

  await act(async () => getBlockQueue(account).enqueue({ type: 'block', user: BOB }));

  expect(screen.queryByLabelText(PHOTO.name)).toBeNull();
});

test("a deletion that is still queued hides that message's photos", async () => {
  await renderFetchedPhoto();

  await act(async () => enqueueMessageChange(account, MESSAGE.id, { type: 'delete' }));

  expect(screen.queryByLabelText(PHOTO.name)).toBeNull();
});

test('without a connection, the photos of the cached messages are shown', async () => {
  cacheLatestWindow(account, buildWindow([MESSAGE]));

  await renderScreen();

  expect(await screen.findByLabelText(PHOTO.name)).toBeOnTheScreen();
});

test('without a connection or a cached photo, Retry is offered', async () => {
  cacheLatestWindow(account, buildWindow([buildMessage(1)]));

  await renderScreen();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test("a screen reader's action on a photo opens its menu", async () => {
  const photo = await renderFetchedPhoto();
  const [{ name: actionName }] = photo.props.accessibilityActions;

  await fireEventAsync(screen.getByLabelText(PHOTO.name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});
