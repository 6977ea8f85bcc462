import { expect, test } from '@jest/globals';

import type { Item, ItemDetails } from '../../../domain/catalogue/item';
import { planImport } from '../../../domain/priceList';

const RICE = { name: 'Rice', price: 6000, unit: '1 kg', category: 'Grains' };
const RICE_WITHOUT_UNIT = { ...RICE, price: 6500, unit: '1 piece' };

function createItem(details: ItemDetails, id = 'item1'): Item {
  return { ...details, id, photoId: null, inStock: true };
}

test('adds a row whose unit differs from the existing item', () => {
  const row = { ...RICE, unit: '5 kg' };
  expect(planImport({ items: [row], rowsWithoutUnit: [] }, [createItem(RICE)]).added).toEqual([
    row,
  ]);
});

test('matches regardless of case and unit notation', () => {
  const items = [{ ...RICE, name: 'RICE', unit: '1000 g' }];
  expect(planImport({ items, rowsWithoutUnit: [] }, [createItem(RICE)]).unchangedCount).toBe(1);
});

test('keeps the existing category when the row has none', () => {
  const items = [{ ...RICE, price: 6500, category: '' }];
  expect(planImport({ items, rowsWithoutUnit: [] }, [createItem(RICE)]).changed).toEqual([
    { item: createItem(RICE), details: { ...RICE, price: 6500 } },
  ]);
});

test('changes the category when the row has another', () => {
  const items = [{ ...RICE, category: 'Staples' }];
  const { changed } = planImport({ items, rowsWithoutUnit: [] }, [createItem(RICE)]);
  expect(changed).toMatchObject([{ details: { category: 'Staples' } }]);
});

test('a row without a unit keeps the unit of the only item of its name', () => {
  const plan = planImport({ items: [RICE_WITHOUT_UNIT], rowsWithoutUnit: [0] }, [createItem(RICE)]);
  expect(plan.changed).toMatchObject([{ details: { price: 6500, unit: '1 kg' } }]);
});

test('a row without a unit is ambiguous among several items of its name', () => {
  const existingItems = [createItem(RICE), createItem({ ...RICE, unit: '5 kg' }, 'item2')];
  const plan = planImport({ items: [RICE_WITHOUT_UNIT], rowsWithoutUnit: [0] }, existingItems);
  expect(plan.ambiguous).toEqual([RICE_WITHOUT_UNIT]);
});

test('two rows never update the same item', () => {
  const priceList = { items: [RICE_WITHOUT_UNIT, RICE], rowsWithoutUnit: [0] };
  expect(planImport(priceList, [createItem(RICE)])).toMatchObject({
    changed: [],
    ambiguous: [RICE_WITHOUT_UNIT],
  });
});
