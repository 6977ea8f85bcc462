import { isGoodOrFamily } from '../goods/concepts';
import { ASSORTED_GOOD_IDS, DEFAULT_VARIETIES_BY_GOOD_ID } from '../goods/data/varieties';
import { type ParsedName, parseName } from '../goods/parseName';
import { isUnknownTerm, type Term } from '../goods/terms';
import { containsTerm, isSameProduct } from './nameComparison';
import type { MatchableItem } from './quantities';

/** Any further unknown words in a name probably state a variety. */
const MAX_UNKNOWN_BRAND_WORDS = 2;

function getUnrequestedModifiers(name: ParsedName, request: ParsedName): Term[] {
  return name.modifiers.filter((term) => !containsTerm(request, term));
}

function hasTerm(name: ParsedName, termId: string): boolean {
  return name.terms.some(({ id }) => id === termId);
}

/** Returns true if `name` adds at most a manufacturer to `request`, or is its default variety. */
export function isDefaultVariety(name: ParsedName, request: ParsedName): boolean {
  const varietyIds = request.head && DEFAULT_VARIETIES_BY_GOOD_ID[request.head.id];
  if (!varietyIds) return false;
  if (varietyIds.some((id) => hasTerm(name, id))) return true;
  return (
    name.head === request.head &&
    getUnrequestedModifiers(name, request).every(
      ({ concept }) => concept?.kind === 'brand' && !concept.impliedGoodId,
    )
  );
}

function isUnflavoured(name: ParsedName, request: ParsedName): boolean {
  return !getUnrequestedModifiers(name, request).some(({ concept }) => isGoodOrFamily(concept));
}

/** Returns false if only a brand implies the good, beside unknown words: "Surf Stain Eraser". */
function hasCertainHead(name: ParsedName, request: ParsedName): boolean {
  return (
    name.terms.some(({ concept }) => concept === name.head) ||
    !getUnrequestedModifiers(name, request).some(isUnknownTerm)
  );
}

/** Narrows `items`, which satisfy `request`, by each preference that at least one of them meets. */
export function filterPreferredItems<T extends MatchableItem>(
  items: T[],
  request: ParsedName,
): T[] {
  let remainingItems = items;
  for (const isPreferred of [isDefaultVariety, hasCertainHead, isUnflavoured]) {
    const preferredItems = remainingItems.filter(({ name }) =>
      isPreferred(parseName(name), request),
    );
    if (preferredItems.length > 0) remainingItems = preferredItems;
  }
  return remainingItems;
}

/** Returns true if `bestItem` would be a guess among the `items` that satisfy `request`. */
export function isAmbiguous(
  bestItem: MatchableItem,
  items: MatchableItem[],
  request: ParsedName,
): boolean {
  const bestName = parseName(bestItem.name);
  const names = items.map(({ name }) => parseName(name));
  // "biryani" never selects Chicken Biryani, even where it is the only one.
  if (bestName.head?.isNonVegetarian && !request.head?.isNonVegetarian) return true;
  const hasBothPortions = ['half', 'full'].every((id) => names.some((name) => hasTerm(name, id)));
  if (hasBothPortions) return true;
  if (isDefaultVariety(bestName, request)) return false;
  // Several goods of one family, or several varieties: Toor Dal and Moong Dal for "dal".
  if (names.some(({ head }) => head !== bestName.head)) return true;
  const needsVariety =
    ASSORTED_GOOD_IDS.includes(request.head?.id ?? '') && request.modifiers.length === 0;
  if (!needsVariety) return false;
  const unknownTermCount = bestName.modifiers.filter(isUnknownTerm).length;
  return (
    unknownTermCount > MAX_UNKNOWN_BRAND_WORDS ||
    names.some((name) => !isSameProduct(name, bestName))
  );
}
