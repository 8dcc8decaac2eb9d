import { isToday } from 'date-fns/isToday';
import { t } from 'i18next';

import type { NotificationSetting } from '@/api/generated';
import { formatDate, formatTime } from '@/i18n/formatters';

export function describeMute({ mutedUntil }: NotificationSetting): string {
  if (mutedUntil === null) return t('notifications.mute.mutedIndefinitely');
  const time = formatTime(mutedUntil);
  return t('notifications.mute.mutedUntil', {
    time: isToday(mutedUntil) ? time : `${formatDate(mutedUntil)}, ${time}`,
  });
}
