import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit/function';

import {
  getButton,
  goOffline,
  goOnline,
  longPress,
  tapButton,
  tapDialogButton,
  tapTab,
} from './support/actions';
import {
  attachFiles,
  NOTES,
  PHOTO,
  sendFile,
  UPLOAD_URL_PATTERN,
  VIDEO,
} from './support/attachments';
import { getComposer, getMessageRows, openConversation, sendFromComposer } from './support/chat';
import { createCommunity, openChannel } from './support/communities';
import { test as base, expect } from './support/fixtures';
import { createDm, listMessageBodies, sendMessages } from './support/users';

type Dm = Awaited<ReturnType<typeof createDm>>;

/** `chat` is Alice's phone, showing her DM with Bob. */
const test = base.extend<{ chat: Dm & { page: Page } }>({
  chat: async ({ openApp }, provide) => {
    const dm = await createDm();
    await sendMessages(dm.bob, dm.dmId, ['Hello']);
    const page = await openApp(dm.alice);
    await openConversation(page, 'Bob');
    await provide({ ...dm, page });
  },
});

async function listReceivedNames({ bob, dmId }: Dm): Promise<string[]> {
  const { data } = await bob.api.listMessages({ path: { scopeId: dmId } });
  return data.messages.flatMap(({ attachments }) => attachments.map(({ name }) => name));
}

function countStoredFiles(page: Page): Promise<number> {
  return page.evaluate(async () => (await (await caches.open('device-files')).keys()).length);
}

test('picked files are sent, except a removed one', async ({ chat }) => {
  await attachFiles(chat.page, 'Photos', [PHOTO, { ...PHOTO, name: 'blurry.png' }, VIDEO]);
  await expect(getButton(chat.page, /^Remove /)).toHaveCount(3);

  await tapButton(chat.page, 'Remove blurry.png');
  await tapButton(chat.page, 'Send');

  await expect.poll(() => listReceivedNames(chat)).toEqual([PHOTO.name, VIDEO.name]);
  await expect.poll(() => countStoredFiles(chat.page)).toBe(0);
});

test('a photo opens at full size', async ({ chat: { page, bob, dmId } }) => {
  await sendFile(bob, dmId, PHOTO);
  // Galeria wraps the thumbnail in this element once the photo's signed URL has arrived.
  const viewerTrigger = getMessageRows(page).first().locator('[style*="z-index"]');
  await expect(viewerTrigger.getByRole('img', { name: PHOTO.name }).last()).toBeVisible();

  await viewerTrigger.tap();

  await expect(page.locator('[galeria-popup] img')).toHaveJSProperty('naturalWidth', 1024);
});

test('a video plays', async ({ chat: { page, bob, dmId } }) => {
  await sendFile(bob, dmId, VIDEO);

  await tapButton(page, `Play ${VIDEO.name}`);

  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});

test('a file is saved with its name and content', async ({ chat: { page, bob, dmId } }) => {
  await sendFile(bob, dmId, NOTES);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, `Save ${NOTES.name}`),
  ]);

  expect(download.suggestedFilename()).toBe(NOTES.name);
  expect(readFileSync(await download.path())).toEqual(NOTES.buffer);
});

test('a recorded voice message is sent and plays', async ({ chat }) => {
  await tapButton(chat.page, 'Record a voice message');
  await expect(chat.page.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await tapButton(chat.page, 'Send voice message');
  await expect.poll(() => listReceivedNames(chat)).toEqual(['voice-message.m4a']);
  await expect(chat.page.getByText('Sending')).toBeHidden();

  await tapButton(chat.page, 'Play voice message');

  await expect(getButton(chat.page, 'Pause voice message')).toBeVisible();
});

test('a denied microphone leads to Settings', async ({ chat: { page } }) => {
  await page.evaluate(() => {
    const refuse = () => Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    navigator.permissions.query = refuse;
    navigator.mediaDevices.getUserMedia = refuse;
  });

  await tapButton(page, 'Record a voice message');

  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('a file above 25 MB is refused with the limit', async ({ chat: { page } }) => {
  await attachFiles(page, 'Files', [{ ...NOTES, buffer: Buffer.alloc(25 * 2 ** 20 + 1) }]);

  await expect(page.getByText(`${NOTES.name} is larger than the 25 MB limit.`)).toBeVisible();
  await expect(getButton(page, /^Remove /)).toHaveCount(0);
});

test('an eleventh file is left out', async ({ chat: { page } }) => {
  await attachFiles(page, 'Files', Array(11).fill(NOTES));

  await expect(page.getByText('A message can have up to 10 attachments.')).toBeVisible();
  await expect(getButton(page, /^Remove /)).toHaveCount(10);
});

test('a file queued offline is sent after a restart', async ({ chat }) => {
  await goOffline(chat.page);
  await attachFiles(chat.page, 'Files', [NOTES]);
  await tapButton(chat.page, 'Send');

  await chat.page.reload();
  await expect(chat.page.getByText('Waiting to upload')).toBeVisible();
  await goOnline(chat.page);

  await expect.poll(() => listReceivedNames(chat)).toEqual([NOTES.name]);
});

test('a cancelled upload does not hold back the next message', async ({ chat }) => {
  await chat.page.route(UPLOAD_URL_PATTERN, noop);
  await attachFiles(chat.page, 'Files', [NOTES]);
  await tapButton(chat.page, 'Send');
  await sendFromComposer(chat.page, 'Never mind');

  await tapButton(chat.page, 'Cancel upload');
  await tapDialogButton(chat.page, 'Delete');

  await expect.poll(() => listMessageBodies(chat.bob, chat.dmId)).toEqual(['Hello', 'Never mind']);
});

test('a refused upload shows the reason and can be retried', async ({ chat }) => {
  const json = { code: 'storage_quota_exceeded', message: 'quota exceeded' };
  await chat.page.route(UPLOAD_URL_PATTERN, (route) => route.fulfill({ status: 409, json }), {
    times: 1,
  });
  await attachFiles(chat.page, 'Camera', [PHOTO]);
  await tapButton(chat.page, 'Send');
  await expect(chat.page.getByText('Your storage on this server is full.')).toBeVisible();

  await tapButton(chat.page, 'Retry');

  await expect.poll(() => listReceivedNames(chat)).toEqual([PHOTO.name]);
});

test('a member without attach_files sees files but cannot add any', async ({ openApp }) => {
  const { alice, bob, communityId, generalId } = await createCommunity();
  await alice.api.setChannelOverride({
    path: { communityId, channelId: generalId, roleId: communityId },
    body: { allow: [], deny: ['attach_files'] },
  });
  await sendFile(alice, generalId, NOTES);
  const page = await openApp(bob);

  await openChannel(page);

  await expect(getButton(page, `Save ${NOTES.name}`)).toBeVisible();
  await expect(getComposer(page)).toBeVisible();
  await expect(getButton(page, /Add attachment|Record a voice message/)).toHaveCount(0);
});

test('signing out erases unsent files', async ({ chat: { page } }) => {
  await attachFiles(page, 'Files', [NOTES]);
  await expect.poll(() => countStoredFiles(page)).toBe(1);

  await page.goto('/you');
  await tapButton(page, 'Sign out');
  await tapDialogButton(page, 'Sign out');

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('a reply to a photo quotes its kind', async ({ chat: { page, bob, dmId } }) => {
  await sendFile(bob, dmId, PHOTO);

  await longPress(page.getByRole('img', { name: PHOTO.name }).last(), page.getByRole('dialog'));
  await tapDialogButton(page, 'Reply');
  await sendFromComposer(page, 'Nice');

  await expect(getMessageRows(page).first()).toHaveText(/BobPhotoNice/);
});

test('the conversation list describes a photo', async ({ chat: { page, bob, dmId } }) => {
  await tapButton(page, 'Back');

  await sendFile(bob, dmId, PHOTO);

  await expect(page.getByText('Bob sent a photo')).toBeVisible();
});

test('shared media separates photos from files', async ({ chat: { page, bob, dmId } }) => {
  await sendFile(bob, dmId, PHOTO);
  await sendFile(bob, dmId, NOTES);
  await tapButton(page, 'Details');
  await tapButton(page, 'Media');
  await expect(page.getByRole('heading', { name: 'Shared media' })).toBeVisible();
  await expect(page.getByRole('img', { name: PHOTO.name }).last()).toBeVisible();

  await tapTab(page, 'Files');

  await expect(getButton(page, `Save ${NOTES.name}`)).toBeVisible();
  await expect(page.getByRole('img', { name: PHOTO.name })).toHaveCount(0);
});
