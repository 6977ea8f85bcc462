import { findUnit } from '../catalogue/units';
import { type Concept, isGoodOrFamily, PRECEDENCE } from './concepts';
import { findPhrase, getConcept, resolveWord } from './lexicon';
import { memoizeBounded } from './memoizeBounded';
import { tokenizeText, type Word } from './words';

/** A lexicon phrase, or one word that the lexicon lacks. */
export interface Term {
  /** The concept's id, or else the word's phonetic key. */
  id: string;
  words: Word[];
  concept?: Concept;
  /** True after a bracket, a dash, a comma, "with" or "for". */
  isInSuffix: boolean;
}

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

const NAME_CACHE_SIZE = 20_000;
const SUFFIX_START = /[(,|]|\s(?:[-–]|with|for)\s/i;

function isNumber(token = ''): boolean {
  return /^\d/.test(token);
}

function getWordsWithoutSizes(text: string): Word[] {
  return tokenizeText(text)
    .filter((token, index, tokens) =>
      isNumber(token)
        ? !findUnit(tokens[index + 1] ?? '')
        : !(isNumber(tokens[index - 1]) && findUnit(token)),
    )
    .map(resolveWord);
}

function groupTerms(words: Word[], suffixIndex: number): Term[] {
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
  const impliedGoodId = terms.find(({ concept }) => concept?.kind === 'brand')?.concept
    ?.impliedGoodId;
  const impliedHead = impliedGoodId ? getConcept(impliedGoodId) : undefined;
  return impliedHead && impliedHead.precedence > (namedHead?.precedence ?? PRECEDENCE.none)
    ? impliedHead
    : namedHead;
}

function isAlteringModifier(term: Term, head: Concept, isAfterHead: boolean): boolean {
  const { concept } = term;
  if (concept?.kind === 'descriptor' || concept?.kind === 'brand' || isNumber(term.id))
    return false;
  // Produce is unbranded, so an unknown word suggests a flavoured product: "Tang Orange".
  if (head.precedence === PRECEDENCE.produce || head.kind === 'family') return true;
  // Two ingredients name a third: "Coconut Milk".
  if (concept && head.precedence === PRECEDENCE.ingredient) return true;
  const isFlavour = concept?.precedence === PRECEDENCE.produce;
  return isAfterHead && !term.isInSuffix && !isFlavour;
}

/** Parses an item name or a query. Pack sizes such as "500 g" are ignored. */
export const parseName = memoizeBounded((name): ParsedName => {
  const suffixOffset = name.search(SUFFIX_START);
  const mainWords = getWordsWithoutSizes(suffixOffset < 0 ? name : name.slice(0, suffixOffset));
  const words =
    suffixOffset < 0
      ? mainWords
      : [...mainWords, ...getWordsWithoutSizes(name.slice(suffixOffset))];
  const terms = groupTerms(words, mainWords.length);
  const head = findHead(terms);
  const modifiers = terms.filter(
    ({ id, concept }) => concept?.kind !== 'neutral' && !head?.lineage.includes(id),
  );
  const headIndex = terms.findIndex(({ concept }) => concept === head);
  const alteringModifiers = modifiers.filter((term) =>
    head
      ? isAlteringModifier(term, head, headIndex >= 0 && terms.indexOf(term) > headIndex)
      : term.concept?.kind !== 'descriptor',
  );
  return { words, terms, head, modifiers, alteringModifiers };
}, NAME_CACHE_SIZE);
