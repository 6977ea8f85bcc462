import { compact, once, union } from 'es-toolkit';

import { type ParsedName, parseName } from '../goods/parseName';
import { MAX_TEXT_LENGTH } from '../limits';
import { appendValue } from './appendValue';
import { findNameIndexes } from './indexLookup';
import { createNameScorer } from './nameScoring';
import { createSearchIndex, type SearchableItem } from './searchIndex';

export type ItemSearch<T> = (query: string) => T[];

const MAX_SHORT_PREFIX_LENGTH = 2;
const MAX_SHORT_PREFIX_RESULTS = 100;

/** Returns true for one or two letters, which match much of a catalogue, unless they are a good. */
function isShortPrefix(queryText: string, query: ParsedName): boolean {
  return (
    queryText.trim().length <= MAX_SHORT_PREFIX_LENGTH && query.words.length === 1 && !query.head
  );
}

/** A stable bucket sort: with few distinct ranks, it is faster than a comparison sort. */
function sortByRank<T>(values: T[], getRank: (value: T) => number): T[] {
  const buckets = new Map<number, T[]>();
  for (const value of values) appendValue(buckets, getRank(value), value);
  const ranks = [...buckets.keys()].sort((first, second) => first - second);
  return ranks.flatMap((rank) => buckets.get(rank) ?? []);
}

/** Indexes the item names, shortest first, and then the category names. */
function indexCatalogue<T extends SearchableItem>(items: readonly T[]) {
  const entries = sortByRank(
    items.map((item) => ({ item, name: parseName(item.name) })),
    ({ name }) => name.words.length + name.modifiers.length,
  );
  const itemsByCategory = new Map<string, T[]>();
  for (const item of items) {
    if (item.category) appendValue(itemsByCategory, item.category, item);
  }
  const itemNames = entries.map(({ name }) => name);
  const categoryNames = [...itemsByCategory.keys()].map(parseName);
  return {
    entries,
    categoryItems: [...itemsByCategory.values()],
    index: createSearchIndex(itemNames.concat(categoryNames)),
  };
}

/**
 * Returns a function from a query to `items`: name matches, best first, and then category matches.
 * Among equal scores, the shorter name is first. The first non-blank query builds the index.
 */
export function createItemSearch<T extends SearchableItem>(items: readonly T[]): ItemSearch<T> {
  const getCatalogueIndex = once(() => indexCatalogue(items));

  return (queryText) => {
    const query = parseName(queryText.slice(0, MAX_TEXT_LENGTH.itemName));
    if (query.words.length === 0) return [];

    const { entries, categoryItems, index } = getCatalogueIndex();
    const maxCount = isShortPrefix(queryText, query) ? MAX_SHORT_PREFIX_RESULTS : Infinity;
    const nameIndexes = findNameIndexes(index, query, maxCount);
    const scoreName = createNameScorer(query);
    const nameMatches = sortByRank(
      compact(nameIndexes.map((nameIndex) => entries[nameIndex])),
      ({ name }) => -scoreName(name),
    ).map(({ item }) => item);
    const categoryMatches = nameIndexes
      .filter((nameIndex) => nameIndex >= entries.length)
      .flatMap((nameIndex) => categoryItems[nameIndex - entries.length]?.slice(0, maxCount) ?? []);
    return union(nameMatches, categoryMatches).slice(0, maxCount);
  };
}
