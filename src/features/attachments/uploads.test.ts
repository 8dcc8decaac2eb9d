import { createTestAccount, mockApiMethod } from '@test/createTestAccount';
import { buildMessage, SCOPE_ID } from '@test/factories';

import { ApiError } from '@/api/ApiError';

import { createLocalAttachment } from './localAttachments';
import { releaseAttachments, sendWithAttachments, UPLOAD_STALL_TIMEOUT_MS } from './uploads';

const REQUEST = { scopeId: SCOPE_ID, clientMessageId: '1', body: '' };
const PROGRESS_EVENT = { loaded: 1, bytes: 1, lengthComputable: true };

/** Each upload reports progress after each of `progressDelaysMs`, and then succeeds. */
async function arrangeUpload(progressDelaysMs: number[] = []) {
  const account = await createTestAccount();
  const attachments = [
    await createLocalAttachment(account, {
      uri: 'file:///a',
      kind: 'file',
      name: 'a',
      mime: 'a/b',
    }),
  ];
  const uploadAttachment = mockApiMethod(account, 'uploadAttachment', async (options) => {
    for (const delayMs of progressDelaysMs) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, delayMs);
        options.signal?.addEventListener?.('abort', reject);
      });
      options.onUploadProgress?.(PROGRESS_EVENT);
    }
    return { id: 'upload' };
  });
  const request = jest.spyOn(account.connection, 'request').mockResolvedValue(buildMessage(1));
  const send = () =>
    sendWithAttachments(account, REQUEST, attachments, new AbortController().signal);
  return { account, attachments, uploadAttachment, request, send };
}

beforeEach(() => jest.useFakeTimers());

test('an upload that keeps progressing outlasts the timeout', async () => {
  const { send } = await arrangeUpload(Array(4).fill(UPLOAD_STALL_TIMEOUT_MS - 1));

  const [message] = await Promise.all([send(), jest.runAllTimersAsync()]);

  expect(message).toEqual(buildMessage(1));
});

test('an upload without progress times out', async () => {
  const { send } = await arrangeUpload([1, UPLOAD_STALL_TIMEOUT_MS + 1]);

  const result = Promise.all([send(), jest.runAllTimersAsync()]);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('a repeated send reuses the finished upload', async () => {
  const { send, request, uploadAttachment } = await arrangeUpload();
  request.mockRejectedValueOnce(new ApiError({ code: 'timeout', message: 'no ack' }));
  await expect(send()).rejects.toThrow('no ack');

  await send();

  expect(uploadAttachment).toHaveBeenCalledTimes(1);
});

test('an expired upload is uploaded again', async () => {
  const { send, request, uploadAttachment } = await arrangeUpload();
  request.mockRejectedValueOnce(new ApiError({ code: 'upload_expired', message: 'expired' }));

  await send();

  expect(uploadAttachment).toHaveBeenCalledTimes(2);
});

test('releasing an unsent attachment deletes its upload', async () => {
  const { account, attachments, send, request } = await arrangeUpload();
  const discardUpload = mockApiMethod(account, 'discardUpload', () => null);
  request.mockRejectedValueOnce(new ApiError({ code: 'timed_out', message: 'refused' }));
  await expect(send()).rejects.toThrow('refused');

  releaseAttachments(account, attachments);

  expect(discardUpload).toHaveBeenCalledWith({ path: { attachmentId: 'upload' } });
});
