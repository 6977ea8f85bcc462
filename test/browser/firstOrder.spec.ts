import {
  addDefaultItems,
  completeCustomerSetup,
  completeStoreSetup,
  getElements,
  getField,
  getText,
  openCart,
  pressButton,
  selectTab,
  signIn,
  swipeSlider,
} from '../support/actions';
import { createPhoneNumber } from '../support/backend';
import { expect, test } from '../support/fixtures';

async function addItem(page, name, price, unit) {
  await pressButton(page, 'Add items');
  await pressButton(page, /Add one item/);
  await getField(page, 'Item name').fill(name);
  await getField(page, 'Price').fill(price);
  await getField(page, 'Unit for this price').fill(unit);
  await pressButton(page, 'Save item');
  await expect(getElements(page, 'item-row', name)).toBeVisible();
}

test('a new owner and a new customer complete an order in two tabs, with no reload', async ({
  openApp,
}) => {
  const ownerPage = await openApp(null);
  await signIn(ownerPage, 'I own a store', createPhoneNumber());
  await completeStoreSetup(ownerPage, 'Taaza Sabzi');
  await selectTab(ownerPage, 'Items');
  await addItem(ownerPage, 'Potato', '40', '1 kg');
  await addItem(ownerPage, 'Tomato', 'Rs. 25/-', '500 g');
  await selectTab(ownerPage, 'Orders');

  const customerPage = await ownerPage.context().newPage();
  await customerPage.goto('/');
  await signIn(customerPage, 'I want to shop', createPhoneNumber());
  await completeCustomerSetup(customerPage);
  await getElements(customerPage, 'store-card', 'Taaza Sabzi').click();
  await addDefaultItems(customerPage);
  await openCart(customerPage);
  await expect(getElements(customerPage, 'cart-total')).toContainText('₹105.00');
  await swipeSlider(customerPage);
  const timeline = getElements(customerPage, 'order-timeline');
  await expect(timeline).toContainText('Waiting for the shop');

  await expect(getElements(ownerPage, 'order-card')).toContainText('Kamla Devi');
  await pressButton(ownerPage, 'Accept');
  await expect(timeline).toContainText('The shop accepted');

  await selectTab(ownerPage, 'Accepted');
  await pressButton(ownerPage, 'View');
  await pressButton(ownerPage, 'Mark delivered');
  await pressButton(ownerPage, 'Yes, delivered');
  await expect(getText(timeline, 'Delivered')).toBeVisible();
});
