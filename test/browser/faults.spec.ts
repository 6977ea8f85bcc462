import {
  getButton,
  getElements,
  getField,
  getText,
  openDefaultCart,
  pressButton,
  selectTab,
  swipeSlider,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { blockFunction, getFunctionPattern, isBackendUrl } from '../support/network';

/** Restarts the app with no network, while the test server still supplies its code. */
async function restartWithoutNetwork(page, path) {
  await page.route(isBackendUrl, (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(path);
  await expect(getText(page, 'No internet')).toBeVisible();
}

test('a cold start with no network shows the cached stores, items and orders', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createOrder(customer, store, { status: 'delivered' });
  const page = await openApp(customer);
  await getElements(page, 'store-card').click();
  await expect(getText(page, 'You usually buy')).toBeVisible();

  await restartWithoutNetwork(page, '/');
  await getElements(page, 'store-card', 'Open').click();
  await expect(getElements(page, 'item-row')).toHaveCount(3);
  await pressButton(page, 'Back');
  await selectTab(page, 'Orders');
  await pressButton(page, 'View');
  await expect(getElements(page, 'order-timeline')).toContainText('Delivered');
});

test('with no network an owner sees cached orders and items, and cannot accept or edit', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createOrder(customer, store);
  const page = await openApp(store.owner, '/inventory');
  await expect(getElements(page, 'item-row')).toHaveCount(3);
  await pressButton(page, 'Silence');

  await restartWithoutNetwork(page, '/');
  await expect(getButton(page, 'Accept')).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Taking orders' })).toBeDisabled();
  await selectTab(page, 'Items');
  await expect(page.getByRole('switch', { name: 'Potato in stock' })).toBeDisabled();
  await pressButton(page, /^Potato/);
  await expect(getButton(page, 'Save item')).toBeDisabled();
});

test('changes made while the phone was offline appear on reconnection', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await page.context().setOffline(true);
  await expect(getText(page, 'No internet')).toBeVisible();
  await backend.updateItem(store.items.Potato, { price: 6000 });
  await page.context().setOffline(false);
  await expect(getText(page, 'Potato has changed')).toBeVisible();
  await expect(getButton(page, /Try again/)).toBeHidden();
});

test('a network that accepts requests and never answers ends in a message with a working retry', async ({
  customer,
  store,
  openApp,
}) => {
  const page = await openApp(customer, '/profile');
  await expect(getText(page, customer.name)).toBeVisible();
  await page.route(isBackendUrl, () => undefined);
  await page.clock.install();
  await page.goto('/stores');
  await expect(page.getByRole('progressbar', { name: 'Loading…' })).toBeVisible();
  await page.clock.fastForward(61_000);
  await expect(getText(page, 'Internet too weak')).toBeVisible();
  await expect(getText(page, 'This did not load')).toBeVisible();

  await page.unroute(isBackendUrl);
  // The app may reconnect by itself first, which removes the button.
  await getButton(page, /^Internet too weak/).evaluateAll((buttons) => buttons[0]?.click());
  await expect(getText(page, store.name)).toBeVisible();
});

test('a function that never answers times out and keeps the typed text', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(customer, store, { status: 'delivered' });
  const page = await openApp(customer, `/order/${order.id}`, {
    beforeLoad: ({ clock }) => clock.install(),
  });
  await page.route(getFunctionPattern('submitReview'), () => undefined);
  await pressButton(page, 'Rate the shop');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await getField(page, 'A few words (optional)').fill('Very fresh');
  await Promise.all([
    page.waitForRequest(getFunctionPattern('submitReview')),
    pressButton(page, 'Send rating'),
  ]);
  await page.clock.fastForward(21_000);
  await expect(getText(page, /^We got no answer/)).toBeVisible();
  await pressButton(page, 'OK');
  await expect(getField(page, 'A few words (optional)')).toHaveValue('Very fresh');
});

test('a catalogue that fails to load offers a retry', async ({ customer, store, openApp }) => {
  const page = await openApp(customer);
  const unblock = await blockFunction(page, 'getCatalogue');
  await getText(page, store.name).click();
  await expect(getText(page, 'This did not load')).toBeVisible();
  await unblock();
  await pressButton(page, 'Try again');
  await expect(getButton(page, 'Add Potato')).toBeVisible();
});

test('a listener that fails over shown data says so and offers a retry', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(customer, store);
  const orderRef = backend.db.doc(`orders/${order.id}`);
  const page = await openApp(customer, `/order/${order.id}`);
  await expect(getText(page, 'Order sent')).toBeVisible();
  await orderRef.update({ customerId: 'another-user' });
  await expect(getText(page, 'Could not get the latest')).toBeVisible();

  await orderRef.update({ customerId: customer.id });
  await backend.setOrderStatus(order, 'accepted');
  await pressButton(page, /Try again/);
  await expect(getText(page, 'The shop accepted')).toBeVisible();
  await expect(getText(page, 'Could not get the latest')).toBeHidden();
});

test('an edit that did not reach the server is not shown as saved', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.owner, '/inventory');
  await page.route(/documents:commit/, (route) => route.abort());
  await page.getByRole('switch', { name: 'Potato in stock' }).click();
  await expect(getText(page, /^We got no answer/)).toBeVisible();
  await pressButton(page, 'OK');
  await expect(page.getByRole('switch', { name: 'Potato in stock' })).toBeChecked();
  expect(await backend.getDocument(`items/${store.items.Potato.id}`)).toMatchObject({
    inStock: true,
  });
});

test('corrupt storage is reported, and the app works', async ({ customer, store, openApp }) => {
  const page = await openDefaultCart(openApp, customer, store);
  await page.addInitScript(() =>
    Object.keys(localStorage).forEach((key) => localStorage.setItem(key, '{"lines":[{')),
  );
  await page.goto(`/store/${store.id}`);
  await expect(getText(page, 'Saved details were damaged')).toBeVisible();
  await pressButton(page, 'Add Ginger');
  await expect(getElements(page, 'cart-bar')).toContainText('1 item');
});

test('with full storage no order is sent, and the customer is told why', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await swipeSlider(page);
  await expect(getText(page, /storage is full, so the order was not sent/)).toBeVisible();
  expect(await backend.listDocuments('orders', { customerId: customer.id })).toEqual([]);
});
