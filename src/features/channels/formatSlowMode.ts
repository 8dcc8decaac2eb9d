import { t } from 'i18next';

/** "30 s", "5 min" or "1 h", rounded up. */
export function formatSlowMode(seconds: number): string {
  if (seconds === 0) return t('channels.slowMode.off');
  if (seconds < 60) return t('channels.slowMode.seconds', { count: seconds });
  if (seconds < 3600) return t('channels.slowMode.minutes', { count: Math.ceil(seconds / 60) });
  return t('channels.slowMode.hours', { count: Math.ceil(seconds / 3600) });
}
