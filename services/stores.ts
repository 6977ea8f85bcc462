import { limit, where } from 'firebase/firestore';
import * as z from 'zod/mini';

import { reviewSchema } from '@/domain/stores/review';
import { type Store, storeSchema, type StoreUpdate } from '@/domain/stores/store';

import {
  buildQuery,
  commitWrites,
  getDocumentRef,
  watchDocument,
  watchQuery,
} from './firebase/firestore';
import { createPagedQuery } from './liveQuery/createPagedQuery';
import type { LiveQuery } from './liveQuery/types';

const nullableStoreSchema = z.nullable(storeSchema);

/** The data is null if the store does not exist. */
export function createStoreQuery(storeId: string): LiveQuery<Store | null> {
  return {
    key: `store/${storeId}`,
    schema: nullableStoreSchema,
    subscribe: (observer) =>
      watchDocument(getDocumentRef('stores', storeId), storeSchema, observer),
  };
}

export function createStoreBySlugQuery(slug: string): LiveQuery<Store | null> {
  return {
    key: `storeBySlug/${slug}`,
    schema: nullableStoreSchema,
    subscribe: (observer) =>
      watchQuery(buildQuery('stores', where('shareSlug', '==', slug), limit(1)), storeSchema, {
        ...observer,
        onData: (stores) => observer.onData(stores[0] ?? null),
      }),
  };
}

export function createReviewsQuery(storeId: string) {
  return createPagedQuery({
    key: `reviews/${storeId}`,
    source: buildQuery('reviews', where('storeId', '==', storeId)),
    entrySchema: reviewSchema,
    timeField: 'createdAt',
    getTime: (review) => review.createdAt,
  });
}

export function updateStore(storeId: string, fields: StoreUpdate): Promise<void> {
  return commitWrites((transaction) =>
    transaction.update(getDocumentRef('stores', storeId), fields),
  );
}
