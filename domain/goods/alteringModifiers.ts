import { type Concept, isDish, PRECEDENCE } from './concepts';
import { INGREDIENT_FORM_IDS } from './data/compounds';
import { getConcept } from './lexicon';
import { isUnknownTerm, type Term } from './terms';
import { isNumber } from './words';

const MAX_BRAND_WORDS = 4;

/** Returns true where `head` can only be the brand's flavour: "Horlicks Chocolate". */
function isBrandOfOtherCategory({ impliedGoodId }: Concept, head: Concept | null): boolean {
  if (!impliedGoodId || !head?.good) return false;
  return getConcept(impliedGoodId)?.good?.category !== head.good.category;
}

/** Returns true if `terms[headIndex]` is late enough to be a flavour: "Protein Bar - Coffee". */
function isNamedLate(terms: Term[], headIndex: number): boolean {
  if (terms[headIndex]?.isInSuffix) return true;
  return (
    headIndex > MAX_BRAND_WORDS &&
    terms.slice(0, headIndex).filter(isUnknownTerm).length > MAX_BRAND_WORDS
  );
}

function isAlteringByPosition(
  term: Term,
  head: Concept,
  terms: Term[],
  headIndex: number,
): boolean {
  const isHeadImplied = headIndex < 0;
  // A named good casts doubt on a food that the brand only implies: "Maggi Milk Powder".
  if (isHeadImplied) return head.precedence === PRECEDENCE.product && term.concept?.kind === 'good';
  if (head.precedence !== PRECEDENCE.nonFood && isNamedLate(terms, headIndex)) return true;
  if (terms.indexOf(term) < headIndex) return false;
  // An ingredient for the dish, even in a suffix: "Fried Rice (Masala)".
  if (isDish(head) && INGREDIENT_FORM_IDS.includes(term.id)) return true;
  const isFlavour = term.concept?.precedence === PRECEDENCE.produce;
  return !term.isInSuffix && !isFlavour;
}

/** Returns the `modifiers` that may make the name of `terms` a different good from `head`. */
export function filterAlteringModifiers(
  modifiers: Term[],
  head: Concept | null,
  terms: Term[],
): Term[] {
  const headIndex = terms.findIndex(({ concept }) => concept === head);
  return modifiers.filter((term) => {
    const { concept } = term;
    if (concept?.kind === 'descriptor' || isNumber(term.id)) return false;
    if (concept?.kind === 'specialty' || concept?.isNonVegetarian) return true;
    // Produce is unbranded, so any other word suggests a flavoured product: "Tang Orange".
    if (head?.precedence === PRECEDENCE.produce) return true;
    if (concept?.kind === 'brand') return isBrandOfOtherCategory(concept, head);
    if (!head || head.kind === 'family') return true;
    // Two ingredients name a third: "Coconut Milk".
    if (concept && head.precedence === PRECEDENCE.ingredient) return true;
    // Of two products, either may be the flavour: "Peanut Butter Dark Chocolate".
    if (head.precedence === PRECEDENCE.product && concept?.precedence === PRECEDENCE.product) {
      return true;
    }
    return isAlteringByPosition(term, head, terms, headIndex);
  });
}
