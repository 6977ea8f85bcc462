import { DELETED_USER_ID, DELETED_USER_NAME, type Role } from '@/domain/account/user';
import { type Order, REASON_CODES } from '@/domain/orders/order';

import type { ServerContext } from '../context';
import { getDataWithId, getDocumentRef } from '../database';
import { saveOrderChange } from '../orders/saveOrderChange';

const ANONYMOUS_FIELDS = {
  customer: {
    customerId: DELETED_USER_ID,
    customerName: DELETED_USER_NAME,
    customerPhone: '',
    contactName: '',
    contactPhone: '',
    addressText: '',
    landmark: '',
    lat: null,
    lng: null,
    distanceKm: null,
    note: '',
  },
  owner: { ownerId: DELETED_USER_ID, storeName: DELETED_USER_NAME, storePhone: '' },
} satisfies Record<Role, Partial<Order>>;

/** Removes the personal data of the party `role` from an order, and ends the order if it is unfinished. */
export function anonymizeOrder(context: ServerContext, orderId: string, role: Role): Promise<void> {
  const orderRef = getDocumentRef(context.db, 'orders', orderId);
  const now = context.getTime();
  const reason = `${role}_deleted` as const;

  return context.db.runTransaction(async (transaction) => {
    const storedOrder = getDataWithId(await transaction.get(orderRef));
    if (!storedOrder || storedOrder[`${role}Id`] === DELETED_USER_ID) return;
    const anonymousFields = {
      ...ANONYMOUS_FIELDS[role],
      // A reason that the owner typed may name either party.
      rejectReason: REASON_CODES.find((code) => code === storedOrder.rejectReason) ?? null,
    };
    const order = { ...storedOrder, ...anonymousFields };

    if (order.status === 'received') {
      const status = role === 'customer' ? 'cancelled' : 'rejected';
      const rejectReason = role === 'owner' ? reason : null;
      await saveOrderChange(
        context,
        transaction,
        { ...order, status, rejectReason, closedAt: now },
        status,
        role,
      );
    } else if (order.status === 'accepted') {
      const deliveryFailure = { reason, recordedAt: now };
      await saveOrderChange(
        context,
        transaction,
        { ...order, deliveryFailure },
        'delivery_failed',
        role,
      );
    } else {
      transaction.update(orderRef, anonymousFields);
    }
  });
}
