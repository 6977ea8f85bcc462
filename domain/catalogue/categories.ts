import { memoize, sortBy } from 'es-toolkit';

import { getCategoryDisplayName } from '../goods';
import type { Item } from './item';

interface ItemCategory {
  /** Empty for the items that have no category. */
  name: string;
  items: Item[];
}

function sortItemsByName(items: Item[]): Item[] {
  // localeCompare crosses into Java on Android, which is too slow for thousands of items.
  return items
    .map((item) => ({ item, sortKey: item.name.toLowerCase() }))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({ item }) => item);
}

/** Groups `items` by category, largest first, with the items of each in alphabetical order. */
export function groupItemsByCategory(items: Item[]): ItemCategory[] {
  const categoriesByKey = new Map<string, ItemCategory>();
  const getCategoryKey = memoize((name: string) =>
    getCategoryDisplayName(name, 'en').toLowerCase(),
  );
  for (const item of sortItemsByName(items)) {
    const key = getCategoryKey(item.category);
    const category = categoriesByKey.get(key) ?? { name: item.category, items: [] };
    category.items.push(item);
    categoriesByKey.set(key, category);
  }
  return sortBy(
    [...categoriesByKey.values()],
    [({ name }) => name === '', (category) => -category.items.length],
  );
}
