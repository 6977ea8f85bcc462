import type { TFunction } from 'i18next';

import { DAY_MS, getIndiaDateTime, getIndiaDayStart, HOUR_MS, MINUTE_MS } from '@/domain/time';

function getDayPeriod(hour: number) {
  if (hour < 4) return 'afterMidnight';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

// Not Intl.DateTimeFormat: Hermes lacks its dayPeriod option, and everyday Hindi says "सुबह 9:12".
export function formatTimeOfDay(t: TFunction, minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  const time = `${hour % 12 || 12}:${String(minuteOfDay % 60).padStart(2, '0')}`;
  return t(`dates.${getDayPeriod(hour)}`, { time });
}

/** Formats `epochMs` in India's time zone, with no more of the date than differs from `now`. */
export function formatDateTime(t: TFunction, epochMs: number, now = Date.now()): string {
  const { year, monthIndex, dayOfMonth, minuteOfDay } = getIndiaDateTime(epochMs);
  const time = formatTimeOfDay(t, minuteOfDay);
  const dayOffset = (getIndiaDayStart(epochMs) - getIndiaDayStart(now)) / DAY_MS;
  if (dayOffset === 0) return time;
  if (Math.abs(dayOffset) === 1)
    return t(dayOffset > 0 ? 'dates.tomorrow' : 'dates.yesterday', { time });
  const month = t('dates.months', { returnObjects: true })[monthIndex];
  const yearSuffix = year === getIndiaDateTime(now).year ? '' : ` ${year}`;
  return `${dayOfMonth} ${month}${yearSuffix}, ${time}`;
}

export function formatDuration(t: TFunction, durationMs: number): string {
  if (durationMs >= DAY_MS) return t('dates.days', { count: Math.floor(durationMs / DAY_MS) });
  if (durationMs >= HOUR_MS) return t('dates.hours', { count: Math.floor(durationMs / HOUR_MS) });
  return t('dates.minutes', { count: Math.floor(durationMs / MINUTE_MS) });
}

export function formatElapsedTime(t: TFunction, elapsedMs: number): string {
  return elapsedMs < MINUTE_MS
    ? t('dates.justNow')
    : t('dates.ago', { duration: formatDuration(t, elapsedMs) });
}

export function getWeekdayNames(t: TFunction): string[] {
  return t('dates.weekdays', { returnObjects: true });
}
