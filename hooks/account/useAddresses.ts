import { getDefaultAddress } from '@/domain/account/address';
import { createAddressesQuery } from '@/services/addresses';
import { useUserId } from '@/state/session';

import { useLiveQuery } from '../useLiveQuery';

/** Returns the saved addresses. The default one is where stores are searched and orders go. */
export function useAddresses() {
  const userId = useUserId();
  const query = useLiveQuery(userId ? createAddressesQuery(userId) : null);
  return { ...query, deliveryAddress: query.data && getDefaultAddress(query.data) };
}
