import { uniqBy } from 'es-toolkit';
import { where } from 'firebase/firestore';
import * as z from 'zod/mini';

import { type Coordinates, getBoundingBox } from '@/domain/geo';
import { DELIVERY_RADIUS_KM } from '@/domain/limits';
import {
  filterStoresByDistance,
  getCoveringBands,
  getNextSearchRadius,
  INITIAL_SEARCH_RADIUS_KM,
  nearbyStoreSchema,
} from '@/domain/stores/nearby';
import { type Store, storeSchema } from '@/domain/stores/store';

import { buildQuery, watchQuery } from './firebase/firestore';
import type { LiveQuery, QueryObserver } from './liveQuery/types';

/** `stores` holds every store within `radiusKm`, nearest first. */
const nearbyStoresSchema = z.object({ stores: z.array(nearbyStoreSchema), radiusKm: z.number() });
type NearbyStores = z.infer<typeof nearbyStoresSchema>;

function buildBoxQuery(box: ReturnType<typeof getBoundingBox>) {
  return buildQuery(
    'stores',
    where('lat', '>=', box.minLat),
    where('lat', '<=', box.maxLat),
    where('lng', '>=', box.minLng),
    where('lng', '<=', box.maxLng),
  );
}

/** Widens one box from `initialRadiusKm` until its circle holds `targetCount` stores. */
function watchNearestStores(
  center: Coordinates,
  targetCount: number,
  initialRadiusKm: number,
  observer: QueryObserver<NearbyStores>,
) {
  let unsubscribe = watchRadius(initialRadiusKm);

  function watchRadius(radiusKm: number): () => void {
    return watchQuery(buildBoxQuery(getBoundingBox(center, radiusKm)), storeSchema, {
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
}

/** Watches the delivery circle in bands, which skips most of the stores in its box's corners. */
function watchAllStores(center: Coordinates, observer: QueryObserver<NearbyStores>) {
  const bands = getCoveringBands(center, DELIVERY_RADIUS_KM);
  const liveStoresByBand = new Map<number, Store[]>();

  const subscriptions = bands.map((band, bandIndex) =>
    watchQuery(buildBoxQuery(band), storeSchema, {
      onData(storesInBand) {
        liveStoresByBand.set(bandIndex, storesInBand);
        if (liveStoresByBand.size < bands.length) return;
        const candidates = uniqBy([...liveStoresByBand.values()].flat(), (store) => store.id);
        const stores = filterStoresByDistance(candidates, center, DELIVERY_RADIUS_KM);
        observer.onData({ stores, radiusKm: DELIVERY_RADIUS_KM });
      },
      onDisconnect() {
        liveStoresByBand.delete(bandIndex);
        observer.onDisconnect();
      },
      onError(error) {
        liveStoresByBand.delete(bandIndex);
        observer.onError(error);
      },
    }),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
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
      if (targetCount === Infinity) return watchAllStores(center, observer);
      const initialRadiusKm = cachedData?.radiusKm ?? INITIAL_SEARCH_RADIUS_KM;
      return watchNearestStores(center, targetCount, initialRadiusKm, observer);
    },
  };
}
