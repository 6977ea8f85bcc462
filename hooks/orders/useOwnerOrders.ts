import { partition, sumBy, uniqBy } from 'es-toolkit';

import { useUser } from '@/contexts/UserContext';
import { getIndiaDayStart } from '@/domain/time';
import {
  createCompletedOrdersQuery,
  createFailedDeliveriesQuery,
  createOpenOrdersQuery,
  createOrderTotalsQuery,
} from '@/services/ownerOrders';

import { useLiveQuery } from '../useLiveQuery';
import { usePagedQuery } from '../usePagedQuery';

export const ORDER_TABS = ['received', 'accepted', 'completed'] as const;
export type OrderTab = (typeof ORDER_TABS)[number];

/** Returns the orders in `tab`, with every tab's count and the day's cash. */
export function useOwnerOrders(tab: OrderTab, now: number) {
  const ownerId = useUser().id;
  const open = useLiveQuery(createOpenOrdersQuery(ownerId));
  const totals = useLiveQuery(createOrderTotalsQuery(ownerId, getIndiaDayStart(now))).data;
  const failed = usePagedQuery(tab === 'accepted' ? createFailedDeliveriesQuery(ownerId) : null);
  const completed = usePagedQuery(tab === 'completed' ? createCompletedOrdersQuery(ownerId) : null);
  const [received, accepted] = partition(open.data ?? [], (order) => order.status === 'received');

  const lists = {
    received: { query: open, orders: received, pagination: undefined },
    accepted: {
      query: open,
      // The two queries update separately, so an order can briefly be in both.
      orders: uniqBy([...accepted, ...(failed.data ?? [])], (order) => order.id),
      pagination: failed.pagination,
    },
    completed: { query: completed, orders: completed.data ?? [], pagination: completed.pagination },
  };

  return {
    ...lists[tab],
    counts: {
      received: open.data && received.length,
      accepted: open.data && accepted.length,
      completed: totals?.completedCount,
    },
    cashToday: totals?.cashToday,
    cashToCollect: open.data && sumBy(accepted, (order) => order.total),
  };
}
