import { getConcept } from '../goods/lexicon';
import type { ParsedName } from '../goods/parseName';
import type { Term } from '../goods/terms';
import { getCompoundWord, MIN_CONSONANT_COUNT, type Word } from '../goods/words';

function isSameWord(first: Word, second: Word): boolean {
  if (first.key === second.key) return true;
  if (first.isDevanagari === second.isDevanagari) return false;
  return first.consonants.length >= MIN_CONSONANT_COUNT && first.consonants === second.consonants;
}

export function containsTerm(name: ParsedName, term: Term): boolean {
  if (name.terms.some(({ id }) => id === term.id)) return true;
  return term.words.every((word) =>
    name.words.some((nameWord) =>
      term.concept ? nameWord.key === word.key : isSameWord(nameWord, word),
    ),
  );
}

function containsTerms(name: ParsedName, terms: Term[]): boolean {
  return terms.every((term) => containsTerm(name, term));
}

/** Returns true if `name` is the requested good or a variety of it, with every requested modifier. */
export function satisfiesRequest(name: ParsedName, request: ParsedName): boolean {
  if (!name.head && getCompoundWord(name.words).key === getCompoundWord(request.words).key)
    return true;
  const isRequestedGood = request.head ? name.head?.lineage.includes(request.head.id) : !name.head;
  return (
    Boolean(isRequestedGood) &&
    containsTerms(name, request.modifiers) &&
    containsTerms(request, name.alteringModifiers)
  );
}

/** Returns true if the names differ at most in language, spelling, word order or pack size. */
export function isSameProduct(first: ParsedName, second: ParsedName): boolean {
  return (
    first.head === second.head &&
    containsTerms(first, second.modifiers) &&
    containsTerms(second, first.modifiers)
  );
}

/** Returns true if the names are brands or varieties of one good. Two dals are different goods. */
export function isSubstitute(first: ParsedName, second: ParsedName): boolean {
  const sharesGood = first.head?.lineage.some(
    (id) => second.head?.lineage.includes(id) && getConcept(id)?.kind === 'good',
  );
  return (
    Boolean(sharesGood) &&
    containsTerms(first, second.alteringModifiers) &&
    containsTerms(second, first.alteringModifiers)
  );
}
