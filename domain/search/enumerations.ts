import { type Concept, isDish, isGoodOrFamily, PRECEDENCE } from '../goods/concepts';
import {
  INGREDIENT_FORM_IDS,
  NON_QUALIFIER_IDS,
  QUALIFIERS_BY_GOOD_ID,
  SEPARABLE_PHRASES,
} from '../goods/data/compounds';
import { getConcept } from '../goods/lexicon';
import { correctWords, groupTerms, type Term } from '../goods/terms';
import { getWord, joinKeys } from '../goods/words';
import { getTokenWord, type Token } from './listTokens';

/** One good in a sequence of name tokens. */
interface Mention {
  good: Concept;
  /** True if a brand stands for the good: "maggi". */
  isBrand: boolean;
  /** The index of its first token, counting the descriptors and manufacturers before it. */
  startIndex: number;
}

/** "aloo pyaz paratha" has two qualifiers. */
const MAX_QUALIFIER_COUNT = 2;
const SEPARABLE_KEYS = new Set(
  SEPARABLE_PHRASES.map((phrase) => joinKeys(phrase.split(' ').map(getWord))),
);

function findMentions(terms: Term[]): Mention[] {
  const mentions: Mention[] = [];
  let startIndex = 0;
  let endIndex = 0;
  for (const { concept, words } of terms) {
    endIndex += words.length;
    const good = concept?.impliedGoodId ? getConcept(concept.impliedGoodId) : concept;
    if (!good || !isGoodOrFamily(good)) continue;
    mentions.push({ good, isBrand: good !== concept, startIndex });
    startIndex = endIndex;
  }
  return mentions;
}

function isSeparable({ words }: Term): boolean {
  return SEPARABLE_KEYS.has(joinKeys(words));
}

/** Separates phrases such as "aloo matar" into words, unless another term is a dish. */
function separatePhrases(terms: Term[]): Term[] {
  if (terms.some((term) => term.concept && isDish(term.concept) && !isSeparable(term)))
    return terms;
  return terms.flatMap((term) =>
    isSeparable(term) ? term.words.flatMap((word) => groupTerms([word])) : term,
  );
}

function isProductFamily({ kind, precedence }: Concept): boolean {
  return kind === 'family' && precedence === PRECEDENCE.product;
}

function canQualify(qualifier: Concept, head: Concept): boolean {
  if (INGREDIENT_FORM_IDS.includes(head.id)) return true;
  const qualifierIds = QUALIFIERS_BY_GOOD_ID[head.id] ?? [];
  if (qualifierIds.some((id) => id === qualifier.id || id === qualifier.good?.category))
    return true;
  if (qualifier.precedence === PRECEDENCE.nonFood) return false;
  if (qualifier.lineage.some((id) => NON_QUALIFIER_IDS.includes(id))) return false;
  return isProductFamily(head) || (isDish(head) && !isDish(qualifier));
}

/** Returns true if `second` only adds detail to `first`: "basmati chawal", "juice mango". */
function isElaboration(first: Mention, second: Mention): boolean {
  if (first.good.lineage.includes(second.good.id)) return true;
  if (second.good.lineage.includes(first.good.id)) return true;
  // A brand also sells other products: "maggi ketchup".
  const isSimilarProduct =
    second.good.precedence === first.good.precedence || isProductFamily(second.good);
  if (first.isBrand && !second.isBrand && isSimilarProduct) return true;
  return first.good.precedence >= PRECEDENCE.product && canQualify(second.good, first.good);
}

/** Returns true if `mentions[index]` belongs to the same name as the mention before it. */
function continuesName(mentions: Mention[], index: number): boolean {
  const previous = mentions[index - 1];
  const current = mentions[index];
  if (!previous || !current) return false;
  if (isElaboration(previous, current)) return true;
  return mentions
    .slice(index, index + MAX_QUALIFIER_COUNT)
    .some(
      (head) =>
        canQualify(previous.good, head.good) &&
        (head === current || canQualify(current.good, head.good)),
    );
}

/**
 * Splits the name `tokens` of an enumeration ("aloo pyaz doodh") into one array for each good.
 * Compound names ("badam doodh") and `tokens` with a word outside the lexicon stay whole.
 */
export function splitEnumeration(tokens: Token[]): Token[][] {
  const terms = groupTerms(correctWords(tokens.map(getTokenWord)));
  if (terms.some(({ concept }) => !concept) || findMentions(terms).length < 2) return [tokens];

  const hasLinkingWord = tokens.some(({ followsLinkingWord }) => followsLinkingWord);
  const mentions = findMentions(hasLinkingWord ? terms : separatePhrases(terms));
  const startIndexes = mentions
    .filter((_, index) => !continuesName(mentions, index))
    .map(({ startIndex }) => startIndex)
    .filter((startIndex) => startIndex === 0 || !tokens[startIndex]?.followsLinkingWord);
  return startIndexes.map((startIndex, index) => tokens.slice(startIndex, startIndexes[index + 1]));
}
