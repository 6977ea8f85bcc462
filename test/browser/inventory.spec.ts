import { range } from 'es-toolkit';
import sharp from 'sharp';

import {
  chooseFile,
  getButton,
  getElements,
  getField,
  getText,
  openCart,
  pollDeviceLog,
  pressButton,
  selectOption,
  selectTab,
  swipeSlider,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createJpeg } from '../support/images';
import { blockFunction } from '../support/network';

async function choosePotatoPhoto(page, source) {
  await pressButton(page, /^Potato/);
  await chooseFile(page, source, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(1200, 800),
  });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
}

test('an item is marked out of stock in two taps from the Orders screen', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.owner);
  await selectTab(page, 'Items');
  await page.getByRole('switch', { name: 'Ginger in stock' }).click();
  await expect(getElements(page, 'item-row', 'Ginger')).toContainText('Out of stock');
});

test('30 starter items are priced with one tap and one price each', async ({
  backend,
  openApp,
}) => {
  const store = await backend.createStore({ items: [] });
  const page = await openApp(store.owner, '/inventory');
  await pressButton(page, 'Add items');
  await pressButton(page, /^Pick from common goods/);
  await page.getByRole('checkbox', { name: 'Potato', exact: true }).click();
  for (const rupees of range(1, 31)) {
    if (rupees > 1) await page.keyboard.press('Enter');
    await expect(page.locator('input:focus')).toHaveValue('');
    await expect(page.locator('input:focus')).toBeInViewport();
    await page.keyboard.type(String(rupees));
  }
  await pressButton(page, 'Add 30 items');

  await expect(getText(page, '30 items')).toBeVisible();
  const items = await backend.listDocuments('items', { storeId: store.id });
  expect(items.map((item) => item.price).sort((a, b) => a - b)).toEqual(range(100, 3100, 100));
});

test('a ticked starter item with no price is named, and nothing is saved', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.owner, '/starter-list');
  await page.getByRole('checkbox', { name: 'Onion', exact: true }).click();
  await pressButton(page, 'Add 1 item');
  await expect(getText(page, 'Type a price up to ₹10,000 for: Onion')).toBeVisible();
  expect(await backend.listDocuments('items', { storeId: store.id })).toHaveLength(3);
});

test('the editor suggests a starter good’s name, unit and category, and no price', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.owner, '/item');
  await getField(page, 'Item name').fill('pyaz');
  await selectOption(page, 'Onion');
  await expect(getField(page, 'Item name')).toHaveValue('Onion');
  await expect(getField(page, 'Unit for this price')).toHaveValue('1 kg');
  await expect(getField(page, 'Category (optional)')).toHaveValue('Vegetables');
  await expect(getField(page, 'Price')).toHaveValue('');
});

test('a price that is zero, too high or ambiguous is refused beside its field', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.owner, `/item?itemId=${store.items.Potato.id}`);
  for (const [price, expectedMessage] of [
    ['0', /above ₹0/],
    ['40-50', /one price/],
    ['10000.01', /at most ₹10,000/],
  ]) {
    await getField(page, 'Price').fill(price);
    await pressButton(page, 'Save item');
    await expect(page.getByRole('alert')).toHaveText(expectedMessage);
  }
});

test('loose goods at ₹40 a kg sell as 250 g at ₹10, and three read "750 g" to both sides', async ({
  customer,
  store,
  openApp,
}) => {
  const ownerPage = await openApp(store.owner, `/item?itemId=${store.items.Potato.id}`);
  await ownerPage.getByRole('switch', { name: 'Sold loose, by weight' }).click();
  await pressButton(ownerPage, 'Save item');

  const customerPage = await openApp(customer, `/store/${store.id}`);
  await expect(getElements(customerPage, 'item-row', 'Potato')).toContainText('₹10 · 250 g');
  await pressButton(customerPage, 'Add Potato');
  await getButton(customerPage, 'One more Potato').click({ clickCount: 2 });
  await openCart(customerPage);
  await expect(getElements(customerPage, 'cart-line')).toContainText('₹30 · 750 g');
  await swipeSlider(customerPage);
  await pressButton(ownerPage, 'View');
  await expect(getElements(ownerPage, 'order-line')).toContainText('750 g');
});

test('a deleted item leaves the inventory and the store page', async ({
  customer,
  store,
  openApp,
}) => {
  const customerPage = await openApp(customer, `/store/${store.id}`);
  await expect(getElements(customerPage, 'item-row')).toHaveCount(3);
  const page = await openApp(store.owner, '/inventory');
  await pressButton(page, /^Ginger/);
  await pressButton(page, 'Delete item');
  await pressButton(page, 'Delete');
  await expect(getElements(page, 'item-row')).toHaveCount(2);
  await expect(getElements(customerPage, 'item-row')).toHaveCount(2);
});

test('a photo is stored as an 800 px square under 1 MB, and lists show its thumbnail', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.owner, '/inventory');
  await choosePotatoPhoto(page, 'Gallery');
  await pressButton(page, 'Save item');
  await expect(getElements(page, 'item-row').locator('img[src$="/thumbnail"]')).toHaveJSProperty(
    'naturalWidth',
    160,
  );

  const { photoId } = await backend.getDocument(`items/${store.items.Potato.id}`);
  const { bytes } = await backend.getDocument(`photos/${photoId}_full`);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 800 });
  expect(bytes.length).toBeLessThan(1_000_000);
});

test('when the upload fails the item is saved without the photo, and a retry adds it', async ({
  backend,
  store,
  openApp,
}) => {
  const readPotato = () => backend.getDocument(`items/${store.items.Potato.id}`);
  const page = await openApp(store.owner, '/inventory');
  const unblock = await blockFunction(page, 'setItemPhoto');
  await choosePotatoPhoto(page, 'Camera');
  await getField(page, 'Price').fill('42');
  await pressButton(page, 'Save item');
  await expect(getText(page, 'Saved without the photo')).toBeVisible();
  expect(await readPotato()).toMatchObject({ price: 4200, photoId: null });

  await unblock();
  await pressButton(page, 'Try the photo again');
  await expect.poll(readPotato).toMatchObject({ photoId: expect.any(String) });
});

test('today’s prices are saved together and shared as text', async ({ store, openApp }) => {
  const page = await openApp(store.owner, '/inventory');
  await pressButton(page, 'Today’s prices');
  await getField(page, 'Price of Potato').fill('४५');
  await getField(page, 'Price of Tomato').fill('27.50');
  await expect(getText(page, '500 g · was ₹25')).toBeVisible();
  await pressButton(page, 'Save 2 changes');
  await pressButton(page, 'Share prices');
  await pollDeviceLog(page, 'sharedTexts').toEqual([
    expect.stringContaining('Ginger (100 g): ₹18\nPotato (1 kg): ₹45\nTomato (500 g): ₹27.50'),
  ]);
});

test('selling loose converts the price of a smaller pack to a price per kilogram', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.owner, `/item?itemId=${store.items.Ginger.id}`);
  await page.getByRole('switch', { name: 'Sold loose, by weight' }).click();
  await expect(getField(page, 'Price for 1 kg')).toHaveValue('180');
});

test('today’s price of loose goods is typed per kilogram', async ({ backend, openApp }) => {
  const store = await backend.createStore({
    items: [{ name: 'Bhindi', price: 1000, unit: '250 g', isLoose: true }],
  });
  const page = await openApp(store.owner, '/prices');
  await getField(page, 'Price of Bhindi').fill('60');
  await expect(getText(page, '1 kg · was ₹40')).toBeVisible();
  await pressButton(page, 'Save 1 change');
  await expect
    .poll(() => backend.getDocument(`items/${store.items.Bhindi.id}`))
    .toMatchObject({ price: 1500, unit: '250 g' });
});

test('saving the editor keeps a price that changed while it was open', async ({
  backend,
  store,
  openApp,
}) => {
  const page = await openApp(store.owner, `/item?itemId=${store.items.Potato.id}`);
  await getField(page, 'Category (optional)').fill('Roots');
  await backend.updateItem(store.items.Potato, { price: 6000 });
  await pressButton(page, 'Save item');
  await expect
    .poll(() => backend.getDocument(`items/${store.items.Potato.id}`))
    .toMatchObject({ price: 6000, category: 'Roots' });
});
