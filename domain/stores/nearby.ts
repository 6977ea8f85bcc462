import * as z from 'zod/mini';

import { type Coordinates, distanceKm } from '../geo';
import { DELIVERY_RADIUS_KM } from '../limits';
import { type Store, storeSchema } from './store';

export const nearbyStoreSchema = z.extend(storeSchema, { distanceKm: z.number() });
export type NearbyStore = z.infer<typeof nearbyStoreSchema>;

export const STORE_SORT_KEYS = ['distance', 'rating'] as const;
export type StoreSortKey = (typeof STORE_SORT_KEYS)[number];

export const FIRST_PAGE_STORE_COUNT = 30;
export const INITIAL_SEARCH_RADIUS_KM = 0.25;
const MIN_RADIUS_GROWTH = 1.25;
const MAX_RADIUS_GROWTH = 3;

/** Returns the stores within `radiusKm` of `center`, nearest first. */
export function filterStoresByDistance(
  stores: Store[],
  center: Coordinates,
  radiusKm: number,
): NearbyStore[] {
  return stores
    .map((store) => ({ ...store, distanceKm: distanceKm(center, store) }))
    .filter((store) => store.distanceKm <= radiusKm)
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** Estimates the radius that holds `targetCount` stores from the density found within `radiusKm`. */
export function getNextSearchRadius(
  radiusKm: number,
  foundCount: number,
  targetCount: number,
): number {
  const growth = MIN_RADIUS_GROWTH * Math.sqrt(targetCount / (foundCount + 1));
  return Math.min(DELIVERY_RADIUS_KM, radiusKm * Math.min(growth, MAX_RADIUS_GROWTH));
}

export function sortStoresByRating(stores: NearbyStore[]): NearbyStore[] {
  return [...stores].sort(
    (a, b) =>
      b.ratingAvg - a.ratingAvg || b.ratingCount - a.ratingCount || a.distanceKm - b.distanceKm,
  );
}
