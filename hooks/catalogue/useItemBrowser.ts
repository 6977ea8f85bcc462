import { useMemo, useState } from 'react';

import { getCatalogueSearch } from '@/domain/catalogue/catalogueSearch';
import { groupItemsByCategory } from '@/domain/catalogue/categories';
import type { Item } from '@/domain/catalogue/item';

const NO_ITEMS: Item[] = [];

/** Returns `items` by category, or ranked by relevance while there is search text. */
export function useItemBrowser(items: Item[] = NO_ITEMS) {
  const [searchText, setSearchText] = useState('');
  // Not deferred: FlashList changes its layout while rendering, and crashes if React discards a render.
  const query = searchText.trim();
  const categories = useMemo(() => groupItemsByCategory(items), [items]);
  const visibleItems = useMemo(
    () =>
      query ? getCatalogueSearch(items)(query) : categories.flatMap((category) => category.items),
    [items, categories, query],
  );
  const searchBoxProps = {
    value: searchText,
    onChangeText: setSearchText,
    // The first query builds the index, so one runs while the keyboard opens.
    onFocus: () => void getCatalogueSearch(items)('a'),
  };
  return { query, categories, visibleItems, searchBoxProps };
}
