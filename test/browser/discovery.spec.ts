import { range } from 'es-toolkit';

import { offsetCoordinates } from '@/domain/geo';
import { MINUTE_MS } from '@/domain/time';

import {
  expectTopToBottom,
  getButton,
  getElements,
  getField,
  getText,
  openDefaultCart,
  pollDeviceLog,
  pressButton,
  selectOption,
  swipeSlider,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

const KIRANA_ITEMS = [
  { name: 'Aloo', price: 2200, unit: '500 g' },
  { name: 'टमाटर', price: 3000, unit: '500 g' },
  { name: 'Amul Milk', price: 2900, unit: '500 ml', category: 'Dairy' },
  { name: 'Eggs', price: 4500, unit: '6 pieces', category: 'Dairy' },
  { name: 'Potato Chips', price: 2000, unit: '1 packet', category: 'Snacks' },
];

function createKirana(backend) {
  return backend.createStore({
    name: 'Sharma Kirana',
    type: 'general',
    items: KIRANA_ITEMS,
    ...offsetCoordinates(backend.center, 1.6, 0),
  });
}

async function submitList(page, text) {
  await pressButton(page, 'Order from a list');
  await getField(page, 'Type or paste what you need').fill(text);
  await pressButton(page, 'Find stores');
}

test('a store’s search finds the same item by any spelling, above what merely contains it', async ({
  backend,
  customer,
  openApp,
}) => {
  const page = await openApp(customer, `/store/${(await createKirana(backend)).id}`);
  for (const query of ['aloo', 'alu', 'आलू', 'potato', 'potatos']) {
    await expect(getElements(page, 'item-row')).toHaveCount(KIRANA_ITEMS.length);
    await getField(page, 'Search this store').fill(query);
    await expectTopToBottom(getElements(page, 'item-row'), [/^Aloo/, /^Potato Chips/]);
    await pressButton(page, 'Clear search');
  }
});

test('the inventory’s search understands Hindi', async ({ store, openApp }) => {
  const page = await openApp(store.owner, '/inventory');
  await getField(page, 'Search your items').pressSequentially('adrak');
  await expect(getElements(page, 'item-row')).toHaveText([/Ginger/]);
});

test('home’s search finds a store by name', async ({ backend, customer, store, openApp }) => {
  await createKirana(backend);
  const page = await openApp(customer);
  await expect(getText(page, store.name)).toBeVisible();
  await getField(page, 'Search shops or items').pressSequentially('sharma');
  await expect(getElements(page, 'store-card')).toHaveText([/Sharma Kirana/]);
});

test('home’s search finds items in open stores, nearest first, and adds to the cart', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await createKirana(backend);
  await backend.createStore({ name: 'Offline Sabzi', isOnline: false });
  const page = await openApp(customer);
  await getField(page, 'Search shops or items').click();
  await selectOption(page, 'Potato');
  await expect(getElements(page, 'store-results')).toHaveText([
    new RegExp(`${store.name} · 0.0 km.*₹40 · 1 kg`),
    /Sharma Kirana · 1\.6 km.*Aloo₹22 · 500 g/,
  ]);
  await pressButton(page, 'Add Aloo');
  await expect(getElements(page, 'cart-bar')).toContainText('1 item · ₹22.00');
});

test('a search of only the nearest stores says so and offers more', async ({
  backend,
  customer,
  openApp,
}) => {
  await Promise.all(
    range(30).map((index) => backend.createStore({ name: `Sabzi ${index}`, items: [] })),
  );
  await createKirana(backend);
  const page = await openApp(customer);
  await getField(page, 'Search shops or items').fill('doodh');
  await expect(getText(page, 'Searched the nearest 30 open stores.')).toBeVisible();
  await pressButton(page, 'Search more stores');
  await expect(getButton(page, 'Add Amul Milk')).toBeVisible();
  await expect(getButton(page, 'Search more stores')).toBeHidden();
});

test('a written list ranks the stores and becomes an order in the store’s own units', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await createKirana(backend);
  const page = await openApp(customer);
  await submitList(page, '2 kg aloo, आधा किलो टमाटर, doodh 2 packet, ek darjan ande');
  await expect(getElements(page, 'store-comparison')).toHaveText([
    /Sharma Kirana.*₹266\.00All 4 items/,
    new RegExp(`${store.name}.*₹105.002 of 4`),
  ]);
  await pressButton(page, 'Choose this store: Sharma Kirana');
  await expect(getElements(page, 'list-match')).toHaveText([
    /2 kg aloo.*Aloo₹88 · 2 kg/,
    /Tomato₹30 · 500 g/,
    /Amul Milk₹58/,
    /Eggs₹90 · 12 pieces/,
  ]);
  await pressButton(page, 'Add to cart · ₹266.00');
  await swipeSlider(page);
  await expect(page.getByRole('group', { name: 'Keep cash ready: ₹266.00' })).toBeVisible();
});

test('an uneven amount and an unmatched line are pointed out, and a match can be changed', async ({
  customer,
  store,
  openApp,
}) => {
  const page = await openApp(customer);
  await submitList(page, '1. 700 g tamatar\n2. 200 g galangal\n3. jhadu');
  await pressButton(page, `Choose this store: ${store.name}`);
  await expect(getElements(page, 'list-match')).toHaveText([
    /Not sold in that exact amount/,
    /Not found/,
    /Not found/,
  ]);

  await pressButton(page, 'Change: 200 g galangal');
  await getField(page, 'Search this store').fill('adrak');
  await pressButton(page, /^Ginger/);
  await pressButton(page, /^Add to cart/);
  await expect(getElements(page, 'cart-line', 'Ginger')).toContainText('200 g');
  await expect(getElements(page, 'banner', 'Not available here')).toContainText('jhadu');
});

test('after a rejection one tap moves the cart, converting pack sizes and ordering nothing', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await createKirana(backend);
  const order = await backend.createOrder(customer, store, {
    status: 'rejected',
    quantities: { Potato: 2, Tomato: 1, Ginger: 1 },
  });
  const page = await openApp(customer, `/order/${order.id}`);
  await pressButton(page, 'Try another store');
  await expect(getElements(page, 'store-comparison')).toHaveText([
    /1\.6 km · ₹118\.002 of 3: no ginger/,
  ]);
  await pressButton(page, 'Move my cart here: Sharma Kirana');

  await expect(getElements(page, 'cart-line')).toHaveText([
    /Aloo₹88 · 2 kg.*Instead of Potato/,
    /Tomato₹30/,
  ]);
  await expect(getElements(page, 'banner', 'Not available here')).toContainText('Ginger');
  expect(await backend.listDocuments('orders', { customerId: customer.id })).toHaveLength(1);
});

test('an out-of-stock item leads to stores that have it and the rest of the cart', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createStore({ name: 'Green Cart' });
  await backend.updateItem(store.items.Ginger, { inStock: false });
  const page = await openApp(customer, `/store/${store.id}`);
  await pressButton(page, 'Add Potato');
  await pressButton(page, 'Find nearby: Ginger');
  await pressButton(page, 'Move my cart here: Green Cart');
  await expect(getElements(page, 'cart-line')).toHaveText([/Potato/, /Ginger/]);
});

test('an order unanswered for ten minutes offers a call, or cancelling and moving', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await createKirana(backend);
  backend.advanceClock(-11 * MINUTE_MS);
  const order = await backend.createOrder(customer, store);
  const page = await openApp(customer, `/order/${order.id}`);
  await expect(
    getButton(getElements(page, 'banner', 'The shop has not answered'), 'Call'),
  ).toBeVisible();
  await pressButton(page, 'Cancel and move my cart');
  await pressButton(page, 'Yes, cancel it');
  await expect(getButton(page, 'Move my cart here: Sharma Kirana')).toBeVisible();
  expect(await backend.getDocument(`orders/${order.id}`)).toMatchObject({ status: 'cancelled' });
});

test('home repeats the last order with one tap and the swipe', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createOrder(customer, store, { status: 'delivered' });
  const page = await openApp(customer);
  await pressButton(page, /^Order the same again/);
  await swipeSlider(page);
  await expect(page.getByRole('group', { name: 'Keep cash ready: ₹105.00' })).toBeVisible();
});

test('a store’s page starts with what the customer buys there', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createOrder(customer, store, { status: 'delivered', quantities: { Tomato: 1 } });
  const page = await openApp(customer, `/store/${store.id}`);
  await expect(getText(page, 'You usually buy')).toBeVisible();
  await expectTopToBottom(getElements(page, 'item-row'), [/Tomato/, /Ginger/, /Potato/]);
});

test('the shop calls the other person named on an address set by "I am here now"', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await pressButton(page, 'Change address');
  await pressButton(page, 'Add an address');
  await getField(page, 'House, street and area').fill('C-9, Saket');
  await pressButton(page, 'I am here now');
  await getField(page, 'Landmark (optional)').fill('Opposite the temple');
  await getField(page, 'Name this address').fill('Mother');
  await pressButton(page, 'Ordering for someone else?');
  await getField(page, 'Their name').fill('Savitri');
  await getField(page, 'Their number, for the shop to call').fill('098765-01234');
  await pressButton(page, 'Save address');
  await expect(getElements(page, 'address-card', 'Mother')).toContainText('Default');
  await pressButton(page, 'Back');
  await swipeSlider(page);

  const ownerPage = await openApp(store.owner);
  await pressButton(ownerPage, 'View');
  await expect(getElements(ownerPage, 'customer-card')).toContainText(
    /Opposite the temple.*For Savitri/s,
  );
  await pressButton(ownerPage, 'Call');
  await pollDeviceLog(ownerPage, 'openedUrls').toEqual(['tel:+919876501234']);
  expect(await backend.listDocuments('orders', { customerId: customer.id })).toMatchObject([
    backend.center,
  ]);
});

test('moving an order keeps its address, its note and "call me"', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await createKirana(backend);
  const address = await backend.createAddress(customer, {
    label: 'Mother',
    text: 'C-9, Saket',
    isDefault: false,
  });
  const instructions = { note: 'Ring twice', missingItemPolicy: 'call_me' };
  const order = await backend.createOrder(customer, store, {
    status: 'rejected',
    addressId: address.id,
    ...instructions,
  });
  const page = await openApp(customer);
  await getElements(page, 'store-card').first().waitFor();
  await pressButton(page, /^The shop said no/);
  await pressButton(page, 'Try another store');
  await pressButton(page, 'Deliver to Mother');
  await pressButton(page, 'Move my cart here: Sharma Kirana');
  await swipeSlider(page);
  await expect
    .poll(() => backend.listDocuments('orders', { customerId: customer.id, status: 'received' }))
    .toMatchObject([{ addressText: order.addressText, ...instructions }]);
});

test('a list adds to a cart from the same store, and a line left out is not called missing', async ({
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await page.goto('/');
  await submitList(page, '1 kg aloo, 100 g adrak');
  await pressButton(page, `Choose this store: ${store.name}`);
  await pressButton(page, 'One less Ginger');
  await pressButton(page, /^Add to cart/);
  await expect(getElements(page, 'cart-line')).toHaveText([/Potato₹120 · 3 kg/, /Tomato/]);
  await expect(getText(page, 'Not available here')).toBeHidden();
});

test('a search made offline runs when the connection returns', async ({
  customer,
  store,
  openApp,
}) => {
  const page = await openApp(customer);
  await expect(getText(page, store.name)).toBeVisible();
  await page.context().setOffline(true);
  const failedSearch = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/searchItems'),
  );
  await getField(page, 'Search shops or items').fill('aloo');
  await failedSearch;
  await page.context().setOffline(false);
  await expect(getButton(page, 'Add Potato')).toBeVisible();
});
