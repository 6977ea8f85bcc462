import { once } from 'es-toolkit';

import { type Concept, createConcepts } from './concepts';
import {
  createPhraseTree,
  findLongestPhrase,
  insertPhrase,
  type PhraseMatch,
  type PhraseTree,
} from './phraseTree';
import {
  getCompoundWord,
  getWord,
  joinKeys,
  joinSpellings,
  tokenizeText,
  type Word,
} from './words';

interface Phrase {
  concept: Concept;
  words: Word[];
  key: string;
  spelling: string;
}

/** A shorter key is the prefix of too many unrelated words. */
export const MIN_KEY_PREFIX_LENGTH = 3;

const getConceptsById = once(
  () => new Map(createConcepts().map((concept) => [concept.id, concept])),
);

export function getConcept(id: string): Concept | undefined {
  return getConceptsById().get(id);
}

export const getPhrases = once((): Phrase[] =>
  [...getConceptsById().values()].flatMap((concept) =>
    concept.phrases.map((phrase) => {
      const words = tokenizeText(phrase).map(getWord);
      return { concept, words, key: joinKeys(words), spelling: joinSpellings(words) };
    }),
  ),
);

function isAdjective(tree: PhraseTree, word: Word): boolean {
  const kind = tree.children.get(word.key)?.concept?.kind;
  return kind === 'descriptor' || kind === 'specialty';
}

/** Returns the other forms of a two-word phrase: joined ("ladyfinger"), reversed ("Chilli Green"). */
function getDerivedForms(tree: PhraseTree, { words, concept }: Phrase): Word[][] {
  const [first, second] = words;
  if (!first || !second || words.length > 2) return [];
  const joinedForm = [getCompoundWord(words)];
  const isReversible =
    concept.good?.category === 'vegetables' ||
    concept.lineage.length > 1 ||
    isAdjective(tree, first);
  return isReversible ? [joinedForm, [second, first]] : [joinedForm];
}

const getPhraseTree = once(() => {
  const tree = createPhraseTree();
  for (const { words, concept } of getPhrases()) insertPhrase(tree, words, concept);
  for (const phrase of getPhrases()) {
    for (const words of getDerivedForms(tree, phrase)) {
      const isListed = findLongestPhrase(tree, words)?.wordCount === words.length;
      if (!isListed) insertPhrase(tree, words, phrase.concept);
    }
  }
  return tree;
});

/** Returns true if `words[index]` is an adjective that begins a phrase of several words. */
function describesNextWord(tree: PhraseTree, words: readonly Word[], index: number): boolean {
  const word = words[index];
  if (!word || !isAdjective(tree, word)) return false;
  return (findLongestPhrase(tree, words, index)?.wordCount ?? 0) > 1;
}

/** Returns the longest lexicon phrase that begins at `words[startIndex]`. */
export function findPhrase(words: readonly Word[], startIndex: number): PhraseMatch | null {
  const tree = getPhraseTree();
  const match = findLongestPhrase(tree, words, startIndex);
  if (!match || match.wordCount === 1) return match;
  // In "pyaz hari mirch", "hari" belongs to "mirch", although "pyaz hari" is also a phrase.
  const lastIndex = startIndex + match.wordCount - 1;
  if (!describesNextWord(tree, words, lastIndex)) return match;
  return findLongestPhrase(tree, words, startIndex, lastIndex) ?? match;
}

/** Returns the phrases that begin with `words`. */
export function findCompletions(words: readonly Word[]): Phrase[] {
  const keyPrefix = joinKeys(words);
  const spellingPrefix = joinSpellings(words);
  return getPhrases().filter(
    ({ key, spelling }) =>
      spelling.startsWith(spellingPrefix) ||
      (keyPrefix.length >= MIN_KEY_PREFIX_LENGTH && key.startsWith(keyPrefix)),
  );
}
