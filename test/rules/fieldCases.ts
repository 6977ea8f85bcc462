import { mapKeys, mapValues, omit } from 'es-toolkit';
import { deleteField, serverTimestamp } from 'firebase/firestore';

import { LANGUAGES } from '@/domain/language';
import { MAX_PRICE_PAISE, MAX_TEXT_LENGTH } from '@/domain/limits';
import { STORE_TYPES } from '@/domain/stores/store';
import { DAY_MS, MINUTES_PER_DAY } from '@/domain/time';

import {
  BOOLEAN_VALUES,
  createCoordinateValues,
  createEnumValues,
  createIntegerValues,
  createProtectedValues,
  createTextValues,
  extendValues,
  PHONE_VALUES,
} from './fieldValues';
import { buildNewItem, DOCUMENTS } from './fixtures';

const OPENING_TIMES = { openMinute: 540, closeMinute: 1260 };

function createOpeningMinuteValues(field) {
  return mapValues(createIntegerValues(0, MINUTES_PER_DAY - 1), (minutes) =>
    mapKeys(
      mapValues(minutes, (minute) => ({ ...OPENING_TIMES, [field]: minute })),
      (_times, description) => `${field} of ${description}`,
    ),
  );
}

/** Every field of each client-writable collection. Rows with `newPath` are also tested on create. */
const FIELD_TABLE = [
  {
    actor: 'customer',
    path: 'users/customer',
    fields: {
      name: createTextValues(1, MAX_TEXT_LENGTH.personName),
      largeText: BOOLEAN_VALUES,
      language: createEnumValues(LANGUAGES),
      phone: createProtectedValues('9000000000'),
      roles: createProtectedValues(['customer', 'owner']),
      storeId: createProtectedValues('store'),
      createdAt: createProtectedValues(1),
    },
  },
  {
    actor: 'customer',
    path: 'addresses/address',
    newPath: 'addresses/new',
    newData: DOCUMENTS['addresses/address'],
    fields: {
      label: createTextValues(1, MAX_TEXT_LENGTH.addressLabel),
      text: createTextValues(1, MAX_TEXT_LENGTH.address),
      landmark: createTextValues(0, MAX_TEXT_LENGTH.landmark),
      contactName: createTextValues(0, MAX_TEXT_LENGTH.personName),
      contactPhone: extendValues(PHONE_VALUES, { valid: { 'an empty string': '' } }),
      lat: createCoordinateValues(90),
      lng: createCoordinateValues(180),
      isDefault: BOOLEAN_VALUES,
      userId: createProtectedValues('stranger'),
    },
  },
  {
    actor: 'owner',
    path: 'stores/store',
    fields: {
      name: createTextValues(2, MAX_TEXT_LENGTH.storeName),
      type: createEnumValues(STORE_TYPES),
      phone: extendValues(PHONE_VALUES, { invalid: { 'an empty string': '' } }),
      addressText: createTextValues(1, MAX_TEXT_LENGTH.address),
      lat: createCoordinateValues(90),
      lng: createCoordinateValues(180),
      isOnline: BOOLEAN_VALUES,
      offlineUntil: {
        valid: { null: null, 'a time in two days': Date.now() + 2 * DAY_MS },
        invalid: {
          'a time in eight days': Date.now() + 8 * DAY_MS,
          'a negative time': -1,
          'a timestamp': new Date(),
        },
      },
      hours: createTextValues(0, MAX_TEXT_LENGTH.hours),
      openingTimes: [
        createOpeningMinuteValues('openMinute'),
        createOpeningMinuteValues('closeMinute'),
        {
          valid: { null: null },
          invalid: {
            'a missing key': omit(OPENING_TIMES, ['closeMinute']),
            'an unknown key': { ...OPENING_TIMES, lunchMinute: 780 },
            'a string': '9 to 9',
          },
        },
      ].reduce(extendValues),
      weeklyDayOff: extendValues(createIntegerValues(0, 6), { valid: { null: null } }),
      ownerId: createProtectedValues('otherOwner'),
      ratingAvg: createProtectedValues(5),
      ratingCount: createProtectedValues(100),
      ratingSum: createProtectedValues(500),
      shareSlug: createProtectedValues('other-slug'),
      createdAt: createProtectedValues(1),
    },
  },
  {
    actor: 'owner',
    path: 'items/item',
    requiredChanges: { inStock: false, updatedAt: serverTimestamp() },
    newPath: 'items/new',
    newData: buildNewItem('store'),
    fields: {
      name: createTextValues(1, MAX_TEXT_LENGTH.itemName),
      category: createTextValues(0, MAX_TEXT_LENGTH.category),
      price: createIntegerValues(1, MAX_PRICE_PAISE),
      unit: createTextValues(1, MAX_TEXT_LENGTH.unit),
      inStock: BOOLEAN_VALUES,
      isLoose: BOOLEAN_VALUES,
      isDeleted: BOOLEAN_VALUES,
      updatedAt: {
        valid: { 'server time': serverTimestamp() },
        invalid: { 'device time': new Date() },
      },
      storeId: createProtectedValues('otherStore'),
      photoId: createProtectedValues('photo'),
    },
  },
  {
    actor: 'owner',
    path: 'blockedCustomers/store_customer',
    newPath: 'blockedCustomers/store_stranger',
    newData: { storeId: 'store', customerId: 'stranger', customerName: 'Ravi' },
    fields: {
      customerName: createTextValues(1, MAX_TEXT_LENGTH.personName),
      storeId: createProtectedValues('otherStore'),
      customerId: createProtectedValues('otherOwner'),
    },
  },
];

/** Lists the single-field edits to try. An edit without a `value` removes its field. */
function listEdits(fields) {
  const toEdits = (field, values, isAllowed) =>
    Object.entries(values).map(([description, value]) => ({
      field,
      description,
      value,
      isAllowed,
    }));
  return [
    ...Object.entries(fields).flatMap(([field, { valid, invalid }]) => [
      ...toEdits(field, valid, true),
      ...toEdits(field, { ...invalid, missing: undefined }, false),
    ]),
    ...toEdits('isPremium', { 'an unknown field': true }, false),
  ];
}

function expandRow({ actor, path, requiredChanges, newPath, newData, fields }) {
  const [collectionName] = path.split('/');
  return listEdits(fields).flatMap(({ field, description, value, isAllowed }) => {
    const isRemoval = value === undefined;
    const requests = [
      {
        operation: 'update',
        path,
        data: { ...requiredChanges, [field]: isRemoval ? deleteField() : value },
      },
    ];
    if (newPath) {
      const data = isRemoval ? omit(newData, [field]) : { ...newData, [field]: value };
      requests.push({ operation: 'create', path: newPath, data });
    }
    return requests.map((request) => ({
      ...request,
      actor,
      isAllowed,
      name: `${request.operation} ${collectionName}.${field}: ${description}`,
    }));
  });
}

export const FIELD_CASES = FIELD_TABLE.flatMap(expandRow);
