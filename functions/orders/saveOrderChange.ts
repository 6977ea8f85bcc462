import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { DELETED_USER_ID, type Role } from '@/domain/account/user';
import { formatRupees } from '@/domain/money';
import { NOTIFICATION_CHANNELS, type OrderEvent } from '@/domain/orders/notification';
import { getOrderCode, type Order } from '@/domain/orders/order';
import { DAY_MS } from '@/domain/time';

import type { ServerContext } from '../context';
import { getDocumentRef } from '../database';
import { getTranslator } from '../translator';

const NOTIFICATION_LIFETIME_MS = 7 * DAY_MS;
const WAIT_ENDING_EVENTS: OrderEvent[] = ['accepted', 'rejected', 'cancelled'];

/**
 * Writes the next revision of `changedOrder` together with one notification request for the party
 * other than `actor`. Every change to an order's status or lines goes through here.
 */
export async function saveOrderChange(
  { db, getTime }: ServerContext,
  transaction: Transaction,
  changedOrder: Order,
  event: OrderEvent,
  actor: Role,
): Promise<Order> {
  const order = { ...changedOrder, revision: changedOrder.revision + 1 };
  const { id: orderId, ...orderFields } = order;
  const recipientRole = actor === 'owner' ? 'customer' : 'owner';
  const recipientId = order[`${recipientRole}Id`];
  const recipient = (await transaction.get(getDocumentRef(db, 'users', recipientId))).data();

  transaction.set(getDocumentRef(db, 'orders', orderId), orderFields);

  if (WAIT_ENDING_EVENTS.includes(event) && order.customerId !== DELETED_USER_ID) {
    const activityRef = getDocumentRef(db, 'customerActivity', order.customerId);
    transaction.set(
      activityRef,
      { waitingOrderIds: FieldValue.arrayRemove(orderId) },
      { merge: true },
    );
  }

  if (recipient) {
    const t = getTranslator(recipient.language);
    const values = { code: getOrderCode(orderId), total: formatRupees(order.total) };
    transaction.create(getDocumentRef(db, 'notificationRequests', `${orderId}_${order.revision}`), {
      recipientId,
      recipientRole,
      orderId,
      event,
      title: t(`messages.orderEvents.${event}.title`, values),
      body: t(`messages.orderEvents.${event}.body`, values),
      channelId:
        event === 'received' ? NOTIFICATION_CHANNELS.newOrders : NOTIFICATION_CHANNELS.orderUpdates,
      createdAt: getTime(),
      expiresAt: Timestamp.fromMillis(getTime() + NOTIFICATION_LIFETIME_MS),
    });
  }
  return order;
}
