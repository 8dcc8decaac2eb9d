import { omit } from 'es-toolkit/object';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type Account, defineAccountResource, useAccount } from '@/account/Account';
import { UNSENT_KEY_PREFIX } from '@/account/AccountStorage';
import { createAccountStore } from '@/account/createAccountStore';
import type { Attachment } from '@/api/generated';

import type { ComposerText } from './mentions';
import type { ReplyTarget } from './replyTargets';

export type Draft = ComposerText & { replyTo: ReplyTarget | null; attachments: Attachment[] };

export const EMPTY_DRAFT: Draft = { text: '', mentionsByLabel: {}, replyTo: null, attachments: [] };

const getDraftStore = defineAccountResource((account) =>
  createAccountStore<{ drafts: Record<string, Draft> }>(
    account,
    { drafts: {} },
    { name: `${UNSENT_KEY_PREFIX}drafts`, version: 1 },
  ),
);

export function getDraft(account: Account, scopeId: string): Draft {
  return getDraftStore(account).getState().drafts[scopeId] ?? EMPTY_DRAFT;
}

export function useDraft(scopeId: string): Draft {
  return useStore(getDraftStore(useAccount()), ({ drafts }) => drafts[scopeId] ?? EMPTY_DRAFT);
}

/** Returns drafts by scope id. Typing in any other scope causes no render. */
export function useMatchingDrafts(
  matchesScope: (scopeId: string) => boolean,
): Record<string, Draft> {
  return useStore(
    getDraftStore(useAccount()),
    useShallow(({ drafts }) =>
      Object.fromEntries(Object.entries(drafts).filter(([scopeId]) => matchesScope(scopeId))),
    ),
  );
}

export function updateDraft(account: Account, scopeId: string, changes: Partial<Draft>): void {
  getDraftStore(account).setState(({ drafts }) => {
    const draft = { ...EMPTY_DRAFT, ...drafts[scopeId], ...changes };
    const isEmpty = draft.text === '' && draft.replyTo === null && draft.attachments.length === 0;
    return { drafts: isEmpty ? omit(drafts, [scopeId]) : { ...drafts, [scopeId]: draft } };
  });
}
