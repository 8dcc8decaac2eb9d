import type { Account } from '@/account/Account';
import type { ListMessagesData } from '@/api/generated';
import { cacheUsers } from '@/features/users/userQueries';
import { defineQuery, type QueryDefinition } from '@/lib/defineQuery';

import { applyMessage, keepNewest, type MessageWindow } from './messageWindow';
import { publishMissedDeletions } from './missedDeletions';

/** How many of a scope's newest messages stay cached while its chat is closed. */
export const CACHED_MESSAGE_COUNT = 100;
/** How many messages an open chat holds in memory. */
export const MAX_WINDOW_SIZE = 400;

/**
 * A scope has up to two windows. `latest` ends at the newest message and is stored for offline
 * use. `detached` is wherever the user has jumped or scrolled to in older history.
 */
export const WINDOW_NAMES = ['latest', 'detached'] as const;

export type WindowName = (typeof WINDOW_NAMES)[number];

export function getMessageWindowQuery(
  account: Account,
  scopeId: string,
  windowName: WindowName,
): QueryDefinition<MessageWindow> {
  return defineQuery({
    queryKey: ['scopes', scopeId, 'messages', windowName],
    queryFn: () => synchronizeWindow(account, scopeId, windowName),
    staleTime: Infinity,
    // Structural sharing compares by index, so an insertion would copy every later message.
    structuralSharing: false,
    meta: {
      isTransient: windowName === 'detached',
      selectStoredData: (window: MessageWindow) => keepNewest(window, CACHED_MESSAGE_COUNT),
    },
  });
}

export function getCachedWindow(
  account: Account,
  scopeId: string,
  windowName: WindowName,
): MessageWindow | undefined {
  const { queryKey } = getMessageWindowQuery(account, scopeId, windowName);
  return account.queryClient.getQueryData(queryKey);
}

export async function fetchMessagePage(
  account: Account,
  scopeId: string,
  query: ListMessagesData['query'],
): Promise<MessageWindow> {
  const response = await account.api.listMessages({ path: { scopeId }, query });
  const { authors, ...window } = response.data;
  cacheUsers(account, authors);
  return window;
}

/** Brings a cached window up to date with the changes since its revision, or fetches a new one. */
async function synchronizeWindow(
  account: Account,
  scopeId: string,
  windowName: WindowName,
): Promise<MessageWindow> {
  const sinceRevision = getCachedWindow(account, scopeId, windowName)?.revision;
  if (sinceRevision === undefined) return fetchMessagePage(account, scopeId, {});

  const { data: changes } = await account.api.listMessageChanges({
    path: { scopeId },
    query: { sinceRevision },
  });
  publishMissedDeletions(account, changes.messages);
  // Read the window again, because events and paging may have changed it during the request.
  const window = getCachedWindow(account, scopeId, windowName);
  if (!window || window.revision < sinceRevision) {
    return synchronizeWindow(account, scopeId, windowName);
  }
  if (changes.hasMore) {
    const middleMessage = window.messages[Math.floor(window.messages.length / 2)];
    const around = windowName === 'detached' ? middleMessage?.sequenceNumber : undefined;
    return fetchMessagePage(account, scopeId, { around });
  }
  const revision = Math.max(window.revision, changes.revision);
  return { ...changes.messages.reduce(applyMessage, window), revision };
}
