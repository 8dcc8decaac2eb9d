/** What a notification is about. It is stored with the notification and returned with an action. */
export type NotificationTarget = {
  accountId: string;
  kind: 'messages' | 'call' | 'friend_request' | 'report';
  /** The id of the scope, call, friendship or report. */
  subjectId: string;
  communityId: string | null;
  /** The newest message that the notification shows. */
  sequenceNumber?: number;
  callKind?: 'voice' | 'video';
};

export type NotificationSender = { id: string; name: string; imageUrl: string | null };

export type LocalNotification = {
  /** Displaying a notification replaces the one that has the same id. */
  id: string;
  target: NotificationTarget;
  title: string;
  subtitle?: string;
  body: string;
  sender?: NotificationSender;
  /** Set for messages, which offer Reply and Mark as read. */
  thread?: {
    isGroup: boolean;
    messages: { sender: NotificationSender; text: string; timestamp: number }[];
  };
  /** Set for an incoming call, which offers Accept and Decline. */
  ringTimeoutMs?: number;
};

export const NOTIFICATION_ACTION_TYPES = [
  'open',
  'reply',
  'markRead',
  'accept',
  'decline',
] as const;

export type NotificationAction = {
  type: (typeof NOTIFICATION_ACTION_TYPES)[number];
  target: NotificationTarget;
  replyText?: string;
};

/** The system's notifications and the badge on the app icon. */
export type Notifier = {
  hasPermission(): Promise<boolean>;
  /** Resolves when the user has answered, or at once if the system no longer asks. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  /** Changes a notification silently. Does nothing unless it is still displayed. */
  update(notification: LocalNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Call once, while the bundle loads: an action can start the app without any screen. */
  setActionHandler(handler: (action: NotificationAction) => Promise<void>): void;
};
