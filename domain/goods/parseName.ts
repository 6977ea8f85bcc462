import { findUnit } from '../catalogue/units';
import { type Concept, isGoodOrFamily, PRECEDENCE } from './concepts';
import { correctWord, findPhrase, getConcept } from './lexicon';
import { memoizeBounded } from './memoizeBounded';
import { getWord, isNumber, tokenizeText, type Word } from './words';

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

const MAX_BRAND_WORDS = 4;
const MAX_CORRECTABLE_WORDS = 3;
const NAME_CACHE_SIZE = 20_000;
const SUFFIX_START = /[(,|]|\s(?:[-–]|with|for)\s/i;

function getWordsWithoutSizes(text: string): Word[] {
  return tokenizeText(text)
    .filter((token, index, tokens) =>
      isNumber(token)
        ? !findUnit(tokens[index + 1] ?? '')
        : !(isNumber(tokens[index - 1]) && findUnit(token)),
    )
    .map(getWord);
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

function isUnknownTerm({ id, concept }: Term): boolean {
  return !concept && !isNumber(id);
}

/** Corrects spelling only if that explains the whole name, so that brand words stay as typed. */
function groupCorrectedTerms(words: Word[], suffixIndex: number): Term[] {
  const terms = groupTerms(words, suffixIndex);
  if (words.length > MAX_CORRECTABLE_WORDS || !terms.some(isUnknownTerm)) return terms;
  const correctedTerms = groupTerms(words.map(correctWord), suffixIndex);
  return correctedTerms.some(isUnknownTerm) ? terms : correctedTerms;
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

/** Returns true where `head` can only be the brand's flavour: "Horlicks Chocolate". */
function isBrandOfOtherCategory({ impliedGoodId }: Concept, head: Concept | null): boolean {
  if (!impliedGoodId || !head?.good) return false;
  return getConcept(impliedGoodId)?.good?.category !== head.good.category;
}

function isAlteringModifier(term: Term, head: Concept | null, terms: Term[]): boolean {
  const { concept } = term;
  if (concept?.kind === 'descriptor' || isNumber(term.id)) return false;
  // Produce is unbranded, so any other word suggests a flavoured product: "Tang Orange".
  if (head?.precedence === PRECEDENCE.produce) return true;
  if (concept?.kind === 'brand') return isBrandOfOtherCategory(concept, head);
  if (!head || head.kind === 'family' || concept?.kind === 'specialty') return true;
  // Two ingredients name a third: "Coconut Milk".
  if (concept && head.precedence === PRECEDENCE.ingredient) return true;
  // Of two products, either may be the flavour: "Peanut Butter Dark Chocolate".
  if (head.precedence === PRECEDENCE.product && concept?.precedence === head.precedence)
    return true;

  const headIndex = terms.findIndex((candidate) => candidate.concept === head);
  // A named good casts doubt on a food that the brand only implies: "Maggi Milk Powder".
  const isImpliedFood = headIndex < 0 && head.precedence === PRECEDENCE.product;
  if (isImpliedFood && concept?.kind === 'good') return true;
  // A good that is named late is usually a flavour: "Protein Bar - Coffee".
  const isNamedLate =
    terms[headIndex]?.isInSuffix ||
    terms.slice(0, headIndex + 1).filter(isUnknownTerm).length > MAX_BRAND_WORDS;
  if (isNamedLate && head.precedence !== PRECEDENCE.nonFood) return true;
  const isAfterHead = headIndex >= 0 && terms.indexOf(term) > headIndex;
  const isFlavour = concept?.precedence === PRECEDENCE.produce;
  return isAfterHead && !term.isInSuffix && !isFlavour;
}

/** Parses an item name or a query. Pack sizes such as "500 g" are ignored. */
export const parseName = memoizeBounded((name): ParsedName => {
  const suffixOffset = name.search(SUFFIX_START);
  const mainWords = getWordsWithoutSizes(suffixOffset < 0 ? name : name.slice(0, suffixOffset));
  const suffixWords = suffixOffset < 0 ? [] : getWordsWithoutSizes(name.slice(suffixOffset));
  const terms = groupCorrectedTerms([...mainWords, ...suffixWords], mainWords.length);
  const head = findHead(terms);
  const modifiers = terms.filter(
    ({ id, concept }) => concept?.kind !== 'neutral' && !head?.lineage.includes(id),
  );
  return {
    words: terms.flatMap(({ words }) => words),
    terms,
    head,
    modifiers,
    alteringModifiers: modifiers.filter((term) => isAlteringModifier(term, head, terms)),
  };
}, NAME_CACHE_SIZE);
