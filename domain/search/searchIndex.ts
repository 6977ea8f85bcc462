import { uniq } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

import type { Concept } from '../goods/concepts';
import { findPhrase, getConcept } from '../goods/lexicon';
import { memoizeBounded } from '../goods/memoizeBounded';
import { type ParsedName, parseName } from '../goods/parseName';
import type { Word } from '../goods/words';
import { appendValue } from './appendValue';

export interface SearchableItem {
  name: string;
  category?: string;
}

/** Ascending indexes of the names that contain one word or concept. */
export type PostingList = number[];

/** An inverted index of names. */
export interface SearchIndex {
  /** By spelling and by phonetic key, in MiniSearch's radix tree for prefix and fuzzy lookups. */
  byWord: SearchableMap<PostingList[]>;
  byConceptId: Map<string, PostingList[]>;
  /** These two hold only words that are not lexicon phrases. */
  byRomanConsonants: Map<string, PostingList[]>;
  byDevanagariConsonants: Map<string, PostingList[]>;
}

const CONCEPT_CACHE_SIZE = 1000;

/** Returns the ids of a concept, of its ancestors and of the concepts in its name. */
const getRelatedConceptIds = memoizeBounded((conceptId) => {
  const concept = getConcept(conceptId);
  const componentIds = Object.values(concept?.good?.names ?? {})
    .flatMap((name) => parseName(name).words)
    .flatMap((word) => findPhrase([word], 0)?.concept.id ?? []);
  return uniq([...(concept?.lineage ?? []), ...componentIds]);
}, CONCEPT_CACHE_SIZE);

/** Groups by object identity, which is cheap: `getWord` returns one object for each spelling. */
function collectPostingLists(names: ParsedName[]) {
  const wordPostings = new Map<Word, PostingList>();
  const conceptPostings = new Map<Concept, PostingList>();
  names.forEach(({ words, terms, head }, nameIndex) => {
    for (const word of words) appendValue(wordPostings, word, nameIndex);
    if (head) appendValue(conceptPostings, head, nameIndex);
    for (const { concept } of terms) {
      if (concept && concept !== head) appendValue(conceptPostings, concept, nameIndex);
    }
  });
  return { wordPostings, conceptPostings };
}

export function createSearchIndex(names: ParsedName[]): SearchIndex {
  const { wordPostings, conceptPostings } = collectPostingLists(names);
  const index: SearchIndex = {
    byWord: new SearchableMap(),
    byConceptId: new Map(),
    byRomanConsonants: new Map(),
    byDevanagariConsonants: new Map(),
  };
  wordPostings.forEach((postingList, word) => {
    index.byWord.fetch(word.key, () => []).push(postingList);
    if (word.spelling !== word.key) index.byWord.fetch(word.spelling, () => []).push(postingList);
    if (findPhrase([word], 0)) return;
    const byConsonants = word.isDevanagari ? index.byDevanagariConsonants : index.byRomanConsonants;
    appendValue(byConsonants, word.consonants, postingList);
  });
  conceptPostings.forEach((postingList, concept) => {
    for (const id of getRelatedConceptIds(concept.id))
      appendValue(index.byConceptId, id, postingList);
  });
  return index;
}
