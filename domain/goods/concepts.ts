import type { CategoryId } from './categories';
import {
  BRANDS_BY_GOOD_ID,
  DESCRIPTORS,
  INGREDIENT_FAMILIES,
  MANUFACTURERS,
  NEUTRAL_WORDS,
  NON_VEGETARIAN_SPECIALTIES,
  PRODUCT_FAMILIES,
  SPECIALTIES,
} from './data/vocabulary';
import { createGoodId, getParentIds, STARTER_GOODS, type StarterGood } from './starterGoods';

/** Of several goods in one name, the highest precedence is the head: "Lemon Soap" is a soap. */
export const PRECEDENCE = { none: 0, produce: 1, ingredient: 2, product: 3, nonFood: 4 } as const;

/** A meaning that several phrases share, in any language. */
export interface Concept {
  id: string;
  kind: 'good' | 'family' | 'brand' | 'descriptor' | 'specialty' | 'neutral';
  phrases: string[];
  precedence: number;
  /** `id`, followed by the ids of the goods that this concept is a variety of. */
  lineage: string[];
  /** True if the name mentions meat, fish or egg. */
  isNonVegetarian: boolean;
  good?: StarterGood;
  /** The good that a brand denotes when the name mentions no other. */
  impliedGoodId?: string;
}

const CATEGORY_PRECEDENCE: Record<CategoryId, keyof typeof PRECEDENCE> = {
  vegetables: 'produce',
  greens: 'produce',
  fruits: 'produce',
  dairy: 'ingredient',
  bakery: 'ingredient',
  grains: 'ingredient',
  pulses: 'ingredient',
  oils: 'ingredient',
  essentials: 'ingredient',
  spices: 'ingredient',
  dryFruits: 'ingredient',
  eggs: 'ingredient',
  chicken: 'ingredient',
  mutton: 'ingredient',
  fish: 'ingredient',
  snacks: 'product',
  packaged: 'product',
  drinks: 'product',
  curries: 'product',
  breads: 'product',
  riceDishes: 'product',
  quickBites: 'product',
  sweets: 'product',
  sides: 'product',
  personalCare: 'nonFood',
  cleaning: 'nonFood',
  household: 'nonFood',
};

const NON_VEGETARIAN_CATEGORIES: CategoryId[] = ['eggs', 'chicken', 'mutton', 'fish'];
const NON_VEGETARIAN_ID_PATTERN = /\b(?:chicken|mutton|meat|fish|egg|omelette|mince|liver)\b/;

function createConcept(
  entry: string,
  kind: Concept['kind'],
  precedence: number = PRECEDENCE.none,
): Concept {
  const phrases = entry.split(', ');
  const id = createGoodId(phrases[0] ?? entry);
  return {
    id,
    kind,
    phrases,
    precedence,
    lineage: [id],
    isNonVegetarian: NON_VEGETARIAN_ID_PATTERN.test(id),
  };
}

function getLineage(id: string, parentIds: Map<string, string>): string[] {
  const parentId = parentIds.get(id);
  return parentId ? [id, ...getLineage(parentId, parentIds)] : [id];
}

export function createConcepts(): Concept[] {
  const parentIds = getParentIds();
  return [
    ...STARTER_GOODS.map((good): Concept => ({
      id: good.id,
      kind: 'good',
      phrases: [good.names.en, good.names.hi, ...good.spellings],
      precedence: PRECEDENCE[CATEGORY_PRECEDENCE[good.category]],
      lineage: getLineage(good.id, parentIds),
      isNonVegetarian:
        NON_VEGETARIAN_CATEGORIES.includes(good.category) ||
        NON_VEGETARIAN_ID_PATTERN.test(good.id),
      good,
    })),
    ...INGREDIENT_FAMILIES.map((entry) => createConcept(entry, 'family', PRECEDENCE.ingredient)),
    ...PRODUCT_FAMILIES.map((entry) => createConcept(entry, 'family', PRECEDENCE.product)),
    ...Object.entries(BRANDS_BY_GOOD_ID).flatMap(([impliedGoodId, entries]) =>
      entries.map((entry) => ({ ...createConcept(entry, 'brand'), impliedGoodId })),
    ),
    ...MANUFACTURERS.map((entry) => createConcept(entry, 'brand')),
    ...SPECIALTIES.map((entry) => createConcept(entry, 'specialty')),
    ...NON_VEGETARIAN_SPECIALTIES.map((entry) => ({
      ...createConcept(entry, 'specialty'),
      isNonVegetarian: true,
    })),
    ...DESCRIPTORS.map((entry) => createConcept(entry, 'descriptor')),
    ...NEUTRAL_WORDS.map((entry) => createConcept(entry, 'neutral')),
  ];
}

export function isGoodOrFamily(concept: Concept | undefined): boolean {
  return concept?.kind === 'good' || concept?.kind === 'family';
}

export function isDish(concept: Concept): boolean {
  return concept.good?.storeTypes.includes('restaurant') ?? false;
}
