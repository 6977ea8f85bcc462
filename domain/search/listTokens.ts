import { findUnit } from '../catalogue/units';
import { isDish } from '../goods/concepts';
import { findPhrase } from '../goods/lexicon';
import { getWord, type Word } from '../goods/words';
import { normalizeText } from '../text';
import {
  CURRENCY_WORDS,
  FILLER_WORDS,
  LINKING_WORDS,
  MULTIPLICATION_SIGNS,
  NUMBER_WORDS,
  OFFSET_WORDS,
  PAV_WORDS,
  PORTION_WORDS,
  PRICE_SUFFIXES,
  SEPARATORS,
  VERBS_BEFORE_DO,
} from './listVocabulary';

export interface Token {
  kind: 'number' | 'pav' | 'unit' | 'currency' | 'separator' | 'filler' | 'name';
  /** In lower case. */
  text: string;
  /** The offset of the token in its line. */
  offset: number;
  /** True for "achar" in "aam ka achar". */
  followsLinkingWord: boolean;
}

const TOKEN_PATTERN =
  /\d+\/\d+|\d+(?:,000)?(?:\.\d+)?|\B\.\d+|[a-z\u00E0-\u00F6'’]+|[\u0900-\u0963]+|[\u0620-\u06D3\u0980-\u0DFF]+|[,;।|+&×*₹]/gi;

/** Like `normalizeText`, keeping "1½" from becoming "11/2" and reading "k.g" as "kg". */
export function normalizeLine(line: string): string {
  return normalizeText(line.replace(/[¼½¾]/g, ' $&'))
    .replace(/(\d) ?[⁄/] ?(\d)/g, '$1/$2')
    .replace(/(\d ?)k\.g\b/gi, '$1kg');
}

function classifyToken(text: string, previousText: string): Token['kind'] {
  if (NUMBER_WORDS.get(text) === 2 && VERBS_BEFORE_DO.has(previousText)) return 'filler';
  if (/^[\d.]/.test(text) || NUMBER_WORDS.has(text) || OFFSET_WORDS.has(text)) return 'number';
  if (PAV_WORDS.has(text)) return 'pav';
  if (CURRENCY_WORDS.has(text)) return 'currency';
  if (PRICE_SUFFIXES.has(text) && /^\d/.test(previousText)) return 'currency';
  if (SEPARATORS.has(text)) return 'separator';
  if (FILLER_WORDS.has(text) || MULTIPLICATION_SIGNS.has(text)) return 'filler';
  return findUnit(text) ? 'unit' : 'name';
}

export function getTokenWord({ text }: Token): Word {
  return getWord(text === '&' ? 'and' : text.replace(/['’]/g, ''));
}

/** Marks `tokens[index]`, which adjoins a dish, as a name if it is a portion: "2 half dal fry". */
function markPortion(tokens: Token[], index: number): void {
  const token = tokens[index];
  const nextKind = tokens[index + 1]?.kind;
  const beginsAmount = nextKind === 'unit' || tokens[index + 1]?.text === 'a';
  if (token && PORTION_WORDS.has(token.text) && !beginsAmount) token.kind = 'name';
}

/** Marks the words of phrases such as "pav bhaji", "5 Star" and "Hide and Seek" as names. */
function markPhrases(tokens: Token[]): void {
  const words = tokens.map(getTokenWord);
  for (let index = 0; index < tokens.length; index++) {
    const phrase = findPhrase(words, index);
    if (!phrase) continue;
    const endIndex = index + phrase.wordCount;
    if (phrase.wordCount > 1) {
      for (const token of tokens.slice(index, endIndex)) token.kind = 'name';
    }
    if (isDish(phrase.concept)) {
      markPortion(tokens, index - 1);
      markPortion(tokens, endIndex);
    }
  }
}

/** Returns true for the connectors in "one and a half" and "two hundred and fifty". */
function isNumberConnector(tokens: Token[], index: number): boolean {
  const andIndex = tokens[index]?.text === 'a' ? index - 1 : index;
  if (tokens[andIndex]?.text !== 'and' || tokens[andIndex - 1]?.kind !== 'number') return false;
  if (tokens[andIndex - 1]?.text === 'hundred') return tokens[andIndex + 1]?.kind === 'number';
  const halfIndex = andIndex + (tokens[andIndex + 1]?.text === 'a' ? 2 : 1);
  return tokens[halfIndex]?.text === 'half';
}

/** Tokenizes a `line` that `normalizeLine` returned. */
export function tokenizeLine(line: string): Token[] {
  const tokens: Token[] = [];
  for (const match of line.matchAll(TOKEN_PATTERN)) {
    const text = match[0].toLowerCase();
    const previousText = tokens[tokens.length - 1]?.text ?? '';
    tokens.push({
      kind: classifyToken(text, previousText),
      text,
      offset: match.index,
      followsLinkingWord: LINKING_WORDS.has(previousText),
    });
  }
  markPhrases(tokens);
  return tokens.filter((_, index) => !isNumberConnector(tokens, index));
}
