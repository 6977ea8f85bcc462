import { createOpenOrdersQuery } from '@/services/ownerOrders';
import { ownerOrdersState } from '@/state/ownerOrders';

import { useUserQuery } from '../account/useUserQuery';
import { useLiveQuery } from '../useLiveQuery';

/** Returns the owner's received orders that have been neither answered nor silenced. */
export function useRingingOrders() {
  const user = useUserQuery().data;
  const { data: openOrders = [], status } = useLiveQuery(
    user?.storeId ? createOpenOrdersQuery(user.id) : null,
  );
  const silencedOrderIds = ownerOrdersState.useStore((state) => state.silencedOrderIds);
  // A stored order may have been answered since it was stored.
  const waitingOrders =
    status === 'loading' ? [] : openOrders.filter((order) => order.status === 'received');
  return {
    ringingOrders: waitingOrders.filter((order) => !silencedOrderIds.includes(order.id)),
    silence: () =>
      void ownerOrdersState.update({ silencedOrderIds: waitingOrders.map((order) => order.id) }),
  };
}
