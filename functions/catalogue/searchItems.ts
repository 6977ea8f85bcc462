import { getCatalogueSearch } from '@/domain/catalogue/catalogueSearch';
import type { Item } from '@/domain/catalogue/item';

import type { Handler } from '../context';
import { loadCatalogues } from './loadCatalogue';

const MAX_ITEMS_PER_STORE = 3;
// Keeps the reply for MAX_STORES_PER_SEARCH stores under 50 KB, whatever the names' length.
const MAX_BYTES_PER_STORE = 1500;

function limitResults(items: Item[]): Item[] {
  const results = items.slice(0, MAX_ITEMS_PER_STORE);
  while (Buffer.byteLength(JSON.stringify(results)) > MAX_BYTES_PER_STORE) results.pop();
  return results;
}

export const searchItems: Handler<'searchItems'> = async (context, { storeIds, query }) => {
  const catalogues = await loadCatalogues(context, storeIds);
  const results = catalogues.map(({ storeId, items }) => {
    const matches = getCatalogueSearch(items)(query).filter((item) => item.inStock);
    return { storeId, items: limitResults(matches) };
  });
  return results.filter((result) => result.items.length > 0);
};
