import { where } from 'firebase/firestore';
import * as z from 'zod/mini';

import { type Coordinates, getBoundingBox } from '@/domain/geo';
import { DELIVERY_RADIUS_KM } from '@/domain/limits';
import {
  filterStoresByDistance,
  getNextSearchRadius,
  INITIAL_SEARCH_RADIUS_KM,
  nearbyStoreSchema,
} from '@/domain/stores/nearby';
import { storeSchema } from '@/domain/stores/store';

import { buildQuery, watchQuery } from './firebase/firestore';
import type { LiveQuery } from './liveQuery/types';

/** `stores` holds every store within `radiusKm`, nearest first. */
const nearbyStoresSchema = z.object({ stores: z.array(nearbyStoreSchema), radiusKm: z.number() });
type NearbyStores = z.infer<typeof nearbyStoresSchema>;

function buildBoxQuery(center: Coordinates, radiusKm: number) {
  const box = getBoundingBox(center, radiusKm);
  return buildQuery(
    'stores',
    where('lat', '>=', box.minLat),
    where('lat', '<=', box.maxLat),
    where('lng', '>=', box.minLng),
    where('lng', '<=', box.maxLng),
  );
}

/** Widens the search until it has `targetCount` stores. A `targetCount` of Infinity finds them all. */
export function createNearbyStoresQuery(
  center: Coordinates,
  targetCount: number,
): LiveQuery<NearbyStores> {
  return {
    key: `nearbyStores/${center.lat},${center.lng}/${targetCount}`,
    schema: nearbyStoresSchema,
    subscribe(observer, cachedData) {
      const initialRadiusKm =
        targetCount === Infinity ? DELIVERY_RADIUS_KM : INITIAL_SEARCH_RADIUS_KM;
      let unsubscribe = watchRadius(cachedData?.radiusKm ?? initialRadiusKm);

      function watchRadius(radiusKm: number): () => void {
        return watchQuery(buildBoxQuery(center, radiusKm), storeSchema, {
          ...observer,
          onData(storesInBox) {
            const stores = filterStoresByDistance(storesInBox, center, radiusKm);
            if (stores.length >= targetCount || radiusKm >= DELIVERY_RADIUS_KM) {
              return observer.onData({ stores, radiusKm });
            }
            unsubscribe();
            unsubscribe = watchRadius(getNextSearchRadius(radiusKm, stores.length, targetCount));
          },
        });
      }
      return () => unsubscribe();
    },
  };
}
