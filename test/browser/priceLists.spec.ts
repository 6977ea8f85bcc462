import { readFile } from 'node:fs/promises';

import { range } from 'es-toolkit';
import writeExcelFile from 'write-excel-file/node';

import {
  chooseFile,
  expectTopToBottom,
  getButton,
  getElements,
  getField,
  getText,
  pressButton,
  selectOption,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

function choosePriceList(page, contents, name = 'prices.csv') {
  return chooseFile(page, 'Choose a file', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  });
}

function createCsv(rowCount) {
  return [
    'Item,Unit,Price',
    ...range(rowCount).map((index) => `Masala ${index},100 g,${10 + (index % 90)}`),
  ].join('\n');
}

test('a 2,000-row import run twice leaves 2,000 items', async ({ backend, openApp }) => {
  const store = await backend.createStore({ items: [] });
  const page = await openApp(store.owner, '/import');
  await choosePriceList(page, createCsv(2000));
  await pressButton(page, 'Save 2000 items');
  await expect(page.getByRole('progressbar', { name: /^Saved \d+ of 2000/ })).toBeVisible();
  await expect(getText(page, '2000 new, 0 changed.')).toBeVisible({ timeout: 90_000 });

  await page.reload();
  await choosePriceList(page, createCsv(2000).replace('Masala 0,100 g,10', 'MASALA 0,100gm,12'));
  await expect(getText(page, 'Already the same: 1999')).toBeVisible();
  await pressButton(page, 'Save 1 item');
  await expect(getText(page, '0 new, 1 changed.')).toBeVisible();
  expect(await backend.listDocuments('items', { storeId: store.id })).toHaveLength(2000);
});

test('importing again completes an interrupted import', async ({ backend, openApp }) => {
  const store = await backend.createStore({ items: [] });
  const page = await openApp(store.owner, '/import');
  await choosePriceList(page, createCsv(300));
  await page.route(/documents:commit/, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await pressButton(page, 'Save 300 items');
  await expect(getText(page, /^We got no answer/)).toBeVisible();

  await page.reload();
  await choosePriceList(page, createCsv(300));
  await pressButton(page, 'Save 50 items');
  await expect(getButton(page, 'Done')).toBeVisible();
  expect(await backend.listDocuments('items', { storeId: store.id })).toHaveLength(300);
});

test('an xlsx import previews new, changed and skipped rows, and keeps stock', async ({
  backend,
  store,
  openApp,
}) => {
  await backend.updateItem(store.items.Potato, { inStock: false });
  const rows = [
    ['Item Name', 'Unit', 'Purchase Price', 'Sale Price'],
    ['Potato', '1 kg', 30, 44],
    ['Onion', '1 kg', 20, 35],
    ['Garlic', '100 g', 15, null],
  ];
  const page = await openApp(store.owner, '/import');
  await choosePriceList(page, await writeExcelFile(rows).toBuffer(), 'prices.xlsx');

  await expect(getElements(page, 'preview-row')).toHaveText(['Onion₹35 · 1 kg']);
  await selectOption(page, 'Changed 1');
  await expect(getElements(page, 'preview-row')).toHaveText(['Potato₹44 · 1 kgwas ₹40']);
  await selectOption(page, 'Skipped 1');
  await expect(getElements(page, 'preview-row')).toHaveText([/Row 4: Garlic.*No price/]);
  await pressButton(page, 'Save 2 items');
  await expect
    .poll(() => backend.getDocument(`items/${store.items.Potato.id}`))
    .toMatchObject({ price: 4400, inStock: false });
});

test('the owner can correct the price column and say that it is in paise', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.owner, '/import');
  await choosePriceList(page, 'Item,MRP,Price\nSugar,4650,44\nRice,5825,55');
  await pressButton(page, 'Change columns');
  await pressButton(page, /^Selling price column/);
  await selectOption(page, 'MRP');
  await expect(getText(page, 'A price like 4650 is in')).toBeVisible();
  await selectOption(page, 'Paise');
  await expect(getElements(page, 'preview-row', 'Sugar')).toContainText('₹46.50');
});

test('pasted chat lines are imported', async ({ backend, store, openApp }) => {
  const page = await openApp(store.owner, '/import');
  await getField(page, 'Or paste your list').fill('1. Bhindi 500 g - Rs. 30/-\n2. Lauki 1 kg - 25');
  await pressButton(page, 'Read this list');
  await pressButton(page, 'Save 2 items');
  await expect
    .poll(() => backend.listDocuments('items', { storeId: store.id, name: 'Bhindi' }))
    .toMatchObject([{ price: 3000, unit: '500 g' }]);
});

test('an exported price list imports back unchanged', async ({ store, openApp }) => {
  const page = await openApp(store.owner, '/store-settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export price list'),
  ]);
  await page.goto('/import');
  await choosePriceList(page, await readFile(await download.path()));
  await expect(getText(page, 'Already the same: 3')).toBeVisible();
  await expect(getButton(page, /^Save/)).toBeHidden();
});

test('rows with no unit are saved only once the owner says what their prices are for', async ({
  store,
  openApp,
}) => {
  const page = await openApp(store.owner, '/import');
  await choosePriceList(page, 'Item,Price\nRice,105\nMilk,57.5\nEggs,6.5');
  await expect(getButton(page, 'Save 3 items')).toBeDisabled();
  await selectOption(page, 'Kg, litre or piece, as usual');
  await expectTopToBottom(getElements(page, 'preview-row'), [
    /Rice.*1 kg/,
    /Milk.*1 litre/,
    /Eggs.*1 piece/,
  ]);
  await expect(getButton(page, 'Save 3 items')).toBeEnabled();
});
