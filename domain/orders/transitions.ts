import type { Role } from '../account/user';
import type { OrderStatus } from './order';

/** Every allowed status change, keyed by the target status. */
export const ORDER_TRANSITIONS = {
  accepted: { from: 'received', actor: 'owner' },
  rejected: { from: 'received', actor: 'owner' },
  cancelled: { from: 'received', actor: 'customer' },
  delivered: { from: 'accepted', actor: 'owner' },
} as const satisfies Partial<Record<OrderStatus, { from: OrderStatus; actor: Role }>>;
