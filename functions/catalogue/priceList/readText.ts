import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { parseChatLines } from './chatLines';
import { detectLayout, type TableLayout } from './layout';
import { PriceListError } from './PriceListError';
import { isPrice } from './priceText';
import { createRow, hasContent, MAX_SOURCE_ROWS, type TableRow } from './table';

/** In order of priority: a comma also occurs inside the cells of the other formats. */
const DELIMITERS = ['\t', ';', '|', ','];
const MAX_SAMPLE_LENGTH = 50_000;
const QUOTED_TEXT = /"[^"]*"/g;
const GROUPED_NUMBER = /(?<=[ ₹.:=-])\d{1,2},\d{3}(?![\d,])/g;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new PriceListError('not_utf8', { cause });
  }
}

/** Papa Parse's own detection needs a constant cell count, which title rows break. */
function detectDelimiter(sample: string): string | undefined {
  const lines = sample.replace(QUOTED_TEXT, '').split('\n');
  const countLines = (delimiter: string) => lines.filter((line) => line.includes(delimiter)).length;
  return maxBy(
    DELIMITERS.filter((delimiter) => countLines(delimiter) > 0),
    countLines,
  );
}

/** Distinguishes delimited cells from chat lines that contain `delimiter` as punctuation. */
function isTabular(sample: string, delimiter: string): boolean {
  const numericLines = sample.split('\n').filter((line) => /\p{N}/u.test(line));
  const tabularLines = numericLines.filter((line) => {
    const cells = line.replace(GROUPED_NUMBER, '0').replaceAll('"', '').split(delimiter);
    return cells.length > 1 && (delimiter === '\t' || cells.some(isPrice));
  });
  return tabularLines.length > numericLines.length / 2;
}

function parseDelimitedRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      // An unclosed quote merges the following rows into one cell.
      if (errors.some(({ type }) => type === 'Quotes'))
        throw new PriceListError('malformed_quotes');
      rowNumber += 1;
      const row = createRow(rowNumber, data);
      if (hasContent(row)) rows.push(row);
      if (rows.length > MAX_SOURCE_ROWS) throw new PriceListError('too_many_rows');
    },
  });
  return rows;
}

/** Reads UTF-8 `bytes` as delimited cells or as chat lines. Throws `PriceListError`. */
export function readText(bytes: Uint8Array, fileName: string): TableLayout {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new PriceListError('not_utf8');

  const sample = text.trimStart().slice(0, MAX_SAMPLE_LENGTH);
  const delimiter = detectDelimiter(sample);
  if (delimiter && (/\.[ct]sv$/i.test(fileName) || isTabular(sample, delimiter))) {
    return detectLayout(parseDelimitedRows(text, delimiter));
  }
  return parseChatLines(text);
}
