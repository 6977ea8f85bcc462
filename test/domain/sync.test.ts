import { expect, test } from '@jest/globals';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';

import {
  applyItemChanges,
  decodeItemRow,
  encodeItemRow,
  itemRowSchema,
} from '@/domain/catalogue/sync';

import { assertProperty } from './assertProperty';
import { POTATO, TOMATO } from './builders';

const ITEMS = [POTATO, TOMATO];

const itemArbitrary = fc.record({
  id: fc.constantFrom('potato', 'tomato', 'ginger'),
  name: fc.string({ unit: 'grapheme' }),
  category: fc.string(),
  price: fc.nat(),
  unit: fc.string(),
  photoId: fc.option(fc.string()),
  inStock: fc.boolean(),
  isLoose: fc.boolean(),
});
const changesArbitrary = fc.array(
  fc
    .tuple(itemArbitrary, fc.boolean())
    .map(([item, isDeleted]) => buildChange(item, { isDeleted })),
);

function buildChange(item, fields = {}) {
  return { ...item, isDeleted: false, updatedAt: 1, ...fields };
}

test('an item survives encoding, JSON and decoding', () => {
  assertProperty([itemArbitrary], (item) => {
    const row = itemRowSchema.parse(JSON.parse(JSON.stringify(encodeItemRow(item))));

    expect(decodeItemRow(row)).toEqual(item);
  });
});

test('a new item is added without its sync fields', () => {
  expect(applyItemChanges([POTATO], [buildChange(TOMATO)])).toEqual(ITEMS);
});

test('a tombstone removes its item', () => {
  expect(applyItemChanges(ITEMS, [buildChange(POTATO, { isDeleted: true })])).toEqual([TOMATO]);
});

test('an edit replaces only its own item', () => {
  const [potato, tomato] = applyItemChanges(ITEMS, [buildChange(POTATO, { price: 6000 })]);

  expect(potato.price).toBe(6000);
  expect(tomato).toBe(TOMATO);
});

test('changes with no effect return the same array', () => {
  const changes = [buildChange(POTATO), buildChange(TOMATO, { id: 'unknown', isDeleted: true })];

  expect(applyItemChanges(ITEMS, changes)).toBe(ITEMS);
});

test('receiving changes a second time is harmless', () => {
  assertProperty([changesArbitrary], (changes) => {
    const items = applyItemChanges(ITEMS, changes);

    expect(sortBy(applyItemChanges(items, changes), ['id'])).toEqual(sortBy(items, ['id']));
  });
});

test('changes give the same result one at a time as together', () => {
  assertProperty([changesArbitrary], (changes) => {
    const items = changes.reduce((current, change) => applyItemChanges(current, [change]), ITEMS);

    expect(items).toEqual(applyItemChanges(ITEMS, changes));
  });
});
