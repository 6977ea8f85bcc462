import { findCompletions } from '../goods/lexicon';
import type { ParsedName } from '../goods/parseName';
import { containsTerm } from './nameComparison';
import { isDefaultVariety } from './varietySelection';

// Each weight exceeds the sum of those below it.
const WEIGHTS = {
  sameTerms: 256,
  requestedGood: 128,
  requestedModifier: 64,
  unalteredGood: 32,
  defaultVariety: 16,
  sameVariety: 8,
  completedGood: 4,
  wholeTerms: 2,
  namePrefix: 1,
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
  let score = 0;
  if (hasSameTerms(name, query)) score += WEIGHTS.sameTerms;
  const isUnaltered = name.alteringModifiers.length === 0;
  if (query.head && name.head?.lineage.includes(query.head.id)) {
    score += WEIGHTS.requestedGood;
    if (query.modifiers.some((term) => containsTerm(name, term)))
      score += WEIGHTS.requestedModifier;
    if (isUnaltered) score += WEIGHTS.unalteredGood;
    if (isDefaultVariety(name, query)) score += WEIGHTS.defaultVariety;
    if (name.head === query.head) score += WEIGHTS.sameVariety;
    return score;
  }
  if (isUnaltered && name.head?.lineage.some((id) => completedIds.has(id)))
    score += WEIGHTS.completedGood;
  if (hasWholeTerms(name, query)) score += WEIGHTS.wholeTerms;
  if (startsWithQuery(name, query)) score += WEIGHTS.namePrefix;
  return score;
}

/** Returns a function from a name that matches `query` to its score. Higher is better. */
export function createNameScorer(query: ParsedName): (name: ParsedName) => number {
  const completedIds = getCompletedIds(query);
  return (name) => scoreName(name, query, completedIds);
}
