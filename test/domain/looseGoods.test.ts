import { expect, test } from '@jest/globals';

import { planImport } from '@/domain/priceList';

import { buildItem } from './builders';

const looseOkra = buildItem({ name: 'Bhindi', price: 1000, unit: '250 g', isLoose: true });

test.each([
  ['per kilogram', { price: 6000, unit: '1 kg' }, []],
  ['without a unit', { price: 6000, unit: '1 piece' }, [0]],
  ['for the item’s own unit', { price: 1500, unit: '250 g' }, []],
])('an imported price %s updates a loose item', (_description, row, rowsWithoutUnit) => {
  const plan = planImport({ items: [{ name: 'Bhindi', category: '', ...row }], rowsWithoutUnit }, [
    looseOkra,
  ]);
  expect(plan).toMatchObject({ added: [], changed: [{ details: { price: 1500, unit: '250 g' } }] });
});
