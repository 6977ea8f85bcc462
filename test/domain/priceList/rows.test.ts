import { expect, test } from '@jest/globals';

import { readCsv } from './helpers';

const LEADING_LINES = ['Item,Price,Unit,Category', 'Rice,60,1 kg,Grains'];

test.each([
  ['"Rs. 1,250/-"', 125_000],
  ['INR 60.00', 6000],
  ['27.499999999999996', 2750],
  ['27.500000000000004', 2750],
  ['45.000', 4500],
])('reads the price %s', async (priceText, price) => {
  expect((await readCsv(['Item,Price', `Ghee,${priceText}`])).items).toMatchObject([{ price }]);
});

test.each([
  ['missing_name', ',40,,'],
  ['unreadable_name', '???,40,,'],
  ['name_too_long', `${'a'.repeat(121)},40,,`],
  ['missing_price', 'Dal,,,'],
  ['missing_price', 'Dal,0,,'],
  ['invalid_price', 'Dal,-40,,'],
  ['invalid_price', 'Dal,30-40,,'],
  ['invalid_price', 'Dal,1.250,,'],
  ['invalid_price', 'Dal,"12,50",,'],
  ['price_too_high', 'Dal,10000.01,,'],
  ['unit_too_long', `Dal,40,${'a'.repeat(31)},`],
  ['category_too_long', `Dal,40,,${'a'.repeat(41)}`],
  ['extra_cells', 'Ghee,1,250,1 kg,Dairy'],
  ['extra_cells', 'Ghee,1,250,1 kg,'],
  ['header_row', 'Item,Price,Unit,Category'],
  ['total_row', 'Grand Total,60,,'],
  ['duplicate', 'RICE,60,1000 g,'],
])('reports %s for the row %s', async (reason, line) => {
  expect(await readCsv([...LEADING_LINES, line])).toMatchObject({
    items: [{ name: 'Rice' }],
    skipped: [{ row: 3, reason }],
  });
});

test('skips every repeat of an item with different prices', async () => {
  expect((await readCsv([...LEADING_LINES, 'Rice,65,1 kg,'])).skipped).toEqual([
    { row: 2, reason: 'conflicting_price', text: 'Rice, 1 kg, 60' },
    { row: 3, reason: 'conflicting_price', text: 'Rice, 1 kg, 65' },
  ]);
});

test('numbers rows as a spreadsheet does', async () => {
  const { skipped } = await readCsv(['Item,Price', '', '"Basmati\nrice",60', 'Dal,']);
  expect(skipped).toMatchObject([{ row: 4 }]);
});
