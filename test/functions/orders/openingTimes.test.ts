import { beforeEach, expect, test } from '@jest/globals';

import { createErrorResult, getOutcome } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';

/** Parses a day of March 2027 and a time in India. Day 01 is a Monday. */
function parseIndiaTime(dayAndTime) {
  return Date.parse(`2027-03-${dayAndTime}+05:30`);
}

const SCHEDULES = {
  '09:00 to 21:00': { openingTimes: { openMinute: 540, closeMinute: 1260 } },
  '18:00 to 02:00 except Tuesday': {
    openingTimes: { openMinute: 1080, closeMinute: 120 },
    weeklyDayOff: 2,
  },
  'all day except Tuesday': { weeklyDayOff: 2 },
  'offline until Tuesday': { offlineUntil: parseIndiaTime('02T00:00') },
};

const backend = setUpBackend();
let customer;
let store;
beforeEach(async () => {
  [customer, store] = await Promise.all([backend.createCustomer(), backend.createStore()]);
});

async function placeOrderAt(scheduleName, time) {
  await backend.updateStore(store, SCHEDULES[scheduleName]);
  backend.setClock(parseIndiaTime(time));
  return backend.getCallResult(customer, 'placeOrder', backend.buildOrderRequest(customer, store));
}

test.each([
  ['09:00 to 21:00', '01T09:00'],
  ['09:00 to 21:00', '01T20:59'],
  ['18:00 to 02:00 except Tuesday', '01T23:59'],
  ['18:00 to 02:00 except Tuesday', '02T00:01'],
  ['all day except Tuesday', '01T23:59'],
  ['offline until Tuesday', '02T00:00'],
])('"%s" takes an order at %s', async (scheduleName, time) => {
  expect(getOutcome(await placeOrderAt(scheduleName, time))).toBe('ok');
});

test.each([
  ['09:00 to 21:00', '01T08:59', '01T09:00'],
  ['09:00 to 21:00', '01T21:00', '02T09:00'],
  ['18:00 to 02:00 except Tuesday', '02T02:00', '03T18:00'],
  ['18:00 to 02:00 except Tuesday', '03T00:01', '03T18:00'],
  ['all day except Tuesday', '02T00:00', '03T00:00'],
  ['offline until Tuesday', '01T23:59', '02T00:00'],
])('"%s" refuses an order at %s and opens at %s', async (scheduleName, time, openingTime) => {
  expect(await placeOrderAt(scheduleName, time)).toEqual(
    createErrorResult('store_closed', { opensAt: parseIndiaTime(openingTime) }),
  );
});
