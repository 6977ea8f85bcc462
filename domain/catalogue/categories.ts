import { sortBy } from 'es-toolkit';

import { getCategoryDisplayName } from '../goods';
import type { Item } from './item';

interface ItemCategory {
  /** Empty for the items that have no category. */
  name: string;
  items: Item[];
}

/** Groups `items` by category, largest first, with the items of each in alphabetical order. */
export function groupItemsByCategory(items: Item[]): ItemCategory[] {
  const categoriesByKey = new Map<string, ItemCategory>();
  // localeCompare crosses into Java on Android, which is too slow for thousands of items.
  const sortableItems = items.map((item) => ({ item, sortKey: item.name.toLowerCase() }));
  for (const { item } of sortBy(sortableItems, ['sortKey'])) {
    const key = getCategoryDisplayName(item.category, 'en').toLowerCase();
    const category = categoriesByKey.get(key) ?? { name: item.category, items: [] };
    category.items.push(item);
    categoriesByKey.set(key, category);
  }
  return sortBy(
    [...categoriesByKey.values()],
    [({ name }) => name === '', (category) => -category.items.length],
  );
}
