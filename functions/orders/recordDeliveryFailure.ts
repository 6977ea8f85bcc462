import { AppError } from '@/domain/api/errors';

import type { Handler } from '../context';
import { requireOrder } from './orderAccess';
import { saveOrderChange } from './saveOrderChange';

export const recordDeliveryFailure: Handler<'recordDeliveryFailure'> = (
  context,
  { orderId, reason },
  user,
) =>
  context.db.runTransaction(async (transaction) => {
    const order = await requireOrder(context.db, transaction, {
      orderId,
      userId: user.id,
      role: 'owner',
    });
    if (order.status !== 'accepted')
      throw new AppError({ code: 'status_conflict', status: order.status });
    if (order.deliveryFailure?.reason === reason) return order;
    const deliveryFailure = { reason, recordedAt: context.getTime() };
    return saveOrderChange(
      context,
      transaction,
      { ...order, deliveryFailure },
      'delivery_failed',
      'owner',
    );
  });
