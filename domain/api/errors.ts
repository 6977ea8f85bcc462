import type { LineConflict } from '../cart/lineConflict';
import type { OrderStatus } from '../orders/order';

export type ErrorDetails =
  | {
      code:
        | 'account_required'
        | 'camera_denied'
        | 'cart_full'
        | 'catalogue_full'
        | 'code_expired'
        | 'customer_blocked'
        | 'forbidden'
        | 'invalid_photo'
        | 'last_line'
        | 'location_denied'
        | 'location_unavailable'
        | 'network'
        | 'not_found'
        | 'order_not_delivered'
        | 'own_store_review'
        | 'profile_incomplete'
        | 'quantity_increase'
        | 'request_voided'
        | 'review_exists'
        | 'send_limit'
        | 'sms_unavailable'
        | 'storage_full'
        | 'store_deleted'
        | 'store_offline'
        | 'too_many_waiting_orders'
        | 'unexpected';
    }
  | { code: 'invalid_input'; fields: string[] }
  | { code: 'resend_too_soon'; retryAfterSeconds: number }
  | { code: 'number_locked'; retryAfterSeconds: number }
  | { code: 'wrong_code'; remainingAttempts: number }
  | { code: 'store_closed'; opensAt: number }
  | { code: 'address_too_far'; distanceKm: number }
  | { code: 'line_conflicts'; conflicts: LineConflict[] }
  | { code: 'status_conflict'; status: OrderStatus };

/** An expected failure. `details` crosses the network and is translated for the user. */
export class AppError extends Error {
  readonly details: ErrorDetails;

  constructor(details: ErrorDetails) {
    super(details.code);
    this.name = 'AppError';
    this.details = details;
  }
}
