import { offsetCoordinates } from '@/domain/geo';

import {
  completeCustomerSetup,
  completeStoreSetup,
  getButton,
  getElements,
  getField,
  getText,
  openDefaultCart,
  pollNotificationTitles,
  pressButton,
  requestCode,
  selectOption,
  selectTab,
  signIn,
} from '../support/actions';
import { createPhoneNumber } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { blockFunction } from '../support/network';

async function requestLocationInSetup(page) {
  await getField(page, 'Your name').fill('Kamla Devi');
  await pressButton(page, 'Continue');
  await expect(getText(page, /^Your location shows the shops within 5 km/)).toBeVisible();
  await pressButton(page, 'Use my location');
}

test('an unreachable function shows a retry message and keeps the typed number', async ({
  openApp,
}) => {
  const page = await openApp(null, '/phone');
  const typedNumber = `+91 ${createPhoneNumber()}`;
  const unblock = await blockFunction(page, 'requestCode');
  await getField(page, 'Mobile number').fill(typedNumber);
  await pressButton(page, 'Send code');
  await expect(getText(page, /^We got no answer/)).toBeVisible();
  await expect(getField(page, 'Mobile number')).toHaveValue(typedNumber);

  await unblock();
  await pressButton(page, 'Send code');
  await expect(getText(page, 'Enter the code')).toBeVisible();
});

test('resending a code becomes possible after 30 seconds', async ({ openApp }) => {
  const page = await openApp(null, '/', { beforeLoad: ({ clock }) => clock.install() });
  await requestCode(page, 'I want to shop', createPhoneNumber());
  await expect(getButton(page, /^Send a new code in/)).toBeDisabled();
  await page.clock.fastForward(31_000);
  await expect(getButton(page, 'Send a new code')).toBeEnabled();
});

test('a returning user goes straight home, and stays signed in after a restart', async ({
  customer,
  store,
  openApp,
}) => {
  const page = await openApp(null);
  await signIn(page, 'I want to shop', customer.phone);
  await expect(getText(page, store.name)).toBeVisible();
  await page.goto(`/store/${store.id}`);
  await expect(getButton(page, 'Add Potato')).toBeVisible();
});

test('a store link opens its store after sign-in and profile setup', async ({ store, openApp }) => {
  const page = await openApp(null, `/s/${store.shareSlug}`);
  await signIn(page, 'I want to shop', createPhoneNumber());
  await completeCustomerSetup(page);
  await expect(getButton(page, 'Add Potato')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getText(page, '1 store within 5 km')).toBeVisible();
});

test('a denied location leads to a manual pin, which is required', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createUser(), '/', { permissions: [] });
  await requestLocationInSetup(page);
  await expect(getText(page, /^Location is off for Thaila/)).toBeVisible();
  await getField(page, 'House, street and area').fill('B-14');
  await pressButton(page, 'See stores near me');
  await expect(getText(page, 'Put the pin on the map.')).toBeVisible();

  await page.getByRole('img', { name: 'Map' }).click();
  await pressButton(page, 'See stores near me');
  await expect(getText(page, 'Deliver to')).toBeVisible();
});

test('a position that never arrives leads to a manual pin', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createUser(), '/', {
    beforeLoad: ({ clock }) => clock.install(),
  });
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => (window.hasRequestedPosition = true);
  });
  await requestLocationInSetup(page);
  await page.waitForFunction(() => window.hasRequestedPosition);
  await page.clock.fastForward(16_000);
  await expect(getText(page, /^We could not find where you are/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Map' })).toBeVisible();
});

test('with no store in range, "Change location" switches the default address', async ({
  backend,
  store,
  openApp,
}) => {
  const customer = await backend.createCustomer({
    address: offsetCoordinates(backend.center, 7, 0),
  });
  await backend.createAddress(customer, { label: 'Office', isDefault: false });
  const page = await openApp(customer);
  await expect(getText(page, 'No stores within 5 km')).toBeVisible();
  await pressButton(page, 'Change location');
  await pressButton(page, 'Deliver here');
  await expect(getText(page, store.name)).toBeVisible();
  expect(
    await backend.listDocuments('addresses', { userId: customer.id, isDefault: true }),
  ).toMatchObject([{ label: 'Office' }]);
});

test('deleting the default address makes another one the default', async ({
  backend,
  customer,
  openApp,
}) => {
  await backend.createAddress(customer, { label: 'Office', isDefault: false });
  const page = await openApp(customer, '/addresses');
  await pressButton(page, 'Edit: Home');
  await pressButton(page, 'Delete address');
  await pressButton(page, 'Delete');
  await expect(getElements(page, 'address-card')).toHaveText([/Office.*Default/]);
});

test('leaving a form with typed text asks first', async ({ customer, openApp }) => {
  const page = await openApp(customer, '/addresses');
  await pressButton(page, 'Add an address');
  await getField(page, 'House, street and area').fill('C-9');
  await pressButton(page, 'Back');
  await pressButton(page, 'Stay here');
  await expect(getField(page, 'House, street and area')).toHaveValue('C-9');
  await pressButton(page, 'Back');
  await pressButton(page, 'Leave');
  await expect(getText(page, 'Your addresses')).toBeVisible();
});

test('a customer opens a store, and then switches between the two roles', async ({
  backend,
  customer,
  openApp,
}) => {
  const page = await openApp(customer, '/profile');
  await pressButton(page, 'Open a store on Thaila');
  await completeStoreSetup(page, 'Kamla Sabzi');
  await expect(getText(page, 'No new orders')).toBeVisible();
  expect(await backend.getDocument(`users/${customer.id}`)).toMatchObject({
    roles: ['customer', 'owner'],
  });

  await selectTab(page, 'Profile');
  await pressButton(page, 'Switch to shopping');
  await expect(getElements(page, 'store-card')).toContainText('Kamla Sabzi');
  await selectTab(page, 'Profile');
  await pressButton(page, 'Switch to my store');
  await expect(getText(page, 'No new orders')).toBeVisible();
});

test('large text and Hindi survive a restart and are saved to the account', async ({
  backend,
  customer,
  openApp,
}) => {
  const page = await openApp(customer, '/profile');
  await page.getByRole('switch', { name: 'Large text' }).click();
  await selectOption(page, 'हिन्दी');
  await expect
    .poll(() => backend.getDocument(`users/${customer.id}`))
    .toMatchObject({ largeText: true, language: 'hi' });
  await page.reload();
  await expect(getText(page, 'बड़े अक्षर')).toHaveCSS('font-size', '22.5px');
});

test('a phone set to Hindi starts in Hindi', async ({ openApp }) => {
  await expect(
    getButton(await openApp(null, '/', { locale: 'hi-IN' }), 'मुझे सामान लेना है'),
  ).toBeVisible();
});

test('a changed name shows on the profile', async ({ customer, openApp }) => {
  const page = await openApp(customer, '/profile');
  await pressButton(page, /^Kamla Devi/);
  await getField(page, 'Your name').fill(' Kamla Sharma ');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Kamla Sharma/)).toBeVisible();
});

test('the next user of a phone gets none of the previous user’s cart, cache or alerts', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  const order = await backend.createOrder(customer, store);
  const nextCustomer = await backend.createCustomer({ name: 'Imran Khan' });
  const page = await openDefaultCart(openApp, customer, store);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('/deviceToken')),
  );
  await page.goto('/profile');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await signIn(page, 'I want to shop', nextCustomer.phone);
  await selectTab(page, 'Orders');

  await expect(getText(page, 'No orders yet')).toBeVisible();
  await expect(getElements(page, 'cart-bar')).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(
    customer.id,
  );
  expect(await backend.listDocuments('deviceTokens', { userId: customer.id })).toEqual([]);
  await backend.setOrderStatus(order, 'accepted');
  await backend.createOrder(nextCustomer, store, { status: 'rejected' });
  await pollNotificationTitles(page).toEqual([expect.stringContaining('said no')]);
});

test('deleting an account signs out, and the owner sees a cancelled order from "Deleted user"', async ({
  backend,
  customer,
  store,
  openApp,
}) => {
  await backend.createOrder(customer, store);
  const page = await openApp(customer, '/profile');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete for good');
  await expect(getButton(page, 'I want to shop')).toBeVisible();

  const ownerPage = await openApp(store.owner);
  await selectTab(ownerPage, '1 Completed');
  await expect(getElements(ownerPage, 'order-card')).toHaveText([/Deleted user.*Cancelled/]);
});

test('an owner sees their own store link without a customer profile, and sets one up at the cart', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.owner, `/s/${store.shareSlug}`);
  await pressButton(page, 'Add Potato');
  await pressButton(page, /View cart/);
  await completeCustomerSetup(page);
  await expect(getElements(page, 'cart-line')).toHaveText([/Potato/]);
});
