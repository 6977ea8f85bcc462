import type { ErrorDetails } from '../api/errors';
import { type Coordinates, distanceKm } from '../geo';
import { DELIVERY_RADIUS_KM } from '../limits';
import { getStoreAvailability } from '../stores/availability';
import type { StoreSchedule } from '../stores/store';

/** Returns why `store` cannot take an order for `destination` at time `now`, or null if it can. */
export function findDeliveryError(
  store: StoreSchedule & Coordinates,
  destination: Coordinates | undefined,
  now: number,
): ErrorDetails | null {
  const availability = getStoreAvailability(store, now);
  if (availability.state === 'offline') return { code: 'store_offline' };
  if (availability.state === 'closed')
    return { code: 'store_closed', opensAt: availability.opensAt };
  const distance = destination ? distanceKm(store, destination) : 0;
  return distance > DELIVERY_RADIUS_KM ? { code: 'address_too_far', distanceKm: distance } : null;
}
