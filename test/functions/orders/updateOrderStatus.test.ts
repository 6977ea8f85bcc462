import { beforeEach, describe, expect, test } from '@jest/globals';

import { MINUTE_MS } from '@/domain/time';

import { createErrorResult, getOutcome } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';

const ACTORS_BY_TARGET = {
  accepted: 'owner',
  rejected: 'owner',
  cancelled: 'customer',
  delivered: 'owner',
};
const ALLOWED_TARGETS = {
  received: ['accepted', 'rejected', 'cancelled'],
  accepted: ['delivered'],
  rejected: [],
  cancelled: [],
  delivered: [],
};
const TARGETS = Object.keys(ACTORS_BY_TARGET);
const TRANSITIONS = Object.entries(ALLOWED_TARGETS).flatMap(([from, allowedTargets]) =>
  TARGETS.filter((to) => to !== from).map((to) => ({
    from,
    to,
    isAllowed: allowedTargets.includes(to),
  })),
);

const backend = setUpBackend();
let customer;
let store;
beforeEach(async () => {
  [customer, store] = await Promise.all([backend.createCustomer(), backend.createStore()]);
});

function updateStatus(
  order,
  status,
  { userId = order[`${ACTORS_BY_TARGET[status]}Id`], ...fields } = {},
) {
  return backend.getCallResult({ id: userId }, 'updateOrderStatus', {
    orderId: order.id,
    status,
    reason: 'closing_now',
    ...fields,
  });
}

function getStoredOrder(order) {
  return backend.getDocument(`orders/${order.id}`);
}

test.each(TRANSITIONS.filter(({ isAllowed }) => isAllowed))(
  '$from to $to is allowed',
  async ({ from, to }) => {
    const order = await backend.createOrder(customer, store, { status: from });
    await updateStatus(order, to);

    expect(await getStoredOrder(order)).toMatchObject({
      status: to,
      revision: order.revision + 1,
      closedAt: to === 'accepted' ? null : expect.any(Number),
    });
  },
);

test.each(TRANSITIONS.filter(({ isAllowed }) => !isAllowed))(
  '$from to $to is refused',
  async ({ from, to }) => {
    const order = await backend.createOrder(customer, store, { status: from });

    expect(await updateStatus(order, to)).toEqual(
      createErrorResult('status_conflict', { status: from }),
    );
  },
);

test.each(TARGETS)('repeating %s changes nothing', async (status) => {
  const order = await backend.createOrder(customer, store, { status });

  expect(await updateStatus(order, status)).toEqual({ ok: true, value: order });
  expect(await backend.listDocuments('notificationRequests')).toHaveLength(order.revision);
});

test.each(TARGETS)('the other party cannot set %s', async (status) => {
  const order = await backend.createOrder(customer, store);
  const userId = ACTORS_BY_TARGET[status] === 'owner' ? order.customerId : order.ownerId;

  expect(await updateStatus(order, status, { userId })).toEqual(createErrorResult('forbidden'));
});

test("another store's owner cannot tell the order from a missing one", async () => {
  const order = await backend.createOrder(customer, store);
  const userId = (await backend.createStore()).owner.id;

  expect(await updateStatus(order, 'accepted', { userId })).toEqual(createErrorResult('not_found'));
  expect(await updateStatus({ id: 'missing' }, 'accepted', { userId })).toEqual(
    createErrorResult('not_found'),
  );
});

test('accepting records the delivery time', async () => {
  const order = await backend.createOrder(customer, store);
  const { value } = await updateStatus(order, 'accepted', { deliveryMinutes: 30 });

  expect(value.expectedAt).toBe(value.acceptedAt + 30 * MINUTE_MS);
});

test('rejecting records the reason', async () => {
  const order = await backend.createOrder(customer, store);
  await updateStatus(order, 'rejected', { reason: 'आज बारिश है' });

  expect((await getStoredOrder(order)).rejectReason).toBe('आज बारिश है');
});

test('rejecting requires a reason', async () => {
  const order = await backend.createOrder(customer, store);

  expect(getOutcome(await updateStatus(order, 'rejected', { reason: ' ' }))).toBe('invalid_input');
});

test('an offline store can complete its existing orders', async () => {
  const order = await backend.createOrder(customer, store);
  await backend.updateStore(store, { isOnline: false });
  await updateStatus(order, 'accepted');

  expect(getOutcome(await updateStatus(order, 'delivered'))).toBe('ok');
});

test('a later price edit does not reprice the order', async () => {
  const order = await backend.createOrder(customer, store);
  await backend.updateItem(store.items.Potato, { price: 6000 });

  expect((await updateStatus(order, 'accepted')).value).toMatchObject({
    lines: order.lines,
    total: order.total,
  });
});

describe('races', () => {
  test('accept against cancel has one winner, which the loser is told', async () => {
    const order = await backend.createOrder(customer, store);
    const results = await Promise.all([
      updateStatus(order, 'accepted'),
      updateStatus(order, 'cancelled'),
    ]);
    const { status } = await getStoredOrder(order);

    expect(results).toContainEqual({ ok: true, value: expect.objectContaining({ status }) });
    expect(results).toContainEqual(createErrorResult('status_conflict', { status }));
  });

  test('two devices accepting make one change', async () => {
    const order = await backend.createOrder(customer, store);
    const results = await Promise.all([
      updateStatus(order, 'accepted'),
      updateStatus(order, 'accepted'),
    ]);

    expect(results.map(getOutcome)).toEqual(['ok', 'ok']);
    expect(await backend.listDocuments('notificationRequests', { event: 'accepted' })).toHaveLength(
      1,
    );
  });
});
