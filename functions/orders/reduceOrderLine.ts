import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '@/domain/api/errors';
import { reduceLine } from '@/domain/orders/lines';

import type { Handler } from '../context';
import { getDocumentRef } from '../database';
import { requireOrder } from './orderAccess';
import { saveOrderChange } from './saveOrderChange';

export const reduceOrderLine: Handler<'reduceOrderLine'> = (
  context,
  { orderId, itemId, quantity, markOutOfStock },
  user,
) =>
  context.db.runTransaction(async (transaction) => {
    const order = await requireOrder(context.db, transaction, {
      orderId,
      userId: user.id,
      role: 'owner',
    });
    if (order.closedAt !== null)
      throw new AppError({ code: 'status_conflict', status: order.status });
    const reduction = reduceLine(order, itemId, quantity);
    if (!reduction) return order;

    const savedOrder = await saveOrderChange(
      context,
      transaction,
      { ...order, ...reduction },
      'line_reduced',
      'owner',
    );
    if (markOutOfStock) {
      transaction.update(getDocumentRef(context.db, 'items', itemId), {
        inStock: false,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    return savedOrder;
  });
