import { uniq } from 'es-toolkit';
import MiniSearch, { type Query } from 'minisearch';

import { findCompletionIds, findPhrase, getConcept } from '../goods/lexicon';
import { memoizeBounded } from '../goods/memoizeBounded';
import { type ParsedName, parseName, type Term } from '../goods/parseName';
import { getConsonants, type Word } from '../goods/words';

export interface SearchableItem {
  name: string;
  category?: string;
}

// Markers keep concept ids and consonant keys apart from words in the one index.
const CONCEPT_MARKER = '#';
const ROMAN_CONSONANTS_MARKER = '~';
const DEVANAGARI_CONSONANTS_MARKER = '^';

export const MIN_CONSONANT_COUNT = 3;
const MIN_FUZZY_LENGTH = 5;
const MIN_COMPLETION_LENGTH = 2;
const MIN_KEY_PREFIX_LENGTH = 3;
const CONCEPT_CACHE_SIZE = 1000;

/** Returns the index tokens of a concept, of its ancestors and of the concepts in its name. */
const getConceptTokens = memoizeBounded((conceptId) => {
  const concept = getConcept(conceptId);
  const componentIds = Object.values(concept?.good?.names ?? {})
    .flatMap((name) => parseName(name).words)
    .flatMap((word) => findPhrase([word], 0)?.concept.id ?? []);
  return uniq([...(concept?.lineage ?? []), ...componentIds]).map((id) => CONCEPT_MARKER + id);
}, CONCEPT_CACHE_SIZE);

function getIndexTokens(text: string): string[] {
  const { terms, head } = parseName(text);
  const tokens = head ? [...getConceptTokens(head.id)] : [];
  for (const { concept, words } of terms) {
    if (concept && concept !== head) tokens.push(...getConceptTokens(concept.id));
    for (const { key, spelling, isDevanagari } of words) {
      tokens.push(key);
      if (spelling !== key) tokens.push(spelling);
      if (!concept) tokens.push(getConsonantsToken(key, isDevanagari));
    }
  }
  return tokens;
}

function getConsonantsToken(key: string, isDevanagari: boolean): string {
  return (
    (isDevanagari ? DEVANAGARI_CONSONANTS_MARKER : ROMAN_CONSONANTS_MARKER) + getConsonants(key)
  );
}

/** Indexes `items`. A result's `id` is the item's index in `items`. */
export function createSearchIndex(items: readonly SearchableItem[]): MiniSearch {
  const index = new MiniSearch({
    fields: ['name', 'category'],
    tokenize: getIndexTokens,
    processTerm: (token) => token,
    searchOptions: { tokenize: (token) => [token] },
  });
  index.addAll(items.map(({ name, category }, id) => ({ id, name, category })));
  return index;
}

function matchAny(queries: Query[]): Query {
  return { combineWith: 'OR', queries };
}

function matchEvery(queries: Query[]): Query {
  return { combineWith: 'AND', queries };
}

function createWordQuery({ key, isDevanagari }: Word): Query {
  // A loanword keeps its consonants across scripts: "Britannia" and "ब्रिटानिया".
  const hasEnoughConsonants = getConsonants(key).length >= MIN_CONSONANT_COUNT;
  return hasEnoughConsonants ? matchAny([key, getConsonantsToken(key, !isDevanagari)]) : key;
}

function createPrefixQuery({ key, spelling }: Word): Query {
  const prefixes = key.length >= MIN_KEY_PREFIX_LENGTH ? uniq([spelling, key]) : [spelling];
  return { combineWith: 'OR', prefix: true, queries: prefixes };
}

function createFuzzyWordQuery(word: Word): Query {
  const fuzzy = word.spelling.length >= MIN_FUZZY_LENGTH && 1;
  return matchAny([
    createWordQuery(word),
    createPrefixQuery(word),
    { fuzzy, queries: [word.spelling] },
  ]);
}

function createTermQuery({ concept, words }: Term, createQuery: (word: Word) => Query): Query {
  const wordsQuery = matchEvery(words.map(createQuery));
  return concept ? matchAny([CONCEPT_MARKER + concept.id, wordsQuery]) : wordsQuery;
}

/** Requires every term of `name`. The last words may be the beginning of a word or a phrase. */
export function createStrictQuery({ terms, words }: ParsedName): Query {
  const lastWord = words[words.length - 1];
  const termQueries = terms.map((term) =>
    createTermQuery(term, (word) =>
      word === lastWord
        ? matchAny([createWordQuery(word), createPrefixQuery(word)])
        : createWordQuery(word),
    ),
  );
  const completionQueries = terms.flatMap((_, index) => {
    const trailingWords = terms.slice(index).flatMap((term) => term.words);
    if (words.length === 1 && (lastWord?.key.length ?? 0) < MIN_COMPLETION_LENGTH) return [];
    const tokens = [...findCompletionIds(trailingWords)].map((id) => CONCEPT_MARKER + id);
    return tokens.length > 0
      ? [matchEvery([...termQueries.slice(0, index), matchAny(tokens)])]
      : [];
  });
  return matchAny([matchEvery(termQueries), ...completionQueries]);
}

/** Like `createStrictQuery`, but any word may be a prefix or misspelt, and neutral words may lack. */
export function createFuzzyQuery({ terms }: ParsedName): Query {
  return matchEvery(
    terms
      .filter(({ concept }) => concept?.kind !== 'neutral')
      .map((term) => createTermQuery(term, term.concept ? createWordQuery : createFuzzyWordQuery)),
  );
}
