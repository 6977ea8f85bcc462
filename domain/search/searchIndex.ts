import { uniq } from 'es-toolkit';
import MiniSearch, { type Query } from 'minisearch';

import { findCompletions, findPhrase, getConcept, MIN_KEY_PREFIX_LENGTH } from '../goods/lexicon';
import { memoizeBounded } from '../goods/memoizeBounded';
import { type ParsedName, parseName, type Term } from '../goods/parseName';
import { getCompoundWord, getConsonants, isNumber, type Word } from '../goods/words';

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

/** Indexes distinct `texts`. A result's `id` is its text. */
export function createSearchIndex(texts: string[]): MiniSearch {
  const index = new MiniSearch({
    idField: 'text',
    fields: ['text'],
    tokenize: getIndexTokens,
    processTerm: (token) => token,
    searchOptions: { tokenize: (token) => [token] },
  });
  index.addAll(texts.map((text) => ({ text })));
  return index;
}

function matchAny(queries: Query[]): Query {
  return { combineWith: 'OR', queries };
}

function matchEvery(queries: Query[]): Query {
  return { combineWith: 'AND', queries };
}

function createWordQuery({ key, spelling, isDevanagari }: Word): Query {
  const tokens = uniq([key, spelling]);
  // A loanword keeps its consonants across scripts: "Complan" and "कॉम्प्लैन".
  if (getConsonants(key).length >= MIN_CONSONANT_COUNT) {
    tokens.push(getConsonantsToken(key, !isDevanagari));
  }
  return matchAny(tokens);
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
  const termQueries = terms.map((term): Query =>
    createTermQuery(term, (word) =>
      word === lastWord
        ? matchAny([createWordQuery(word), createPrefixQuery(word)])
        : createWordQuery(word),
    ),
  );
  if (getCompoundWord(words).key.length < MIN_COMPLETION_LENGTH) return matchEvery(termQueries);

  const alternatives: Query[] = [matchEvery(termQueries)];
  for (let index = 0; index < terms.length; index++) {
    const completions = findCompletions(terms.slice(index).flatMap((term) => term.words));
    if (completions.length === 0) continue;
    const tokens = uniq(completions.map(({ concept }) => CONCEPT_MARKER + concept.id));
    alternatives.push(matchEvery([...termQueries.slice(0, index), matchAny(tokens)]));
  }
  return matchAny(alternatives);
}

/** Returns false for neutral words, numbers, and fragments such as the "k" of "sarson k". */
function isSignificantTerm({ id, concept }: Term): boolean {
  return concept ? concept.kind !== 'neutral' : id.length >= MIN_KEY_PREFIX_LENGTH && !isNumber(id);
}

/** Allows unknown words to be prefixes or misspelt, and a compound to be written as two words. */
export function createFuzzyQuery({ terms, words }: ParsedName): Query {
  const termQueries = terms
    .filter(isSignificantTerm)
    .map((term): Query =>
      createTermQuery(term, term.concept ? createWordQuery : createFuzzyWordQuery),
    );
  return matchAny([matchEvery(termQueries), getCompoundWord(words).key]);
}
