// Each export describes one field type as `valid` and `invalid` values, keyed by a description.

export function createTextValues(minLength, maxLength) {
  const tooShortValues = minLength > 0 && {
    'too few characters': 'a'.repeat(minLength - 1),
    'only spaces': ' '.repeat(minLength),
  };
  return {
    valid: {
      'the minimum length': 'a'.repeat(minLength),
      'the maximum length': 'a'.repeat(maxLength),
      'the maximum length in Hindi': ''.padEnd(maxLength, 'आलू'),
    },
    invalid: {
      ...tooShortValues,
      'too many characters': 'a'.repeat(maxLength + 1),
      'too many characters in Hindi': ''.padEnd(maxLength + 1, 'आलू'),
      'padding beyond the maximum length': 'aa'.padEnd(maxLength + 1),
      'a number': 12,
      'a list': ['a', 'b'],
      null: null,
    },
  };
}

export function createIntegerValues(minimum, maximum) {
  return {
    valid: { 'the minimum': minimum, 'the maximum': maximum },
    invalid: {
      'less than the minimum': minimum - 1,
      'more than the maximum': maximum + 1,
      'a fraction': minimum + 0.5,
      'a string': String(minimum),
    },
  };
}

export function createCoordinateValues(maximum) {
  return {
    valid: { 'the minimum': -maximum, 'the maximum': maximum, 'a fraction': 28.5 },
    invalid: {
      'less than the minimum': -maximum - 0.001,
      'more than the maximum': maximum + 0.001,
      NaN: NaN,
      Infinity: Infinity,
      'a string': '28.5',
      null: null,
    },
  };
}

export function createEnumValues(members) {
  return {
    valid: Object.fromEntries(members.map((member) => [member, member])),
    invalid: { 'an unknown member': 'unknown', 'a list': [members[0]] },
  };
}

export function createProtectedValues(otherValue) {
  return { valid: {}, invalid: { 'another value': otherValue } };
}

export function extendValues(values, { valid = {}, invalid = {} }) {
  return { valid: { ...values.valid, ...valid }, invalid: { ...values.invalid, ...invalid } };
}

export const BOOLEAN_VALUES = {
  valid: { true: true, false: false },
  invalid: { 'a string': 'true', 'a number': 1, null: null },
};

export const PHONE_VALUES = {
  valid: { 'a mobile number': '6000000000' },
  invalid: {
    'nine digits': '987654321',
    'eleven digits': '98765432101',
    'a leading 5': '5876543210',
    'a country code': '+919876543210',
    'Devanagari digits': '९८७६५४३२१०',
    'a number': 9876543210,
  },
};
