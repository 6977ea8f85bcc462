import { once } from 'es-toolkit';

import { findCompletionIds } from '../goods/lexicon';
import { type ParsedName, parseName } from '../goods/parseName';
import { MAX_TEXT_LENGTH } from '../limits';
import {
  createFuzzyQuery,
  createSearchIndex,
  createStrictQuery,
  type SearchableItem,
} from './searchIndex';

export type ItemSearch<T> = (query: string) => T[];

// Each weight exceeds the sum of those below it. One point is deducted for each word of the name.
const WEIGHTS = {
  sameWords: 6400,
  requestedGood: 3200,
  unalteredGood: 1600,
  sameVariety: 800,
  containsTerms: 400,
  completedHead: 200,
  namePrefix: 100,
};

function startsWithQuery(name: ParsedName, query: ParsedName): boolean {
  return query.words.every(({ spelling }, index) =>
    name.words[index]?.spelling.startsWith(spelling),
  );
}

function hasSameWords(name: ParsedName, query: ParsedName): boolean {
  return (
    name.words.length === query.words.length &&
    query.words.every(({ key }, index) => name.words[index]?.key === key)
  );
}

function scoreName(name: ParsedName, query: ParsedName, completionIds: Set<string>): number {
  let score = -name.words.length - name.modifiers.length;
  if (hasSameWords(name, query)) score += WEIGHTS.sameWords;
  if (query.head && name.head?.lineage.includes(query.head.id)) {
    score += WEIGHTS.requestedGood;
    if (name.alteringModifiers.length === 0) score += WEIGHTS.unalteredGood;
    if (name.head === query.head) score += WEIGHTS.sameVariety;
    return score;
  }
  if (name.head && completionIds.has(name.head.id)) score += WEIGHTS.completedHead;
  if (startsWithQuery(name, query)) score += WEIGHTS.namePrefix;
  return score;
}

/** Returns a function from a query to `items`, best first. The first query builds the index. */
export function createItemSearch<T extends SearchableItem>(items: readonly T[]): ItemSearch<T> {
  const getIndex = once(() => createSearchIndex(items));

  return (queryText) => {
    if (queryText.trim() === '') return [];
    const query = parseName(queryText.slice(0, MAX_TEXT_LENGTH.itemName));
    if (query.words.length === 0) return [];

    const strictResults = getIndex().search(createStrictQuery(query));
    const results =
      strictResults.length > 0 ? strictResults : getIndex().search(createFuzzyQuery(query));
    const completionIds = findCompletionIds(query.words);

    return results
      .flatMap(({ id, match }) => {
        const index = Number(id);
        const item = items[index];
        if (!item) return [];
        const isNameMatch = Object.values(match).some((fields) => fields.includes('name'));
        const score =
          scoreName(parseName(item.name), query, completionIds) +
          (isNameMatch ? WEIGHTS.containsTerms : 0);
        return { item, index, score };
      })
      .sort((first, second) => second.score - first.score || first.index - second.index)
      .map(({ item }) => item);
  };
}
