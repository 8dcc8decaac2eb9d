import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isThisYear } from 'date-fns/isThisYear';
import { getCalendars, getLocales } from 'expo-localization';
import { t } from 'i18next';

type DateInput = string | number | Date;

const locale = getLocales()[0].languageTag;
const { uses24hourClock } = getCalendars()[0];

const numberFormat = new Intl.NumberFormat(locale);
const timeFormat = new Intl.DateTimeFormat(locale, {
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: uses24hourClock ? 'h23' : 'h12',
});
const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'short' });
const monthDayFormat = new Intl.DateTimeFormat(locale, { month: 'short', day: 'numeric' });
const fullDateFormat = new Intl.DateTimeFormat(locale, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatTime(date: DateInput): string {
  return timeFormat.format(new Date(date));
}

/** "Jan 2", with the year unless it is the current one. */
export function formatDate(date: DateInput): string {
  return (isThisYear(date) ? monthDayFormat : fullDateFormat).format(new Date(date));
}

/** "Today", "Yesterday" or the date. */
export function formatDay(date: DateInput): string {
  const dayCount = differenceInCalendarDays(new Date(), date);
  if (dayCount === 0) return t('time.today');
  if (dayCount === 1) return t('time.yesterday');
  return formatDate(date);
}

/** "9:38", "Yesterday", "Thu" or the date. */
export function formatListTimestamp(date: DateInput): string {
  const dayCount = differenceInCalendarDays(new Date(), date);
  if (dayCount <= 0) return formatTime(date);
  if (dayCount === 1) return t('time.yesterday');
  if (dayCount < 7) return weekdayFormat.format(new Date(date));
  return formatDate(date);
}

/** "Just now", "12 min ago", "2 h ago" or the day. Hermes has no Intl.RelativeTimeFormat. */
export function formatTimeAgo(date: DateInput): string {
  const minuteCount = differenceInMinutes(new Date(), date);
  if (minuteCount < 1) return t('time.justNow');
  if (minuteCount < 60) return t('time.minutesAgo', { count: minuteCount });
  if (minuteCount < 24 * 60) return t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  return formatDay(date);
}

/** "Maya, Theo and Noor". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
  if (items.length < 2) return items.join('');
  return t('common.list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}

/** "0:12", "24:08" or "1:02:03". */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
