import { sortBy, uniq } from 'es-toolkit';

import { DEFAULT_VARIETIES_BY_GOOD_ID } from '../goods/data/varieties';
import { getConcept } from '../goods/lexicon';
import { type ParsedName, parseName } from '../goods/parseName';
import type { ItemSearch } from './itemSearch';
import { satisfiesRequest } from './nameComparison';
import { getPackSizes, type ItemMatch, type MatchableItem } from './quantities';

const ISSUES_BY_SEVERITY = [null, 'amount_rounded', 'quantity_capped', 'unit_mismatch'];

export function isInStock(item: MatchableItem): boolean {
  return item.inStock !== false;
}

/** Returns the results for `name`, then those for its good and that good's ancestors. */
export function findRelatedItems<T>(name: string, search: ItemSearch<T>): T[] {
  const goodNames =
    parseName(name).head?.lineage.flatMap((id) => getConcept(id)?.phrases[0] ?? []) ?? [];
  return uniq([name, ...goodNames].flatMap((query) => search(query)));
}

function isSameGood({ head, modifiers }: ParsedName, request: ParsedName): boolean {
  // "Saffola Gold Oil" is one member of its family, like Mustard Oil.
  if (head?.kind === 'family' && modifiers.length > request.modifiers.length) return false;
  if (head === request.head) return true;
  if (!head || !request.head) return false;
  return DEFAULT_VARIETIES_BY_GOOD_ID[request.head.id]?.includes(head.id) ?? false;
}

/** Returns the `items` that satisfy `request`. Non-default varieties are only a fallback. */
export function filterRequestedItems<T extends MatchableItem>(
  items: T[],
  request: ParsedName,
): T[] {
  const satisfyingItems = items.filter(({ name }) => satisfiesRequest(parseName(name), request));
  const sameGoodItems = satisfyingItems.filter(({ name }) => isSameGood(parseName(name), request));
  return sameGoodItems.length > 0 ? sameGoodItems : satisfyingItems;
}

/** Orders `matches` by an exact amount, the plainest name, the fewest packs, then the smallest pack. */
export function rankMatches<T extends MatchableItem>(matches: ItemMatch<T>[]): ItemMatch<T>[] {
  return sortBy(matches, [
    ({ issue }) => ISSUES_BY_SEVERITY.indexOf(issue),
    // Where every pack size needs rounding, the smallest pack bounds the error best.
    ({ item, issue }) =>
      issue === 'amount_rounded' ? (getPackSizes(item)[0]?.baseAmount ?? 0) : 0,
    ({ item }) => parseName(item.name).modifiers.length,
    ({ quantity }) => quantity,
    ({ item }) => getPackSizes(item)[0]?.baseAmount ?? 0,
  ]);
}
