import * as z from 'zod/mini';

import { roleSchema } from '../account/user';
import { idSchema } from '../fields';
import type { OrderStatus } from './order';

export type OrderEvent = OrderStatus | 'line_reduced' | 'delivery_failed';

/** Android notification channel ids. */
export const NOTIFICATION_CHANNELS = {
  newOrders: 'new-orders',
  orderUpdates: 'order-updates',
} as const;

/** The payload that identifies the order to open when a notification is tapped. */
export const notificationDataSchema = z.object({
  recipientId: z.string(),
  recipientRole: roleSchema,
  orderId: idSchema,
});
export type NotificationData = z.infer<typeof notificationDataSchema>;

export const pushMessageSchema = z.extend(notificationDataSchema, {
  title: z.string(),
  body: z.string(),
  channelId: z.enum(NOTIFICATION_CHANNELS),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
