import { AppError } from '@/domain/api/errors';
import { getFirstName } from '@/domain/text';

import type { Handler } from '../context';
import { getDocumentRef } from '../database';
import { requireOrder } from '../orders/orderAccess';

export const submitReview: Handler<'submitReview'> = (
  { db, getTime },
  { orderId, stars, text },
  user,
) =>
  db.runTransaction(async (transaction) => {
    const order = await requireOrder(db, transaction, {
      orderId,
      userId: user.id,
      role: 'customer',
    });
    if (order.ownerId === user.id) throw new AppError({ code: 'own_store_review' });
    if (order.status !== 'delivered') throw new AppError({ code: 'order_not_delivered' });
    if (order.reviewed) throw new AppError({ code: 'review_exists' });
    const storeRef = getDocumentRef(db, 'stores', order.storeId);
    const store = (await transaction.get(storeRef)).data();
    if (!store) throw new AppError({ code: 'store_deleted' });

    const ratingSum = store.ratingSum + stars;
    const ratingCount = store.ratingCount + 1;
    transaction.update(storeRef, { ratingSum, ratingCount, ratingAvg: ratingSum / ratingCount });
    transaction.update(getDocumentRef(db, 'orders', orderId), { reviewed: true });
    transaction.create(getDocumentRef(db, 'reviews', orderId), {
      orderId,
      storeId: order.storeId,
      customerId: user.id,
      customerName: getFirstName(user.name),
      stars,
      text,
      createdAt: getTime(),
    });
    return null;
  });
