import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { tapButton, tapDialogButton } from './actions';
import { sendMessages, type TestUser } from './users';

export type TestFile = { name: string; mimeType: string; buffer: Buffer<ArrayBuffer> };

export const UPLOAD_URL_PATTERN = /v1\/scopes\/\w+\/attachments$/;

export const PHOTO: TestFile = {
  name: 'photo.png',
  mimeType: 'image/png',
  buffer: readFileSync('assets/images/icon.png'),
};
export const VIDEO: TestFile = {
  name: 'clip.webm',
  mimeType: 'video/webm',
  buffer: readFileSync('server/tests/support/samples/vp9.webm'),
};
export const NOTES: TestFile = {
  name: 'Packing list.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('Tent, stove, map'),
};

/** Picks `files` through the composer's "+" sheet. */
export async function attachFiles(
  page: Page,
  picker: 'Photos' | 'Camera' | 'Files',
  files: TestFile[],
): Promise<void> {
  await tapButton(page, 'Add attachment');
  const fileChooser = page.waitForEvent('filechooser');
  await tapDialogButton(page, picker);
  await (await fileChooser).setFiles(files);
}

export async function sendFile(author: TestUser, scopeId: string, file: TestFile): Promise<void> {
  const body = { file: new Blob([file.buffer]), name: file.name };
  const { data } = await author.api.uploadAttachment({ path: { scopeId }, body });
  await sendMessages(author, scopeId, [{ body: '', attachmentIds: [data.id] }]);
}
