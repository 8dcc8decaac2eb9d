import { t } from 'i18next';

/** What a screen reader says in place of an unread dot or a mention badge. */
export function getUnreadLabel(unreadCount: number, mentionCount: number): string | undefined {
  if (mentionCount > 0) return t('communities.mentionCount', { count: mentionCount });
  return unreadCount > 0 ? t('communities.unread') : undefined;
}
