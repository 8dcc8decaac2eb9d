import { asyncNoop } from 'es-toolkit/function';

import type { LocalNotification, NotificationAction, Notifier } from '@/services/Notifier';

/** While this localStorage key is set, to "grant" or "refuse", the permission is missing. */
const PERMISSION_KEY = 'notificationPermissionAnswer';
/** Following a notification's link is a cold start from that notification. */
const LAUNCH_PARAMETER = 'notificationTarget';

const tray = document.createElement('section');
tray.id = 'notification-tray';
tray.ariaLabel = 'System notifications';

let handleAction: (action: NotificationAction) => Promise<void> = asyncNoop;

/** Draws notifications over the page, in place of a phone's notification tray. */
export const browserNotifier: Notifier = {
  hasPermission: async () => localStorage.getItem(PERMISSION_KEY) === null,
  async requestPermission() {
    if (localStorage.getItem(PERMISSION_KEY) === 'grant') localStorage.removeItem(PERMISSION_KEY);
  },
  openSettings: async () => localStorage.removeItem(PERMISSION_KEY),
  async display(notification) {
    await browserNotifier.cancel(notification.id);
    tray.prepend(createCard(notification));
    document.body.append(tray);
  },
  async update(notification) {
    document.getElementById(notification.id)?.replaceWith(createCard(notification));
  },
  cancel: async (notificationId) => document.getElementById(notificationId)?.remove(),
  async setBadgeCount(count) {
    document.documentElement.dataset.badgeCount = String(count);
  },
  setActionHandler(handler) {
    handleAction = handler;
    const target = new URLSearchParams(location.search).get(LAUNCH_PARAMETER);
    if (target) void handler({ type: 'open', target: JSON.parse(target) });
  },
};

function createCard(notification: LocalNotification): HTMLElement {
  const { id, target, title, subtitle, body, thread, ringTimeoutMs } = notification;
  const card = Object.assign(document.createElement('div'), { id });
  const link = document.createElement('a');
  link.href = `/?${new URLSearchParams({ [LAUNCH_PARAMETER]: JSON.stringify(target) })}`;
  link.innerText = [title, subtitle, body].filter(Boolean).join('\n');
  link.onclick = (event) => {
    event.preventDefault();
    card.remove();
    void handleAction({ type: 'open', target });
  };
  card.append(link);

  function addButton(label: string, type: NotificationAction['type']): void {
    const button = Object.assign(document.createElement('button'), { textContent: label });
    button.onclick = () =>
      handleAction({
        type,
        target,
        replyText: type === 'reply' ? (prompt(label) ?? '') : undefined,
      });
    card.append(button);
  }

  if (thread) {
    addButton('Reply', 'reply');
    addButton('Mark as read', 'markRead');
  } else if (ringTimeoutMs) {
    addButton('Decline', 'decline');
    addButton('Accept', 'accept');
  }
  return card;
}
