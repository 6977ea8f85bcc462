import { getItemIllustration } from '@/domain/goods';

test.each([
  ['Aloo', 'potato'],
  ['आलू', 'potato'],
  ['Tamater', 'tomato'],
  ['Amul Taaza Toned Milk', 'glass-of-milk'],
  ['Mother Dairy Milk', 'glass-of-milk'],
  ['Cadbury Dairy Milk', 'chocolate-bar'],
  ['Lemon Soap', 'soap'],
])('%s has the illustration %s', (name, expected) => {
  expect(getItemIllustration({ name }, 'general')).toBe(expected);
});

test.each(['Potato Chips', 'Potato Peeler', 'Aloo Bukhara'])('%s is not a potato', (name) => {
  expect(getItemIllustration({ name }, 'general')).not.toBe('potato');
});

test('a good without its own illustration has a neutral one', () => {
  expect(getItemIllustration({ name: 'Okra' }, 'vegetable')).toBe('basket');
});

test("an unknown name has its category's illustration", () => {
  expect(getItemIllustration({ name: 'Sting', category: 'Beverages' }, 'general')).toBe(
    'cup-with-straw',
  );
});

test("an unknown name and category have the store type's illustration", () => {
  expect(getItemIllustration({ name: 'Combo 2', category: 'Offers' }, 'restaurant')).toBe(
    'curry-rice',
  );
});
