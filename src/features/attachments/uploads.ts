import { debounce, noop } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import { createStore, useStore } from 'zustand';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';
import { ApiError, getErrorCode } from '@/api/ApiError';
import type { Attachment, Message, SendMessageRequest } from '@/api/generated';

import { getLocalUri, removeLocalAttachment } from './localAttachments';

export const UPLOAD_STALL_TIMEOUT_MS = 15_000;

type UploadState = { sentByteCount: number; serverId?: string };

/** Upload states by local attachment id. */
const getUploadStore = defineAccountResource(() =>
  createStore<Record<string, UploadState>>(() => ({})),
);

/** Uploads the local `attachments` that an earlier attempt has not, and then sends the message. */
export async function sendWithAttachments(
  account: Account,
  request: SendMessageRequest,
  attachments: Attachment[],
  signal: AbortSignal,
): Promise<Message> {
  async function uploadAndSend(): Promise<Message> {
    const attachmentIds: string[] = [];
    for (const attachment of attachments) {
      const serverId = getUploadStore(account).getState()[attachment.id]?.serverId;
      attachmentIds.push(
        serverId ?? (await uploadFile(account, request.scopeId, attachment, signal)),
      );
    }
    return account.connection.request('message.send', { ...request, attachmentIds });
  }

  const message = await uploadAndSend().catch((error: unknown) => {
    if (getErrorCode(error) !== 'upload_expired') throw error;
    clearUploadStates(account, attachments);
    return uploadAndSend();
  });
  clearUploadStates(account, attachments);
  return message;
}

/** Deletes the local files, and any unsent uploads so that they stop counting against the quota. */
export function releaseAttachments(account: Account, attachments: Attachment[]): void {
  for (const attachment of attachments) {
    void removeLocalAttachment(account, attachment);
    const attachmentId = getUploadStore(account).getState()[attachment.id]?.serverId;
    // If this request fails, the upload expires on the server.
    if (attachmentId) account.api.discardUpload({ path: { attachmentId } }).catch(noop);
  }
  clearUploadStates(account, attachments);
}

export function useSentByteCount(attachments: Attachment[]): number {
  return useStore(getUploadStore(useAccount()), (states) =>
    sumBy(attachments, ({ id }) => states[id]?.sentByteCount ?? 0),
  );
}

/** Returns the server's id of the upload. */
async function uploadFile(
  account: Account,
  scopeId: string,
  attachment: Attachment,
  signal: AbortSignal,
): Promise<string> {
  const { id, name, size, waveform } = attachment;
  const store = getUploadStore(account);
  const uri = await getLocalUri(account, attachment);
  const upload = await account.services.deviceFiles.createUpload(uri, { name, waveform });
  if (signal.aborted) throw new Error(`upload of attachment ${id} was cancelled`);

  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());
  const restartStallTimer = debounce(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
  restartStallTimer();
  try {
    const { data } = await account.api.uploadAttachment({
      ...upload,
      path: { scopeId },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        if (controller.signal.aborted) return;
        restartStallTimer();
        store.setState({ [id]: { sentByteCount: Math.round(size * progress) } });
      },
    });
    store.setState({ [id]: { sentByteCount: size, serverId: data.id } });
    return data.id;
  } catch (error) {
    clearUploadStates(account, [attachment]);
    if (!controller.signal.aborted || signal.aborted) throw error;
    throw new ApiError({
      code: 'timeout',
      message: `no progress for ${UPLOAD_STALL_TIMEOUT_MS} ms`,
    });
  } finally {
    restartStallTimer.cancel();
    // axios throttles progress events, so the last one can arrive after the response.
    controller.abort();
  }
}

function clearUploadStates(account: Account, attachments: Attachment[]): void {
  const ids = attachments.map(({ id }) => id);
  getUploadStore(account).setState((states) => omit(states, ids), true);
}
