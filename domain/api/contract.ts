import * as z from 'zod/mini';

import { nameFormSchema } from '../account/forms';
import type { Item } from '../catalogue/item';
import type { ItemRow } from '../catalogue/sync';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  languageSchema,
  phoneSchema,
  priceSchema,
  quantitySchema,
} from '../fields';
import {
  MAX_ORDER_LINES,
  MAX_PRICE_LIST_BYTES,
  MAX_QUANTITY,
  MAX_STORES_PER_SEARCH,
  MAX_TEXT_LENGTH,
  PHOTO_SIZES,
  SIGN_IN_CODE_LENGTH,
} from '../limits';
import { noteSchema, reasonFormSchema, shoppingListSchema } from '../orders/forms';
import { MISSING_ITEM_POLICIES, type Order } from '../orders/order';
import { type PriceList, priceListOptionsSchema } from '../priceList';
import { MAX_STARS } from '../stores/review';
import { storeDetailsSchema } from '../stores/store';
import { MINUTES_PER_DAY } from '../time';
import type { ErrorDetails } from './errors';

export const FUNCTIONS_REGION = 'asia-south1';

function createBase64Schema(maxBytes: number) {
  return z.string().check(z.maxLength(Math.ceil(maxBytes / 3) * 4));
}

const reasonSchema = reasonFormSchema.shape.reason;
const storeIdsSchema = z.array(idSchema).check(z.maxLength(MAX_STORES_PER_SEARCH));

// Not trimmed: the name and unit are compared with the stored item exactly.
const requestedLineSchema = z.object({
  name: z.string().check(z.maxLength(MAX_TEXT_LENGTH.itemName)),
  unit: z.string().check(z.maxLength(MAX_TEXT_LENGTH.unit)),
  quantity: quantitySchema,
});

const orderLinesSchema = z
  .array(z.extend(requestedLineSchema, { itemId: idSchema, price: priceSchema }))
  .check(
    z.minLength(1),
    z.maxLength(MAX_ORDER_LINES),
    z.refine((lines) => new Set(lines.map((line) => line.itemId)).size === lines.length),
  );

export const INPUT_SCHEMAS = {
  requestCode: z.object({ phone: phoneSchema, language: z.optional(languageSchema) }),
  verifyCode: z.object({
    phone: phoneSchema,
    code: z.string().check(z.regex(/^\d+$/), z.length(SIGN_IN_CODE_LENGTH)),
  }),

  registerCustomer: nameFormSchema,
  registerStore: storeDetailsSchema,
  registerDeviceToken: z.object({
    token: createTextSchema(1, 4096),
    platform: z.enum(['android', 'ios', 'web']),
  }),
  deleteAccount: z.object({}),

  placeOrder: z.object({
    requestId: idSchema,
    storeId: idSchema,
    addressId: idSchema,
    lines: orderLinesSchema,
    note: noteSchema,
    missingItemPolicy: z.enum(MISSING_ITEM_POLICIES),
  }),
  resolveOrderRequest: z.object({ requestId: idSchema }),
  updateOrderStatus: z.discriminatedUnion('status', [
    z.object({
      orderId: idSchema,
      status: z.literal('accepted'),
      deliveryMinutes: z.nullish(createIntegerSchema(1, MINUTES_PER_DAY)),
    }),
    z.object({ orderId: idSchema, status: z.literal('rejected'), reason: reasonSchema }),
    z.object({ orderId: idSchema, status: z.enum(['cancelled', 'delivered']) }),
  ]),
  reduceOrderLine: z.object({
    orderId: idSchema,
    itemId: idSchema,
    quantity: createIntegerSchema(0, MAX_QUANTITY),
    markOutOfStock: z.boolean(),
  }),
  recordDeliveryFailure: z.object({ orderId: idSchema, reason: reasonSchema }),
  submitReview: z.object({
    orderId: idSchema,
    stars: createIntegerSchema(1, MAX_STARS),
    text: createTextSchema(0, MAX_TEXT_LENGTH.review),
  }),

  getCatalogue: z.object({ storeId: idSchema }),
  setItemPhoto: z.object({
    itemId: idSchema,
    /** JPEG files in base64. Null removes the item's photo. */
    photo: z.nullable(
      z.object({
        full: createBase64Schema(PHOTO_SIZES.full.maxBytes),
        thumbnail: createBase64Schema(PHOTO_SIZES.thumbnail.maxBytes),
      }),
    ),
  }),
  previewPriceList: z.object({
    fileName: createTextSchema(1, 255),
    base64: createBase64Schema(MAX_PRICE_LIST_BYTES),
    options: priceListOptionsSchema,
  }),
  searchItems: z.object({
    storeIds: storeIdsSchema,
    query: createTextSchema(1, MAX_TEXT_LENGTH.searchQuery),
  }),
  compareStores: z.object({
    storeIds: storeIdsSchema,
    basket: z.union([
      z.object({ listText: shoppingListSchema }),
      z.object({
        lines: z.array(requestedLineSchema).check(z.minLength(1), z.maxLength(MAX_ORDER_LINES)),
      }),
    ]),
  }),
};

export interface StoreComparison {
  storeId: string;
  matchedCount: number;
  missingCount: number;
  /** The first few of the `missingCount` names. */
  missingNames: string[];
  substitutionCount: number;
  total: number;
}

interface Outputs {
  requestCode: null;
  verifyCode: { token: string; largeText: boolean };
  registerCustomer: null;
  registerStore: { storeId: string };
  registerDeviceToken: { tokenId: string };
  deleteAccount: null;
  placeOrder: Order;
  /** Null means that the request created no order and never will. */
  resolveOrderRequest: Order | null;
  updateOrderStatus: Order;
  reduceOrderLine: Order;
  recordDeliveryFailure: Order;
  submitReview: null;
  getCatalogue: { rows: ItemRow[]; cursor: number };
  setItemPhoto: { photoId: string | null };
  previewPriceList: PriceList;
  searchItems: { storeId: string; items: Item[] }[];
  compareStores: StoreComparison[];
}

export type CallableName = keyof typeof INPUT_SCHEMAS;
export type CallableInput<Name extends CallableName> = z.infer<(typeof INPUT_SCHEMAS)[Name]>;
export type CallableOutput<Name extends CallableName> = Outputs[Name];
export type CallableResult<Name extends CallableName> =
  { ok: true; value: CallableOutput<Name> } | { ok: false; error: ErrorDetails };
