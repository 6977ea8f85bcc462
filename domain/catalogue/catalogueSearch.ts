import { createItemSearch, type ItemSearch } from '../search';
import type { Item } from './item';

const searchesByCatalogue = new WeakMap<Item[], ItemSearch<Item>>();

/** Returns the search over `items`, building its index once per array. */
export function getCatalogueSearch(items: Item[]): ItemSearch<Item> {
  const search = searchesByCatalogue.get(items) ?? createItemSearch(items);
  searchesByCatalogue.set(items, search);
  return search;
}
