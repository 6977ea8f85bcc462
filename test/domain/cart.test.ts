import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import {
  addToLines,
  calculateCartTotal,
  cartSchema,
  createCartLine,
  EMPTY_CART,
  subtractOrderedLines,
} from '@/domain/cart/cart';
import { findLineConflict } from '@/domain/cart/lineConflict';
import { MAX_QUANTITY } from '@/domain/limits';

import { assertProperty } from './assertProperty';
import { buildOrderLine, POTATO, TOMATO } from './builders';

const LINES = [createCartLine(POTATO, 2), createCartLine(TOMATO, 1)];

test('the total of 2 × ₹40 and ₹25 is ₹105', () => {
  expect(calculateCartTotal(LINES)).toBe(10_500);
});

describe('addToLines', () => {
  test('keeps the price that the customer first saw', () => {
    const [line] = addToLines(LINES, createCartLine({ ...POTATO, price: 6000 }, 1));

    expect(line).toEqual(createCartLine(POTATO, 3));
  });

  test('removes a line that reaches 0', () => {
    expect(addToLines(LINES, createCartLine(TOMATO, -1))).toEqual([LINES[0]]);
  });

  test('caps the quantity', () => {
    expect(addToLines(LINES, createCartLine(POTATO, MAX_QUANTITY))[0].quantity).toBe(MAX_QUANTITY);
  });

  test('always produces a cart that can be restored from storage', () => {
    const changeArbitrary = fc
      .tuple(fc.constantFrom(POTATO, TOMATO), fc.integer({ min: -150, max: 150 }))
      .map(([item, quantity]) => createCartLine(item, quantity));

    assertProperty([fc.array(changeArbitrary)], (changes) => {
      const lines = changes.reduce(addToLines, []);

      expect(cartSchema.safeParse({ ...EMPTY_CART, lines }).success).toBe(true);
    });
  });
});

test('subtracting an order leaves what was added after it was sent', () => {
  const orderedLines = [buildOrderLine(POTATO, 1), buildOrderLine(TOMATO, 3)];

  expect(subtractOrderedLines(LINES, orderedLines)).toEqual([createCartLine(POTATO, 1)]);
});

test.each([
  ['an unchanged item', POTATO, undefined],
  ['a missing item', undefined, 'deleted'],
  ['a new price', { ...POTATO, price: 6000 }, 'changed'],
  ['a new unit', { ...POTATO, unit: '500 g' }, 'changed'],
  ['a new price and no stock', { ...POTATO, price: 6000, inStock: false }, 'out_of_stock'],
])('findLineConflict classifies %s', (_description, item, expectedKind) => {
  expect(findLineConflict(LINES[0], item)?.kind).toBe(expectedKind);
});
