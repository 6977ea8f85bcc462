import fc from 'fast-check';

import { MAX_QUANTITY } from '@/domain/limits';
import { matchShoppingList, splitShoppingList } from '@/domain/search';

function createItem(name: string, unit = '1 kg', inStock = true) {
  return { name, unit, inStock };
}

const ITEMS = [
  createItem('Potato'),
  createItem('Tomato', '500 g'),
  createItem('Milk', '500 ml'),
  createItem('Eggs', '1 piece'),
];

test('matches a list in mixed languages', () => {
  const matches = matchShoppingList(
    '2 kg aloo, आधा किलो टमाटर, doodh 2 packet, ek darjan ande',
    ITEMS,
  );
  expect(matches.map(({ item, quantity }) => [item?.name, quantity])).toEqual([
    ['Potato', 2],
    ['Tomato', 1],
    ['Milk', 2],
    ['Eggs', 12],
  ]);
});

test('reports an unmatched line', () => {
  expect(matchShoppingList('2 kg cement', ITEMS)).toEqual([
    { text: '2 kg cement', item: null, quantity: 0, issue: 'not_found', candidates: [] },
  ]);
});

test.each([
  ['potato', 'Potato Chips'],
  ['potato', 'Sweet Potato'],
  ['potato', 'Potato Peeler'],
  ['milk', 'Coconut Milk'],
  ['milk', 'Soya Milk'],
  ['milk', 'Cadbury Dairy Milk'],
  ['orange', 'Tang Orange'],
  ['banana', 'Banana Leaf'],
  ['coffee', 'Protein Bar - Coffee'],
  ['incense', 'Fogg Royal Intense'],
  ['amul butter', 'Nutralite Butter'],
  ['soup', 'Soap'],
  ['noodles', 'Maggi Coconut Milk Powder'],
  ['chocolate', 'Horlicks Chocolate'],
  ['chocolate', 'Peanut Butter Dark Chocolate'],
  ['tel', 'Hair Oil'],
  ['rice', 'Sushi Rice'],
  ['sugar', 'Brown Sugar'],
  ['noodles', 'Chicken Noodles'],
  ['fried rice', 'Egg Fried Rice'],
  ['momos', 'Pork Momos'],
  ['thali', 'Non Veg Thali'],
  ['fried rice', 'Schezwan Fried Rice (Masala)'],
  ['cake', 'Rat Kill Cake'],
  ['chole', 'Amaranth Leaves'],
])('%s does not become %s', (line, name) => {
  expect(matchShoppingList(line, [createItem(name)])).toMatchObject([
    { item: null, issue: 'not_found' },
  ]);
});

test('offers another brand as a candidate', () => {
  const item = createItem('Nutralite Butter', '100 g');
  expect(matchShoppingList('amul butter 200 g', [item])[0]?.candidates).toEqual([
    { item, quantity: 2, issue: null },
  ]);
});

test('offers at most six candidates', () => {
  const items = Array.from({ length: 10 }, () => createItem('Potato'));
  expect(matchShoppingList('aloo', items)[0]?.candidates).toHaveLength(6);
});

test('never chooses or offers an item that is out of stock', () => {
  expect(matchShoppingList('aloo', [createItem('Potato', '1 kg', false)])).toMatchObject([
    { item: null, issue: 'out_of_stock', candidates: [] },
  ]);
});

test('leaves the choice within a family to the customer', () => {
  expect(matchShoppingList('dal', [createItem('Toor Dal'), createItem('Moong Dal')])).toMatchObject(
    [{ item: null, issue: 'ambiguous' }],
  );
});

test.each([
  ['biryani', ['Chicken Biryani']],
  ['veg biryani', ['Veg Biryani (Half)', 'Veg Biryani (Full)']],
  ['naan', ['Butter Naan', 'Garlic Naan']],
  ['tel', ['Saffola Gold Oil', 'Mustard Oil']],
  ['juice', ['Mango Juice', 'Apple Juice']],
])('reports %s as ambiguous among %j', (line, names) => {
  const items = names.map((name) => createItem(name));
  expect(matchShoppingList(line, items)).toMatchObject([{ item: null, issue: 'ambiguous' }]);
});

test.each([
  ['rice', 'Daily Sona Masoori Raw Rice', 'Indrayani Rice'],
  ['noodles', 'Maggi 2 Minute Masala Noodles', 'Hakka Noodles'],
  ['chicken', 'Chicken Curry Cut (Skinless)', 'Chicken Boneless'],
  ['oats', 'Morning Star Rolled Oats', 'Masala Oats'],
])('for %s, prefers %s to %s', (line, expectedName, otherName) => {
  expect(matchShoppingList(line, [createItem(otherName), createItem(expectedName)])).toMatchObject([
    { item: { name: expectedName } },
  ]);
});

test('matches a non-vegetarian item that the line names', () => {
  const item = createItem('Chicken Noodles');
  expect(matchShoppingList('chicken noodles', [item])).toMatchObject([{ item }]);
});

test.each([
  ['1.5 kg atta', '500 g', 3],
  ['10 kg atta', '5 kg', 2],
  ['700 g atta', '500 g', 1],
])('chooses the closest pack size for %s', (line, unit, quantity) => {
  const items = [
    createItem('Atta', '5 kg'),
    createItem('Atta', '1 kg'),
    createItem('Atta', '500 g'),
  ];
  expect(matchShoppingList(line, items)).toMatchObject([{ item: { unit }, quantity }]);
});

test('matches a good outside the lexicon under a known brand', () => {
  const item = createItem('Dabur Pudin Hara');
  expect(matchShoppingList('pudin hara', [item])).toMatchObject([{ item }]);
});

describe('for arbitrary text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'aloo',
      'दूध',
      'ande',
      'kg',
      'pav',
      'sawa',
      'do',
      '0',
      '1/0',
      '0/0',
      '999',
      '½',
      'and',
      'a',
      ',',
      '\n',
      '₹',
    ),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  const listText = fc.array(fragment).map((fragments) => fragments.join(' '));

  test('returns the lines of splitShoppingList', () => {
    fc.assert(
      fc.property(listText, (text) => {
        expect(matchShoppingList(text, ITEMS).map((match) => match.text)).toEqual(
          splitShoppingList(text),
        );
      }),
    );
  });

  test('returns only valid quantities', () => {
    fc.assert(
      fc.property(listText, (text) =>
        matchShoppingList(text, ITEMS).every(({ item, quantity }) =>
          item
            ? Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_QUANTITY
            : quantity === 0,
        ),
      ),
      { numRuns: 1000 },
    );
  });
});
