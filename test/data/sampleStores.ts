import { sum } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { type Coordinates, offsetCoordinates } from '@/domain/geo';
import type { StoreType } from '@/domain/stores/store';
import { DAY_MS } from '@/domain/time';
import { getCollection, getDocumentRef } from '@/functions/database';

import { buildItemDocument, buildStoreDocument, buildUserDocument } from './documents';
import { SAMPLE_CATALOGUES } from './sampleCatalogues';

interface SampleStore {
  name: string;
  type: StoreType;
  /** Kilometres north and east of the centre. */
  offset: [number, number];
  stars: number[];
  isOffline?: boolean;
}

// Every name, price and review here is made up.
export const SAMPLE_STORES: SampleStore[] = [
  { name: 'Sharma Kirana', type: 'general', offset: [0.3, 0.25], stars: [5, 4, 5, 5, 4] },
  { name: 'Taaza Sabzi', type: 'vegetable', offset: [-0.6, 0.65], stars: [5, 5, 5, 4, 5] },
  { name: 'City Chicken', type: 'meat', offset: [0.9, -0.8], stars: [], isOffline: true },
  { name: 'Annapurna Tiffin', type: 'restaurant', offset: [-1.1, -0.7], stars: [5, 5, 4] },
  { name: 'Green Cart', type: 'vegetable', offset: [1.5, 0.5], stars: [4, 4, 5] },
  { name: 'Gupta General Store', type: 'general', offset: [0.2, -1.7], stars: [4, 3, 5, 4] },
  { name: 'Qureshi Meat Shop', type: 'meat', offset: [-1.6, 0.9], stars: [5, 4] },
  { name: 'Punjabi Rasoi', type: 'restaurant', offset: [1.3, 1.4], stars: [4, 4, 3] },
  { name: 'Mandi Fresh', type: 'vegetable', offset: [-0.4, -2.1], stars: [3, 4] },
  { name: 'Apna Provision Store', type: 'general', offset: [2.3, -0.6], stars: [] },
  { name: 'Coastal Fish and Meat', type: 'meat', offset: [-2.4, -1.2], stars: [5, 5, 4, 4] },
  { name: 'Amma’s Kitchen', type: 'restaurant', offset: [0.8, 3.1], stars: [5, 5] },
];

const REVIEWER_NAMES = ['Kamla', 'Imran', 'Lakshmi', 'Harpreet', 'Joseph'];
const REVIEW_TEXTS = [
  'Came in half an hour.',
  'सामान ताज़ा था।',
  '',
  'They called before changing anything.',
  '',
];

export async function writeSampleStore(
  db: Firestore,
  sample: SampleStore,
  center: Coordinates,
  phone: string,
): Promise<void> {
  const { name, type, offset, stars, isOffline } = sample;
  const storeIndex = SAMPLE_STORES.indexOf(sample);
  const ownerRef = getCollection(db, 'users').doc();
  const storeRef = getCollection(db, 'stores').doc();
  const storeId = storeRef.id;
  const batch = db.batch();

  batch.set(ownerRef, buildUserDocument({ phone, roles: ['owner'], storeId }));
  batch.set(getDocumentRef(db, 'phoneNumbers', phone), { userId: ownerRef.id });
  batch.set(
    storeRef,
    buildStoreDocument({
      name,
      type,
      phone,
      ownerId: ownerRef.id,
      addressText: `Shop ${storeIndex + 3}, Main Market`,
      ...offsetCoordinates(center, ...offset),
      isOnline: !isOffline,
      hours: '7 am to 9 pm',
      ratingSum: sum(stars),
      ratingCount: stars.length,
      ratingAvg: sum(stars) / (stars.length || 1),
    }),
  );

  // Stores of one type differ in price and range, so that comparing them shows something.
  SAMPLE_CATALOGUES[type].forEach((item, itemIndex) => {
    const variation = itemIndex + storeIndex;
    if (variation % 11 === 10) return;
    const price = Math.round((item.price * (0.95 + (variation % 3) * 0.05)) / 100) * 100;
    batch.set(
      getCollection(db, 'items').doc(),
      buildItemDocument({ ...item, storeId, price, inStock: variation % 13 !== 4 }),
    );
  });

  stars.forEach((starCount, index) => {
    const reviewRef = getCollection(db, 'reviews').doc();
    batch.set(reviewRef, {
      orderId: reviewRef.id,
      storeId,
      customerId: 'sample',
      customerName: REVIEWER_NAMES[index] ?? '',
      stars: starCount,
      text: REVIEW_TEXTS[index] ?? '',
      createdAt: Date.now() - (index + 2) * DAY_MS,
    });
  });
  await batch.commit();
}
