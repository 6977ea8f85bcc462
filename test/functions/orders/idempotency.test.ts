import { beforeEach, describe, expect, test } from '@jest/globals';

import { createErrorResult, getOutcome } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let customer;
let store;
let request;
beforeEach(async () => {
  [customer, store] = await Promise.all([backend.createCustomer(), backend.createStore()]);
  request = backend.buildOrderRequest(customer, store);
});

function placeOrder(fields = {}) {
  return backend.getCallResult(customer, 'placeOrder', { ...request, ...fields });
}

function resolveRequest(user = customer) {
  return backend.callFunction(user, 'resolveOrderRequest', { requestId: request.requestId });
}

describe('a repeated request id', () => {
  test('creates one order and one notification when sent simultaneously', async () => {
    const [first, second] = await Promise.all([placeOrder(), placeOrder()]);

    expect(second).toEqual(first);
    expect(await backend.listDocuments('orders')).toHaveLength(1);
    expect(await backend.listDocuments('notificationRequests')).toHaveLength(1);
  });

  test('returns the original order after the cart was edited', async () => {
    const first = await placeOrder();

    expect(await placeOrder({ lines: request.lines.slice(1) })).toEqual(first);
  });

  test('returns the original order after the store went offline', async () => {
    const first = await placeOrder();
    await backend.updateStore(store, { isOnline: false });

    expect(await placeOrder()).toEqual(first);
  });
});

test('a new request id with the same cart creates a second order', async () => {
  await placeOrder();
  await placeOrder({ requestId: 'second' });

  expect(await backend.listDocuments('orders')).toHaveLength(2);
});

describe('resolveOrderRequest', () => {
  test('returns the order whose reply was lost', async () => {
    const { value: order } = await placeOrder();

    expect(await resolveRequest()).toEqual(order);
  });

  test('voids a request that has not arrived', async () => {
    expect(await resolveRequest()).toBeNull();
    expect(await placeOrder()).toEqual(createErrorResult('request_voided'));
  });

  test('agrees with the database when it races the request', async () => {
    const [resolvedOrder] = await Promise.all([resolveRequest(), placeOrder()]);

    expect(await backend.listDocuments('orders')).toEqual(resolvedOrder ? [resolvedOrder] : []);
  });
});

describe("another user's request id", () => {
  test('resolves to no order', async () => {
    await placeOrder();

    expect(await resolveRequest(await backend.createCustomer())).toBeNull();
  });

  test('cannot be voided', async () => {
    await resolveRequest(await backend.createCustomer());

    expect(getOutcome(await placeOrder())).toBe('ok');
  });

  test('creates a separate order', async () => {
    await placeOrder();
    const stranger = await backend.createCustomer();
    const order = await backend.createOrder(stranger, store, { requestId: request.requestId });

    expect(order.customerId).toBe(stranger.id);
  });
});
