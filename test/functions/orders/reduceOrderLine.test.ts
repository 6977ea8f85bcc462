import { beforeEach, expect, test } from '@jest/globals';

import { createErrorResult, getOutcome } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let customer;
let store;
beforeEach(async () => {
  [customer, store] = await Promise.all([backend.createCustomer(), backend.createStore()]);
});

function reduceLine(
  order,
  itemName,
  quantity,
  { user = store.owner, markOutOfStock = false } = {},
) {
  return backend.getCallResult(user, 'reduceOrderLine', {
    orderId: order.id,
    itemId: store.items[itemName].id,
    quantity,
    markOutOfStock,
  });
}

test.each(['received', 'accepted'])('lowers the total of an order that is %s', async (status) => {
  const order = await backend.createOrder(customer, store, { status });
  await reduceLine(order, 'Potato', 1);

  expect(await backend.getDocument(`orders/${order.id}`)).toMatchObject({ status, total: 6500 });
});

test('keeps a removed line apart from the lines', async () => {
  const { value } = await reduceLine(await backend.createOrder(customer, store), 'Potato', 0);

  expect(value).toMatchObject({
    lines: [{ nameSnapshot: 'Tomato' }],
    removedLines: [{ nameSnapshot: 'Potato', quantity: 2 }],
  });
});

test('a repeat changes nothing', async () => {
  const order = await backend.createOrder(customer, store);
  const first = await reduceLine(order, 'Potato', 0);

  expect(await reduceLine(order, 'Potato', 0)).toEqual(first);
});

test.each([true, false])('markOutOfStock %s is reflected in the item', async (markOutOfStock) => {
  const { id, updatedAt } = store.items.Potato;
  await reduceLine(await backend.createOrder(customer, store), 'Potato', 0, { markOutOfStock });
  const item = await backend.getDocument(`items/${id}`);

  expect(item.inStock).toBe(!markOutOfStock);
  expect(item.updatedAt.toMillis() > updatedAt.toMillis()).toBe(markOutOfStock);
});

test.each([
  ['Potato', 3, 'quantity_increase'],
  ['Potato', 0, 'last_line'],
  ['Ginger', 0, 'not_found'],
])('setting %s to %i in an order of 2 Potato returns %s', async (itemName, quantity, expected) => {
  const order = await backend.createOrder(customer, store, { quantities: { Potato: 2 } });

  expect(await reduceLine(order, itemName, quantity)).toEqual(createErrorResult(expected));
});

test.each(['delivered', 'rejected', 'cancelled'])('refuses an order that is %s', async (status) => {
  const order = await backend.createOrder(customer, store, { status });

  expect(await reduceLine(order, 'Potato', 1)).toEqual(
    createErrorResult('status_conflict', { status }),
  );
});

test('refuses the customer', async () => {
  const order = await backend.createOrder(customer, store);

  expect(await reduceLine(order, 'Potato', 1, { user: customer })).toEqual(
    createErrorResult('forbidden'),
  );
});

test('two devices cannot remove the last two lines', async () => {
  const order = await backend.createOrder(customer, store);
  const results = await Promise.all([
    reduceLine(order, 'Potato', 0),
    reduceLine(order, 'Tomato', 0),
  ]);

  expect(results.map(getOutcome).sort()).toEqual(['last_line', 'ok']);
});
