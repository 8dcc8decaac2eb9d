import type { Account } from '@/account/Account';
import { getSyncSnapshot } from '@/features/sync/syncQueries';
import { refreshQueries, updateQuery } from '@/lib/queryUpdates';

import {
  CACHED_MESSAGE_COUNT,
  fetchMessagePage,
  getCachedWindow,
  getMessageWindowQuery,
  MAX_WINDOW_SIZE,
  type WindowName,
} from './messageQueries';
import {
  getSequenceRange,
  joinWindows,
  keepNewest,
  keepOldest,
  type MessageWindow,
} from './messageWindow';

export type PageDirection = 'older' | 'newer';

/**
 * Adds the next page to a window, and drops messages from its far end beyond `MAX_WINDOW_SIZE`.
 * Returns the window that holds the result: `detached` once the newest messages are dropped.
 */
export async function extendWindow(
  account: Account,
  scopeId: string,
  windowName: WindowName,
  direction: PageDirection,
): Promise<WindowName> {
  const isOlder = direction === 'older';
  const getEdge = (window: MessageWindow | undefined): number | undefined =>
    window && getSequenceRange(window)[isOlder ? 'oldest' : 'newest'];

  const edge = getEdge(getCachedWindow(account, scopeId, windowName));
  const page = await fetchMessagePage(
    account,
    scopeId,
    isOlder ? { before: edge } : { after: edge },
  );
  const window = getCachedWindow(account, scopeId, windowName);
  // A window that was replaced during the request no longer adjoins the page.
  if (!window || getEdge(window) !== edge) return windowName;

  const extended = isOlder
    ? keepOldest(joinWindows(page, window), MAX_WINDOW_SIZE)
    : keepNewest(joinWindows(window, page), MAX_WINDOW_SIZE);
  const resultName = extended.hasNewer ? 'detached' : windowName;
  storeWindow(account, scopeId, resultName, extended);
  return resultName;
}

/**
 * Returns a window, after updating it if it predates `revision`: an update can replace all of its
 * messages with the newest page. Without a connection, the cached window is returned as it is.
 */
export async function ensureWindowRevision(
  account: Account,
  scopeId: string,
  windowName: WindowName,
  revision: number,
): Promise<MessageWindow> {
  const query = getMessageWindowQuery(account, scopeId, windowName);
  const window = await account.queryClient.ensureQueryData(query);
  if (window.revision >= revision) return window;
  return account.queryClient.fetchQuery({ ...query, staleTime: 0 }).catch(() => window);
}

export async function loadDetachedWindow(
  account: Account,
  scopeId: string,
  around: number,
): Promise<void> {
  storeWindow(account, scopeId, 'detached', await fetchMessagePage(account, scopeId, { around }));
}

/** Frees what a closed chat no longer needs. */
export function releaseWindows(account: Account, scopeId: string): void {
  const { queryClient } = account;
  const { queryKey: detachedKey } = getMessageWindowQuery(account, scopeId, 'detached');
  queryClient.removeQueries({ queryKey: detachedKey, type: 'inactive' });
  updateQuery(queryClient, getMessageWindowQuery(account, scopeId, 'latest').queryKey, (window) =>
    keepNewest(window, CACHED_MESSAGE_COUNT),
  );
}

function storeWindow(
  account: Account,
  scopeId: string,
  windowName: WindowName,
  window: MessageWindow,
): void {
  const { queryKey } = getMessageWindowQuery(account, scopeId, windowName);
  account.queryClient.setQueryData(queryKey, window);
  // The events that arrived while the page was in flight are not in it.
  if (window.revision !== getSyncSnapshot(account)?.scopes[scopeId]?.revision) {
    void refreshQueries(account.queryClient, queryKey);
  }
}
