import { once } from 'es-toolkit';

import type { StoreType } from '../stores/store';
import { GOODS_CATEGORIES } from './categories';
import { PRECEDENCE } from './concepts';
import { type IllustrationName, STORE_TYPE_ILLUSTRATIONS } from './illustrationNames';
import { parseName } from './parseName';
import { joinKeys } from './words';

const CATEGORY_SYNONYMS = [
  { category: GOODS_CATEGORIES.vegetables, names: ['sabzi', 'fruits and vegetables'] },
  { category: GOODS_CATEGORIES.grains, names: ['grains', 'staples', 'anaj', 'atta', 'rice'] },
  { category: GOODS_CATEGORIES.pulses, names: ['dal'] },
  { category: GOODS_CATEGORIES.spices, names: ['masala'] },
  { category: GOODS_CATEGORIES.drinks, names: ['beverages', 'cold drinks'] },
  { category: GOODS_CATEGORIES.cleaning, names: ['home and cleaning'] },
  { category: GOODS_CATEGORIES.fish, names: ['seafood'] },
  { category: GOODS_CATEGORIES.quickBites, names: ['starters', 'breakfast'] },
  { category: GOODS_CATEGORIES.sweets, names: ['desserts'] },
];

function getCategoryKey(name: string): string {
  return joinKeys(parseName(name).words);
}

const getCategoryIllustrations = once(() => {
  const listedNames = Object.values(GOODS_CATEGORIES).map((category) => ({
    category,
    names: Object.values(category.names),
  }));
  return new Map(
    [...listedNames, ...CATEGORY_SYNONYMS].flatMap(({ category, names }) =>
      names.map((name) => [getCategoryKey(name), category.illustration] as const),
    ),
  );
});

/** Returns the illustration of the good that `item` names, else its category's, else the store's. */
export function getItemIllustration(
  item: { name: string; category?: string },
  storeType: StoreType,
): IllustrationName {
  const { head, alteringModifiers } = parseName(item.name);
  if (head?.good && (alteringModifiers.length === 0 || head.precedence === PRECEDENCE.nonFood)) {
    return head.good.illustration;
  }
  return (
    getCategoryIllustrations().get(getCategoryKey(item.category ?? '')) ??
    STORE_TYPE_ILLUSTRATIONS[storeType]
  );
}
