import { findUnit, type Measure } from '../catalogue/units';
import { normalizeLine, type Token, tokenizeLine } from './listTokens';
import { NUMBER_WORDS, OFFSET_WORDS } from './listVocabulary';

export interface Amount {
  value: number;
  unit: Measure['unit'] | null;
  /** True for a sum of money: "10 rupaye ka dhaniya". */
  isPrice: boolean;
}

/** Consecutive tokens that form one amount, or else a name. */
export interface Chunk {
  tokens: Token[];
  amount: Amount | null;
}

interface ParsedLine {
  name: string;
  amounts: Amount[];
}

const PAV_FRACTION = 0.25;

function getNumberValue(text: string): number {
  const offset = OFFSET_WORDS.get(text);
  if (offset !== undefined) return 1 + offset;
  const [numerator, denominator = '1'] = text.replace(',', '').split('/');
  return NUMBER_WORDS.get(text) ?? Number(numerator) / Number(denominator);
}

/** Returns `value` extended by the number `text`, or null if `text` begins another number. */
function extendNumber(value: number, previousText: string, text: string): number | null {
  const nextValue = getNumberValue(text);
  const isWord = NUMBER_WORDS.has(text);
  if (text === 'a') return value; // "half a kilo"
  if (previousText === 'a') return nextValue; // "a half kilo"
  if (isWord && (nextValue === 100 || text === 'quarter')) return value * nextValue; // "dhai sau"
  if (OFFSET_WORDS.has(previousText)) return value - 1 + nextValue; // "sawa do"
  if (Number.isInteger(value) && nextValue < 1) return value + nextValue; // "1 1/2"
  const isCompound = isWord && value >= 20 && value % 10 === 0 && nextValue < value; // "twenty five"
  return isCompound ? value + nextValue : null;
}

/** Reads `[currency] number… [pav] [unit | currency]` at `startIndex`. */
function readAmount(tokens: Token[], startIndex: number): Chunk | null {
  let index = startIndex;
  const consumeToken = (kind: Token['kind']) =>
    tokens[index]?.kind === kind ? tokens[index++] : undefined;

  const currencyPrefix = consumeToken('currency');
  const firstNumber = consumeToken('number');
  let value = firstNumber ? getNumberValue(firstNumber.text) : 1;
  while (tokens[index]?.kind === 'number') {
    const extendedValue = extendNumber(
      value,
      tokens[index - 1]?.text ?? '',
      tokens[index]?.text ?? '',
    );
    if (extendedValue === null) break;
    value = extendedValue;
    index++;
  }
  const pav = consumeToken('pav');
  if (pav) value *= PAV_FRACTION;
  const unit = findUnit(consumeToken('unit')?.text ?? '') ?? null;
  // A unit without a number is an amount only at the start ("kilo aloo"), not in "paper cup".
  if (!firstNumber && !pav && !(unit && startIndex === 0)) return null;

  const isPrice = !unit && Boolean(consumeToken('currency') ?? currencyPrefix);
  return { tokens: tokens.slice(startIndex, index), amount: { value, unit, isPrice } };
}

/** Reclassifies "pav" as a name where no other name exists for it to measure: "2 packet pav". */
function resolvePav(tokens: Token[]): Token[] {
  if (tokens.some(({ kind }) => kind === 'name')) return tokens;
  return tokens.map((token) => (token.kind === 'pav' ? { ...token, kind: 'name' } : token));
}

/** Groups `lineTokens` into amounts and names, without fillers and separators. */
export function groupChunks(lineTokens: Token[]): Chunk[] {
  const tokens = resolvePav(lineTokens);
  const chunks: Chunk[] = [];
  let index = 0;
  while (index < tokens.length) {
    const token = tokens[index];
    const amountChunk = readAmount(tokens, index);
    const lastChunk = chunks[chunks.length - 1];
    if (amountChunk) {
      chunks.push(amountChunk);
    } else if (token && token.kind !== 'filler' && token.kind !== 'separator') {
      if (lastChunk && !lastChunk.amount) lastChunk.tokens.push(token);
      else chunks.push({ tokens: [token], amount: null });
    }
    index += amountChunk?.tokens.length ?? 1;
  }
  return chunks;
}

export function getChunksName(chunks: Chunk[]): string {
  return chunks
    .flatMap(({ amount, tokens }) => (amount ? [] : tokens.map(({ text }) => text)))
    .join(' ');
}

/** Separates the name in one list line from its amounts. */
export function parseLine(line: string): ParsedLine {
  const chunks = groupChunks(tokenizeLine(normalizeLine(line)));
  return { name: getChunksName(chunks), amounts: chunks.flatMap(({ amount }) => amount ?? []) };
}
