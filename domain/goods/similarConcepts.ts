import { groupBy, once } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

import type { Concept } from './concepts';
import { getPhrases } from './lexicon';
import {
  getCompoundWord,
  getConsonants,
  getPhoneticKey,
  MIN_CONSONANT_COUNT,
  type Word,
} from './words';

const MAX_SHORT_KEY_LENGTH = 5;
const HINDI_PLURAL_SUFFIX = /(?:e|on|en|ein|yan)$/;

/** Indexes the lexicon's concepts by one `field` of each phrase written as one word. */
function indexConcepts(field: 'key' | 'consonants'): SearchableMap<{ concept: Concept }[]> {
  return SearchableMap.fromObject(
    groupBy(getPhrases(), ({ words }) => getCompoundWord(words)[field]),
  );
}

const getPhrasesByKey = once(() => indexConcepts('key'));
const getPhrasesByConsonants = once(() => indexConcepts('consonants'));

function getSingularKeys({ spelling }: Word): string[] {
  return ['', 'a'].map((suffix) => getPhoneticKey(spelling.replace(HINDI_PLURAL_SUFFIX, suffix)));
}

function isPlausibleMisspelling(word: Word, key: string): boolean {
  if (key[0] !== word.key[0]) return false;
  // In a short word, a different consonant usually makes a different word: "chappal", "chawal".
  return key.length > MAX_SHORT_KEY_LENGTH || getConsonants(key) === word.consonants;
}

/** A Devanagari loanword needs fewer consonants, since its vowels are always unreliable. */
function hasDistinctiveConsonants({ consonants, isDevanagari }: Word): boolean {
  return consonants.length >= MIN_CONSONANT_COUNT + (isDevanagari ? 0 : 1);
}

/**
 * Returns the concepts that an unknown `word` resembles: as a Hindi plural, within
 * `maxDistance` edits, or by its consonants. Too lenient for choosing an item automatically.
 */
export function findSimilarConcepts(word: Word, maxDistance: number): Concept[] {
  const singularMatches = getSingularKeys(word).flatMap((key) => getPhrasesByKey().get(key) ?? []);
  const fuzzyMatches = [...getPhrasesByKey().fuzzyGet(word.key, maxDistance)]
    .filter(([key]) => isPlausibleMisspelling(word, key))
    .flatMap(([, [phrases]]) => phrases);
  const consonantMatches = hasDistinctiveConsonants(word)
    ? getPhrasesByConsonants().get(word.consonants)
    : undefined;
  return [...singularMatches, ...fuzzyMatches, ...(consonantMatches ?? [])].map(
    ({ concept }) => concept,
  );
}
