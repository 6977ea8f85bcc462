import {
  getAggregateFromServer,
  getCountFromServer,
  limit,
  orderBy,
  query,
  sum,
  where,
} from 'firebase/firestore';
import * as z from 'zod/mini';

import { type Order, orderSchema } from '@/domain/orders/order';

import { buildQuery, watchQuery } from './firebase/firestore';
import { sendRequest } from './firebase/sendRequest';
import { createPagedQuery } from './liveQuery/createPagedQuery';
import type { LiveQuery } from './liveQuery/types';

const orderTotalsSchema = z.object({ completedCount: z.number(), cashToday: z.number() });
type OrderTotals = z.infer<typeof orderTotalsSchema>;

function buildOwnerQuery(ownerId: string) {
  return buildQuery('orders', where('ownerId', '==', ownerId));
}

function buildClosedSinceQuery(ownerId: string, since: number) {
  return query(buildOwnerQuery(ownerId), where('closedAt', '>=', since));
}

/** Received and accepted orders, except those whose delivery failed. */
export function createOpenOrdersQuery(ownerId: string): LiveQuery<Order[]> {
  return {
    key: `openOrders/${ownerId}`,
    isPinned: true,
    schema: z.array(orderSchema),
    subscribe(observer) {
      const source = query(
        buildOwnerQuery(ownerId),
        where('closedAt', '==', null),
        where('deliveryFailure', '==', null),
        orderBy('createdAt'),
      );
      return watchQuery(source, orderSchema, observer);
    },
  };
}

export function createFailedDeliveriesQuery(ownerId: string) {
  return createPagedQuery({
    key: `failedDeliveries/${ownerId}`,
    source: buildOwnerQuery(ownerId),
    entrySchema: orderSchema,
    // Ordering by this field excludes the orders that lack it.
    timeField: 'deliveryFailure.recordedAt',
    getTime: (order) => order.deliveryFailure?.recordedAt,
  });
}

export function createCompletedOrdersQuery(ownerId: string) {
  return createPagedQuery({
    key: `completedOrders/${ownerId}`,
    isPinned: true,
    source: buildClosedSinceQuery(ownerId, 0),
    entrySchema: orderSchema,
    timeField: 'closedAt',
    getTime: (order) => order.closedAt,
  });
}

async function fetchOrderTotals(ownerId: string, dayStart: number): Promise<OrderTotals> {
  const newestFirst = orderBy('closedAt', 'desc');
  const deliveredToday = query(
    buildClosedSinceQuery(ownerId, dayStart),
    where('status', '==', 'delivered'),
  );
  const [completed, cash] = await Promise.all([
    getCountFromServer(query(buildClosedSinceQuery(ownerId, 0), newestFirst)),
    getAggregateFromServer(deliveredToday, { total: sum('total') }),
  ]);
  return { completedCount: completed.data().count, cashToday: cash.data().total };
}

/** Aggregations cannot be watched, so they run again whenever another order closes. */
export function createOrderTotalsQuery(ownerId: string, dayStart: number): LiveQuery<OrderTotals> {
  return {
    key: `orderTotals/${ownerId}/${dayStart}`,
    schema: orderTotalsSchema,
    subscribe(observer) {
      const newestClosedOrder = query(
        buildClosedSinceQuery(ownerId, 0),
        orderBy('closedAt', 'desc'),
        limit(1),
      );
      let lastRefresh = Promise.resolve();
      return watchQuery(newestClosedOrder, orderSchema, {
        ...observer,
        onData() {
          lastRefresh = lastRefresh
            .then(() => sendRequest(() => fetchOrderTotals(ownerId, dayStart)))
            .then(observer.onData, observer.onError);
        },
      });
    },
  };
}
