import { once } from 'es-toolkit';

import type { Language } from '../language';
import { normalizeText } from '../text';
import { GOODS_CATEGORIES } from './categories';
import { STARTER_GOODS } from './starterGoods';

function getLookupKey(name: string): string {
  return normalizeText(name).toLowerCase();
}

function createTranslations(
  entries: { names: Record<Language, string> }[],
): Record<Language, Map<string, string>> {
  return {
    en: new Map(entries.map(({ names }) => [getLookupKey(names.hi), names.en])),
    hi: new Map(entries.map(({ names }) => [getLookupKey(names.en), names.hi])),
  };
}

const getGoodTranslations = once(() => createTranslations(STARTER_GOODS));
const getCategoryTranslations = once(() => createTranslations(Object.values(GOODS_CATEGORIES)));

/** Translates `name` if it is a starter good's name in the other language. */
export function getItemDisplayName(name: string, language: Language): string {
  return getGoodTranslations()[language].get(getLookupKey(name)) ?? name;
}

/** Translates `category` if it is a starter category's name in the other language. */
export function getCategoryDisplayName(category: string, language: Language): string {
  return getCategoryTranslations()[language].get(getLookupKey(category)) ?? category;
}
