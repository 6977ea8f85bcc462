import { beforeEach, expect, test } from '@jest/globals';

import { MAX_TEXT_LENGTH } from '@/domain/limits';

import { createErrorResult, getOutcome } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let customer;
let store;
beforeEach(async () => {
  [customer, store] = await Promise.all([backend.createCustomer(), backend.createStore()]);
});

function createDeliveredOrder() {
  return backend.createOrder(customer, store, { status: 'delivered' });
}

function submitReview(order, { userId = order.customerId, ...fields } = {}) {
  return backend.getCallResult({ id: userId }, 'submitReview', {
    orderId: order.id,
    stars: 4,
    text: 'ताज़ा सब्ज़ी',
    ...fields,
  });
}

test('a review shows only the first name', async () => {
  await submitReview(await createDeliveredOrder());

  expect(await backend.listDocuments('reviews')).toMatchObject([
    { storeId: store.id, customerName: 'Kamla', stars: 4, text: 'ताज़ा सब्ज़ी' },
  ]);
});

test('simultaneous reviews of different orders all count in the average', async () => {
  const orders = [await createDeliveredOrder(), await createDeliveredOrder()];
  await Promise.all([submitReview(orders[0], { stars: 5 }), submitReview(orders[1], { stars: 2 })]);

  expect(await backend.getDocument(`stores/${store.id}`)).toMatchObject({
    ratingCount: 2,
    ratingAvg: 3.5,
  });
});

test('simultaneous reviews of one order have one winner', async () => {
  const order = await createDeliveredOrder();
  const results = await Promise.all([
    submitReview(order, { stars: 5 }),
    submitReview(order, { stars: 1 }),
  ]);
  const [review] = await backend.listDocuments('reviews');

  expect(results.map(getOutcome).sort()).toEqual(['ok', 'review_exists']);
  expect(await backend.getDocument(`stores/${store.id}`)).toMatchObject({
    ratingCount: 1,
    ratingAvg: review.stars,
  });
});

test.each(['received', 'accepted', 'rejected', 'cancelled'])(
  'an order that is %s cannot be reviewed',
  async (status) => {
    const order = await backend.createOrder(customer, store, { status });

    expect(await submitReview(order)).toEqual(createErrorResult('order_not_delivered'));
  },
);

test('an owner cannot review their own store', async () => {
  store = await backend.createStore({ owner: customer });

  expect(await submitReview(await createDeliveredOrder())).toEqual(
    createErrorResult('own_store_review'),
  );
});

test("only the order's customer can review it", async () => {
  const order = await createDeliveredOrder();
  const stranger = await backend.createCustomer();

  expect(getOutcome(await submitReview(order, { userId: store.owner.id }))).toBe('forbidden');
  expect(getOutcome(await submitReview(order, { userId: stranger.id }))).toBe('not_found');
});

test('a deleted store cannot be reviewed', async () => {
  const order = await createDeliveredOrder();
  await backend.callFunction(store.owner, 'deleteAccount', {});

  expect(await submitReview(order)).toEqual(createErrorResult('store_deleted'));
});

test.each([
  ['0 stars', { stars: 0 }],
  ['6 stars', { stars: 6 }],
  ['4.5 stars', { stars: 4.5 }],
  ['too long a text', { text: 'a'.repeat(MAX_TEXT_LENGTH.review + 1) }],
])('a review with %s is invalid', async (_description, fields) => {
  expect(getOutcome(await submitReview({ id: 'order', customerId: customer.id }, fields))).toBe(
    'invalid_input',
  );
});
