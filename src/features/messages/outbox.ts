import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';
import { type QueuedWrite, WriteQueue } from '@/account/WriteQueue';
import type { Attachment, Message } from '@/api/generated';
import { releaseAttachments, sendWithAttachments } from '@/features/attachments/uploads';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';

import { receiveMessage } from './messageEvents';
import { getCachedWindow } from './messageQueries';
import type { ReplyTarget } from './replyTargets';

export const MAX_MESSAGE_LENGTH = 4000;

type OutgoingContent = {
  scopeId: string;
  body: string;
  replyTo: ReplyTarget | null;
  attachments?: Attachment[];
};
type OutgoingMessage = OutgoingContent & { clientMessageId: string; createdAt: string };

export type OutboxEntry = QueuedWrite<OutgoingMessage>;

export const getOutbox = defineAccountResource(
  (account) =>
    new WriteQueue<OutgoingMessage>(account, {
      name: 'outbox',
      version: 1,
      getOrderingKey: ({ scopeId }) => scopeId,
      send: async ({ scopeId, clientMessageId, body, replyTo, attachments = [] }, signal) => {
        const payload = { scopeId, clientMessageId, body, replyToId: replyTo?.id };
        receiveMessage(account, await sendWithAttachments(account, payload, attachments, signal));
      },
      onRemove: ({ attachments = [] }) => releaseAttachments(account, attachments),
    }),
);

export function startOutbox(account: Account): Unsubscribe {
  const outbox = getOutbox(account);
  return combineSubscriptions(
    outbox.start(),
    outbox.store.subscribe(() => removeStoredEntries(account)),
    account.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') removeStoredEntries(account);
    }),
  );
}

export function enqueueMessage(account: Account, content: OutgoingContent): void {
  getOutbox(account).enqueue({
    ...content,
    clientMessageId: randomUUID(),
    createdAt: new Date().toISOString(),
  });
}

export function useOutboxEntries(scopeId: string): OutboxEntry[] {
  return useStore(
    getOutbox(useAccount()).store,
    useShallow(({ writes }) => writes.filter(({ payload }) => payload.scopeId === scopeId)),
  );
}

/** Returns the message that stands for an outbox entry until the server has stored it. */
export function createUnsentMessage({ id, payload }: OutboxEntry, authorId: string): Message {
  return {
    ...payload,
    id,
    authorId,
    sequenceNumber: Infinity,
    revision: 0,
    systemEvent: null,
    replyToId: payload.replyTo?.id ?? null,
    replyTo: null,
    attachments: payload.attachments ?? [],
    mentionedIds: [],
    reactions: [],
    editedAt: null,
    pinnedAt: null,
    deletedAt: null,
  };
}

/** An entry fails when all of its acks time out, although the server may have stored it. */
function removeStoredEntries(account: Account): void {
  const outbox = getOutbox(account);
  for (const { id, payload, failureCode } of outbox.store.getState().writes) {
    if (failureCode && isStored(account, payload)) outbox.remove(id);
  }
}

function isStored(account: Account, { scopeId, clientMessageId }: OutgoingMessage): boolean {
  const messages = getCachedWindow(account, scopeId, 'latest')?.messages ?? [];
  return messages.some(
    (message) => message.clientMessageId === clientMessageId && message.authorId === account.userId,
  );
}
