import { createItemSearch } from '@/domain/search';

function searchNames(names: string[], query: string): string[] {
  return createItemSearch(names.map((name) => ({ name })))(query).map(({ name }) => name);
}

describe.each(['Potato', 'Aloo', 'आलू'])('an item named %s', (name) => {
  test.each(['aloo', 'alu', 'आलू', 'potato', 'potatos', 'alo', 'pot'])('is found by %s', (query) => {
    expect(searchNames(['Tomato', name, 'Onion'], query)).toEqual([name]);
  });
});

test('ranks the good above names that contain it', () => {
  expect(searchNames(['Sweet Potato', 'Potato Chips', 'Potato'], 'aloo')).toEqual([
    'Potato',
    'Sweet Potato',
    'Potato Chips',
  ]);
});

test('ranks a branded good above a shorter name that contains it', () => {
  expect(searchNames(['Milk Bikis', 'Coconut Milk', 'Amul Taaza Toned Milk'], 'milk')[0]).toBe(
    'Amul Taaza Toned Milk',
  );
});

test.each(['paneer butter masala', 'पनीर बटर मसाला'])(
  'finds the item at each keystroke of %s',
  (query) => {
    const prefixes = [...query].map((_, index) => query.slice(0, index + 1));
    expect(
      prefixes.filter((prefix) => searchNames(['Paneer Butter Masala'], prefix).length === 0),
    ).toEqual([]);
  },
);

test.each(['sarson k', 'mustard oil 1', 'mustard oil 1 li', 'mustard oil 1 litre'])(
  'tolerates the unfinished or sized query %s',
  (query) => {
    expect(searchNames(['Mustard Oil'], query)).toEqual(['Mustard Oil']);
  },
);

test('separates words that sound alike', () => {
  expect(searchNames(['Soap', 'Tomato Soup'], 'soup')[0]).toBe('Tomato Soup');
});

test('corrects transposed letters', () => {
  expect(searchNames(['प्याज़'], 'onoin')).toEqual(['प्याज़']);
});

test('finds a store name across scripts', () => {
  expect(searchNames(['Gupta Kirana', 'Sharma General Store'], 'शर्मा')).toEqual([
    'Sharma General Store',
  ]);
});

test('finds a name in another Indian script', () => {
  expect(searchNames(['தக்காளி', 'Onion'], 'தக்காளி')).toEqual(['தக்காளி']);
});

test('ranks category matches after name matches', () => {
  const items = [{ name: 'Kurkure', category: 'Snacks' }, { name: 'Snack Box' }];
  expect(createItemSearch(items)('snacks')).toEqual([items[1], items[0]]);
});

test('returns every item of a repeated name', () => {
  expect(searchNames(['Milk', 'Milk'], 'milk')).toHaveLength(2);
});

test.each(['', '  ', '?!', 'xqzvw', 'constructor', 'fresh'])('returns nothing for %j', (query) => {
  expect(searchNames(['Potato', 'Milk'], query)).toEqual([]);
});

test.each([
  ['lemongrass', 'Lemon Grass'],
  ['ground nuts', 'Mungfali'],
])('%s finds %s despite a missing or extra space', (query, name) => {
  expect(searchNames([name], query)).toEqual([name]);
});

describe('in a catalogue with 301 matches', () => {
  const names = [...Array.from({ length: 300 }, (_, index) => `Mango Pickle ${index}`), 'Mango'];

  test('a two-letter prefix returns 100 items', () => {
    expect(searchNames(names, 'ma')).toHaveLength(100);
  });

  test('a two-letter prefix keeps the shortest name', () => {
    expect(searchNames(names, 'ma')[0]).toBe('Mango');
  });

  test.each(['man', 'आम'])('%s returns every match', (query) => {
    expect(searchNames(names, query)).toHaveLength(301);
  });
});

test('falls back to the good if no name has every word', () => {
  expect(searchNames(['Tomato', 'Onion'], 'laal tamatar')).toEqual(['Tomato']);
});

test('finds a misspelt phrase in another language', () => {
  expect(searchNames(['करेला', 'लौकी'], 'bitter guard')).toEqual(['करेला']);
});
