import { t } from 'i18next';
import { useStore } from 'zustand';

import { type Account, useAccount } from '@/account/Account';
import type { Attachment } from '@/api/generated';
import { releaseAttachments } from '@/features/attachments/uploads';
import { EMPTY_DRAFT, updateDraft, useMatchingDrafts } from '@/features/messages/drafts';
import { decodeMentions } from '@/features/messages/mentions';
import { getMessageChangeQueue } from '@/features/messages/messageChanges';
import { getOutbox } from '@/features/messages/outbox';
import { useSyncSelector } from '@/features/sync/syncQueries';

import { getUserMentionLabel } from '../userMentions';

export type UndeliverableMessage = {
  id: string;
  text: string;
  attachments: Attachment[];
  remove: () => void;
};

/**
 * Lists the drafts, failed messages and failed edits of scopes that the user can no longer open.
 * They stay in their stores, so they return to their chat if access does.
 */
export function useUndeliverableMessages(): UndeliverableMessage[] {
  const scopeIds = useSyncSelector((snapshot) => Object.keys(snapshot.scopes));
  const isLost = (scopeId: string): boolean =>
    scopeIds !== undefined && !scopeIds.includes(scopeId);
  return [...useLostDrafts(isLost), ...useLostOutboxEntries(isLost), ...useLostEdits()];
}

function useLostDrafts(isLost: (scopeId: string) => boolean): UndeliverableMessage[] {
  const account = useAccount();
  return Object.entries(useMatchingDrafts(isLost))
    .filter(([, { text, attachments }]) => text.trim() !== '' || attachments.length > 0)
    .map(([scopeId, { text, attachments }]) => ({
      id: scopeId,
      text,
      attachments,
      remove: () => {
        updateDraft(account, scopeId, EMPTY_DRAFT);
        releaseAttachments(account, attachments);
      },
    }));
}

function useLostOutboxEntries(isLost: (scopeId: string) => boolean): UndeliverableMessage[] {
  const account = useAccount();
  const outbox = getOutbox(account);
  const { writes } = useStore(outbox.store);
  return writes
    .filter(({ payload, failureCode }) => failureCode !== null && isLost(payload.scopeId))
    .map(({ id, payload: { body, attachments = [] } }) => ({
      id,
      text: decodeBody(account, body),
      attachments,
      remove: () => outbox.remove(id),
    }));
}

function useLostEdits(): UndeliverableMessage[] {
  const account = useAccount();
  const queue = getMessageChangeQueue(account);
  const { writes } = useStore(queue.store);
  return writes.flatMap(({ id, payload, failureCode }) => {
    // An edit names no scope. The server answers 404 for a message in a lost one.
    if (payload.type !== 'edit' || failureCode !== 'not_found') return [];
    const text = decodeBody(account, payload.body);
    return { id, text, attachments: [], remove: () => queue.remove(id) };
  });
}

/** The names of a lost community's roles and channels have left the cache. */
function decodeBody(account: Account, body: string): string {
  return decodeMentions(body, ({ kind, id }) =>
    kind === 'user' ? getUserMentionLabel(account, id) : t(`chat.unknownMention.${kind}`),
  ).text;
}
