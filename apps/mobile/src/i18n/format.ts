import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/sv';
import 'dayjs/locale/tr';

import { getInterfaceLanguage, i18n } from './instance';

const MILLISECONDS_PER_DAY = 86_400_000;

function countCalendarDays(from: ConfigType, to: ConfigType): number {
  // Rounded because a day with a daylight-saving change lasts 23 or 25 hours.
  return Math.round(
    dayjs(to).startOf('day').diff(dayjs(from).startOf('day')) / MILLISECONDS_PER_DAY,
  );
}

/** "8 January", with the year when it differs from the year of `now`. */
export function formatDate(date: ConfigType, now: ConfigType = new Date()): string {
  const pattern = dayjs(date).isSame(now, 'year')
    ? i18n.t('dates.dayMonthPattern')
    : i18n.t('dates.dayMonthYearPattern');
  return dayjs(date).locale(getInterfaceLanguage()).format(pattern);
}

/** "Today", "Yesterday" or the date. */
export function formatPastDay(date: ConfigType, now: ConfigType = new Date()): string {
  const dayCount = countCalendarDays(date, now);
  if (dayCount === 0) return i18n.t('dates.today');
  if (dayCount === 1) return i18n.t('dates.yesterday');
  return formatDate(date, now);
}

/** "today", "tomorrow" or "in 3 days", for use inside a sentence. */
export function formatFutureDay(date: ConfigType, now: ConfigType = new Date()): string {
  const dayCount = countCalendarDays(now, date);
  if (dayCount <= 0) return i18n.t('dates.laterToday');
  if (dayCount === 1) return i18n.t('dates.tomorrow');
  return i18n.t('dates.inDays', { count: dayCount });
}

/** "at midnight" or "at 14:00" in the device's time zone, for use inside a sentence. */
export function formatResetTime(date: ConfigType): string {
  const time = dayjs(date).format('HH:mm');
  return time === '00:00' ? i18n.t('dates.atMidnight') : i18n.t('dates.atTime', { time });
}

export function formatNumber(value: number, fractionDigits = 0): string {
  return value.toLocaleString(getInterfaceLanguage(), {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}
