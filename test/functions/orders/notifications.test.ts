import { beforeEach, expect, test } from '@jest/globals';

import { pushMessageSchema } from '@/domain/orders/notification';
import { getOrderCode } from '@/domain/orders/order';
import { DAY_MS } from '@/domain/time';

import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let customer;
let store;
beforeEach(async () => {
  [customer, store] = await Promise.all([backend.createCustomer(), backend.createStore()]);
});

/** Takes one order through five changes, and returns its notification requests in order. */
async function runOrderLifecycle() {
  const order = await backend.createOrder(customer, store, { status: 'accepted' });
  await backend.callFunction(store.owner, 'reduceOrderLine', {
    orderId: order.id,
    itemId: store.items.Tomato.id,
    quantity: 0,
    markOutOfStock: false,
  });
  await backend.callFunction(store.owner, 'recordDeliveryFailure', {
    orderId: order.id,
    reason: 'nobody_home',
  });
  await backend.setOrderStatus(order, 'delivered');
  return backend.listDocuments('notificationRequests', { orderId: order.id });
}

test('each change notifies the other party once', async () => {
  const update = {
    recipientId: customer.id,
    recipientRole: 'customer',
    channelId: 'order-updates',
  };

  expect(await runOrderLifecycle()).toMatchObject([
    {
      event: 'received',
      recipientId: store.owner.id,
      recipientRole: 'owner',
      channelId: 'new-orders',
    },
    { event: 'accepted', ...update },
    { event: 'line_reduced', ...update, body: expect.stringContaining('₹80.00') },
    { event: 'delivery_failed', ...update },
    { event: 'delivered', ...update },
  ]);
});

test.each([
  ['rejected', 'customer'],
  ['cancelled', 'owner'],
])('an order that is %s notifies the %s', async (status, recipientRole) => {
  const order = await backend.createOrder(customer, store, { status });

  expect(await backend.listDocuments('notificationRequests', { event: status })).toMatchObject([
    { recipientRole, recipientId: order[`${recipientRole}Id`] },
  ]);
});

test("the text is in the recipient's language", async () => {
  customer = await backend.createCustomer({ language: 'hi' });
  const [ownerMessage, ...customerMessages] = await runOrderLifecycle();
  const customerText = customerMessages.map(({ title, body }) => `${title} ${body}`).join(' ');

  expect(ownerMessage.title).toBe(`New order ${getOrderCode(ownerMessage.orderId)}`);
  expect(customerText).toContain('ऑर्डर');
  expect(customerText).not.toMatch(/[a-z{}]/i);
});

test('a request has the shape that the app parses', async () => {
  await backend.createOrder(customer, store);
  const [request] = await backend.listDocuments('notificationRequests');

  expect(pushMessageSchema.safeParse(request).success).toBe(true);
});

test('a request expires after a week', async () => {
  await backend.createOrder(customer, store);
  const [{ createdAt, expiresAt }] = await backend.listDocuments('notificationRequests');

  expect((expiresAt.toMillis() - createdAt) / DAY_MS).toBeCloseTo(7);
});
