import type { Concept } from './concepts';
import { findPhrase } from './lexicon';
import { correctWord } from './spellingCorrection';
import { getCompoundWord, isNumber, type Word } from './words';

/** A lexicon phrase, or one word that the lexicon lacks. */
export interface Term {
  /** The concept's id, or else the word's phonetic key. */
  id: string;
  words: Word[];
  concept?: Concept;
  /** True after a bracket, a dash, a comma, "with" or "for". */
  isInSuffix: boolean;
}

export function isUnknownTerm({ id, concept }: Term): boolean {
  return !concept && !isNumber(id);
}

/** Groups `words` into the longest lexicon phrases. The suffix begins at `words[suffixIndex]`. */
export function groupTerms(words: Word[], suffixIndex = words.length): Term[] {
  const terms: Term[] = [];
  let index = 0;
  while (index < words.length) {
    const phrase = findPhrase(words, index);
    const wordCount = phrase?.wordCount ?? 1;
    terms.push({
      id: phrase?.concept.id ?? words[index]?.key ?? '',
      words: words.slice(index, index + wordCount),
      concept: phrase?.concept,
      isInSuffix: index >= suffixIndex,
    });
    index += wordCount;
  }
  return terms;
}

function hasUnknownWord(words: Word[]): boolean {
  return groupTerms(words).some(isUnknownTerm);
}

/** Corrects spelling only if that explains all `words`, so that unlisted brands stay as typed. */
export function correctWords(words: Word[]): Word[] {
  if (!hasUnknownWord(words)) return words;
  const correctedWords = words.map(correctWord);
  if (!hasUnknownWord(correctedWords)) return correctedWords;
  // One word written as several: "ground nuts".
  const joinedWords = [getCompoundWord(words)];
  return hasUnknownWord(joinedWords) ? words : joinedWords;
}
