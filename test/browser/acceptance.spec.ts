import jsQR from 'jsqr';
import sharp from 'sharp';

import { offsetCoordinates } from '@/domain/geo';

import {
  addDefaultItems,
  expectSwipeToSendNothing,
  expectTopToBottom,
  getButton,
  getElements,
  getField,
  getText,
  openCart,
  openDefaultCart,
  pollDeviceLog,
  pollNotificationTitles,
  pressButton,
  requestCode,
  selectOption,
  selectTab,
  swipeSlider,
} from '../support/actions';
import { createPhoneNumber } from '../support/backend';
import { expect, test } from '../support/fixtures';

const SOFT_SURFACE = 'rgb(251, 247, 239)';

test('acceptance 1: a wrong code shows an error and stays, and the right code opens profile setup', async ({
  openApp,
}) => {
  const page = await openApp(null);
  const code = await requestCode(page, 'I want to shop', createPhoneNumber());

  await getField(page, '6-digit code').fill(code === '111111' ? '222222' : '111111');
  await expect(getText(page, 'That code is wrong. You have 4 tries left.')).toBeVisible();
  await expect(getText(page, 'Enter the code')).toBeVisible();

  await getField(page, '6-digit code').pressSequentially(code);
  await expect(getText(page, 'About you')).toBeVisible();
});

test('acceptance 2: a store at 3 km is listed and one at 6 km is not', async ({
  backend,
  customer,
  openApp,
}) => {
  await backend.createStore({ name: 'Near Store', ...offsetCoordinates(backend.center, 3, 0) });
  // Inside the bounding box, so only the exact distance excludes it.
  await backend.createStore({
    name: 'Far Store',
    ...offsetCoordinates(backend.center, 4.25, 4.25),
  });
  const page = await openApp(customer);
  await expect(getElements(page, 'store-card')).toHaveText([/Near Store.*3\.0 km/]);
});

test('acceptance 3: the meat chip filters by type, and rating sorts in descending order', async ({
  backend,
  customer,
  openApp,
}) => {
  const stores = [
    ['Near Meat', 'meat', 3.1],
    ['Middle Kirana', 'general', 4],
    ['Far Meat', 'meat', 4.8],
  ];
  for (const [index, [name, type, ratingAvg]] of stores.entries()) {
    await backend.createStore({
      name,
      type,
      ratingAvg,
      ratingCount: 9,
      ...offsetCoordinates(backend.center, index + 1, 0),
    });
  }
  const page = await openApp(customer);
  const cards = getElements(page, 'store-card');

  await selectOption(page, /^Meat/);
  await expectTopToBottom(cards, [/Near Meat/, /Far Meat/]);

  await selectOption(page, 'All');
  await pressButton(page, /^Sort stores/);
  await selectOption(page, 'Best rated');
  await expectTopToBottom(cards, [/Far Meat/, /Middle Kirana/, /Near Meat/]);
});

test('acceptance 4: the cart totals ₹105.00 with no other charge, and a swipe creates a received order', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await expect(getText(page, /^₹[\d.]+$/)).toHaveText(['₹80', '₹25', '₹105.00']);

  await swipeSlider(page);
  await expect(getText(page, 'Order sent')).toBeVisible();
  expect(await backend.listDocuments('orders', { customerId: customer.id })).toMatchObject([
    { status: 'received', total: 10_500, paymentMethod: 'cash' },
  ]);
});

test('acceptance 5: a new order pushes a notification to an owner in the background, and Received rises by one', async ({
  customer,
  store,
  openApp,
}) => {
  const ownerPage = await openApp(store.owner);
  await expect(ownerPage.getByRole('tab', { name: '0 Received' })).toBeVisible();
  await (await ownerPage.context().newPage()).bringToFront();

  await swipeSlider(await openDefaultCart(openApp, customer, store));

  await pollNotificationTitles(ownerPage).toEqual([expect.stringMatching(/^New order \d{4}$/)]);
  await expect(ownerPage.getByRole('tab', { name: '1 Received' })).toBeVisible();
});

test('acceptance 6: a rejection shows the customer its reason and "Try another store"', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(customer, store);
  const customerPage = await openApp(customer, `/order/${order.id}`);
  const ownerPage = await openApp(store.owner);

  await pressButton(ownerPage, 'View');
  await pressButton(ownerPage, 'Reject');
  await pressButton(ownerPage, 'No one to deliver right now');

  await expect(getText(customerPage, 'Rejected by the shop')).toBeVisible();
  await expect(getText(customerPage, 'No one to deliver right now')).toBeVisible();
  await expect(getButton(customerPage, 'Try another store')).toBeVisible();
});

test('acceptance 7: a delivered order moves to Completed and can be rated once', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(customer, store, { status: 'accepted' });
  const customerPage = await openApp(customer, `/order/${order.id}`);
  const ownerPage = await openApp(store.owner);

  await selectTab(ownerPage, '1 Accepted');
  await pressButton(ownerPage, 'Delivered');
  await pressButton(ownerPage, 'Yes, delivered');
  await selectTab(ownerPage, '1 Completed');
  await expect(getElements(ownerPage, 'order-card')).toHaveText([/Kamla Devi.*Delivered/]);

  await pressButton(customerPage, 'Rate the shop');
  await selectOption(customerPage, '4 stars');
  await pressButton(customerPage, 'Send rating');
  await expect(getText(customerPage, 'Thank you for rating')).toBeVisible();
  await expect(getText(customerPage, 'Rate the shop')).toBeHidden();
  expect(await backend.getDocument(`stores/${store.id}`)).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
  });
});

test('acceptance 8: an item marked out of stock is greyed and cannot be added', async ({
  customer,
  store,
  openApp,
}) => {
  const customerPage = await openApp(customer, `/store/${store.id}`);
  await expect(getButton(customerPage, 'Add Tomato')).toBeVisible();

  const ownerPage = await openApp(store.owner, '/inventory');
  await ownerPage.getByRole('switch', { name: 'Tomato in stock' }).click();

  await expect(getElements(customerPage, 'item-row', 'Tomato')).toContainText('Out of stock');
  await expect(getButton(customerPage, 'Add Tomato')).toBeHidden();
});

test('acceptance 9: an offline store is greyed in the list and refuses an order', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const customerPage = await openApp(customer);
  const ownerPage = await openApp(store.owner);
  await ownerPage.getByRole('switch', { name: 'Taking orders' }).click();

  const card = getElements(customerPage, 'store-card', 'Offline');
  await expect(card).toHaveCSS('background-color', SOFT_SURFACE);
  await card.click();
  await addDefaultItems(customerPage);
  await openCart(customerPage);
  await expect(getText(customerPage, 'This store is not taking orders right now.')).toBeVisible();
  await expectSwipeToSendNothing(customerPage);
  expect(
    await backend.getCallResult(customer, 'placeOrder', backend.buildOrderRequest(customer, store)),
  ).toMatchObject({ error: { code: 'store_offline' } });
});

test('acceptance 10: Reorder keeps what is in stock, at current prices, and names what is missing', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createOrder(customer, store, { status: 'delivered' });
  await backend.updateItem(store.items.Tomato, { inStock: false });
  await backend.updateItem(store.items.Potato, { price: 4500 });
  const page = await openApp(customer, '/orders');

  await pressButton(page, 'Reorder');

  await expect(getElements(page, 'cart-line')).toHaveText([/Potato₹90 · 2 kg/]);
  await expect(getElements(page, 'banner', 'Not available here')).toContainText('Tomato');
});

test('acceptance 11: Share gives a QR code and a link that opens the store on another device', async ({
  customer,
  store,
  openApp,
}) => {
  const ownerPage = await openApp(store.owner, '/store-settings');
  await pressButton(ownerPage, /^Share your store/);
  const [download] = await Promise.all([
    ownerPage.waitForEvent('download'),
    pressButton(ownerPage, 'Share QR code'),
  ]);
  const { data, info } = await sharp(await download.path())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const link = jsQR(data, info.width, info.height).data;
  await pressButton(ownerPage, 'Share link');
  await pollDeviceLog(ownerPage, 'sharedTexts').toEqual([expect.stringContaining(link)]);

  const customerPage = await openApp(customer, link);
  await expect(customerPage.getByRole('heading', { name: store.name })).toBeVisible();
  await expect(getButton(customerPage, 'Add Potato')).toBeVisible();
});

test('acceptance 12: in airplane mode the history shows under a banner and the swipe is disabled', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createOrder(customer, store, { status: 'delivered' });
  const page = await openDefaultCart(openApp, customer, store);
  await page.goto('/orders');
  await expect(getElements(page, 'order-card')).toHaveCount(1);

  await page.context().setOffline(true);
  await expect(getText(page, 'No internet')).toBeVisible();
  await expect(getElements(page, 'order-card')).toHaveText([/Taaza Sabzi.*₹105\.00/]);
  await openCart(page);
  await expect(getButton(page, 'Or tap here to confirm')).toBeDisabled();
  await expectSwipeToSendNothing(page);
});
