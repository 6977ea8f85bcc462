import { once, union } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

import { type Concept, createConcepts } from './concepts';
import { memoizeBounded } from './memoizeBounded';
import {
  getCompoundWord,
  getConsonants,
  getPhoneticKey,
  getWord,
  tokenizeText,
  type Word,
} from './words';

/** A shorter key is the prefix of too many unrelated words. */
export const MIN_KEY_PREFIX_LENGTH = 3;
const MAX_PHRASE_WORDS = 4;
const CORRECTION_CACHE_SIZE = 10_000;
const MIN_CORRECTABLE_LENGTH = 5;

export function joinKeys(words: readonly Word[]): string {
  return words.map(({ key }) => key).join(' ');
}

export function joinSpellings(words: readonly Word[]): string {
  return words.map(({ spelling }) => spelling).join(' ');
}

const getLexicon = once(() => {
  const concepts = createConcepts();
  const phrases = concepts.flatMap((concept) =>
    concept.phrases.map((phrase) => {
      const words = tokenizeText(phrase).map(getWord);
      return { concept, words, key: joinKeys(words), spelling: joinSpellings(words) };
    }),
  );
  const conceptsByKey = new Map<string, Concept>();
  const wordKeys = new SearchableMap<boolean>();
  const firstWordKeys = new Set<string>();

  function addPhrase(words: Word[], concept: Concept): void {
    const phraseKey = joinKeys(words);
    if (conceptsByKey.has(phraseKey)) return;
    conceptsByKey.set(phraseKey, concept);
    firstWordKeys.add(joinKeys(words.slice(0, 1)));
    // Unlisted brands resemble listed ones too often for a brand to be a correction.
    if (concept.kind === 'brand') return;
    for (const { key } of words) wordKeys.set(key, true);
  }

  for (const { words, concept } of phrases) addPhrase(words, concept);
  // Derived forms ("ladyfinger", "Chilli Green") come last so that they shadow no listed phrase.
  for (const { words, concept } of phrases) {
    const [first, second] = words;
    if (!first || !second || words.length > 2) continue;
    addPhrase([getCompoundWord(words)], concept);
    const isReversible =
      concept.good?.category === 'vegetables' ||
      conceptsByKey.get(first.key)?.kind === 'descriptor' ||
      concept.lineage.length > 1;
    if (isReversible) addPhrase([second, first], concept);
  }

  const conceptsById = new Map(concepts.map((concept) => [concept.id, concept]));
  const conceptsBySpelling = new Map(phrases.map(({ spelling, concept }) => [spelling, concept]));
  return { phrases, conceptsBySpelling, conceptsByKey, conceptsById, wordKeys, firstWordKeys };
});

function getTransposedKeys(spelling: string): string[] {
  return Array.from({ length: spelling.length - 1 }, (_, index) => {
    const swappedPair = spelling.charAt(index + 1) + spelling.charAt(index);
    return getPhoneticKey(spelling.slice(0, index) + swappedPair + spelling.slice(index + 2));
  });
}

const getCorrectedKey = memoizeBounded((spelling) => {
  const { wordKeys } = getLexicon();
  const { key } = getWord(spelling);
  if (key.length < MIN_CORRECTABLE_LENGTH || wordKeys.has(key)) return key;
  const candidates = union(
    [...wordKeys.fuzzyGet(key, 1).keys()],
    getTransposedKeys(spelling).filter((candidate) => wordKeys.has(candidate)),
  );
  const corrections = candidates.filter((candidate) => {
    if (candidate.length < MIN_CORRECTABLE_LENGTH || candidate[0] !== key[0]) return false;
    // A prefix is an unfinished word or another name, not a misspelling.
    if (candidate.startsWith(key)) return false;
    // In a short word, a different consonant usually makes a different word.
    const isShort = Math.max(key.length, candidate.length) === MIN_CORRECTABLE_LENGTH;
    return !isShort || getConsonants(candidate) === getConsonants(key);
  });
  const [correction = key] = corrections;
  return corrections.length === 1 ? correction : key;
}, CORRECTION_CACHE_SIZE);

/** Replaces the key of a misspelt `word` if exactly one lexicon word is within one edit of it. */
export function correctWord(word: Word): Word {
  return { ...word, key: getCorrectedKey(word.spelling) };
}

export function getConcept(id: string): Concept | undefined {
  return getLexicon().conceptsById.get(id);
}

/** Returns true for a descriptor that begins a phrase, such as "hari" in "pyaz hari mirch". */
function describesNextWord(words: readonly Word[], index: number): boolean {
  const { conceptsByKey } = getLexicon();
  const isDescriptor = conceptsByKey.get(words[index]?.key ?? '')?.kind === 'descriptor';
  return (
    isDescriptor &&
    index + 1 < words.length &&
    conceptsByKey.has(joinKeys(words.slice(index, index + 2)))
  );
}

/** Returns the longest lexicon phrase that begins at `words[startIndex]`. */
export function findPhrase(
  words: readonly Word[],
  startIndex: number,
): { concept: Concept; wordCount: number } | null {
  const { conceptsBySpelling, conceptsByKey, firstWordKeys } = getLexicon();
  if (!firstWordKeys.has(words[startIndex]?.key ?? '')) return null;
  const maxWordCount = Math.min(MAX_PHRASE_WORDS, words.length - startIndex);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount--) {
    const phraseWords = words.slice(startIndex, startIndex + wordCount);
    // The exact spelling decides between phrases that share a key, such as "soap" and "soup".
    const concept =
      conceptsBySpelling.get(joinSpellings(phraseWords)) ??
      conceptsByKey.get(joinKeys(phraseWords));
    if (!concept) continue;
    if (wordCount > 1 && describesNextWord(words, startIndex + wordCount - 1)) continue;
    return { concept, wordCount };
  }
  return null;
}

/** Returns the phrases that begin with `words`. */
export function findCompletions(words: readonly Word[]): { concept: Concept; words: Word[] }[] {
  const keyPrefix = joinKeys(words);
  const spellingPrefix = joinSpellings(words);
  return getLexicon().phrases.filter(
    ({ key, spelling }) =>
      spelling.startsWith(spellingPrefix) ||
      (keyPrefix.length >= MIN_KEY_PREFIX_LENGTH && key.startsWith(keyPrefix)),
  );
}
