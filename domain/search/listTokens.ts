import { findUnit } from '../catalogue/units';
import { findPhrase } from '../goods/lexicon';
import { getWord } from '../goods/words';
import { normalizeText } from '../text';
import {
  CURRENCY_WORDS,
  FILLER_WORDS,
  MULTIPLICATION_SIGNS,
  NUMBER_WORDS,
  OFFSET_WORDS,
  PAV_WORDS,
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
}

const TOKEN_PATTERN =
  /\d+\/\d+|\d+(?:,000)?(?:\.\d+)?|\B\.\d+|[a-z\u00E0-\u00F6'’]+|[\u0900-\u0963]+|[\u0620-\u06D3\u0980-\u0DFF]+|[,;।|+&×*₹]/gi;

/** Like `normalizeText`, keeping "1½" from becoming "11/2". */
export function normalizeLine(line: string): string {
  return normalizeText(line.replace(/[¼½¾]/g, ' $&')).replace(/(\d) ?[⁄/] ?(\d)/g, '$1/$2');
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

/** Marks the words of phrases such as "pav bhaji", "5 Star" and "Hide and Seek" as names. */
function markPhrases(tokens: Token[]): void {
  const words = tokens.map(({ text }) => getWord(text === '&' ? 'and' : text));
  for (let index = 0; index < tokens.length; index++) {
    const wordCount = findPhrase(words, index)?.wordCount ?? 0;
    if (wordCount < 2) continue;
    for (const token of tokens.slice(index, index + wordCount)) token.kind = 'name';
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
    tokens.push({
      kind: classifyToken(text, tokens[tokens.length - 1]?.text ?? ''),
      text,
      offset: match.index,
    });
  }
  markPhrases(tokens);
  return tokens.filter((_, index) => !isNumberConnector(tokens, index));
}
