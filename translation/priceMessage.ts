import type { TFunction } from 'i18next';

import { groupItemsByCategory } from '@/domain/catalogue/categories';
import type { Item } from '@/domain/catalogue/item';
import { formatAmount } from '@/domain/catalogue/units';
import { getItemDisplayName } from '@/domain/goods';
import type { Language } from '@/domain/language';
import { formatShelfPrice } from '@/domain/money';

// Keeps the text within the size of one chat message.
const MAX_SHARED_ITEMS = 300;

export function formatPriceMessage(
  t: TFunction,
  { storeName, link, items }: { storeName: string; link: string; items: Item[] },
  language: Language,
): string {
  const stockedItems = groupItemsByCategory(items.filter((item) => item.inStock)).flatMap(
    (category) => category.items,
  );
  const lines = stockedItems
    .slice(0, MAX_SHARED_ITEMS)
    .map(
      ({ name, unit, price }) =>
        `${getItemDisplayName(name, language)} (${formatAmount(unit, 1, language)}): ${formatShelfPrice(price)}`,
    );
  if (stockedItems.length > lines.length)
    lines.push(t('prices.moreItems', { count: stockedItems.length - lines.length }));
  return [
    `${storeName} · ${t('prices.title')}`,
    lines.join('\n'),
    t('prices.orderLink', { link }),
  ].join('\n\n');
}
