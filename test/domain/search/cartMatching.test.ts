import { matchCartLines } from '@/domain/search';

test('another language is not a difference', () => {
  const item = { name: 'आलू', unit: '1 किलो' };
  expect(matchCartLines([{ name: 'Potato', unit: '1 kg', quantity: 2 }], [item])).toEqual([
    { item, quantity: 2, differences: [] },
  ]);
});

test.each([
  ['250 g', 6, ['pack_size']],
  ['1 kg', 2, ['pack_size', 'amount']],
  ['1 piece', 1, ['pack_size', 'amount']],
])('converts three of 500 g to units of %s', (unit, quantity, differences) => {
  expect(
    matchCartLines([{ name: 'Tomato', unit: '500 g', quantity: 3 }], [{ name: 'Tamatar', unit }]),
  ).toMatchObject([{ quantity, differences }]);
});

test.each([
  ['Amul Taaza Toned Milk', 'Mother Dairy Milk'],
  ['Colgate', 'Pepsodent Toothpaste'],
  ['Tomato Hybrid', 'Tamatar'],
  ['Rice', 'Basmati Rice'],
])('reports %s to %s as a name difference', (lineName, name) => {
  expect(
    matchCartLines([{ name: lineName, unit: '1 kg', quantity: 1 }], [{ name, unit: '1 kg' }]),
  ).toMatchObject([{ item: { name }, differences: ['name'] }]);
});

test.each([
  ['Ginger', 'Ginger Garlic Paste'],
  ['Toor Dal', 'Moong Dal'],
  ['Coconut Milk', 'Milk'],
  ['Potato Chips', 'Potato'],
  ['Masala Noodles', 'Chicken Noodles'],
])('does not replace %s with %s', (lineName, name) => {
  expect(
    matchCartLines([{ name: lineName, unit: '1 kg', quantity: 1 }], [{ name, unit: '1 kg' }]),
  ).toEqual([{ item: null, quantity: 0, differences: [] }]);
});

test('prefers the same brand to the same pack size', () => {
  const items = [
    { name: 'Nirma Salt', unit: '1 kg' },
    { name: 'Catch Salt', unit: '1 kg' },
    { name: 'Tata Namak', unit: '500 g' },
  ];
  expect(matchCartLines([{ name: 'Tata Salt', unit: '1 kg', quantity: 1 }], items)).toMatchObject([
    { item: { name: 'Tata Namak' }, quantity: 2 },
  ]);
});

test('skips an item that is out of stock', () => {
  expect(
    matchCartLines(
      [{ name: 'Onion', unit: '1 kg', quantity: 1 }],
      [{ name: 'Onion', unit: '1 kg', inStock: false }],
    ),
  ).toMatchObject([{ item: null }]);
});

test('carries an unknown name with a free-text unit', () => {
  const item = { name: 'Diwali Hamper', unit: 'family size' };
  expect(matchCartLines([{ ...item, quantity: 2 }], [item])).toEqual([
    { item, quantity: 2, differences: [] },
  ]);
});
