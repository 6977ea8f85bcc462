import * as z from 'zod/mini';

import { SECOND_MS } from '../time';
import { type Item, itemSchema } from './item';

/**
 * A write's `updatedAt` is assigned before it commits, and it may wait for a lock in between.
 * A sync cursor stays this far behind server time so that such a write is not skipped.
 */
export const SYNC_MARGIN_MS = 30 * SECOND_MS;

export const itemChangeSchema = z.extend(itemSchema, {
  isDeleted: z.boolean(),
  updatedAt: z.number(),
});
export type ItemChange = z.infer<typeof itemChangeSchema>;

/** An item without its field names, which halves a catalogue's size in transit and in storage. */
export const itemRowSchema = z.tuple([
  z.string(),
  z.string(),
  z.string(),
  z.number(),
  z.string(),
  z.nullable(z.string()),
  z.boolean(),
  z.boolean(),
]);
export type ItemRow = z.infer<typeof itemRowSchema>;

export function encodeItemRow(item: Item): ItemRow {
  return [
    item.id,
    item.name,
    item.category,
    item.price,
    item.unit,
    item.photoId,
    item.inStock,
    item.isLoose,
  ];
}

export function decodeItemRow([
  id,
  name,
  category,
  price,
  unit,
  photoId,
  inStock,
  isLoose,
]: ItemRow): Item {
  return { id, name, category, price, unit, photoId, inStock, isLoose };
}

/** Returns `items` with `changes` applied. Unchanged items, and an unchanged array, keep their identity. */
export function applyItemChanges(items: Item[], changes: ItemChange[]): Item[] {
  if (changes.length === 0) return items;
  const itemsById = new Map(items.map((item) => [item.id, item]));
  let hasChanged = false;
  for (const change of changes) {
    const item = itemsById.get(change.id);
    const row = encodeItemRow(change);
    if (change.isDeleted) {
      hasChanged = itemsById.delete(change.id) || hasChanged;
    } else if (!item || encodeItemRow(item).some((value, index) => value !== row[index])) {
      itemsById.set(change.id, decodeItemRow(row));
      hasChanged = true;
    }
  }
  return hasChanged ? [...itemsById.values()] : items;
}
