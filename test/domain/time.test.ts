import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { DAY_MS, getIndiaDateTime, getIndiaDayStart, getSecondsUntil } from '@/domain/time';

import { assertProperty } from './assertProperty';

const timeArbitrary = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2060, 0) });

test('the year in India changes at 18:30 UTC', () => {
  expect(getIndiaDateTime(Date.parse('2026-12-31T18:29Z'))).toEqual({
    year: 2026,
    monthIndex: 11,
    dayOfMonth: 31,
    weekday: 4,
    minuteOfDay: 1439,
  });
  expect(getIndiaDateTime(Date.parse('2026-12-31T18:30Z'))).toEqual({
    year: 2027,
    monthIndex: 0,
    dayOfMonth: 1,
    weekday: 5,
    minuteOfDay: 0,
  });
});

test('midnight belongs to the day that it starts', () => {
  const midnight = Date.parse('2027-03-01T00:00+05:30');

  expect(getIndiaDayStart(midnight)).toBe(midnight);
  expect(getIndiaDayStart(midnight - 1)).toBe(midnight - DAY_MS);
});

test('the start of a day agrees with Intl for Asia/Kolkata', () => {
  const isoDateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Kolkata' });

  assertProperty([timeArbitrary], (time) => {
    expect(getIndiaDayStart(time)).toBe(Date.parse(`${isoDateFormat.format(time)}T00:00+05:30`));
  });
});

test('remaining seconds round up', () => {
  expect([0, 1, 1000, 1001].map((time) => getSecondsUntil(time, 0))).toEqual([0, 1, 1, 2]);
});
