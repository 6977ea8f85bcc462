import { useMemo, useState } from 'react';

import type { Item } from '@/domain/catalogue/item';
import { getFrequentItemIds } from '@/domain/orders/lines';
import { formatCategory } from '@/translation/formatters';

import { useRecentOrders } from '../orders/useRecentOrders';
import { useLocale } from '../useLocale';
import { useItemBrowser } from './useItemBrowser';

const MAX_USUAL_ITEMS = 8;

export type StoreRow = { key: string } & (
  { kind: 'heading'; title: string } | { kind: 'item'; item: Item }
);

function createItemRows(items: Item[]): StoreRow[] {
  return items.map((item) => ({ key: item.id, kind: 'item', item }));
}

function createSectionRows(title: string, items: Item[]): StoreRow[] {
  return items.length === 0
    ? []
    : [{ key: `heading/${title}`, kind: 'heading', title }, ...createItemRows(items)];
}

/** Returns a store page's rows: what this customer usually buys there, then each category. */
export function useStoreRows(storeId: string, items: Item[] | undefined) {
  const { t, language } = useLocale();
  const recentOrders = useRecentOrders();
  const { query, categories, visibleItems, searchBoxProps } = useItemBrowser(items);
  const [categoryName, setCategoryName] = useState<string | null>(null);
  const selectedCategory = categories.find((category) => category.name === categoryName);

  const sectionRows = useMemo(() => {
    const usualItems = getFrequentItemIds(
      (recentOrders ?? []).filter((order) => order.storeId === storeId),
    )
      .slice(0, MAX_USUAL_ITEMS)
      .flatMap((itemId) => items?.find((item) => item.id === itemId) ?? []);
    return [
      ...createSectionRows(t('store.usual'), usualItems),
      ...categories.flatMap((category) =>
        createSectionRows(
          formatCategory(t, category.name, language),
          category.items.filter((item) => !usualItems.includes(item)),
        ),
      ),
    ];
  }, [items, categories, recentOrders, storeId, t, language]);

  const filteredItems = query ? visibleItems : selectedCategory?.items;
  const rows = useMemo(
    () => (filteredItems ? createItemRows(filteredItems) : sectionRows),
    [filteredItems, sectionRows],
  );

  return {
    rows,
    query,
    categories,
    categoryName: selectedCategory?.name ?? null,
    setCategoryName,
    searchBoxProps,
  };
}
