import { useState } from 'react';

import { DELIVERY_RADIUS_KM } from '@/domain/limits';
import { FIRST_PAGE_STORE_COUNT } from '@/domain/stores/nearby';
import { createNearbyStoresQuery } from '@/services/nearbyStores';

import { useAddresses } from '../account/useAddresses';
import { useLiveQuery } from '../useLiveQuery';

/** Returns the stores nearest the delivery address, or all within the radius once `needsAllStores`. */
export function useNearbyStores(needsAllStores: boolean) {
  const addresses = useAddresses();
  const center = addresses.deliveryAddress;

  // The wide query stays on once started, since starting it again would read every store again.
  const [hasNeededAllStores, setHasNeededAllStores] = useState(needsAllStores);
  if (needsAllStores && !hasNeededAllStores) setHasNeededAllStores(true);

  const nearest = useLiveQuery(
    center ? createNearbyStoresQuery(center, FIRST_PAGE_STORE_COUNT) : null,
  );
  const needsWideQuery =
    hasNeededAllStores && (nearest.data?.radiusKm ?? Infinity) < DELIVERY_RADIUS_KM;
  const all = useLiveQuery(
    center && needsWideQuery ? createNearbyStoresQuery(center, Infinity) : null,
  );

  const data = all.data ?? nearest.data;
  const storesQuery = needsWideQuery ? all : nearest;
  const { status, error, retry } = center ? storesQuery : addresses;
  return {
    status,
    error,
    retry,
    data: data?.stores,
    isComplete: data?.radiusKm === DELIVERY_RADIUS_KM,
  };
}
