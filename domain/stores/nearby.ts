import { clamp } from 'es-toolkit';
import * as z from 'zod/mini';

import { type Coordinates, distanceKm, getBoundingBox } from '../geo';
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

// Each band's edges as fractions of the radius, north of the centre. The bands cover 12% less than a box.
const LATITUDE_BANDS = [
  { south: -1, north: -0.83 },
  { south: -0.83, north: -0.55 },
  { south: -0.55, north: 0.55 },
  { south: 0.55, north: 0.83 },
  { south: 0.83, north: 1 },
];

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

/** Returns boxes that together contain every point within `radiusKm` of `center`. Adjacent boxes share an edge. */
export function getCoveringBands(center: Coordinates, radiusKm: number) {
  const box = getBoundingBox(center, radiusKm);
  const latRadius = box.maxLat - center.lat;
  const lngRadius = box.maxLng - center.lng;
  return LATITUDE_BANDS.map(({ south, north }) => {
    const widestOffset = clamp(0, south, north);
    const halfWidth = lngRadius * Math.sqrt(1 - widestOffset ** 2);
    return {
      minLat: center.lat + south * latRadius,
      maxLat: center.lat + north * latRadius,
      minLng: center.lng - halfWidth,
      maxLng: center.lng + halfWidth,
    };
  });
}

export function sortStoresByRating(stores: NearbyStore[]): NearbyStore[] {
  return [...stores].sort(
    (a, b) =>
      b.ratingAvg - a.ratingAvg || b.ratingCount - a.ratingCount || a.distanceKm - b.distanceKm,
  );
}
