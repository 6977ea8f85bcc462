import { range } from 'es-toolkit';

import { offsetCoordinates } from '@/domain/geo';

import {
  expectTopToBottom,
  getButton,
  getElements,
  getText,
  openCart,
  openDefaultCart,
  pollDeviceLog,
  pressButton,
  selectOption,
} from '../support/actions';
import { DEFAULT_ITEMS } from '../support/backend';
import { expect, test } from '../support/fixtures';

test('a type chip covers stores beyond the first page', async ({ backend, customer, openApp }) => {
  await Promise.all(
    range(32).map((index) => backend.createStore({ name: `Sabzi ${index}`, items: [] })),
  );
  await backend.createStore({
    name: 'Distant Meat',
    type: 'meat',
    ...offsetCoordinates(backend.center, 4.9, 0),
  });
  const page = await openApp(customer);
  await expect(getText(page, 'Stores near you')).toBeVisible();
  await selectOption(page, 'Meat');
  await expect(getElements(page, 'store-card')).toHaveText([/Distant Meat/]);
});

test('a category chip shows only that category’s items', async ({ backend, customer, openApp }) => {
  const store = await backend.createStore({
    items: [...DEFAULT_ITEMS, { name: 'Apple', price: 18_000, category: 'Fruits' }],
  });
  const page = await openApp(customer, `/store/${store.id}`);
  await selectOption(page, 'Fruits 1');
  await expect(getElements(page, 'item-row')).toHaveText([/Apple/]);
});

test('Call opens the dialer with the store’s number', async ({ customer, store, openApp }) => {
  const page = await openApp(customer, `/store/${store.id}`);
  await pressButton(page, 'Call');
  await pollDeviceLog(page, 'openedUrls').toEqual([`tel:+91${store.phone}`]);
});

test('Directions opens the map at the store’s pin', async ({ customer, store, openApp }) => {
  const page = await openApp(customer, `/store/${store.id}`);
  await pressButton(page, 'Directions');
  await pollDeviceLog(page, 'openedUrls').toEqual([
    expect.stringContaining(`${store.lat.toFixed(6)},${store.lng.toFixed(6)}`),
  ]);
});

test('adding from another store asks before clearing the cart', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const otherStore = await backend.createStore({ name: 'Green Cart' });
  const page = await openDefaultCart(openApp, customer, store);
  await page.goto(`/store/${otherStore.id}`);
  await pressButton(page, 'Add Ginger');
  await pressButton(page, 'Keep my cart');
  await expect(getElements(page, 'cart-bar')).toContainText('3 items · ₹105.00');
  await pressButton(page, 'Add Ginger');
  await pressButton(page, 'Start a new cart');
  await expect(getElements(page, 'cart-bar')).toContainText('1 item · ₹18.00');
});

test('Reorder asks before clearing the cart', async ({ backend, customer, store, openApp }) => {
  await backend.createOrder(customer, await backend.createStore({ name: 'Green Cart' }), {
    status: 'delivered',
    quantities: { Ginger: 1 },
  });
  const page = await openDefaultCart(openApp, customer, store);
  await page.goto('/orders');
  await pressButton(page, 'Reorder');
  await expect(getText(page, /^Your cart has items from Taaza Sabzi/)).toBeVisible();
  await pressButton(page, 'Start a new cart');
  await expect(getElements(page, 'cart-line')).toHaveText([/Ginger/]);
});

test('a quantity stops at 99', async ({ customer, store, openApp }) => {
  const page = await openApp(customer, `/store/${store.id}`);
  await pressButton(page, 'Add Potato');
  await getButton(page, 'One more Potato').click({ clickCount: 105 });
  await expect(getElements(page, 'cart-bar')).toContainText('99 items');
  await expect(getButton(page, 'One more Potato')).toBeDisabled();
});

test('"Add more" returns from the cart to its store', async ({ customer, store, openApp }) => {
  const page = await openDefaultCart(openApp, customer, store);
  await pressButton(page, 'Add more');
  await pressButton(page, 'Add Ginger');
  await openCart(page);
  await expect(getElements(page, 'cart-line')).toHaveCount(3);
});

test('an order can be placed through named controls alone, with no pointer', async ({
  customer,
  store,
  openApp,
}) => {
  const page = await openApp(customer);
  for (const name of [
    new RegExp(`^${store.name}`),
    'Add Potato',
    /View cart$/,
    'Or tap here to confirm',
    'Place order',
  ]) {
    await expect(getButton(page, name)).toBeEnabled();
    await getButton(page, name).press('Enter');
  }
  await expect(getText(page, 'Order sent')).toBeVisible();
});

test('a status change appears in a live region', async ({ backend, customer, store, openApp }) => {
  const order = await backend.createOrder(customer, store);
  const page = await openApp(customer, `/order/${order.id}`);
  const liveRegion = page.locator('[aria-live=polite]', { hasText: 'Order sent' });
  await expect(liveRegion).toContainText('Waiting for the shop');
  await backend.setOrderStatus(order, 'accepted');
  await expect(liveRegion).toContainText('The shop accepted');
});

test('"Read my order aloud" speaks the items and the cash', async ({
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await pressButton(page, 'Read my order aloud');
  await pollDeviceLog(page, 'utterances').toEqual([
    'Potato, 2 kg',
    'Tomato, 500 g',
    'Keep ₹105 ready',
  ]);
});

test('a received order opens from the card on home and can be cancelled', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createOrder(customer, store);
  const page = await openApp(customer);
  await pressButton(page, /^Waiting for the shop/);
  await pressButton(page, 'Cancel order');
  await pressButton(page, 'Yes, cancel it');
  await expect(getText(page, 'You cancelled')).toBeVisible();
  await expect(getButton(page, 'Cancel order')).toBeHidden();
});

test('the history is newest first and loads older pages on request', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const { id, ...newestOrder } = await backend.createOrder(customer, store, {
    status: 'delivered',
  });
  await Promise.all(
    range(1, 18).map((age) =>
      backend.db.doc(`orders/${id}${age}`).set({
        ...newestOrder,
        storeName: `Store ${age}.`,
        createdAt: newestOrder.createdAt - age,
      }),
    ),
  );
  const page = await openApp(customer, '/orders', { viewport: { width: 390, height: 4800 } });
  await expect(getElements(page, 'order-card')).toHaveCount(15);
  await pressButton(page, 'Show older');
  await expectTopToBottom(getElements(page, 'order-card'), [
    store.name,
    ...range(1, 18).map((age) => `Store ${age}\\.`),
  ]);
  await expect(getButton(page, 'Show older')).toBeHidden();
});

test('a store’s page leads to its reviews, which show first names only', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  for (const stars of [5, 4]) {
    const order = await backend.createOrder(customer, store, { status: 'delivered' });
    await backend.callFunction(customer, 'submitReview', {
      orderId: order.id,
      stars,
      text: '<b>Fresh</b>',
    });
  }
  const page = await openApp(await backend.createCustomer(), `/store/${store.id}`);
  await pressButton(page, /^Reviews: 4\.5 \(2\)/);
  await expect(page.getByRole('group', { name: 'Average stars: 4.5' })).toBeVisible();
  await expect(getText(page, 'Kamla')).toHaveCount(2);
  await expect(getText(page, '<b>Fresh</b>')).toHaveCount(2);
});

test('a store name with translation syntax is shown as typed', async ({
  backend,
  customer,
  openApp,
}) => {
  const name = '$t(cart.title) {{total}} & Sons';
  const page = await openDefaultCart(openApp, customer, await backend.createStore({ name }));
  await pressButton(page, 'Or tap here to confirm');
  await expect(getText(page, `You will pay ${name} ₹105.00 in cash at the door.`)).toBeVisible();
});

test('a double tap on Add leaves the item in the cart', async ({ customer, store, openApp }) => {
  const page = await openApp(customer, `/store/${store.id}`);
  await getButton(page, 'Add Potato').dblclick({ position: { x: 8, y: 24 } });
  await expect(getElements(page, 'cart-bar')).toContainText('1 item');
});
