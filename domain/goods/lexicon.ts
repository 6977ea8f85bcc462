import { once } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

import { type Concept, createConcepts } from './concepts';
import { memoizeBounded } from './memoizeBounded';
import { createWord, getConsonants, tokenizeText, type Word } from './words';

const MAX_PHRASE_WORDS = 4;
const MIN_CORRECTABLE_LENGTH = 5;
const WORD_CACHE_SIZE = 30_000;

export function joinKeys(words: readonly Word[]): string {
  return words.map(({ key }) => key).join(' ');
}

export function joinSpellings(words: readonly Word[]): string {
  return words.map(({ spelling }) => spelling).join(' ');
}

const getLexicon = once(() => {
  const concepts = createConcepts();
  const getWord = memoizeBounded(createWord, WORD_CACHE_SIZE);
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
    for (const { key } of words) wordKeys.set(key, true);
  }

  for (const { words, concept } of phrases) addPhrase(words, concept);
  // Derived forms ("ladyfinger", "Chilli Green") come last so that they shadow no listed phrase.
  for (const { words, concept } of phrases) {
    const [first, second] = words;
    if (!first || !second || words.length > 2) continue;
    addPhrase([createWord(first.spelling + second.spelling)], concept);
    const isVariety =
      concept.lineage.length > 1 && first.key !== 'masala' && second.key !== 'masala';
    if (isVariety || conceptsByKey.get(first.key)?.kind === 'descriptor')
      addPhrase([second, first], concept);
  }

  const conceptsById = new Map(concepts.map((concept) => [concept.id, concept]));
  return { phrases, conceptsByKey, conceptsById, wordKeys, firstWordKeys };
});

/** Returns the only lexicon key within one edit of `key`, or `key` itself. */
function correctKey(key: string): string {
  const { wordKeys } = getLexicon();
  if (key.length < MIN_CORRECTABLE_LENGTH || wordKeys.has(key)) return key;
  const corrections = [...wordKeys.fuzzyGet(key, 1).keys()].filter((candidate) => {
    if (candidate.length < MIN_CORRECTABLE_LENGTH || candidate[0] !== key[0]) return false;
    // In a short word, a different consonant usually makes a different word.
    const isShort = Math.max(key.length, candidate.length) === MIN_CORRECTABLE_LENGTH;
    return !isShort || getConsonants(candidate) === getConsonants(key);
  });
  const [correction = key] = corrections;
  return corrections.length === 1 ? correction : key;
}

/** Like `createWord`, with a misspelt key corrected against the lexicon. */
export const resolveWord = memoizeBounded((token): Word => {
  const word = createWord(token);
  return { ...word, key: correctKey(word.key) };
}, WORD_CACHE_SIZE);

export function getConcept(id: string): Concept | undefined {
  return getLexicon().conceptsById.get(id);
}

/** Returns the longest lexicon phrase that begins at `words[startIndex]`. */
export function findPhrase(
  words: readonly Word[],
  startIndex: number,
): { concept: Concept; wordCount: number } | null {
  const { conceptsByKey, firstWordKeys } = getLexicon();
  if (!firstWordKeys.has(words[startIndex]?.key ?? '')) return null;
  const maxWordCount = Math.min(MAX_PHRASE_WORDS, words.length - startIndex);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount--) {
    const concept = conceptsByKey.get(joinKeys(words.slice(startIndex, startIndex + wordCount)));
    if (concept) return { concept, wordCount };
  }
  return null;
}

/** Returns the ids of the concepts that have a phrase beginning with `words`. */
export function findCompletionIds(words: readonly Word[]): Set<string> {
  const keyPrefix = joinKeys(words);
  const spellingPrefix = joinSpellings(words);
  return new Set(
    getLexicon()
      .phrases.filter(
        ({ key, spelling }) => key.startsWith(keyPrefix) || spelling.startsWith(spellingPrefix),
      )
      .map(({ concept }) => concept.id),
  );
}
