import { range } from 'es-toolkit';

import { DAY_MS, getIndiaDateTime, getIndiaDayStart, MINUTE_MS } from '../time';
import type { StoreSchedule } from './store';

type StoreAvailability =
  { state: 'open' } | { state: 'offline' } | { state: 'closed'; opensAt: number };

const ALL_DAY = { openMinute: 0, closeMinute: 0 };

/** Returns the opening interval that begins on the day that starts at `dayStart`. */
function getOpeningInterval({ openingTimes }: StoreSchedule, dayStart: number) {
  const { openMinute, closeMinute } = openingTimes ?? ALL_DAY;
  const closingDayStart = closeMinute > openMinute ? dayStart : dayStart + DAY_MS;
  return {
    start: dayStart + openMinute * MINUTE_MS,
    end: closingDayStart + closeMinute * MINUTE_MS,
  };
}

export function getStoreAvailability(schedule: StoreSchedule, now: number): StoreAvailability {
  const earliestTime = Math.max(now, schedule.offlineUntil ?? now);
  // Starts at yesterday, whose interval may run past midnight, and ends beyond a day off tomorrow.
  const nextInterval = range(-1, 3)
    .map((dayOffset) => getIndiaDayStart(earliestTime) + dayOffset * DAY_MS)
    .filter((dayStart) => getIndiaDateTime(dayStart).weekday !== schedule.weeklyDayOff)
    .map((dayStart) => getOpeningInterval(schedule, dayStart))
    .find((interval) => interval.end > earliestTime);
  if (!schedule.isOnline || !nextInterval) return { state: 'offline' };

  const opensAt = Math.max(nextInterval.start, earliestTime);
  return opensAt <= now ? { state: 'open' } : { state: 'closed', opensAt };
}

export function isStoreOpen(schedule: StoreSchedule, now: number): boolean {
  return getStoreAvailability(schedule, now).state === 'open';
}

/** True unless the owner has switched the store off, indefinitely or until tomorrow. */
export function isStoreSwitchedOn(schedule: StoreSchedule, now: number): boolean {
  return schedule.isOnline && (schedule.offlineUntil ?? 0) <= now;
}

/** Returns tomorrow's opening time. Trading hours after midnight count as the previous day. */
export function getTomorrowOpeningTime(schedule: StoreSchedule, now: number): number {
  const todayStart = getIndiaDayStart(now);
  const isInYesterdayInterval = now < getOpeningInterval(schedule, todayStart - DAY_MS).end;
  return getOpeningInterval(schedule, isInYesterdayInterval ? todayStart : todayStart + DAY_MS)
    .start;
}
