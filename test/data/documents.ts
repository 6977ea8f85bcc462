import { randomBytes } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { HOUR_MS } from '@/domain/time';
import type { Documents } from '@/functions/database';

import { SAMPLE_CENTER } from './sampleCenter';

type Fields<Name extends keyof Documents, RequiredKey extends keyof Documents[Name]> = Partial<
  Documents[Name]
> &
  Pick<Documents[Name], RequiredKey>;

export function buildUserDocument(fields: Fields<'users', 'phone'>): Documents['users'] {
  return {
    name: '',
    roles: [],
    storeId: null,
    language: 'en',
    largeText: false,
    createdAt: Date.now(),
    ...fields,
  };
}

export function buildStoreDocument(
  fields: Fields<'stores', 'ownerId' | 'phone'>,
): Documents['stores'] {
  return {
    name: 'Taaza Sabzi',
    type: 'vegetable',
    addressText: 'Shop 4, Main Market',
    ...SAMPLE_CENTER,
    isOnline: true,
    offlineUntil: null,
    hours: '',
    openingTimes: null,
    weeklyDayOff: null,
    ratingAvg: 0,
    ratingCount: 0,
    ratingSum: 0,
    shareSlug: randomBytes(8).toString('hex'),
    createdAt: Date.now(),
    ...fields,
  };
}

export function buildItemDocument(
  fields: Fields<'items', 'storeId' | 'name' | 'price'>,
): Documents['items'] {
  const updatedAt = Timestamp.fromMillis(Date.now() - HOUR_MS);
  return {
    category: 'Vegetables',
    unit: '1 kg',
    photoId: null,
    inStock: true,
    isLoose: false,
    isDeleted: false,
    updatedAt,
    ...fields,
  };
}

export function buildAddressDocument(
  fields: Fields<'addresses', 'userId'>,
): Documents['addresses'] {
  return {
    label: 'Home',
    text: 'B-14, behind the park gate',
    landmark: '',
    contactName: '',
    contactPhone: '',
    ...SAMPLE_CENTER,
    isDefault: true,
    ...fields,
  };
}
