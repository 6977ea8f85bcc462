import { range } from 'es-toolkit';

import { getOrderCode } from '@/domain/orders/order';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import {
  expectTopToBottom,
  getButton,
  getElements,
  getField,
  getText,
  openDefaultCart,
  pollDeviceLog,
  pollNotificationTitles,
  pressButton,
  selectOption,
  selectTab,
  swipeSlider,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

function pollIsRinging(page) {
  return expect.poll(() =>
    page.evaluate(() =>
      window.deviceLog.sounds.some((sound) => sound.loop && !sound.paused && sound.currentTime > 0),
    ),
  );
}

test('a new order rings and vibrates in the customer role until silenced, and the next one rings again', async ({
  backend,
  customer,
  openApp,
}) => {
  const store = await backend.createStore({ owner: await backend.createCustomer() });
  const page = await openApp(store.owner, '/profile', { role: 'customer' });
  await backend.createOrder(customer, store);
  await pollIsRinging(page).toBe(true);
  await pollDeviceLog(page, 'vibrations').toContainEqual(expect.arrayContaining([600]));

  await pressButton(page, 'Silence');
  await pollIsRinging(page).toBe(false);
  await backend.createOrder(customer, store);
  await pollIsRinging(page).toBe(true);
});

test('accepting from the list takes one tap and stops the ringing', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createOrder(customer, store);
  const page = await openApp(store.owner);
  await pollIsRinging(page).toBe(true);
  await pressButton(page, 'Accept');
  await expect(page.getByRole('tab', { name: '1 Accepted' })).toBeVisible();
  await pollIsRinging(page).toBe(false);
});

test('a banner says when alerts are off, and goes once they are on', async ({ store, openApp }) => {
  const page = await openApp(store.owner, '/', { permissions: [] });
  await expect(getText(page, /^Alerts are off/)).toBeVisible();
  await page.context().grantPermissions(['notifications']);
  await pressButton(page, 'Turn on alerts');
  await expect(getText(page, /^Alerts are off/)).toBeHidden();
});

test('tapping a notification opens its order', async ({ backend, customer, store, openApp }) => {
  const page = await openApp(store.owner);
  await expect(getText(page, 'No new orders')).toBeVisible();
  const order = await backend.createOrder(customer, store);
  await pollNotificationTitles(page).toHaveLength(1);
  await page.evaluate(() => window.deviceLog.notifications[0].dispatchEvent(new Event('click')));
  await expect(
    page.getByRole('heading', { name: `Order ${getOrderCode(order.id)}` }),
  ).toBeVisible();
});

test('cards show the code, the wait, a first order and a long wait', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  backend.advanceClock(-3.5 * HOUR_MS);
  const firstOrder = await backend.createOrder(customer, store);
  backend.advanceClock(3.5 * HOUR_MS - 4.1 * MINUTE_MS);
  await backend.createOrder(customer, store);
  const page = await openApp(store.owner);
  await expectTopToBottom(getElements(page, 'order-card'), [
    `Order ${getOrderCode(firstOrder.id)} · 3 hours ago.*First order here.*Call first`,
    /4 min ago · 0\.0 kmView/,
  ]);
});

test('the customer sees the delivery time that the owner chose', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(customer, store);
  const ownerPage = await openApp(store.owner, `/store-order/${order.id}`);
  await selectOption(ownerPage, '30 min');
  await pressButton(ownerPage, 'Accept');
  await expect(
    getText(await openApp(customer, `/order/${order.id}`), /^Expected by .*\d:\d\d [ap]m$/),
  ).toBeVisible();
  const { acceptedAt, expectedAt } = await backend.getDocument(`orders/${order.id}`);
  expect(expectedAt - acceptedAt).toBe(30 * MINUTE_MS);
});

test('the owner sees the note, the address, the map and the "call me" choice', async ({
  customer,
  store,
  openApp,
}) => {
  const customerPage = await openDefaultCart(openApp, customer, store);
  await expect(customerPage.getByRole('radio', { name: 'Send the rest' })).toBeChecked();
  await getField(customerPage, 'Note for the shop (optional)').fill('Ring twice');
  await selectOption(customerPage, 'Call me');
  await swipeSlider(customerPage);

  const page = await openApp(store.owner);
  await pressButton(page, 'View');
  await expect(getText(page, 'Ring twice')).toBeVisible();
  await expect(getText(page, 'If something is missing, call the customer.')).toBeVisible();
  await expect(getElements(page, 'customer-card')).toContainText(customer.address.text);
  await expect(getElements(page, 'map-pin')).toBeVisible();
  await pressButton(page, 'Call');
  await pressButton(page, 'Directions');
  await pollDeviceLog(page, 'openedUrls').toEqual([
    `tel:+91${customer.phone}`,
    expect.stringContaining(customer.address.lat.toFixed(6)),
  ]);
});

test('a typed rejection reason reaches the customer', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(customer, store);
  const ownerPage = await openApp(store.owner, `/store-order/${order.id}`);
  await pressButton(ownerPage, 'Reject');
  await getField(ownerPage, 'Another reason').fill('Road is flooded');
  await pressButton(ownerPage, 'Send this reason');
  await expect(ownerPage.getByRole('dialog')).toBeHidden();
  await expect(
    getText(await openApp(customer, `/order/${order.id}`), 'Road is flooded'),
  ).toBeVisible();
});

test('a 25-line order is delivered with one line struck and the right total on both sides', async ({
  backend,
  customer,
  openApp,
}) => {
  const items = range(1, 26).map((number) => ({ name: `Masala ${number}`, price: number * 100 }));
  const store = await backend.createStore({ items });
  const order = await backend.createOrder(customer, store, {
    status: 'accepted',
    quantities: Object.fromEntries(items.map(({ name }) => [name, 1])),
  });
  const customerPage = await openApp(customer, `/order/${order.id}`);
  await expect(customerPage.getByRole('group', { name: 'Keep cash ready: ₹325.00' })).toBeVisible();
  const ownerPage = await openApp(store.owner, `/store-order/${order.id}`);

  await pressButton(ownerPage, 'Missing? Masala 20');
  await pressButton(ownerPage, 'Save · new total ₹305.00');
  await expect(getElements(customerPage, 'banner', 'Taken off this order')).toContainText(
    /Masala 20.*₹325\.00.*₹305\.00/s,
  );
  await pollNotificationTitles(customerPage).toEqual([expect.stringContaining('has changed')]);
  await pressButton(ownerPage, 'Mark delivered');
  await pressButton(ownerPage, 'Yes, delivered');

  await expect(getElements(ownerPage, 'order-summary')).toContainText(/₹305\.00.*Delivered/);
  await expect(customerPage.getByRole('group', { name: 'Total: ₹305.00' })).toBeVisible();
  await expect(getElements(customerPage, 'order-line')).toHaveCount(24);
  expect(await backend.getDocument(`items/${store.items['Masala 20'].id}`)).toMatchObject({
    inStock: false,
  });
});

test('a reduced line stays in stock if the owner says so, and Reorder restores it', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(customer, store, { status: 'accepted' });
  const ownerPage = await openApp(store.owner, `/store-order/${order.id}`);
  await pressButton(ownerPage, 'Missing? Potato');
  await pressButton(ownerPage, 'One more Potato');
  await ownerPage.getByRole('switch', { name: 'Also mark out of stock' }).click();
  await pressButton(ownerPage, 'Save · new total ₹65.00');
  await pressButton(ownerPage, 'Mark delivered');
  await pressButton(ownerPage, 'Yes, delivered');

  const customerPage = await openApp(customer, '/orders');
  await pressButton(customerPage, 'Reorder');
  await expect(getElements(customerPage, 'cart-total')).toContainText('₹105.00');
});

test('the last line cannot be struck', async ({ backend, customer, store, openApp }) => {
  const order = await backend.createOrder(customer, store, {
    status: 'accepted',
    quantities: { Ginger: 1 },
  });
  const page = await openApp(store.owner, `/store-order/${order.id}`);
  await pressButton(page, 'Missing? Ginger');
  await expect(getText(page, /^The last item cannot be removed/)).toBeVisible();
  await expect(getButton(page, /^Save/)).toBeHidden();
});

test('packing ticks survive a restart', async ({ backend, customer, store, openApp }) => {
  const order = await backend.createOrder(customer, store, { status: 'accepted' });
  const page = await openApp(store.owner, `/store-order/${order.id}`);
  await page.getByRole('checkbox', { name: 'Potato' }).click();
  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Potato/]);
});

test('the delivery slip has the items, the cash, the address and a map link', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(customer, store, { status: 'accepted' });
  const page = await openApp(store.owner, `/store-order/${order.id}`);
  await pressButton(page, 'More options');
  await pressButton(page, /^Share delivery slip/);
  await pollDeviceLog(page, 'sharedTexts').toEqual([
    expect.stringMatching(
      /Potato · 2 kg.*Tomato · 500 g.*Cash to collect: ₹105\.00.*B-14.*https:\/\/www\.google\.com\/maps/s,
    ),
  ]);
});

test('a failed delivery is reported, set aside and excluded from the cash, and can still be delivered', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(customer, store, { status: 'accepted' });
  await backend.createOrder(customer, store, { status: 'accepted', quantities: { Ginger: 1 } });
  const page = await openApp(store.owner);
  await expect(page.getByRole('group', { name: 'To collect: ₹123' })).toBeVisible();
  await selectTab(page, '2 Accepted');
  await pressButton(getElements(page, 'order-card', '₹105'), 'View');
  await pressButton(page, 'More options');
  await pressButton(page, 'Could not deliver');
  await pressButton(page, 'Nobody was home');
  await expect(
    getText(await openApp(customer, `/order/${order.id}`), 'Nobody was home'),
  ).toBeVisible();
  await pressButton(page, 'Back');

  await expectTopToBottom(getElements(page, 'order-card'), [/₹18/, /₹105.*Could not deliver/]);
  await expect(page.getByRole('tab', { name: '1 Accepted' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'To collect: ₹18' })).toBeVisible();
  await pressButton(getElements(page, 'order-card', '₹105'), 'Delivered');
  await pressButton(page, 'Yes, delivered');
  await expect(page.getByRole('group', { name: 'Cash today: ₹105' })).toBeVisible();
});

test('a blocked customer cannot order until unblocked', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(customer, store, { status: 'rejected' });
  const ownerPage = await openApp(store.owner, `/store-order/${order.id}`);
  await pressButton(ownerPage, 'More options');
  await pressButton(ownerPage, 'Block this customer');
  await pressButton(ownerPage, 'Block');
  await expect(getButton(ownerPage, 'Unblock')).toBeVisible();
  const customerPage = await openDefaultCart(openApp, customer, store);
  await swipeSlider(customerPage);
  await expect(getText(customerPage, /not taking orders from you/)).toBeVisible();

  await ownerPage.goto('/blocked');
  await pressButton(ownerPage, 'Unblock');
  await expect(getText(ownerPage, 'Nobody is blocked')).toBeVisible();
  await pressButton(customerPage, 'OK');
  await swipeSlider(customerPage);
  await expect(getText(customerPage, 'Order sent')).toBeVisible();
});

test('an offline store can still accept an order that was already placed', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createOrder(customer, store);
  await backend.updateStore(store, { isOnline: false });
  const page = await openApp(store.owner);
  await expect(getButton(page, 'Start taking orders')).toBeVisible();
  await pressButton(page, 'Accept');
  await expect(page.getByRole('tab', { name: '1 Accepted' })).toBeVisible();
});

test('a second tap on Accept does not accept the order that slides under the finger', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createOrder(customer, store);
  await backend.createOrder(customer, store);
  const page = await openApp(store.owner);
  // With this clock stopped, the two taps are simultaneous however slow the machine is.
  await expect(getElements(page, 'order-card')).toHaveCount(2);
  await page.evaluate(() => (performance.now = () => 1));
  await getButton(page, 'Accept').first().click();
  await expect(getElements(page, 'order-card')).toHaveCount(1);
  await pressButton(page, 'Accept');
  await expect(getButton(page, 'Accept')).toBeEnabled();
  expect(
    await backend.listDocuments('orders', { storeId: store.id, status: 'received' }),
  ).toHaveLength(1);
});
