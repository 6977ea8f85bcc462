import iconSet from '@iconify-json/fluent-emoji-flat/icons.json';

import { parseMeasure } from '@/domain/catalogue/units';
import {
  GOODS_CATEGORIES,
  ILLUSTRATION_NAMES,
  STARTER_GOODS,
  STORE_TYPE_ILLUSTRATIONS,
} from '@/domain/goods';
import { createConcepts } from '@/domain/goods/concepts';
import { parseName } from '@/domain/goods/parseName';
import { LANGUAGES } from '@/domain/language';
import { STORE_TYPES } from '@/domain/stores/store';

describe('STARTER_GOODS', () => {
  test('has at least 300 goods', () => {
    expect(STARTER_GOODS.length).toBeGreaterThanOrEqual(300);
  });

  test.each(STORE_TYPES)('has at least 30 goods for a %s store', (storeType) => {
    const goods = STARTER_GOODS.filter(({ storeTypes }) => storeTypes.includes(storeType));
    expect(goods.length).toBeGreaterThanOrEqual(30);
  });

  test.each(LANGUAGES)('has unique %s names', (language) => {
    expect(new Set(STARTER_GOODS.map(({ names }) => names[language])).size).toBe(
      STARTER_GOODS.length,
    );
  });

  test('has only parseable units', () => {
    expect(STARTER_GOODS.filter(({ unit }) => !parseMeasure(unit))).toEqual([]);
  });
});

describe('ILLUSTRATION_NAMES', () => {
  test('exist in the icon set', () => {
    expect(ILLUSTRATION_NAMES.filter((name) => !(name in iconSet.icons))).toEqual([]);
  });

  test('are all in use', () => {
    const usedNames = [...STARTER_GOODS, ...Object.values(GOODS_CATEGORIES)].map(
      ({ illustration }) => illustration,
    );
    expect(new Set([...usedNames, ...Object.values(STORE_TYPE_ILLUSTRATIONS)])).toEqual(
      new Set(ILLUSTRATION_NAMES),
    );
  });
});

describe('the lexicon', () => {
  const concepts = createConcepts();
  const conceptIds = new Set(concepts.map(({ id }) => id));

  test('has unique ids', () => {
    expect(conceptIds.size).toBe(concepts.length);
  });

  test('refers only to existing concepts', () => {
    const referencedIds = concepts.flatMap(({ lineage, impliedGoodId }) =>
      lineage.concat(impliedGoodId ?? []),
    );
    expect(referencedIds.filter((id) => !conceptIds.has(id))).toEqual([]);
  });

  test('resolves every phrase to its own concept', () => {
    const collisions = concepts.flatMap(({ id, phrases }) =>
      phrases.filter((phrase) => parseName(phrase).terms.some((term) => term.id !== id)),
    );
    expect(collisions).toEqual([]);
  });
});
