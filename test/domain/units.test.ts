import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { getItemKey } from '@/domain/catalogue/itemKey';
import { getLoosePricing } from '@/domain/catalogue/looseGoods';
import {
  formatAmount,
  formatAmountWithCount,
  getBaseAmount,
  parseMeasure,
} from '@/domain/catalogue/units';
import { LANGUAGES } from '@/domain/language';

import { assertProperty } from './assertProperty';

test.each([
  ['500 g', 500],
  ['500GM', 500],
  ['1.5 Kg.', 1500],
  ['per kg', 1000],
  ['/kg', 1000],
  ['१ किलो', 1000],
  ['2 ltr', 2000],
  ['dozen', 12],
])('%j is %i base units', (text, expected) => {
  expect(getBaseAmount(parseMeasure(text))).toBe(expected);
});

test.each(['', '500', '0 kg', 'half plate', '2 x 500 g', 'constructor'])(
  '%j is not a measure',
  (text) => {
    expect(parseMeasure(text)).toBeNull();
  },
);

test.each([
  [3, '250 g', 'en', '750 g'],
  [3, '250 g', 'hi', '750 ग्राम'],
  [5, '250 g', 'en', '1.25 kg'],
  [1, '0.5 kg', 'en', '500 g'],
  [4, '500 ml', 'en', '2 litres'],
  [2, '1 dozen', 'en', '2 dozen'],
  [2, 'half plate', 'en', '2 × half plate'],
])('%i of %j in %s reads %j', (quantity, unit, language, expected) => {
  expect(formatAmount(unit, quantity, language)).toBe(expected);
});

test.each([
  ['250 g', '750 g (3 × 250 g)'],
  ['1 kg', '3 kg'],
  ['half plate', '3 × half plate'],
])('three of %j with the count read %j', (unit, expected) => {
  expect(formatAmountWithCount(unit, 3, 'en')).toBe(expected);
});

test('a formatted amount parses back to the same total', () => {
  const unitArbitrary = fc
    .tuple(
      fc.integer({ min: 1, max: 999 }),
      fc.constantFrom('g', 'kg', 'ml', 'litre', 'piece', 'dozen', 'packet', 'bunch'),
    )
    .map((parts) => parts.join(' '));

  assertProperty(
    [unitArbitrary, fc.integer({ min: 1, max: 99 }), fc.constantFrom(...LANGUAGES)],
    (unit, quantity, language) => {
      const total = parseMeasure(formatAmount(unit, quantity, language));

      expect(getBaseAmount(total)).toBeCloseTo(getBaseAmount(parseMeasure(unit)) * quantity);
    },
  );
});

test.each([
  [4000, 250, 1000],
  [3333, 100, 333],
  [1, 100, 1],
])('%i paise a kg sold by %i g costs %i paise', (pricePerKg, stepGrams, price) => {
  expect(getLoosePricing(pricePerKg, stepGrams)).toEqual({ unit: `${stepGrams} g`, price });
});

test('an item key ignores case, spacing and unit notation', () => {
  expect(getItemKey({ name: ' TOOR  dal', unit: '1000gm' })).toBe(
    getItemKey({ name: 'Toor Dal', unit: '1 किलो' }),
  );
});
