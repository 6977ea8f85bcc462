import { findUnit } from '../catalogue/units';
import { isGoodOrFamily, PRECEDENCE } from '../goods/concepts';
import { parseName, type Term } from '../goods/parseName';
import { type Chunk, getChunksName, groupChunks } from './lineParsing';
import { normalizeLine, type Token, tokenizeLine } from './listTokens';

// "[08/01/27, 9:15 am] Maa: " and "08/01/27, 9:15 am - Maa: "
const CHAT_PREFIX =
  /^(?:\[[^\]]*\d:\d\d[^\]]*\]|\d+\/\d+\/\d+,? \d+:\d\d[^-]{0,8}-) ?(?:[^:]{1,40}:)? ?/;
const BULLET = /^[-–—*•·●▪>]+ ?/;
const LEADING_ORDINAL = /^\(?\d{1,3}(?:\.(?!\d)\)?|\)|\uFE0F?\u20E3)/;
const INLINE_ORDINAL = / \d{1,3}[.)] /;
const EDGE_PUNCTUATION = /^[\s,;:]+|[\s,;:.]+$/g;

/** Returns true if `rows` are numbered 1, 2, 3 without punctuation and have other amounts. */
function hasBareOrdinals(rows: string[]): boolean {
  const isSequential = rows.every((row, index) => {
    const [first, second = ''] = row.split(' ');
    return first === String(index + 1) && !findUnit(second);
  });
  return rows.length > 1 && isSequential && rows.some((row) => / \d/.test(row));
}

/** Splits `text` at line breaks and removes chat prefixes, bullets and numbering. */
function splitRows(text: string): string[] {
  const rows = text
    .split(/[\r\n\u2028]+/)
    .map((row) => normalizeLine(row).replace(CHAT_PREFIX, '').replace(BULLET, ''))
    .filter((row) => row !== '');
  if (hasBareOrdinals(rows)) return rows.map((row) => row.replace(/^\d+ (?:- )?/, ''));
  return rows.flatMap((row) =>
    LEADING_ORDINAL.test(row) ? row.replace(LEADING_ORDINAL, '').split(INLINE_ORDINAL) : row,
  );
}

function hasAmount(chunks: Chunk[]): boolean {
  return chunks.some(({ amount }) => amount);
}

/** Splits `row` at separators, except before an amount that belongs to the name: "aloo, 2 kg". */
function splitAtSeparators(row: string): string[] {
  const separators = tokenizeLine(row).filter(({ kind }) => kind === 'separator');
  const boundaries: Pick<Token, 'offset' | 'text'>[] = [
    ...separators,
    { offset: row.length, text: '' },
  ];
  const segments: { start: number; end: number; needsAmount: boolean }[] = [];
  let start = 0;
  for (const { offset: end, text } of boundaries) {
    const chunks = groupChunks(tokenizeLine(row.slice(start, end)));
    const previous = segments[segments.length - 1];
    if (previous?.needsAmount && hasAmount(chunks) && getChunksName(chunks) === '') {
      previous.end = end;
      previous.needsAmount = false;
    } else {
      segments.push({ start, end, needsAmount: chunks.length > 0 && !hasAmount(chunks) });
    }
    start = end + text.length;
  }
  return segments.map((segment) => row.slice(segment.start, segment.end));
}

/** Distinguishes an enumeration ("aloo pyaz doodh") from a compound name ("badam doodh"). */
function isEnumeration(terms: Term[], isBetweenAmounts: boolean): boolean {
  const concepts = terms.flatMap(({ concept }) => concept ?? []);
  const lastConcept = concepts[concepts.length - 1];
  if (!lastConcept || concepts.length < terms.length || !concepts.every(isGoodOrFamily))
    return false;
  const rootIds = new Set(concepts.map(({ lineage }) => lineage[lineage.length - 1]));
  if (rootIds.size < concepts.length) return false;
  if (concepts.every(({ precedence }) => precedence === PRECEDENCE.produce)) return true;
  const canEndCompound =
    lastConcept.kind === 'family' || lastConcept.precedence >= PRECEDENCE.product;
  if (canEndCompound) return concepts.length > 3;
  return concepts.length > 2 || isBetweenAmounts;
}

function splitEnumerations(chunks: Chunk[]): Chunk[] {
  return chunks.flatMap((chunk, index) => {
    if (chunk.amount) return chunk;
    const { terms } = parseName(getChunksName([chunk]));
    if (!isEnumeration(terms, chunks.length === 3 && index === 1)) return chunk;
    const remainingTokens = [...chunk.tokens];
    return terms.map(({ words }) => ({
      tokens: remainingTokens.splice(0, words.length),
      amount: null,
    }));
  });
}

/** Decides whether an amount between two names belongs to the second. */
function isAmountBeforeName(lineChunks: Chunk[], amountChunk: Chunk, allChunks: Chunk[]): boolean {
  if (allChunks[0]?.amount) return true;
  if (allChunks[allChunks.length - 1]?.amount) return false;
  // Speech puts the amount first, and dictated numbers arrive as words.
  return hasAmount(lineChunks) || !/^\d/.test(amountChunk.tokens[0]?.text ?? '');
}

/** Returns true for a brand and its size that await the good: "Aashirvaad 5 kg" before "atta". */
function isBrandPrefix(lineChunks: Chunk[], nextChunks: Chunk[]): boolean {
  return (
    !lineChunks[0]?.amount && !hasAmount(nextChunks) && !parseName(getChunksName(lineChunks)).head
  );
}

/** Splits unpunctuated text such as "do kilo aloo ek kilo pyaz". */
function splitDictation(segment: string): string[] {
  const chunks = splitEnumerations(groupChunks(tokenizeLine(segment)));
  const offsets = [0];
  let lineChunks: Chunk[] = [];
  chunks.forEach((chunk, index) => {
    const hasName = lineChunks.some(({ amount }) => !amount);
    const startsLine =
      hasName &&
      (chunk.amount
        ? chunks[index + 1]?.amount === null && isAmountBeforeName(lineChunks, chunk, chunks)
        : !isBrandPrefix(lineChunks, chunks.slice(index)));
    if (startsLine && chunk.tokens[0]) {
      offsets.push(chunk.tokens[0].offset);
      lineChunks = [];
    }
    lineChunks.push(chunk);
  });
  return offsets.map((offset, index) => segment.slice(offset, offsets[index + 1]));
}

/** Splits a typed, pasted or dictated list into one line for each requested item, in order. */
export function splitShoppingList(text: string): string[] {
  return splitRows(text)
    .flatMap(splitAtSeparators)
    .flatMap(splitDictation)
    .map((line) => line.replace(EDGE_PUNCTUATION, ''))
    .filter((line) => line !== '');
}
