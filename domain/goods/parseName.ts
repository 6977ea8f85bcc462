import { findUnit } from '../catalogue/units';
import { filterAlteringModifiers } from './alteringModifiers';
import { type Concept, isGoodOrFamily, PRECEDENCE } from './concepts';
import { getConcept } from './lexicon';
import { memoizeBounded } from './memoizeBounded';
import { correctWords, groupTerms, type Term } from './terms';
import { getWord, isNumber, tokenizeText, type Word } from './words';

export interface ParsedName {
  words: Word[];
  terms: Term[];
  /** The good that the name denotes: `milk` in "Amul Milk", `chocolate` in "Milk Chocolate". */
  head: Concept | null;
  /** The terms that add to `head`: brands, flavours and descriptors. */
  modifiers: Term[];
  /** The modifiers that may make it a different good, such as "peeler" in "Potato Peeler". */
  alteringModifiers: Term[];
}

const MAX_CORRECTABLE_WORDS = 3;
const NAME_CACHE_SIZE = 20_000;
const SUFFIX_START = /[(,|]|\s(?:[-–]|with|for)\s/i;

function isPartOfSize(token: string, index: number, tokens: string[]): boolean {
  if (isNumber(token)) return Boolean(findUnit(tokens[index + 1] ?? ''));
  return isNumber(tokens[index - 1]) && Boolean(findUnit(token));
}

function getWordsWithoutSizes(text: string): Word[] {
  const tokens = tokenizeText(text);
  if (!tokens.some(isNumber)) return tokens.map(getWord);
  return tokens.filter((token, index) => !isPartOfSize(token, index, tokens)).map(getWord);
}

function findNamedHead(terms: Term[]): Concept | null {
  let head: Concept | null = null;
  for (const { concept, isInSuffix } of terms) {
    if (!concept || !isGoodOrFamily(concept)) continue;
    if (!head || concept.lineage.includes(head.id)) head = concept;
    else if (head.lineage.includes(concept.id)) continue;
    else if (concept.precedence > head.precedence) head = concept;
    else if (concept.precedence === head.precedence && !isInSuffix) head = concept;
  }
  return head;
}

function findHead(terms: Term[]): Concept | null {
  const namedHead = findNamedHead(terms);
  const impliedGoodId = terms.find(({ concept }) => concept?.impliedGoodId)?.concept?.impliedGoodId;
  const impliedHead = impliedGoodId ? getConcept(impliedGoodId) : undefined;
  return impliedHead && impliedHead.precedence > (namedHead?.precedence ?? PRECEDENCE.none)
    ? impliedHead
    : namedHead;
}

/** Parses an item name or a query. Pack sizes such as "500 g" are ignored. */
export const parseName = memoizeBounded((name): ParsedName => {
  const suffixOffset = name.search(SUFFIX_START);
  const mainWords = getWordsWithoutSizes(suffixOffset < 0 ? name : name.slice(0, suffixOffset));
  const suffixWords = suffixOffset < 0 ? [] : getWordsWithoutSizes(name.slice(suffixOffset));
  const typedWords = mainWords.concat(suffixWords);
  const words = typedWords.length <= MAX_CORRECTABLE_WORDS ? correctWords(typedWords) : typedWords;
  const terms = groupTerms(words, mainWords.length);
  const head = findHead(terms);
  const modifiers = terms.filter(
    ({ id, concept }) => concept?.kind !== 'neutral' && !head?.lineage.includes(id),
  );
  return {
    words,
    terms,
    head,
    modifiers,
    alteringModifiers: filterAlteringModifiers(modifiers, head, terms),
  };
}, NAME_CACHE_SIZE);
