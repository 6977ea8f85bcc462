import { memoize } from 'es-toolkit';

import { getItemDisplayName, GOODS_CATEGORIES, STARTER_GOODS, type StarterGood } from '../goods';
import type { Language } from '../language';
import type { StoreType } from '../stores/store';
import { getCatalogueSearch } from './catalogueSearch';
import type { Item } from './item';
import { formatAmount } from './units';

const MAX_SUGGESTIONS = 4;

/** A starter item's price is 0 until the owner types one. */
function createStarterItem(good: StarterGood, language: Language): Item {
  return {
    id: good.id,
    name: good.names[language],
    category: GOODS_CATEGORIES[good.category].names[language],
    unit: formatAmount(good.unit, 1, language),
    price: 0,
    photoId: null,
    inStock: true,
    isLoose: false,
  };
}

export const getStarterItems = memoize((language: Language) =>
  STARTER_GOODS.map((good) => createStarterItem(good, language)),
);

export function suggestStarterItems(text: string, language: Language): Item[] {
  return getCatalogueSearch(getStarterItems(language))(text).slice(0, MAX_SUGGESTIONS);
}

/** Returns the starter goods for `storeType` that `catalogue` does not have. */
export function getUnstockedStarterItems(
  storeType: StoreType,
  catalogue: Item[],
  language: Language,
): Item[] {
  const stockedNames = new Set(
    catalogue.map((item) => getItemDisplayName(item.name, 'en').toLowerCase()),
  );
  return STARTER_GOODS.filter(
    (good) => good.storeTypes.includes(storeType) && !stockedNames.has(good.names.en.toLowerCase()),
  ).map((good) => createStarterItem(good, language));
}
