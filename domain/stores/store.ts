import * as z from 'zod/mini';

import { coordinatesSchema, createTextSchema, phoneSchema } from '../fields';
import { MAX_TEXT_LENGTH } from '../limits';

export const STORE_TYPES = ['general', 'vegetable', 'meat', 'restaurant'] as const;
export type StoreType = (typeof STORE_TYPES)[number];

export const storeDetailsSchema = z.object({
  name: createTextSchema(2, MAX_TEXT_LENGTH.storeName),
  type: z.enum(STORE_TYPES, 'storeType'),
  phone: phoneSchema,
  addressText: createTextSchema(1, MAX_TEXT_LENGTH.address),
  ...coordinatesSchema.shape,
});
export type StoreDetails = z.infer<typeof storeDetailsSchema>;

export const storeSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  type: z.enum(STORE_TYPES),
  phone: z.string(),
  addressText: z.string(),
  lat: z.number(),
  lng: z.number(),
  isOnline: z.boolean(),
  /** While `isOnline` is true, the store still takes no orders before this time. */
  offlineUntil: z.nullable(z.number()),
  hours: z.string(),
  /** Minutes after midnight in India. A `closeMinute` at or before `openMinute` is on the next day. */
  openingTimes: z.nullable(z.object({ openMinute: z.number(), closeMinute: z.number() })),
  /** 0 is Sunday. */
  weeklyDayOff: z.nullable(z.number()),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  shareSlug: z.string(),
  createdAt: z.number(),
});
export type Store = z.infer<typeof storeSchema>;

export type StoreSchedule = Pick<
  Store,
  'isOnline' | 'offlineUntil' | 'openingTimes' | 'weeklyDayOff'
>;
export type StoreUpdate = Partial<StoreDetails & StoreSchedule & Pick<Store, 'hours'>>;

export const STORE_LINK_PATH = '/s/';

export function getStoreLink(origin: string, store: Pick<Store, 'shareSlug'>): string {
  return `${origin}${STORE_LINK_PATH}${store.shareSlug}`;
}
