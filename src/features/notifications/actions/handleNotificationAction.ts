import { noop } from 'es-toolkit/function';
import { t } from 'i18next';
import { createStore } from 'zustand';

import type { Account } from '@/account/Account';
import { openAccount } from '@/account/accountLifecycle';
import {
  activateSession,
  findSession,
  isActiveAccount,
  type Session,
} from '@/account/sessionStore';
import { REQUEST_TIMEOUT_MS } from '@/api/httpClient';
import { enqueueMessage, getOutbox } from '@/features/messages/outbox';
import { confirmLeavingServer } from '@/features/servers/confirmLeavingServer';
import { getReadMarkQueue, markScopeRead } from '@/features/sync/readState';
import type { NotificationAction, NotificationTarget } from '@/services/Notifier';
import type { Services } from '@/services/Services';

import { getNotificationId } from '../delivery/formatNotification';
import { clearNotification } from '../delivery/notificationDisplay';

/** An action that needs a screen. It waits here until its account's navigator has mounted. */
export const pendingActionStore = createStore<{ action: NotificationAction | null }>(() => ({
  action: null,
}));

/** In the background, the system may stop the app as soon as this resolves. */
export async function handleNotificationAction(
  action: NotificationAction,
  services: Services,
): Promise<void> {
  const { type, target, replyText = '' } = action;
  const session = findSession(target.accountId);
  if (!session) return;
  const account = await openAccount(session, services);
  await clearNotification(account, target.subjectId);
  switch (type) {
    case 'open':
    case 'accept':
      return deferToNavigator(session, action);
    case 'reply':
      await sendReply(account, target, replyText.trim());
      return markRead(account, target);
    case 'markRead':
      return markRead(account, target);
    case 'decline':
      return declineCall(account, target.subjectId);
  }
}

async function deferToNavigator(session: Session, action: NotificationAction): Promise<void> {
  if (!isActiveAccount(session.accountId)) {
    if (!(await confirmLeavingServer())) return;
    activateSession(session);
  }
  pendingActionStore.setState({ action });
}

async function sendReply(
  account: Account,
  target: NotificationTarget,
  body: string,
): Promise<void> {
  if (body === '') return;
  enqueueMessage(account, { scopeId: target.subjectId, body, replyTo: null });
  if (await getOutbox(account).sendLastWrite(REQUEST_TIMEOUT_MS)) return;
  await account.services.notifier.display({
    // Its own id keeps a push about the scope from clearing it.
    id: `${getNotificationId(account.id, target.subjectId)}/unsent`,
    target,
    title: t('notifications.replyFailedTitle'),
    body: t('notifications.replyFailedBody'),
  });
}

async function markRead(
  account: Account,
  { subjectId: scopeId, sequenceNumber = 0 }: NotificationTarget,
): Promise<void> {
  markScopeRead(account, { scopeId, sequenceNumber, revision: sequenceNumber });
  await getReadMarkQueue(account).sendLastWrite(REQUEST_TIMEOUT_MS);
}

async function declineCall({ connection }: Account, callId: string): Promise<void> {
  const releaseConnection = connection.retain();
  await connection.waitForConnection();
  // If this fails, the call ends as missed instead.
  await connection.request('call.decline', { callId }).catch(noop);
  releaseConnection();
}
