import { findUnit } from '../catalogue/units';
import { parseName } from '../goods/parseName';
import { splitEnumeration } from './enumerations';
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

/** Returns true if `rows` begin "1.", "2.", "3." and are not all decimals such as "1.5 kg". */
function hasDottedOrdinals(rows: string[]): boolean {
  const isSequential = rows.every((row, index) => row.startsWith(`${index + 1}.`));
  return rows.length > 1 && isSequential && !rows.every((row) => /^\d+\.(?:5|25|75)/.test(row));
}

/** Splits `text` at line breaks and removes chat prefixes, bullets and numbering. */
function splitRows(text: string): string[] {
  const rows = text
    .split(/[\r\n\u2028]+/)
    .map((row) => normalizeLine(row).replace(CHAT_PREFIX, '').replace(BULLET, ''))
    .filter((row) => row !== '');
  if (hasDottedOrdinals(rows)) return rows.map((row) => row.replace(/^\d+\.\)?/, ''));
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

function splitEnumerations(chunks: Chunk[]): Chunk[] {
  return chunks.flatMap((chunk) =>
    chunk.amount
      ? chunk
      : splitEnumeration(chunk.tokens).map((tokens) => ({ tokens, amount: null })),
  );
}

/** Decides whether an amount between two names belongs to the second. */
function isAmountBeforeName(lineChunks: Chunk[], amountChunk: Chunk, allChunks: Chunk[]): boolean {
  if (allChunks[0]?.amount) return true;
  if (allChunks[allChunks.length - 1]?.amount) return false;
  // Speech puts the amount first, and dictated numbers arrive as words.
  return hasAmount(lineChunks) || !/^\d/.test(amountChunk.tokens[0]?.text ?? '');
}

/** Returns true if a name continues after its amount: "Aashirvaad 5 kg atta", "aloo 2 kg bade". */
function continuesName(lineChunks: Chunk[], nextChunks: Chunk[]): boolean {
  if (lineChunks[0]?.amount || hasAmount(nextChunks)) return false;
  const precedingName = parseName(getChunksName(lineChunks));
  const nextName = parseName(getChunksName(nextChunks));
  return !precedingName.head || (!nextName.head && nextName.alteringModifiers.length === 0);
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
        : !continuesName(lineChunks, chunks.slice(index)));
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
