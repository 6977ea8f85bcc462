import { offsetCoordinates } from '@/domain/geo';

import {
  addDefaultItems,
  expectSwipeToSendNothing,
  getButton,
  getElements,
  getField,
  getText,
  openCart,
  openDefaultCart,
  pressButton,
  swipeSlider,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { blockFunction, dropNextReply, getFunctionPattern } from '../support/network';

function listOrders(backend, customer) {
  return backend.listDocuments('orders', { customerId: customer.id });
}

/** Runs `change` after the next order request has left the app and before the server sees it. */
function changeDuringNextRequest(page, change) {
  return page.route(
    getFunctionPattern('placeOrder'),
    (route) => change().then(() => route.continue()),
    { times: 1 },
  );
}

test('a lost reply yields one order, and the customer is told that it went through', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await dropNextReply(page, 'placeOrder');
  await swipeSlider(page);
  await pressButton(page, 'See my order');
  await expect(getText(page, 'Order sent')).toBeVisible();
  expect(await listOrders(backend, customer)).toHaveLength(1);
});

test('a lost request keeps the cart and the note, and creates no order if it arrives late', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await getField(page, 'Note for the shop (optional)').fill('Ring twice');
  const unblock = await blockFunction(page, 'placeOrder');
  const [lostRequest] = await Promise.all([
    page.waitForRequest(getFunctionPattern('placeOrder')),
    swipeSlider(page),
  ]);
  await expect(getText(page, 'Your order did not go through')).toBeVisible();

  await unblock();
  await pressButton(page, 'OK');
  await swipeSlider(page);
  await expect(getText(page, 'Order sent')).toBeVisible();
  await backend.getCallResult(customer, 'placeOrder', lostRequest.postDataJSON().data);
  expect(await listOrders(backend, customer)).toMatchObject([{ note: 'Ring twice' }]);
});

test('an app killed mid-send reports the order at the next launch', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await page.route(getFunctionPattern('placeOrder'), (route) => route.fetch());
  await swipeSlider(page);
  await expect.poll(() => listOrders(backend, customer)).toHaveLength(1);

  await page.goto('/');
  await expect(getText(page, 'Taaza Sabzi got your order for ₹105.00.')).toBeVisible();
  await expect(getElements(page, 'cart-bar')).toBeHidden();
  expect(await listOrders(backend, customer)).toHaveLength(1);
});

test('editing the cart after a lost reply and swiping again makes no second order', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  const unblock = await blockFunction(page, 'resolveOrderRequest');
  await dropNextReply(page, 'placeOrder');
  await swipeSlider(page);
  await expect(getText(page, 'Checking your order')).toBeVisible();
  await pressButton(page, 'One more Tomato');
  await expectSwipeToSendNothing(page);

  await unblock();
  await expect(getText(page, 'Your order went through')).toBeVisible();
  await expect(getElements(page, 'cart-line')).toHaveText([/Tomato₹25 · 500 g/]);
  expect(await listOrders(backend, customer)).toMatchObject([{ total: 10_500 }]);
});

test('a swipe repeated while the first is in flight sends nothing', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  const heldRoute = new Promise((resolve) => page.route(getFunctionPattern('placeOrder'), resolve));
  await swipeSlider(page);
  const route = await heldRoute;
  await expectSwipeToSendNothing(page);
  await route.continue();
  await expect(getText(page, 'Order sent')).toBeVisible();
  expect(await listOrders(backend, customer)).toHaveLength(1);
});

test('a deliberate second order is placed, and never shows the first one’s details', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await swipeSlider(page);
  await expect(getText(page, 'Order sent')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Add Ginger');
  await openCart(page);
  await page.evaluate(() => {
    window.renderedTexts = [];
    new MutationObserver(() => window.renderedTexts.push(document.body.innerText)).observe(
      document.body,
      { subtree: true, childList: true, characterData: true },
    );
  });

  await swipeSlider(page);
  await expect(page.getByRole('group', { name: 'Keep cash ready: ₹18.00' })).toBeVisible();
  expect(await page.evaluate(() => window.renderedTexts.join())).not.toContain('₹105');
  expect(await listOrders(backend, customer)).toHaveLength(2);
});

test('a half, diagonal or scrolling swipe places nothing', async ({ customer, store, openApp }) => {
  const page = await openDefaultCart(openApp, customer, store);
  await expectSwipeToSendNothing(page, { fraction: 0.5 });
  await expectSwipeToSendNothing(page, { verticalDrift: -200 });
  await expectSwipeToSendNothing(page, { fraction: 0.05, verticalDrift: -300 });
  await expect(getButton(page, 'Or tap here to confirm')).toBeEnabled();
});

for (const [change, expectedMessage, expectedTotal] of [
  [{ price: 6000 }, 'Was ₹40 for 1 kg. Now ₹60 for 1 kg.', 14_500],
  [{ unit: '500 g' }, 'Was ₹40 for 1 kg. Now ₹40 for 500 g.', 10_500],
]) {
  test(`a changed ${Object.keys(change)} shows old and new, and must be confirmed`, async ({
    backend,
    customer,
    store,
    openApp,
  }) => {
    const page = await openDefaultCart(openApp, customer, store);
    await backend.updateItem(store.items.Potato, change);
    await expect(getText(page, expectedMessage)).toBeVisible();
    await expectSwipeToSendNothing(page);
    await pressButton(page, 'Keep Potato');
    await swipeSlider(page);
    await expect
      .poll(() => listOrders(backend, customer))
      .toMatchObject([{ total: expectedTotal }]);
  });
}

test('a line that sells out during the swipe is named and can be removed', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await changeDuringNextRequest(page, () =>
    backend.updateItem(store.items.Tomato, { inStock: false }),
  );
  await swipeSlider(page);
  await pressButton(page, 'OK');
  await expect(getText(page, 'Tomato is out of stock')).toBeVisible();
  await pressButton(page, 'Remove Tomato');
  await swipeSlider(page);
  await expect.poll(() => listOrders(backend, customer)).toMatchObject([{ total: 8000 }]);
});

test('after a relaunch, a deleted item is named and the rest can be ordered', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await page.goto('/profile');
  await backend.updateItem(store.items.Potato, { isDeleted: true });
  await page.goto('/cart');
  await expect(getText(page, 'Potato is no longer sold here')).toBeVisible();
  await pressButton(page, 'Remove Potato');
  await swipeSlider(page);
  await expect.poll(() => listOrders(backend, customer)).toMatchObject([{ total: 2500 }]);
});

test('after a relaunch, a deleted store is named and its cart can move', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createStore({ name: 'Green Cart' });
  const page = await openDefaultCart(openApp, customer, store);
  await backend.callFunction(store.owner, 'deleteAccount', {});
  await page.reload();
  await expect(getText(page, 'This store is no longer on Thaila.')).toBeVisible();
  await pressButton(page, 'Try another store');
  await pressButton(page, 'Move my cart here: Green Cart');
  await expect(getButton(page, 'Or tap here to confirm')).toBeEnabled();
});

test('a store that goes offline while the confirmation is open takes no order', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await pressButton(page, 'Or tap here to confirm');
  await backend.updateStore(store, { isOnline: false });
  await expect(getText(page, 'This store is not taking orders right now.')).toBeVisible();
  await pressButton(page, 'Place order');
  await expect(page.getByRole('dialog')).toContainText('not taking orders');
  expect(await listOrders(backend, customer)).toEqual([]);
});

test('a store that goes offline during the swipe takes no order, and the cart is kept', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await changeDuringNextRequest(page, () => backend.updateStore(store, { isOnline: false }));
  await swipeSlider(page);
  await expect(page.getByRole('dialog')).toContainText('not taking orders');
  await expect(getElements(page, 'cart-line')).toHaveCount(2);
  expect(await listOrders(backend, customer)).toEqual([]);
});

test('a link from beyond 5 km opens the store, and the cart says why it cannot deliver', async ({
  backend,
  store,
  openApp,
}) => {
  const customer = await backend.createCustomer({
    address: offsetCoordinates(backend.center, 7, 0),
  });
  const page = await openApp(customer, `/s/${store.shareSlug}`);
  await addDefaultItems(page);
  await openCart(page);
  await expect(
    getText(page, 'This store is 7.0 km from your address. It delivers only within 5 km.'),
  ).toBeVisible();
  await expectSwipeToSendNothing(page);
});

test('a blocked swipe gives its reason beside the slider, with the changed line first', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const page = await openDefaultCart(openApp, customer, store);
  await backend.updateItem(store.items.Tomato, { price: 6000 });
  await expect(getText(page, 'Check the marked items at the top.')).toBeInViewport();
  await expect(getElements(page, 'cart-line')).toHaveText([/Tomato/, /Potato/]);
});

test('a cancellation that loses the race with an acceptance gets a plain message', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(customer, store);
  const page = await openApp(customer, `/order/${order.id}`);
  await pressButton(page, 'Cancel order');
  await backend.setOrderStatus(order, 'accepted');
  await pressButton(page, 'Yes, cancel it');
  await expect(getText(page, 'This order has already been accepted.')).toBeVisible();
});
