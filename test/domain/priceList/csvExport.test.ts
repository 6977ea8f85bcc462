import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import type { ItemDetails } from '../../../domain/catalogue/item';
import { getItemKey } from '../../../domain/catalogue/itemKey';
import { MAX_PRICE_PAISE, MAX_TEXT_LENGTH } from '../../../domain/limits';
import { formatPriceListCsv } from '../../../domain/priceList';
import { readCsv } from './helpers';

const TEXT_FRAGMENTS = [...'=+-@\'",;|\t\n ', 'Total', 'Item name', 'आलू', '1kg', 'N/A', '500'];

function createTextArbitrary(minLength: number, maxLength: number) {
  const fragment = fc.oneof(
    fc.constantFrom(...TEXT_FRAGMENTS),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  return fc
    .array(fragment, { maxLength: 4 })
    .map((fragments) => fragments.join('').trim())
    .filter((text) => text.length >= minLength && text.length <= maxLength);
}

async function expectRoundTrip(items: ItemDetails[]): Promise<void> {
  expect((await readCsv([formatPriceListCsv(items)])).items).toEqual(items);
}

test('any catalogue imports back unchanged', async () => {
  const item = fc.record({
    name: createTextArbitrary(1, MAX_TEXT_LENGTH.itemName),
    price: fc.integer({ min: 1, max: MAX_PRICE_PAISE }),
    unit: createTextArbitrary(1, MAX_TEXT_LENGTH.unit),
    category: createTextArbitrary(0, MAX_TEXT_LENGTH.category),
  });
  const catalogue = fc.uniqueArray(item, { minLength: 1, selector: getItemKey });
  await fc.assert(fc.asyncProperty(catalogue, expectRoundTrip), { seed: 1, numRuns: 1000 });
});

test('round prices import back as rupees', async () => {
  await expectRoundTrip(
    [50_000, 100_000, 500_000].map((price) => ({
      name: `Cake ${price}`,
      price,
      unit: '1 kg',
      category: '',
    })),
  );
});

test.each(['=', '+', '-', '@'])('escapes text that starts with %s', (prefix) => {
  const text = `${prefix}A1`;
  const csv = formatPriceListCsv([{ name: text, price: 100, unit: text, category: text }]);
  expect(csv).toContain(`"'${text}",1,"'${text}","'${text}"`);
});

test('starts with a byte order mark', () => {
  expect(formatPriceListCsv([])).toMatch(/^\uFEFF/);
});
