import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { addressFormSchema, nameFormSchema, phoneFormSchema } from '@/domain/account/forms';
import { INPUT_SCHEMAS } from '@/domain/api/contract';
import { itemFormSchema, parsePriceDrafts, toItemDetails } from '@/domain/catalogue/forms';
import { createTextSchema } from '@/domain/fields';
import { reasonFormSchema } from '@/domain/orders/forms';
import { reviewFormSchema, storeFormSchema } from '@/domain/stores/forms';

import { assertProperty } from './assertProperty';

const pin = { lat: 28.5, lng: 77.2 };
const FORMS = {
  phone: [phoneFormSchema, { phone: '+91 98765-43210' }],
  name: [nameFormSchema, { name: 'Kamla' }],
  address: [
    addressFormSchema,
    { label: 'Home', text: 'B-14', landmark: '', contactName: '', contactPhone: ' ', pin },
  ],
  store: [
    storeFormSchema,
    { name: ' Taaza Sabzi ', type: 'vegetable', phone: '098765 43210', addressText: 'Shop 4', pin },
  ],
  item: [
    itemFormSchema,
    { name: 'Potato', category: '', price: '₹40', unit: '1 kg', looseStepGrams: null },
  ],
  review: [reviewFormSchema, { stars: 5, text: '' }],
  reason: [reasonFormSchema, { reason: 'Closed' }],
};

function parseForm(formName, fields = {}) {
  const [schema, validValues] = FORMS[formName];
  return schema.safeParse({ ...validValues, ...fields });
}

test.each([
  ['phone', 'phone', 'phone', '12345'],
  ['name', 'name', 'required', '  '],
  ['name', 'name', 'tooLong:60', 'a'.repeat(61)],
  ['address', 'contactPhone', 'phone', '123'],
  ['address', 'pin', 'pin', null],
  ['store', 'name', 'tooShort:2', 'a'],
  ['store', 'type', 'storeType', undefined],
  ['store', 'pin', 'pin', null],
  ['item', 'price', 'price', 'forty'],
  ['item', 'price', 'priceRange', '0'],
  ['item', 'price', 'priceRange', '10000.01'],
  ['item', 'unit', 'required', ''],
  ['review', 'stars', 'stars', 0],
  ['review', 'text', 'tooLong:500', 'a'.repeat(501)],
  ['reason', 'reason', 'required', ''],
])('the %s form reports an invalid %s as "%s"', (formName, field, message, value) => {
  expect(parseForm(formName, { [field]: value }).error.issues).toMatchObject([
    { path: [field], message },
  ]);
});

test('the store form produces the input of registerStore', () => {
  expect(INPUT_SCHEMAS.registerStore.parse(parseForm('store').data)).toEqual({
    name: 'Taaza Sabzi',
    type: 'vegetable',
    phone: '9876543210',
    addressText: 'Shop 4',
    ...pin,
  });
});

test('a blank contact phone becomes an empty string', () => {
  expect(parseForm('address').data.contactPhone).toBe('');
});

test('₹40 a kg sold by 250 g is an item of 250 g at ₹10', () => {
  expect(toItemDetails(parseForm('item', { looseStepGrams: 250 }).data)).toEqual({
    name: 'Potato',
    category: '',
    unit: '250 g',
    price: 1000,
    isLoose: true,
  });
});

test('price drafts are split into priced and invalid entries', () => {
  const [priced, invalid, untouched] = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

  expect(parsePriceDrafts([priced, invalid, untouched], { a: '40', b: '' })).toEqual({
    pricedEntries: [{ entry: priced, price: 4000 }],
    invalidEntries: [invalid],
  });
});

describe('createTextSchema', () => {
  test('measures the maximum in UTF-16 code units, as the Firestore rules do', () => {
    assertProperty([fc.string({ unit: fc.constantFrom('a', 'क', '🥕') })], (text) => {
      expect(createTextSchema(0, 6).safeParse(text).success).toBe(text.length <= 6);
    });
  });

  test('removes a lone surrogate and keeps whole emoji', () => {
    expect(createTextSchema(0, 6).parse('🥕 🥕'.slice(0, -1))).toBe('🥕');
  });
});
