import { hash } from 'node:crypto';

import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Role } from '@/domain/account/user';
import { AppError } from '@/domain/api/errors';
import type { Order } from '@/domain/orders/order';

import { getDataWithId, getDocumentRef } from '../database';

const ORDER_ID_LENGTH = 32;

/** Including `userId` means that another user's `requestId` addresses a different order. */
export function deriveOrderId(userId: string, requestId: string): string {
  return hash('sha256', `${userId}:${requestId}`).slice(0, ORDER_ID_LENGTH);
}

/** Reads an order in which `userId` has `role`. A stranger cannot tell it from a missing order. */
export async function requireOrder(
  db: Firestore,
  transaction: Transaction,
  { orderId, userId, role }: { orderId: string; userId: string; role: Role },
): Promise<Order> {
  const order = getDataWithId(await transaction.get(getDocumentRef(db, 'orders', orderId)));
  if (!order || ![order.customerId, order.ownerId].includes(userId)) {
    throw new AppError({ code: 'not_found' });
  }
  if (order[`${role}Id`] !== userId) throw new AppError({ code: 'forbidden' });
  return order;
}
