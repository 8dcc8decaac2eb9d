import { union, without } from 'es-toolkit/array';
import { useStore } from 'zustand';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';
import { WriteQueue } from '@/account/WriteQueue';
import type { Message, Reaction } from '@/api/generated';
import { showErrorToast } from '@/components/toast';

import { receiveMessage } from './messageEvents';

type ReactionChange = { type: 'reaction'; emoji: string; isActive: boolean };
type ChangeContent =
  | { type: 'edit'; body: string }
  | { type: 'delete' }
  | { type: 'pin'; isPinned: boolean }
  | ReactionChange;

export type MessageChange = ChangeContent & { messageId: string; createdAt: string };

/**
 * Edits, deletions, pins and reactions that the server has not confirmed. The chat draws them over
 * the cached messages, so removing a change from the queue rolls it back.
 */
export const getMessageChangeQueue = defineAccountResource(
  (account) =>
    new WriteQueue<MessageChange>(account, {
      name: 'messageChanges',
      version: 1,
      getOrderingKey: ({ messageId }) => messageId,
      send: async (change) => receiveMessage(account, (await sendChange(account, change)).data),
      onFailure: (write, error, queue) => {
        showErrorToast(error);
        // A failed edit holds typed text, so it stays until the user retries or discards it.
        if (write.payload.type !== 'edit') queue.remove(write.id);
      },
    }),
);

export function enqueueMessageChange(
  account: Account,
  messageId: string,
  content: ChangeContent,
): void {
  const queue = getMessageChangeQueue(account);
  const replacesText = content.type === 'edit' || content.type === 'delete';
  for (const { id, payload, failureCode } of queue.store.getState().writes) {
    const isSuperseded = payload.messageId === messageId && replacesText;
    if (failureCode && isSuperseded) queue.remove(id);
  }
  queue.enqueue({ ...content, messageId, createdAt: new Date().toISOString() });
}

/** Lists the queued changes that have not failed, oldest first. */
export function usePendingMessageChanges(): MessageChange[] {
  const { writes } = useStore(getMessageChangeQueue(useAccount()).store);
  return writes.filter(({ failureCode }) => !failureCode).map(({ payload }) => payload);
}

/** Applies those of `changes` that are about `message`. */
export function applyMessageChanges(
  message: Message,
  changes: MessageChange[],
  userId: string,
): Message {
  return changes
    .filter(({ messageId }) => messageId === message.id)
    .reduce((result, change) => applyMessageChange(result, change, userId), message);
}

/** Returns `message` as it will be once the server has applied `userId`'s change. */
function applyMessageChange(message: Message, change: MessageChange, userId: string): Message {
  if (message.deletedAt) return message;
  switch (change.type) {
    case 'edit':
      return { ...message, body: change.body, editedAt: change.createdAt };
    case 'delete':
      return {
        ...message,
        body: '',
        attachments: [],
        reactions: [],
        replyToId: null,
        pinnedAt: null,
        deletedAt: change.createdAt,
      };
    case 'pin':
      return { ...message, pinnedAt: change.isPinned ? change.createdAt : null };
    case 'reaction':
      return { ...message, reactions: applyReaction(message.reactions, change, userId) };
  }
}

function applyReaction(reactions: Reaction[], change: ReactionChange, userId: string): Reaction[] {
  const { emoji, isActive } = change;
  const existing = reactions.find((reaction) => reaction.emoji === emoji);
  if (!existing) return isActive ? [...reactions, { emoji, userIds: [userId] }] : reactions;
  const userIds = isActive ? union(existing.userIds, [userId]) : without(existing.userIds, userId);
  return reactions
    .map((reaction) => (reaction === existing ? { emoji, userIds } : reaction))
    .filter((reaction) => reaction.userIds.length > 0);
}

function sendChange({ api }: Account, change: MessageChange): Promise<{ data: Message }> {
  const path = { messageId: change.messageId };
  switch (change.type) {
    case 'edit':
      return api.editMessage({ path, body: { body: change.body } });
    case 'delete':
      return api.deleteMessage({ path });
    case 'pin':
      return api.setPin({ path, body: { isPinned: change.isPinned } });
    case 'reaction':
      return api.setReaction({ path, body: { emoji: change.emoji, isActive: change.isActive } });
  }
}
