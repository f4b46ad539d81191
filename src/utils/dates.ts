import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/fr';
import type { en } from '@/i18n/en';
import { i18n, t } from '@/i18n/i18n';

/** Formats date in the phone's time zone and the app's language. */
export function formatDate(date: ConfigType, format: keyof typeof en.dateFormats): string {
  return dayjs(date)
    .locale(i18n.language)
    .format(t(`dateFormats.${format}`));
}

function countDaysSince(date: string, now: number): number {
  return dayjs(now).startOf('day').diff(dayjs(date).startOf('day'), 'day');
}

function formatShortDate(date: string, now: number): string {
  return formatDate(date, dayjs(date).isSame(now, 'year') ? 'dayMonth' : 'dayMonthYear');
}

/** Returns "now", "25 min", "3 h", "2 d" or a date. */
export function formatAge(date: string, now: number): string {
  const minuteCount = dayjs(now).diff(date, 'minute');
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return t('time.now');
  if (hourCount < 1) return t('time.minutes', { count: minuteCount });
  if (dayCount < 1) return t('time.hours', { count: hourCount });
  return dayCount < 7 ? t('time.days', { count: dayCount }) : formatShortDate(date, now);
}

/** Returns "14:02", "Yesterday", "Tue" or a date. */
export function formatListTime(date: string, now: number): string {
  const dayCount = countDaysSince(date, now);
  if (dayCount < 1) return formatDate(date, 'time');
  if (dayCount === 1) return t('time.yesterday');
  return dayCount < 7 ? formatDate(date, 'weekday') : formatShortDate(date, now);
}

/** Returns "Today", "Yesterday" or a date. */
export function formatDay(date: string, now: number): string {
  const dayCount = countDaysSince(date, now);
  if (dayCount < 1) return t('time.today');
  if (dayCount === 1) return t('time.yesterday');
  return formatDate(date, dayjs(date).isSame(now, 'year') ? 'longDay' : 'dayMonthYear');
}

/** Returns "Sat 18:30", "Sat 18:30 – 21:00", or with the end's date if that is another day. */
export function formatTimeRange(startsAt: string, endsAt: string | null): string {
  const start = `${formatDate(startsAt, 'weekday')} ${formatDate(startsAt, 'time')}`;
  if (!endsAt) return start;
  return `${start} – ${formatDate(endsAt, dayjs(endsAt).isSame(startsAt, 'day') ? 'time' : 'dateTime')}`;
}
