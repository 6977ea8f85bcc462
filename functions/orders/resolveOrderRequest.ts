import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/time';

import type { Handler } from '../context';
import { getDataWithId, getDocumentRef } from '../database';
import { deriveOrderId } from './orderAccess';

/** Returns the order that `requestId` created, or voids the id so that a delayed request creates none. */
export const resolveOrderRequest: Handler<'resolveOrderRequest'> = (
  { db, getTime },
  { requestId },
  user,
) => {
  const orderId = deriveOrderId(user.id, requestId);
  return db.runTransaction(async (transaction) => {
    const order = getDataWithId(await transaction.get(getDocumentRef(db, 'orders', orderId)));
    if (order) return order;
    const expiresAt = Timestamp.fromMillis(getTime() + DAY_MS);
    transaction.set(getDocumentRef(db, 'voidedOrderRequests', orderId), { expiresAt });
    return null;
  });
};
