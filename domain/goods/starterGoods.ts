import type { Language } from '../language';
import type { StoreType } from '../stores/store';
import { type CategoryId, GOODS_CATEGORIES } from './categories';
import { HOUSEHOLD_TABLES } from './data/household';
import { MEAT_TABLES } from './data/meat';
import { PACKAGED_TABLES } from './data/packaged';
import { PRODUCE_TABLES } from './data/produce';
import { RESTAURANT_TABLES } from './data/restaurant';
import { SPICES_TABLES } from './data/spices';
import { STAPLES_TABLES } from './data/staples';
import type { IllustrationName } from './illustrationNames';

export interface StarterGood {
  id: string;
  names: Record<Language, string>;
  /** Roman Hindi spellings, and synonyms in either language. */
  spellings: string[];
  category: CategoryId;
  unit: string;
  storeTypes: StoreType[];
  illustration: IllustrationName;
}

const GOODS_TABLES = [
  ...PRODUCE_TABLES,
  ...STAPLES_TABLES,
  ...SPICES_TABLES,
  ...PACKAGED_TABLES,
  ...HOUSEHOLD_TABLES,
  ...MEAT_TABLES,
  ...RESTAURANT_TABLES,
];

export function createGoodId(englishName: string): string {
  return englishName.toLowerCase().replace(/ /g, '-');
}

/** A model-written list of everyday goods. */
export const STARTER_GOODS: StarterGood[] = GOODS_TABLES.flatMap(({ category, storeTypes, rows }) =>
  rows.map(([en, hi, unit, spellings, illustration]) => ({
    id: createGoodId(en),
    names: { en, hi },
    spellings: spellings.split(', '),
    category,
    unit,
    storeTypes,
    illustration: illustration ?? GOODS_CATEGORIES[category].illustration,
  })),
);

/** Maps the id of each variety to its parent's id, such as `basmati-rice` to `rice`. */
export function getParentIds(): Map<string, string> {
  const parentIds = new Map<string, string>();
  for (const [englishName, , , , , parentName] of GOODS_TABLES.flatMap(({ rows }) => rows)) {
    if (parentName) parentIds.set(createGoodId(englishName), createGoodId(parentName));
  }
  return parentIds;
}
