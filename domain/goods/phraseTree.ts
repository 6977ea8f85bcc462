import type { Concept } from './concepts';
import { joinSpellings, type Word } from './words';

/** A trie of phrases, with one edge for each word's phonetic key. */
export interface PhraseTree {
  children: Map<string, PhraseTree>;
  /** The concept of the first phrase that ends at this node. */
  concept?: Concept;
  /** Other concepts with the same keys, by exact spelling: "soup" beside "soap". */
  homophones?: Map<string, Concept>;
}

export interface PhraseMatch {
  concept: Concept;
  wordCount: number;
}

export function createPhraseTree(): PhraseTree {
  return { children: new Map() };
}

export function insertPhrase(tree: PhraseTree, words: readonly Word[], concept: Concept): void {
  let node = tree;
  for (const { key } of words) {
    const child = node.children.get(key) ?? createPhraseTree();
    node.children.set(key, child);
    node = child;
  }
  node.concept ??= concept;
  if (node.concept === concept) return;
  node.homophones ??= new Map();
  node.homophones.set(joinSpellings(words), concept);
}

/** Returns the longest phrase of `words` that begins at `startIndex` and ends before `endIndex`. */
export function findLongestPhrase(
  tree: PhraseTree,
  words: readonly Word[],
  startIndex = 0,
  endIndex = words.length,
): PhraseMatch | null {
  let match: PhraseMatch | null = null;
  let node: PhraseTree | undefined = tree;
  for (let index = startIndex; node && index < endIndex; index++) {
    node = node.children.get(words[index]?.key ?? '');
    if (!node?.concept) continue;
    const homophone = node.homophones?.get(joinSpellings(words.slice(startIndex, index + 1)));
    match = { concept: homophone ?? node.concept, wordCount: index + 1 - startIndex };
  }
  return match;
}
