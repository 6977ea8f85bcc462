import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { phoneSchema } from '@/domain/fields';
import { formatPhone, parsePhone } from '@/domain/phone';

import { assertProperty } from './assertProperty';

const phoneArbitrary = fc.integer({ min: 6_000_000_000, max: 9_999_999_999 }).map(String);

test.each([
  '9876543210',
  '+91 98765-43210',
  '09876543210',
  '919876543210',
  '0091 98765 43210',
  '(+91) 98765.43210',
  '९८७६५४३२१०',
  '৯৮৭৬৫৪৩২১০',
  '\u202a+91\u00a098765\u201143210\u202c',
])('parses %j', (text) => {
  expect(parsePhone(text)).toBe('9876543210');
});

test.each([
  '',
  '987654321',
  '98765432101',
  '5876543210',
  '+1 9876543210',
  '+91 98765432',
  '98765 4321O',
  '9876543210 / 9876543211',
])('refuses %j', (text) => {
  expect(parsePhone(text)).toBeNull();
});

test('keeps a leading 91 that is part of the number', () => {
  expect(parsePhone('9198765432')).toBe('9198765432');
});

test('parses what formatPhone returns', () => {
  assertProperty([phoneArbitrary], (phone) => {
    expect(parsePhone(formatPhone(phone))).toBe(phone);
  });
});

test('accepts the same ten-digit numbers as the server', () => {
  assertProperty([fc.stringMatching(/^\d{10}$/)], (digits) => {
    expect(parsePhone(digits) !== null).toBe(phoneSchema.safeParse(digits).success);
  });
});
