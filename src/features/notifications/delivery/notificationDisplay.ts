import { focusManager } from '@tanstack/react-query';
import { omit } from 'es-toolkit/object';
import { limitAsync } from 'es-toolkit/promise';

import { type Account, defineAccountResource } from '@/account/Account';
import { createAccountStore } from '@/account/createAccountStore';
import { findSession, isActiveAccount, sessionStore } from '@/account/sessionStore';
import { getErrorCode } from '@/api/ApiError';
import type { NotificationDetails, PushPayload } from '@/api/generated';
import type { LocalNotification } from '@/services/Notifier';
import type { PushListener } from '@/services/PushGateway';

import { notificationPreferenceStore } from '../notificationPreferences';
import { systemStatusStore } from '../systemStatus';
import { hideBanner, showBanner, updateBanner } from './bannerStore';
import { formatNotification, getNotificationId } from './formatNotification';
import { isScopeOpen } from './openScope';

type Alert = { raisedAt: string; isCall: boolean };

/** The last alert about each subject id, so that a repeated push does not alert twice. */
const getAlertStore = defineAccountResource((account) =>
  createAccountStore<Record<string, Alert>>(account, {}, { name: 'alerts', version: 1 }),
);

/** The listener fetches the subject's notification, and displays, updates or clears it. */
export function createPushListener(account: Account): PushListener {
  async function handlePush({ subjectId }: PushPayload): Promise<void> {
    const details = await fetchNotification(account, subjectId);
    if (details && findSession(account.id)) {
      await presentNotification(account, details);
    } else {
      await clearNotification(account, subjectId);
      getAlertStore(account).setState((alerts) => omit(alerts, [subjectId]), true);
    }
  }
  // Concurrent fetches could finish out of order and restore text that was just deleted.
  return limitAsync(handlePush, 1);
}

export async function clearNotification(account: Account, subjectId: string): Promise<void> {
  const notificationId = getNotificationId(account.id, subjectId);
  hideBanner(notificationId);
  await account.services.notifier.cancel(notificationId);
}

export async function clearAllNotifications(account: Account): Promise<void> {
  const subjectIds = Object.keys(getAlertStore(account).getState());
  await Promise.all(subjectIds.map((subjectId) => clearNotification(account, subjectId)));
}

export function clearCallNotifications(account: Account): void {
  for (const [subjectId, { isCall }] of Object.entries(getAlertStore(account).getState())) {
    if (isCall) void clearNotification(account, subjectId);
  }
}

async function fetchNotification(
  { api }: Account,
  subjectId: string,
): Promise<NotificationDetails | null> {
  try {
    return (await api.getNotification({ path: { subjectId } })).data;
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return null;
    throw error;
  }
}

async function presentNotification(account: Account, details: NotificationDetails): Promise<void> {
  const { subjectId, raisedAt, content } = details;
  const alertStore = getAlertStore(account);
  const notification = formatNotification(account, details, {
    hidesText: notificationPreferenceStore.getState().hidesText,
    showsServerName: sessionStore.getState().sessions.length > 1,
  });
  const isNew = alertStore.getState()[subjectId]?.raisedAt !== raisedAt;
  const alertStyle = isNew ? chooseAlertStyle(account, notification) : 'none';
  if (alertStyle === 'system') {
    await account.services.notifier.display(notification);
  } else {
    if (alertStyle === 'banner') showBanner(notification);
    else updateBanner(notification);
    await account.services.notifier.update(notification);
  }
  alertStore.setState({ [subjectId]: { raisedAt, isCall: content.kind === 'call' } });
}

function chooseAlertStyle(
  account: Account,
  { target }: LocalNotification,
): 'system' | 'banner' | 'none' {
  const { hasPermission } = systemStatusStore.getState();
  if (!focusManager.isFocused()) return hasPermission ? 'system' : 'none';
  if (target.kind !== 'call') return isScopeOpen(account, target.subjectId) ? 'none' : 'banner';
  // The active account rings with the incoming call screen.
  if (isActiveAccount(account.id)) return 'none';
  return hasPermission ? 'system' : 'banner';
}
