import { where } from 'firebase/firestore';
import * as z from 'zod/mini';

import { type Order, orderSchema } from '@/domain/orders/order';

import { buildQuery, getDocumentRef, watchDocument } from './firebase/firestore';
import { createPagedQuery } from './liveQuery/createPagedQuery';
import type { LiveQuery } from './liveQuery/types';

export function createOrderQuery(orderId: string): LiveQuery<Order | null> {
  return {
    key: `order/${orderId}`,
    schema: z.nullable(orderSchema),
    subscribe: (observer) =>
      watchDocument(getDocumentRef('orders', orderId), orderSchema, observer),
  };
}

export function createOrderHistoryQuery(customerId: string) {
  return createPagedQuery({
    key: `orderHistory/${customerId}`,
    isPinned: true,
    source: buildQuery('orders', where('customerId', '==', customerId)),
    entrySchema: orderSchema,
    timeField: 'createdAt',
    getTime: (order) => order.createdAt,
  });
}
