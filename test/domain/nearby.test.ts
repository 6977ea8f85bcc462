import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { offsetCoordinates } from '@/domain/geo';
import { DELIVERY_RADIUS_KM } from '@/domain/limits';
import {
  filterStoresByDistance,
  FIRST_PAGE_STORE_COUNT,
  getNextSearchRadius,
  sortStoresByRating,
} from '@/domain/stores/nearby';

import { SAMPLE_CENTER } from '../data/sampleCenter';
import { assertProperty } from './assertProperty';

function findNearbyIds(distancesKm) {
  const stores = distancesKm.map((northKm) => ({
    id: northKm,
    ...offsetCoordinates(SAMPLE_CENTER, northKm, 0),
  }));
  return filterStoresByDistance(stores, SAMPLE_CENTER, DELIVERY_RADIUS_KM).map(({ id }) => id);
}

test('lists the stores within 5 km, nearest first', () => {
  expect(findNearbyIds([6, 4.99, 3, 5.01, 0])).toEqual([0, 3, 4.99]);
});

test('excludes a store in a corner of the bounding box', () => {
  const store = offsetCoordinates(SAMPLE_CENTER, 4, 4);

  expect(filterStoresByDistance([store], SAMPLE_CENTER, DELIVERY_RADIUS_KM)).toEqual([]);
});

test('sorts by rating, then review count, then distance', () => {
  const expected = [
    { ratingAvg: 5, ratingCount: 1, distanceKm: 4 },
    { ratingAvg: 4, ratingCount: 9, distanceKm: 3 },
    { ratingAvg: 4, ratingCount: 2, distanceKm: 1 },
    { ratingAvg: 4, ratingCount: 2, distanceKm: 2 },
  ];

  expect(sortStoresByRating(expected.toReversed())).toEqual(expected);
});

test('the search radius grows while stores are lacking, up to 5 km', () => {
  assertProperty(
    [fc.integer({ min: 100, max: 4999 }), fc.nat(FIRST_PAGE_STORE_COUNT - 1)],
    (radiusMetres, foundCount) => {
      const nextRadiusKm = getNextSearchRadius(
        radiusMetres / 1000,
        foundCount,
        FIRST_PAGE_STORE_COUNT,
      );

      expect(nextRadiusKm).toBeGreaterThan(radiusMetres / 1000);
      expect(nextRadiusKm).toBeLessThanOrEqual(DELIVERY_RADIUS_KM);
    },
  );
});
