import { once, union, uniq } from 'es-toolkit';

import { findCompletions } from '../goods/lexicon';
import { type ParsedName, parseName } from '../goods/parseName';
import { MAX_TEXT_LENGTH } from '../limits';
import {
  createFuzzyQuery,
  createSearchIndex,
  createStrictQuery,
  type SearchableItem,
} from './searchIndex';

export type ItemSearch<T> = (query: string) => T[];

// Each weight exceeds the sum of those below it. Among equal weights, the shorter name wins.
const WEIGHTS = {
  sameTerms: 6400,
  requestedGood: 3200,
  unalteredGood: 1600,
  sameVariety: 800,
  completedGood: 400,
  wholeTerms: 200,
  namePrefix: 100,
};

function hasSameTerms(name: ParsedName, query: ParsedName): boolean {
  return (
    name.terms.length === query.terms.length &&
    query.terms.every(({ id }, index) => name.terms[index]?.id === id)
  );
}

function hasWholeTerms(name: ParsedName, query: ParsedName): boolean {
  return query.terms.every(({ id }) => name.terms.some((term) => term.id === id));
}

function startsWithQuery(name: ParsedName, query: ParsedName): boolean {
  return query.words.every(({ spelling }, index) =>
    name.words[index]?.spelling.startsWith(spelling),
  );
}

/** Returns the ids of the concepts that `query` denotes once its last word is typed in full. */
function getCompletedIds({ words }: ParsedName): Set<string> {
  const completions = findCompletions(words).filter(
    (phrase) => phrase.words.length === words.length,
  );
  return new Set(completions.map(({ concept }) => concept.id));
}

function scoreName(name: ParsedName, query: ParsedName, completedIds: Set<string>): number {
  let score = -name.words.length - name.modifiers.length;
  if (hasSameTerms(name, query)) score += WEIGHTS.sameTerms;
  const isUnaltered = name.alteringModifiers.length === 0;
  if (query.head && name.head?.lineage.includes(query.head.id)) {
    score += WEIGHTS.requestedGood;
    if (isUnaltered) score += WEIGHTS.unalteredGood;
    if (name.head === query.head) score += WEIGHTS.sameVariety;
    return score;
  }
  if (isUnaltered && name.head?.lineage.some((id) => completedIds.has(id)))
    score += WEIGHTS.completedGood;
  if (hasWholeTerms(name, query)) score += WEIGHTS.wholeTerms;
  if (startsWithQuery(name, query)) score += WEIGHTS.namePrefix;
  return score;
}

/**
 * Returns a function from a query to `items`: name matches, best first, and then category matches.
 * The first non-blank query builds the index.
 */
export function createItemSearch<T extends SearchableItem>(items: readonly T[]): ItemSearch<T> {
  const getIndex = once(() =>
    createSearchIndex(
      uniq(items.flatMap(({ name, category }) => (category ? [name, category] : name))),
    ),
  );

  function findMatchingTexts(query: ParsedName): Set<string> {
    const strictResults = getIndex().search(createStrictQuery(query));
    const results =
      strictResults.length > 0 ? strictResults : getIndex().search(createFuzzyQuery(query));
    return new Set(results.map(({ id }) => String(id)));
  }

  return (queryText) => {
    const query = parseName(queryText.slice(0, MAX_TEXT_LENGTH.itemName));
    if (query.words.length === 0) return [];

    const matchingTexts = findMatchingTexts(query);
    const completedIds = getCompletedIds(query);
    const nameMatches = items
      .filter(({ name }) => matchingTexts.has(name))
      .map((item) => ({ item, score: scoreName(parseName(item.name), query, completedIds) }))
      .sort((first, second) => second.score - first.score)
      .map(({ item }) => item);
    const categoryMatches = items.filter(({ category }) => category && matchingTexts.has(category));
    return union(nameMatches, categoryMatches);
  };
}
