import type { Item } from '../catalogue/item';

/** Why a cart line cannot be ordered as shown. A `changed` conflict carries the current values. */
export type LineConflict =
  | { itemId: string; kind: 'deleted' | 'out_of_stock' }
  | { itemId: string; kind: 'changed'; name: string; price: number; unit: string };

export function findLineConflict(
  line: { itemId: string; name: string; price: number; unit: string },
  item: Pick<Item, 'name' | 'price' | 'unit' | 'inStock'> | undefined,
): LineConflict | null {
  const { itemId } = line;
  if (!item) return { itemId, kind: 'deleted' };
  if (!item.inStock) return { itemId, kind: 'out_of_stock' };
  const { name, price, unit } = item;
  const isUnchanged = name === line.name && price === line.price && unit === line.unit;
  return isUnchanged ? null : { itemId, kind: 'changed', name, price, unit };
}
