import type { CallableInput } from '@/domain/api/contract';
import { AppError } from '@/domain/api/errors';
import type { Order } from '@/domain/orders/order';
import { ORDER_TRANSITIONS } from '@/domain/orders/transitions';
import { MINUTE_MS } from '@/domain/time';

import type { Handler } from '../context';
import { requireOrder } from './orderAccess';
import { saveOrderChange } from './saveOrderChange';

function getTransitionFields(
  input: CallableInput<'updateOrderStatus'>,
  now: number,
): Partial<Order> {
  switch (input.status) {
    case 'accepted':
      return {
        acceptedAt: now,
        expectedAt: input.deliveryMinutes ? now + input.deliveryMinutes * MINUTE_MS : null,
      };
    case 'rejected':
      return { closedAt: now, rejectReason: input.reason };
    case 'cancelled':
      return { closedAt: now };
    case 'delivered':
      return { closedAt: now, deliveryFailure: null };
  }
}

export const updateOrderStatus: Handler<'updateOrderStatus'> = (context, input, user) => {
  const { orderId, status } = input;
  const { from, actor } = ORDER_TRANSITIONS[status];

  return context.db.runTransaction(async (transaction) => {
    const order = await requireOrder(context.db, transaction, {
      orderId,
      userId: user.id,
      role: actor,
    });
    if (order.status === status) return order;
    if (order.status !== from)
      throw new AppError({ code: 'status_conflict', status: order.status });
    const changedOrder = { ...order, status, ...getTransitionFields(input, context.getTime()) };
    return saveOrderChange(context, transaction, changedOrder, status, actor);
  });
};
