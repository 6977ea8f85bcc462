import type { Item, ItemDetails } from '../catalogue/item';
import { getItemKey } from '../catalogue/itemKey';
import { fromQuotedPrice, toQuotedItem } from '../catalogue/looseGoods';
import type { PriceList } from './priceList';

export interface ImportPlan {
  added: ItemDetails[];
  /** `details` keeps the item's own spelling of its name and unit. */
  changed: { item: Item; details: ItemDetails }[];
  unchangedCount: number;
  /** Rows without a unit that match several items, or an item that another row matches exactly. */
  ambiguous: ItemDetails[];
}

function getNameKey({ name }: ItemDetails): string {
  return getItemKey({ name, unit: '' });
}

function groupItemsByName(items: Item[]): Map<string, Item[]> {
  const itemsByName = new Map<string, Item[]>();
  for (const item of items) {
    const nameKey = getNameKey(item);
    const group = itemsByName.get(nameKey) ?? [];
    group.push(item);
    itemsByName.set(nameKey, group);
  }
  return itemsByName;
}

function addRowToPlan(plan: ImportPlan, row: ItemDetails, item: Item | undefined): void {
  if (!item) {
    plan.added.push(row);
    return;
  }
  const category = row.category || item.category;
  const price = getItemKey(row) === getItemKey(item) ? row.price : fromQuotedPrice(item, row.price);
  if (price === item.price && category === item.category) {
    plan.unchangedCount += 1;
    return;
  }
  const details = { name: item.name, price, unit: item.unit, category };
  plan.changed.push({ item, details });
}

/** Compares the rows of `priceList` with `existingItems`, in linear time. */
export function planImport(
  priceList: Pick<PriceList, 'items' | 'rowsWithoutUnit'>,
  existingItems: Item[],
): ImportPlan {
  const indexesWithoutUnit = new Set(priceList.rowsWithoutUnit);
  const keysWithUnit = new Set(
    priceList.items.filter((_, index) => !indexesWithoutUnit.has(index)).map(getItemKey),
  );
  const itemsByKey = new Map(existingItems.map((item) => [getItemKey(item), item]));
  // A row per kilogram prices a loose item, unless another row prices the item's own unit.
  const looseItemsByQuotedKey = new Map(
    existingItems
      .filter((item) => item.isLoose && !keysWithUnit.has(getItemKey(item)))
      .map((item) => [getItemKey(toQuotedItem(item)), item]),
  );
  const itemsByName = groupItemsByName(existingItems);
  const plan: ImportPlan = { added: [], changed: [], unchangedCount: 0, ambiguous: [] };

  priceList.items.forEach((row, index) => {
    if (!indexesWithoutUnit.has(index)) {
      addRowToPlan(
        plan,
        row,
        itemsByKey.get(getItemKey(row)) ?? looseItemsByQuotedKey.get(getItemKey(row)),
      );
      return;
    }
    const candidates = itemsByName.get(getNameKey(row)) ?? [];
    const [item] = candidates;
    if (candidates.length > 1 || (item && keysWithUnit.has(getItemKey(item)))) {
      plan.ambiguous.push(row);
    } else {
      addRowToPlan(plan, row, item);
    }
  });
  return plan;
}
