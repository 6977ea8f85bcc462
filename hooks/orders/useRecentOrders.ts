import { createOrderHistoryQuery } from '@/services/orders';
import { useUserId } from '@/state/session';

import { useLiveQuery } from '../useLiveQuery';

/** Returns the first page of the customer's order history. */
export function useRecentOrders() {
  const userId = useUserId();
  return useLiveQuery(userId ? createOrderHistoryQuery(userId) : null).data;
}
