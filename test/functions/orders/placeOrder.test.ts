import { beforeEach, describe, expect, test } from '@jest/globals';
import { range } from 'es-toolkit';

import { offsetCoordinates } from '@/domain/geo';
import {
  MAX_ORDER_LINES,
  MAX_PRICE_PAISE,
  MAX_QUANTITY,
  MAX_TEXT_LENGTH,
  MAX_WAITING_ORDERS,
} from '@/domain/limits';
import { orderSchema } from '@/domain/orders/order';

import { createErrorResult, getOutcome } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let customer;
let store;
beforeEach(async () => {
  [customer, store] = await Promise.all([backend.createCustomer(), backend.createStore()]);
});

function placeOrder(fields = {}) {
  return backend.getCallResult(customer, 'placeOrder', {
    ...backend.buildOrderRequest(customer, store),
    ...fields,
  });
}

describe('a new order', () => {
  test('has snapshots and totals 2 × ₹40 + ₹25', async () => {
    const order = await backend.createOrder(customer, store);

    expect(order).toMatchObject({
      status: 'received',
      total: 10_500,
      paymentMethod: 'cash',
      lines: [
        { nameSnapshot: 'Potato', unitSnapshot: '1 kg', priceSnapshot: 4000, quantity: 2 },
        { nameSnapshot: 'Tomato', unitSnapshot: '500 g', priceSnapshot: 2500, quantity: 1 },
      ],
    });
  });

  test('is stored as returned, in the shape that the app parses', async () => {
    const order = await backend.createOrder(customer, store);

    expect(await backend.listDocuments('orders')).toEqual([orderSchema.parse(order)]);
  });

  test('ignores a total, status or customer in the request', async () => {
    const { value } = await placeOrder({ total: 1, status: 'delivered', customerId: 'other' });

    expect(value).toMatchObject({ total: 10_500, status: 'received', customerId: customer.id });
  });

  test('carries the landmark and contact person of the address', async () => {
    const contact = { landmark: 'Near the temple', contactName: 'माँ', contactPhone: '9000000001' };
    const address = await backend.createAddress(customer, contact);

    expect((await placeOrder({ addressId: address.id })).value).toMatchObject(contact);
  });

  test('carries the note and the policy for missing items', async () => {
    const fields = { note: 'घंटी बजाएँ', missingItemPolicy: 'call_me' };

    expect((await placeOrder(fields)).value).toMatchObject(fields);
  });

  test('is marked as the first at each store', async () => {
    const orders = [
      await backend.createOrder(customer, store),
      await backend.createOrder(customer, store),
      await backend.createOrder(customer, await backend.createStore()),
    ];

    expect(orders.map((order) => order.isFirstOrder)).toEqual([true, false, true]);
  });

  test('may have the maximum lines, price and quantity', async () => {
    const items = range(MAX_ORDER_LINES).map((index) => ({
      name: `Item ${index}`,
      price: MAX_PRICE_PAISE,
    }));
    const quantities = Object.fromEntries(items.map(({ name }) => [name, MAX_QUANTITY]));
    const order = await backend.createOrder(customer, await backend.createStore({ items }), {
      quantities,
    });

    expect(order.total).toBe(MAX_ORDER_LINES * MAX_PRICE_PAISE * MAX_QUANTITY);
  });
});

describe('line conflicts', () => {
  test.each([
    [{ price: 6000 }, { kind: 'changed', name: 'Potato', price: 6000, unit: '1 kg' }],
    [{ price: 3000 }, { kind: 'changed', name: 'Potato', price: 3000, unit: '1 kg' }],
    [{ unit: '500 g' }, { kind: 'changed', name: 'Potato', price: 4000, unit: '500 g' }],
    [{ name: 'Onion' }, { kind: 'changed', name: 'Onion', price: 4000, unit: '1 kg' }],
    [{ inStock: false }, { kind: 'out_of_stock' }],
    [{ isDeleted: true }, { kind: 'deleted' }],
  ])('the edit %j refuses the order', async (edit, conflict) => {
    await backend.updateItem(store.items.Potato, edit);
    const conflicts = [{ itemId: store.items.Potato.id, ...conflict }];

    expect(await placeOrder()).toEqual(createErrorResult('line_conflicts', { conflicts }));
    expect(await backend.listDocuments('orders')).toEqual([]);
  });

  test('confirming the new price places the order', async () => {
    await backend.updateItem(store.items.Potato, { price: 6000 });
    store.items.Potato.price = 6000;

    expect((await placeOrder()).value.total).toBe(14_500);
  });

  test('every item of another store is reported as deleted', async () => {
    const { error } = await placeOrder({ storeId: (await backend.createStore()).id });

    expect(error.conflicts.map(({ kind }) => kind)).toEqual(['deleted', 'deleted']);
  });
});

describe('the parties', () => {
  test('an offline store refuses', async () => {
    await backend.updateStore(store, { isOnline: false });

    expect(await placeOrder()).toEqual(createErrorResult('store_offline'));
  });

  test('a deleted store refuses', async () => {
    await backend.callFunction(store.owner, 'deleteAccount', {});

    expect(await placeOrder()).toEqual(createErrorResult('store_deleted'));
  });

  test.each([
    [4.99, 'ok'],
    [5.01, 'address_too_far'],
  ])('an address %d km away returns %s', async (distance, expected) => {
    const address = await backend.createAddress(customer, offsetCoordinates(store, distance, 0));

    expect(getOutcome(await placeOrder({ addressId: address.id }))).toBe(expected);
  });

  test("another user's address is refused like a missing one", async () => {
    const { address } = await backend.createCustomer();

    expect(await placeOrder({ addressId: address.id })).toEqual(
      createErrorResult('profile_incomplete'),
    );
    expect(await placeOrder({ addressId: 'missing' })).toEqual(
      createErrorResult('profile_incomplete'),
    );
  });

  test('a user without the customer role is refused', async () => {
    customer = await backend.createCustomer({ roles: [] });

    expect(await placeOrder()).toEqual(createErrorResult('profile_incomplete'));
  });
});

describe('a block', () => {
  let blockRef;
  beforeEach(async () => {
    blockRef = backend.db.doc(`blockedCustomers/${store.id}_${customer.id}`);
    await blockRef.set({ storeId: store.id, customerId: customer.id, customerName: customer.name });
  });

  test('refuses the customer until it is removed', async () => {
    expect(await placeOrder()).toEqual(createErrorResult('customer_blocked'));

    await blockRef.delete();
    expect(getOutcome(await placeOrder())).toBe('ok');
  });

  test('does not apply at another store', async () => {
    store = await backend.createStore();

    expect(getOutcome(await placeOrder())).toBe('ok');
  });
});

describe('the limit on waiting orders', () => {
  async function createOrders(count) {
    const orders = [];
    while (orders.length < count) orders.push(await backend.createOrder(customer, store));
    return orders;
  }

  test('holds for simultaneous requests', async () => {
    await createOrders(MAX_WAITING_ORDERS - 1);
    const results = await Promise.all([placeOrder(), placeOrder()]);

    expect(results.map(getOutcome).sort()).toEqual(['ok', 'too_many_waiting_orders']);
  });

  test.each(['accepted', 'rejected', 'cancelled'])(
    'does not count an order that is %s',
    async (status) => {
      const [order] = await createOrders(MAX_WAITING_ORDERS);
      await backend.setOrderStatus(order, status);

      expect(getOutcome(await placeOrder())).toBe('ok');
    },
  );
});

describe('input validation', () => {
  const line = { itemId: 'item', name: 'Potato', unit: '1 kg', price: 4000, quantity: 1 };

  test.each([
    ['no lines', { lines: [] }, 'lines'],
    ['a repeated item', { lines: [line, line] }, 'lines'],
    [
      'too many lines',
      { lines: range(MAX_ORDER_LINES + 1).map((index) => ({ ...line, itemId: `item${index}` })) },
      'lines',
    ],
    ['a quantity of 0', { lines: [{ ...line, quantity: 0 }] }, 'lines.0.quantity'],
    ['a fractional quantity', { lines: [{ ...line, quantity: 1.5 }] }, 'lines.0.quantity'],
    [
      'too high a quantity',
      { lines: [{ ...line, quantity: MAX_QUANTITY + 1 }] },
      'lines.0.quantity',
    ],
    ['too long a note', { note: 'a'.repeat(MAX_TEXT_LENGTH.note + 1) }, 'note'],
    ['a path as an id', { storeId: 'a/b/c' }, 'storeId'],
  ])('refuses %s', async (_description, fields, expectedField) => {
    expect(await placeOrder(fields)).toEqual(
      createErrorResult('invalid_input', { fields: [expectedField] }),
    );
  });
});
