import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { CallableInput } from '@/domain/api/contract';
import { AppError } from '@/domain/api/errors';
import { findLineConflict } from '@/domain/cart/lineConflict';
import { distanceKm } from '@/domain/geo';
import { MAX_WAITING_ORDERS } from '@/domain/limits';
import { findDeliveryError } from '@/domain/orders/delivery';
import { calculateOrderTotal } from '@/domain/orders/lines';
import type { Order, OrderLine } from '@/domain/orders/order';
import { getBlockedCustomerId } from '@/domain/stores/blockedCustomer';

import type { Handler } from '../context';
import { type Documents, getDataWithId, getDocumentRef, readDocuments } from '../database';
import { deriveOrderId } from './orderAccess';
import { saveOrderChange } from './saveOrderChange';

type OrderRequest = CallableInput<'placeOrder'>;

async function readOrderInputs(
  db: Firestore,
  transaction: Transaction,
  request: OrderRequest,
  userId: string,
) {
  const [customer, store, address, activity = {}, block, voidedRequest, ...items] =
    await readDocuments(
      transaction,
      getDocumentRef(db, 'users', userId),
      getDocumentRef(db, 'stores', request.storeId),
      getDocumentRef(db, 'addresses', request.addressId),
      getDocumentRef(db, 'customerActivity', userId),
      getDocumentRef(db, 'blockedCustomers', getBlockedCustomerId(request.storeId, userId)),
      getDocumentRef(db, 'voidedOrderRequests', deriveOrderId(userId, request.requestId)),
      ...request.lines.map((line) => getDocumentRef(db, 'items', line.itemId)),
    );
  if (!customer) throw new AppError({ code: 'account_required' });
  return {
    customer,
    store,
    address,
    activity,
    isBlocked: block !== undefined,
    isVoided: voidedRequest !== undefined,
    items,
  };
}

/** Snapshots the stored `items`, which are in the order of `request.lines`. */
function buildOrderLines(
  request: OrderRequest,
  items: (Documents['items'] | undefined)[],
): OrderLine[] {
  const pairs = request.lines.map((line, index) => {
    const item = items[index];
    return { line, item: item?.storeId === request.storeId && !item.isDeleted ? item : undefined };
  });
  const conflicts = pairs.flatMap(({ line, item }) => findLineConflict(line, item) ?? []);
  if (conflicts.length > 0) throw new AppError({ code: 'line_conflicts', conflicts });

  return pairs.flatMap(({ line: { itemId, quantity }, item }) =>
    item
      ? {
          itemId,
          quantity,
          nameSnapshot: item.name,
          unitSnapshot: item.unit,
          priceSnapshot: item.price,
        }
      : [],
  );
}

export const placeOrder: Handler<'placeOrder'> = (context, request, { id: userId }) => {
  const { db } = context;
  const orderId = deriveOrderId(userId, request.requestId);

  return db.runTransaction(async (transaction) => {
    const existingOrder = getDataWithId(
      await transaction.get(getDocumentRef(db, 'orders', orderId)),
    );
    if (existingOrder) return existingOrder;

    const now = context.getTime();
    const { customer, store, address, activity, isBlocked, isVoided, items } =
      await readOrderInputs(db, transaction, request, userId);
    if (isVoided) throw new AppError({ code: 'request_voided' });
    if (!customer.roles.includes('customer') || address?.userId !== userId) {
      throw new AppError({ code: 'profile_incomplete' });
    }
    if (!store) throw new AppError({ code: 'store_deleted' });
    if (isBlocked) throw new AppError({ code: 'customer_blocked' });
    const deliveryError = findDeliveryError(store, address, now);
    if (deliveryError) throw new AppError(deliveryError);
    if ((activity.waitingOrderIds?.length ?? 0) >= MAX_WAITING_ORDERS) {
      throw new AppError({ code: 'too_many_waiting_orders' });
    }

    const lines = buildOrderLines(request, items);
    const newOrder: Order = {
      id: orderId,
      revision: 0,
      status: 'received',
      rejectReason: null,
      deliveryFailure: null,
      storeId: request.storeId,
      ownerId: store.ownerId,
      storeName: store.name,
      storeType: store.type,
      storePhone: store.phone,
      customerId: userId,
      customerName: customer.name,
      customerPhone: customer.phone,
      contactName: address.contactName,
      contactPhone: address.contactPhone,
      addressText: address.text,
      landmark: address.landmark,
      lat: address.lat,
      lng: address.lng,
      distanceKm: distanceKm(store, address),
      isFirstOrder: !activity.orderedStoreIds?.includes(request.storeId),
      lines,
      removedLines: [],
      total: calculateOrderTotal(lines),
      paymentMethod: 'cash',
      note: request.note,
      missingItemPolicy: request.missingItemPolicy,
      reviewed: false,
      createdAt: now,
      acceptedAt: null,
      expectedAt: null,
      closedAt: null,
    };
    const order = await saveOrderChange(context, transaction, newOrder, 'received', 'customer');
    transaction.set(
      getDocumentRef(db, 'customerActivity', userId),
      {
        waitingOrderIds: FieldValue.arrayUnion(orderId),
        orderedStoreIds: FieldValue.arrayUnion(request.storeId),
      },
      { merge: true },
    );
    return order;
  });
};
