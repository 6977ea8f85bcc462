export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

// India Standard Time is UTC+5:30 all year.
const INDIA_UTC_OFFSET_MS = 5.5 * HOUR_MS;

/** Returns the calendar fields of `epochMs` in India. `monthIndex` 0 is January, `weekday` 0 Sunday. */
export function getIndiaDateTime(epochMs: number) {
  const date = new Date(epochMs + INDIA_UTC_OFFSET_MS);
  return {
    year: date.getUTCFullYear(),
    monthIndex: date.getUTCMonth(),
    dayOfMonth: date.getUTCDate(),
    weekday: date.getUTCDay(),
    minuteOfDay: date.getUTCHours() * 60 + date.getUTCMinutes(),
  };
}

/** Returns the most recent midnight in India at or before `epochMs`. */
export function getIndiaDayStart(epochMs: number): number {
  return epochMs - ((epochMs + INDIA_UTC_OFFSET_MS) % DAY_MS);
}

export function getSecondsUntil(time: number, now: number): number {
  return Math.ceil((time - now) / SECOND_MS);
}
