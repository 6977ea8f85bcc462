import { beforeEach, expect, test } from '@jest/globals';

import { isOrderOpen } from '@/domain/orders/order';

import { createErrorResult } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let customer;
let store;
beforeEach(async () => {
  [customer, store] = await Promise.all([backend.createCustomer(), backend.createStore()]);
});

function recordFailure(order, user = store.owner) {
  return backend.getCallResult(user, 'recordDeliveryFailure', {
    orderId: order.id,
    reason: 'nobody_home',
  });
}

function createAcceptedOrder() {
  return backend.createOrder(customer, store, { status: 'accepted' });
}

test('the order stays accepted and stops counting as open', async () => {
  await recordFailure(await createAcceptedOrder());
  const [order] = await backend.listDocuments('orders');

  expect(order).toMatchObject({ status: 'accepted', deliveryFailure: { reason: 'nobody_home' } });
  expect(isOrderOpen(order)).toBe(false);
});

test('the order can still be delivered', async () => {
  const { value: order } = await recordFailure(await createAcceptedOrder());

  expect(await backend.setOrderStatus(order, 'delivered')).toMatchObject({
    status: 'delivered',
    deliveryFailure: null,
  });
});

test('a repeat changes nothing', async () => {
  const first = await recordFailure(await createAcceptedOrder());

  expect(await recordFailure(first.value)).toEqual(first);
});

test.each(['received', 'delivered', 'rejected', 'cancelled'])(
  'refuses an order that is %s',
  async (status) => {
    const order = await backend.createOrder(customer, store, { status });

    expect(await recordFailure(order)).toEqual(createErrorResult('status_conflict', { status }));
  },
);

test('refuses the customer', async () => {
  expect(await recordFailure(await createAcceptedOrder(), customer)).toEqual(
    createErrorResult('forbidden'),
  );
});
