import { expect, test } from '@jest/globals';

import { planImport } from '@/domain/priceList';

import { POTATO } from './builders';

test('an imported Hindi name updates the item stored under its English name', () => {
  const items = [{ name: 'आलू', category: '', price: 4400, unit: '1 किलो' }];
  expect(planImport({ items, rowsWithoutUnit: [] }, [POTATO])).toMatchObject({
    added: [],
    changed: [{ details: { name: 'Potato', price: 4400 } }],
  });
});
