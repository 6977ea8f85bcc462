import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import {
  getStoreAvailability,
  getTomorrowOpeningTime,
  isStoreOpen,
  isStoreSwitchedOn,
} from '@/domain/stores/availability';
import { MINUTE_MS, MINUTES_PER_DAY } from '@/domain/time';

import { assertProperty } from './assertProperty';

const SUNDAY_START = Date.parse('2027-02-28T00:00+05:30');
const ALWAYS_OPEN = { isOnline: true, offlineUntil: null, openingTimes: null, weeklyDayOff: null };

const minuteOfDayArbitrary = fc.nat(MINUTES_PER_DAY - 1);
const minuteOfWeekArbitrary = fc.nat(7 * MINUTES_PER_DAY);
const scheduleArbitrary = fc
  .record({
    openingTimes: fc.option(
      fc.record({ openMinute: minuteOfDayArbitrary, closeMinute: minuteOfDayArbitrary }),
    ),
    weeklyDayOff: fc.option(fc.nat(6)),
  })
  .map((fields) => ({ ...ALWAYS_OPEN, ...fields }));

function getTime(minuteOfWeek) {
  return SUNDAY_START + minuteOfWeek * MINUTE_MS;
}

/** A reference model that decides one minute at a time. */
function isOpenInModel({ openingTimes, weeklyDayOff }, minuteOfWeek) {
  const { openMinute = 0, closeMinute = 0 } = openingTimes ?? {};
  const weekday = Math.floor(minuteOfWeek / MINUTES_PER_DAY) % 7;
  const minute = minuteOfWeek % MINUTES_PER_DAY;
  const isOvernight = closeMinute <= openMinute;
  if (minute >= openMinute)
    return weekday !== weeklyDayOff && (isOvernight || minute < closeMinute);
  return isOvernight && minute < closeMinute && (weekday + 6) % 7 !== weeklyDayOff;
}

function findOpeningTimeInModel(schedule, minuteOfWeek) {
  let minute = minuteOfWeek;
  while (!isOpenInModel(schedule, minute)) minute++;
  return getTime(minute);
}

test('availability agrees with the reference model', () => {
  assertProperty([scheduleArbitrary, minuteOfWeekArbitrary], (schedule, minute) => {
    const expected = isOpenInModel(schedule, minute)
      ? { state: 'open' }
      : { state: 'closed', opensAt: findOpeningTimeInModel(schedule, minute) };

    expect(getStoreAvailability(schedule, getTime(minute))).toEqual(expected);
  });
});

test('a store reopens at its first open minute from offlineUntil', () => {
  assertProperty([scheduleArbitrary, minuteOfWeekArbitrary], (schedule, minute) => {
    const availability = getStoreAvailability(
      { ...schedule, offlineUntil: getTime(minute) },
      SUNDAY_START - 1,
    );

    expect(availability).toEqual({
      state: 'closed',
      opensAt: findOpeningTimeInModel(schedule, minute),
    });
  });
});

test('the online switch overrides every schedule', () => {
  assertProperty([scheduleArbitrary, minuteOfWeekArbitrary], (schedule, minute) => {
    expect(getStoreAvailability({ ...schedule, isOnline: false }, getTime(minute))).toEqual({
      state: 'offline',
    });
  });
});

describe('offline until tomorrow', () => {
  const parseIndiaTime = (dayAndTime) => Date.parse(`2027-03-${dayAndTime}+05:30`);

  test.each([
    [null, '01T23:59', '02T00:00'],
    [null, '02T00:01', '03T00:00'],
    [{ openMinute: 540, closeMinute: 1260 }, '01T15:00', '02T09:00'],
    [{ openMinute: 1080, closeMinute: 120 }, '01T23:59', '02T18:00'],
    [{ openMinute: 1080, closeMinute: 120 }, '02T00:01', '02T18:00'],
  ])('with opening times %j, chosen at %s, ends at %s', (openingTimes, now, expected) => {
    expect(getTomorrowOpeningTime({ ...ALWAYS_OPEN, openingTimes }, parseIndiaTime(now))).toBe(
      parseIndiaTime(expected),
    );
  });

  test.each(Object.entries({ isStoreOpen, isStoreSwitchedOn }))(
    '%s turns true at offlineUntil',
    (_name, predicate) => {
      const schedule = { ...ALWAYS_OPEN, offlineUntil: SUNDAY_START };

      expect(predicate(schedule, SUNDAY_START - 1)).toBe(false);
      expect(predicate(schedule, SUNDAY_START)).toBe(true);
    },
  );
});
