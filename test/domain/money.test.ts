import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { formatPriceInput, formatRupees, formatShelfPrice, parseRupees } from '@/domain/money';

import { assertProperty } from './assertProperty';

test.each([
  ['40', 4000],
  ['40.5', 4050],
  ['40.', 4000],
  ['19.99', 1999],
  ['0.05', 5],
  ['₹1,250.50', 125_050],
  ['Rs. 40/-', 4000],
  ['Rs.40', 4000],
  ['INR 40 only', 4000],
  ['४० रुपये', 4000],
  ['1,23,456', 12_345_600],
  ['123,456', 12_345_600],
])('parses %j as %i paise', (text, expected) => {
  expect(parseRupees(text)).toBe(expected);
});

test.each([
  '',
  '₹',
  '-40',
  '12,50',
  '1.250',
  '1.2.3',
  '40-50',
  '40 50',
  '40/kg',
  '1e3',
  '$40',
  '40½',
  '9'.repeat(20),
])('refuses %j', (text) => {
  expect(parseRupees(text)).toBeNull();
});

test.each([
  [0, '₹0.00'],
  [5, '₹0.05'],
  [10_500, '₹105.00'],
  [12_345_650, '₹1,23,456.50'],
])('formats %i paise as %s', (paise, expected) => {
  expect(formatRupees(paise)).toBe(expected);
});

test('a shelf price omits only a zero fraction', () => {
  expect([4000, 4050].map(formatShelfPrice)).toEqual(['₹40', '₹40.50']);
});

test.each(Object.entries({ formatRupees, formatShelfPrice, formatPriceInput }))(
  'parses what %s returns',
  (_name, formatPaise) => {
    assertProperty([fc.integer({ min: 0, max: 10_000_000_000 })], (paise) => {
      expect(parseRupees(formatPaise(paise))).toBe(paise);
    });
  },
);
