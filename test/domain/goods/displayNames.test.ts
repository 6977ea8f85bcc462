import { getCategoryDisplayName, getItemDisplayName } from '@/domain/goods';

test('translates an English starter name in any case', () => {
  expect(getItemDisplayName('POTATO', 'hi')).toBe('आलू');
});

test('translates a Hindi starter name', () => {
  expect(getItemDisplayName('प्याज़', 'en')).toBe('Onion');
});

test('keeps a name that is already in the language', () => {
  expect(getItemDisplayName('POTATO', 'en')).toBe('POTATO');
});

test.each(['Aloo', 'Potato (new)'])("keeps the owner's text %s", (name) => {
  expect(getItemDisplayName(name, 'hi')).toBe(name);
});

test('translates a starter category', () => {
  expect(getCategoryDisplayName('fruits', 'hi')).toBe('फल');
});

test("keeps the owner's category", () => {
  expect(getCategoryDisplayName('Offers', 'hi')).toBe('Offers');
});
