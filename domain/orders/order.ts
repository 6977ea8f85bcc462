import * as z from 'zod/mini';

import { DELETED_USER_ID } from '../account/user';
import type { Coordinates } from '../geo';
import { STORE_TYPES } from '../stores/store';
import { HOUR_MS, MINUTE_MS } from '../time';

export const ORDER_STATUSES = [
  'received',
  'accepted',
  'rejected',
  'cancelled',
  'delivered',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const MISSING_ITEM_POLICIES = ['send_rest', 'call_me'] as const;

// A reason is either one of these codes, which each reader sees translated, or the owner's own text.
export const REJECT_REASONS = [
  'items_unavailable',
  'no_delivery_person',
  'closing_now',
  'too_far',
] as const;
export const DELIVERY_FAILURE_REASONS = [
  'nobody_home',
  'phone_unanswered',
  'address_not_found',
  'customer_declined',
] as const;
export const REASON_CODES = [
  ...REJECT_REASONS,
  ...DELIVERY_FAILURE_REASONS,
  'customer_deleted',
  'owner_deleted',
] as const;
export type ReasonCode = (typeof REASON_CODES)[number];

/** After this long unanswered, the customer is offered a call or another store. */
export const UNANSWERED_ORDER_THRESHOLD_MS = 10 * MINUTE_MS;
/** After this long unanswered, the owner is advised to call before accepting. */
export const STALE_ORDER_THRESHOLD_MS = 2 * HOUR_MS;
// An owner may never mark a delivered order as such.
const MAX_HOME_ORDER_AGE_MS = 48 * HOUR_MS;

const orderLineSchema = z.object({
  itemId: z.string(),
  nameSnapshot: z.string(),
  unitSnapshot: z.string(),
  priceSnapshot: z.number(),
  quantity: z.number(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderSchema = z.object({
  id: z.string(),
  /** Starts at 1 and increases with every change. */
  revision: z.number(),
  status: z.enum(ORDER_STATUSES),
  rejectReason: z.nullable(z.string()),
  deliveryFailure: z.nullable(z.object({ reason: z.string(), recordedAt: z.number() })),

  storeId: z.string(),
  ownerId: z.string(),
  storeName: z.string(),
  storeType: z.enum(STORE_TYPES),
  storePhone: z.string(),

  customerId: z.string(),
  customerName: z.string(),
  customerPhone: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  addressText: z.string(),
  landmark: z.string(),
  /** `lat`, `lng` and `distanceKm` are null once the customer's account is deleted. */
  lat: z.nullable(z.number()),
  lng: z.nullable(z.number()),
  distanceKm: z.nullable(z.number()),
  isFirstOrder: z.boolean(),

  lines: z.array(orderLineSchema),
  /** The quantities that the owner removed from `lines`. */
  removedLines: z.array(orderLineSchema),
  total: z.number(),
  paymentMethod: z.literal('cash'),
  note: z.string(),
  missingItemPolicy: z.enum(MISSING_ITEM_POLICIES),
  reviewed: z.boolean(),

  createdAt: z.number(),
  acceptedAt: z.nullable(z.number()),
  expectedAt: z.nullable(z.number()),
  closedAt: z.nullable(z.number()),
});
export type Order = z.infer<typeof orderSchema>;

/** Returns four digits to say on the phone, derived from the hexadecimal `orderId`. */
export function getOrderCode(orderId: string): string {
  return String(1000 + (parseInt(orderId.slice(0, 8), 16) % 9000));
}

export function isOrderOpen(order: Order): boolean {
  return order.status === 'received' || (order.status === 'accepted' && !order.deliveryFailure);
}

export function hasWaitedLongerThan(order: Order, durationMs: number, now: number): boolean {
  return order.status === 'received' && now - order.createdAt >= durationMs;
}

export function canReviewOrder({ status, reviewed, ownerId, customerId }: Order): boolean {
  return (
    status === 'delivered' && !reviewed && ownerId !== customerId && ownerId !== DELETED_USER_ID
  );
}

export function getPhoneToCall({ contactPhone, customerPhone }: Order): string {
  return contactPhone || customerPhone;
}

export function getOrderPin({ lat, lng }: Order): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Picks from the newest-first `orders` those that are open or failed within the hour, and one to repeat. */
export function selectHomeOrders(orders: Order[], now: number) {
  const getFailureTime = (order: Order) =>
    (order.status === 'rejected' ? order.closedAt : order.deliveryFailure?.recordedAt) ?? 0;
  return {
    activeOrders: orders.filter(
      (order, index) =>
        (isOrderOpen(order) && now - order.createdAt < MAX_HOME_ORDER_AGE_MS) ||
        (index === 0 && now - getFailureTime(order) < HOUR_MS),
    ),
    lastDeliveredOrder: orders.find(
      (order) => order.status === 'delivered' && order.ownerId !== DELETED_USER_ID,
    ),
  };
}

/** Returns the status to display, which distinguishes an accepted order whose delivery failed. */
export function getDisplayStatus(order: Order): OrderStatus | 'delivery_failed' {
  return order.status === 'accepted' && order.deliveryFailure ? 'delivery_failed' : order.status;
}
