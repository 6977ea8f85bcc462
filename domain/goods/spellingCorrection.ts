import { once, union, uniqBy } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

import type { Concept } from './concepts';
import { findPhrase, getPhrases } from './lexicon';
import { memoizeBounded } from './memoizeBounded';
import { getConsonants, getPhoneticKey, getWord, type Word } from './words';

const CORRECTION_CACHE_SIZE = 10_000;
const MIN_CORRECTABLE_LENGTH = 5;

/** The keys of the lexicon's words. Brands are left out: unlisted brands often resemble them. */
const getWordKeys = once(() => {
  const wordKeys = new SearchableMap<boolean>();
  for (const { concept, words } of getPhrases()) {
    if (concept.kind === 'brand') continue;
    for (const { key } of words) wordKeys.set(key, true);
  }
  return wordKeys;
});

function findConceptByKey(key: string): Concept | undefined {
  return findPhrase([{ ...getWord(key), key }], 0)?.concept;
}

function getTransposedKeys(spelling: string): string[] {
  return Array.from({ length: spelling.length - 1 }, (_, index) => {
    const swappedPair = spelling.charAt(index + 1) + spelling.charAt(index);
    return getPhoneticKey(spelling.slice(0, index) + swappedPair + spelling.slice(index + 2));
  });
}

function isPlausibleCorrection(key: string, candidate: string): boolean {
  if (candidate.length < MIN_CORRECTABLE_LENGTH || candidate[0] !== key[0]) return false;
  // A prefix is an unfinished word or another name, not a misspelling.
  if (candidate.startsWith(key)) return false;
  // In a short word, a different consonant usually makes a different word.
  const isShort = Math.max(key.length, candidate.length) === MIN_CORRECTABLE_LENGTH;
  return !isShort || getConsonants(candidate) === getConsonants(key);
}

const getCorrectedKey = memoizeBounded((spelling) => {
  const wordKeys = getWordKeys();
  const { key } = getWord(spelling);
  if (key.length < MIN_CORRECTABLE_LENGTH || wordKeys.has(key) || findConceptByKey(key)) return key;
  const candidates = union(
    [...wordKeys.fuzzyGet(key, 1).keys()],
    getTransposedKeys(spelling).filter((candidate) => wordKeys.has(candidate)),
  );
  const corrections = uniqBy(
    candidates.filter((candidate) => isPlausibleCorrection(key, candidate)),
    (candidate) => findConceptByKey(candidate) ?? candidate,
  );
  const [correction = key] = corrections;
  return corrections.length === 1 ? correction : key;
}, CORRECTION_CACHE_SIZE);

/** Replaces the key of a misspelt `word` if the lexicon words within one edit have one meaning. */
export function correctWord(word: Word): Word {
  const key = getCorrectedKey(word.spelling);
  return key === word.key ? word : { ...word, key };
}
