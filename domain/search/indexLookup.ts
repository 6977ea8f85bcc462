import { range, uniq } from 'es-toolkit';

import type { Concept } from '../goods/concepts';
import { findCompletions, MIN_KEY_PREFIX_LENGTH } from '../goods/lexicon';
import type { ParsedName } from '../goods/parseName';
import { findSimilarConcepts } from '../goods/similarConcepts';
import { isUnknownTerm, type Term } from '../goods/terms';
import { getCompoundWord, getWord, isNumber, MIN_CONSONANT_COUNT, type Word } from '../goods/words';
import type { PostingList, SearchIndex } from './searchIndex';

/** A name satisfies a clause if it is in any of the posting lists. */
type Clause = PostingList[];
/** A name satisfies a conjunction if it satisfies every clause. */
type Conjunction = Clause[];

const MIN_COMPLETION_LENGTH = 2;
const MIN_PART_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

function lookUpConcepts(index: SearchIndex, concepts: Concept[]): Clause {
  return concepts.flatMap(({ id }) => index.byConceptId.get(id) ?? []);
}

function lookUpWord(index: SearchIndex, { key, spelling, consonants, isDevanagari }: Word): Clause {
  const exactMatches = [key, spelling].flatMap((token) => index.byWord.get(token) ?? []);
  if (consonants.length < MIN_CONSONANT_COUNT) return exactMatches;
  // A loanword keeps its consonants across scripts: "Complan" and "कॉम्प्लैन".
  const otherScript = isDevanagari ? index.byRomanConsonants : index.byDevanagariConsonants;
  return [...exactMatches, ...(otherScript.get(consonants) ?? [])];
}

function lookUpPrefix(index: SearchIndex, word: Word): Clause {
  const { key, spelling } = word;
  const prefixes = key.length >= MIN_KEY_PREFIX_LENGTH ? uniq([spelling, key]) : [spelling];
  const prefixMatches = prefixes.flatMap((prefix) => [...index.byWord.atPrefix(prefix).values()]);
  return [...lookUpWord(index, word), ...prefixMatches.flat()];
}

/** Matches `word` as two words written together: "lemongrass" for Lemon Grass. */
function lookUpWordPairs(index: SearchIndex, { spelling }: Word): Clause {
  const endOffset = Math.max(MIN_PART_LENGTH, spelling.length - MIN_PART_LENGTH + 1);
  return range(MIN_PART_LENGTH, endOffset).map((offset) => {
    const parts = [spelling.slice(0, offset), spelling.slice(offset)];
    return evaluateConjunction(parts.map((part) => lookUpWord(index, getWord(part))));
  });
}

function getMaxEditDistance({ spelling }: Word): number {
  if (spelling.length >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  return spelling.length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

function lookUpMisspelling(index: SearchIndex, word: Word): Clause {
  const { key, spelling } = word;
  const maxDistance = getMaxEditDistance(word);
  const fuzzyMatches = uniq([spelling, key])
    .filter((token) => token.length >= MIN_LENGTH_FOR_ONE_EDIT)
    .flatMap((token) => [...index.byWord.fuzzyGet(token, maxDistance).values()])
    .flatMap(([postingLists]) => postingLists);
  return [
    ...lookUpPrefix(index, word),
    ...fuzzyMatches,
    ...lookUpWordPairs(index, word),
    ...lookUpConcepts(index, findSimilarConcepts(word, maxDistance)),
  ];
}

/** Returns the name indexes that satisfy `conjunction`, reading `maxCount` of each posting list. */
function evaluateConjunction(conjunction: Conjunction, maxCount = Infinity): PostingList {
  let matches: Set<number> | undefined;
  for (const clause of conjunction) {
    const clauseMatches = new Set<number>();
    for (const postingList of new Set(clause)) {
      for (const nameIndex of postingList.slice(0, maxCount)) {
        if (!matches || matches.has(nameIndex)) clauseMatches.add(nameIndex);
      }
    }
    if (clauseMatches.size === 0) return [];
    matches = clauseMatches;
  }
  return sortIndexes(matches ?? []);
}

function sortIndexes(indexes: Iterable<number>): PostingList {
  // A typed array sorts numerically without a comparator, whose calls are slow in an interpreter.
  return Array.from(new Uint32Array(indexes).sort());
}

function lookUpTerm(index: SearchIndex, term: Term, lookUp: (word: Word) => Clause): Clause {
  const wordClauses = term.words.map(lookUp);
  const wordMatches =
    wordClauses.length > 1 ? [evaluateConjunction(wordClauses)] : wordClauses.flat();
  return term.concept ? [...wordMatches, ...lookUpConcepts(index, [term.concept])] : wordMatches;
}

/** Requires every term. The last words may be the beginning of a word or of a lexicon phrase. */
function createStrictConjunctions(index: SearchIndex, { terms, words }: ParsedName): Conjunction[] {
  const lastWord = words[words.length - 1];
  const termClauses = terms.map((term) =>
    lookUpTerm(index, term, (word) =>
      word === lastWord ? lookUpPrefix(index, word) : lookUpWord(index, word),
    ),
  );
  if (getCompoundWord(words).key.length < MIN_COMPLETION_LENGTH) return [termClauses];

  const completedConjunctions = terms.map((_, termIndex) => {
    const completions = findCompletions(terms.slice(termIndex).flatMap((term) => term.words));
    const concepts = uniq(completions.map(({ concept }) => concept));
    return [lookUpConcepts(index, concepts), ...termClauses.slice(0, termIndex)];
  });
  return [termClauses, ...completedConjunctions];
}

/** Returns false for neutral words, numbers, and fragments such as the "k" of "sarson k". */
function isSignificantTerm({ id, concept }: Term): boolean {
  return concept ? concept.kind !== 'neutral' : id.length >= MIN_KEY_PREFIX_LENGTH && !isNumber(id);
}

/** Allows unknown words to be prefixes or misspelt, and a compound to be written as two words. */
function createFuzzyConjunctions(index: SearchIndex, { terms, words }: ParsedName): Conjunction[] {
  const termClauses = terms
    .filter(isSignificantTerm)
    .map((term) =>
      lookUpTerm(index, term, (word) =>
        term.concept ? lookUpWord(index, word) : lookUpMisspelling(index, word),
      ),
    );
  const compoundWord = getCompoundWord(words);
  const lookUpCompound = terms.some(isUnknownTerm) ? lookUpMisspelling : lookUpWord;
  return words.length > 1 ? [termClauses, [lookUpCompound(index, compoundWord)]] : [termClauses];
}

/** Requires only the good, so that "chhoti elaichi" finds Cardamom. */
function createHeadConjunctions(index: SearchIndex, { head, terms }: ParsedName): Conjunction[] {
  const isHeadNamed = terms.some(({ concept }) => concept === head);
  return head && isHeadNamed ? [[lookUpConcepts(index, [head])]] : [];
}

const STRATEGIES = [createStrictConjunctions, createFuzzyConjunctions, createHeadConjunctions];

function evaluateAlternatives(conjunctions: Conjunction[], maxCount: number): PostingList {
  const matches = new Set<number>();
  for (const conjunction of conjunctions) {
    const nameIndexes = evaluateConjunction(conjunction, maxCount).slice(0, maxCount);
    for (const nameIndex of nameIndexes) matches.add(nameIndex);
  }
  return sortIndexes(matches).slice(0, maxCount);
}

/**
 * Returns the ascending indexes of the names that match `query`, by the strictest strategy
 * that finds any.
 * A finite `maxCount` keeps the lowest indexes, and is valid only for a `query` of one word.
 */
export function findNameIndexes(
  index: SearchIndex,
  query: ParsedName,
  maxCount: number,
): PostingList {
  for (const createConjunctions of STRATEGIES) {
    const nameIndexes = evaluateAlternatives(createConjunctions(index, query), maxCount);
    if (nameIndexes.length > 0) return nameIndexes;
  }
  return [];
}
