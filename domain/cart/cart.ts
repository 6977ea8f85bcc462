import { sumBy } from 'es-toolkit';
import * as z from 'zod/mini';

import type { Item } from '../catalogue/item';
import { quantitySchema } from '../fields';
import { MAX_QUANTITY } from '../limits';
import { MISSING_ITEM_POLICIES, type OrderLine } from '../orders/order';

/** `price` and `unit` are the values that the customer saw and agreed to. */
const cartLineSchema = z.object({
  itemId: z.string(),
  name: z.string(),
  unit: z.string(),
  price: z.number(),
  quantity: quantitySchema,
});
export type CartLine = z.infer<typeof cartLineSchema>;

const requestedLineSchema = z.pick(cartLineSchema, { name: true, unit: true, quantity: true });
export type RequestedLine = z.infer<typeof requestedLineSchema>;

const cartStoreSchema = z.object({ id: z.string(), name: z.string() });
export type CartStore = z.infer<typeof cartStoreSchema>;

export const cartSchema = z.object({
  store: z.nullable(cartStoreSchema),
  lines: z.array(cartLineSchema),
  note: z.string(),
  missingItemPolicy: z.enum(MISSING_ITEM_POLICIES),
  /** What a reorder, a list or a move to this store asked for and did not find. */
  missingNames: z.array(z.string()),
  /** Lines of a moved cart whose brand or size differs from what was `requested`. */
  substitutions: z.array(z.object({ itemId: z.string(), requested: requestedLineSchema })),
  /** The id of an order request that was sent and whose outcome is unknown. */
  pendingRequestId: z.nullable(z.string()),
});
export type Cart = z.infer<typeof cartSchema>;
export type CartContents = Pick<Cart, 'lines' | 'missingNames' | 'substitutions'> &
  Partial<Pick<Cart, 'note' | 'missingItemPolicy'>>;

export const EMPTY_CART: Cart = {
  store: null,
  lines: [],
  note: '',
  missingItemPolicy: 'send_rest',
  missingNames: [],
  substitutions: [],
  pendingRequestId: null,
};

export function createCartLine(item: Item, quantity: number): CartLine {
  return { itemId: item.id, name: item.name, unit: item.unit, price: item.price, quantity };
}

export function toRequestedLine(line: OrderLine): RequestedLine {
  return { name: line.nameSnapshot, unit: line.unitSnapshot, quantity: line.quantity };
}

export function calculateCartTotal(lines: CartLine[]): number {
  return sumBy(lines, (line) => line.price * line.quantity);
}

export function countUnits(lines: { quantity: number }[]): number {
  return sumBy(lines, (line) => line.quantity);
}

/** Adds `change.quantity`, which may be negative, to its item's line. An existing line keeps its price. */
export function addToLines(lines: CartLine[], change: CartLine): CartLine[] {
  const hasLine = lines.some((line) => line.itemId === change.itemId);
  const changedLines = hasLine
    ? lines.map((line) =>
        line.itemId === change.itemId
          ? { ...line, quantity: Math.min(MAX_QUANTITY, line.quantity + change.quantity) }
          : line,
      )
    : [...lines, { ...change, quantity: Math.min(MAX_QUANTITY, change.quantity) }];
  return changedLines.filter((line) => line.quantity > 0);
}

/** Returns what is left of `lines` after `orderedLines` were ordered. */
export function subtractOrderedLines(lines: CartLine[], orderedLines: OrderLine[]): CartLine[] {
  const orderedQuantities = new Map(orderedLines.map((line) => [line.itemId, line.quantity]));
  return lines
    .map((line) => ({
      ...line,
      quantity: line.quantity - (orderedQuantities.get(line.itemId) ?? 0),
    }))
    .filter((line) => line.quantity > 0);
}
