import { sumBy } from 'es-toolkit';
import { strFromU8, type Unzipped, unzipSync, zipSync } from 'fflate';

import { PriceListError } from './PriceListError';
import { MAX_SOURCE_ROWS } from './table';

const MAX_EXPANDED_BYTES = 40 * 1024 * 1024;
/** The xlsx parser allocates every cell between A1 and a sheet's last value. */
const MAX_ALLOCATED_CELLS = 3_000_000;

const ROW_TAG = /<(?:\w+:)?row\s(?:[^<>]*?\s)?r\s*=\s*["']([^"'<>]+)/g;
const NON_EMPTY_CELL_TAG = /<(?:\w+:)?c\s(?:[^<>]*?\s)?r\s*=\s*["']([A-Z]+)(\d+)["'][^<>/]*>/g;

function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

function measureSheet(xml: string): { rowCount: number; allocatedCellCount: number } {
  const rowNumbers = new Set<number>();
  let lastValueRow = 0;
  let lastValueColumn = 0;
  for (const [, letters = '', digits] of xml.matchAll(NON_EMPTY_CELL_TAG)) {
    rowNumbers.add(Number(digits));
    lastValueRow = Math.max(lastValueRow, Number(digits));
    lastValueColumn = Math.max(lastValueColumn, getColumnNumber(letters));
  }
  let lastRow = 0;
  for (const [, digits] of xml.matchAll(ROW_TAG)) lastRow = Math.max(lastRow, Number(digits) || 0);
  return {
    rowCount: rowNumbers.size,
    allocatedCellCount: Math.max(lastRow, lastValueRow * lastValueColumn),
  };
}

function extractXmlEntries(bytes: Uint8Array): Unzipped {
  let expandedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      expandedBytes += Math.max(size, originalSize);
      if (expandedBytes > MAX_EXPANDED_BYTES) throw new PriceListError('file_too_large');
      return true;
    },
  });
}

/**
 * Returns an uncompressed copy of the xlsx archive `bytes`, so the parser reads only the measured
 * data even if the archive understates its sizes. Throws `PriceListError` if it exceeds a limit.
 */
export function createBoundedWorkbook(bytes: Uint8Array): Uint8Array {
  const entries = extractXmlEntries(bytes);
  const sizes = Object.values(entries).map((entry) => measureSheet(strFromU8(entry)));
  const rowCounts = sizes.map(({ rowCount }) => rowCount).filter((rowCount) => rowCount > 0);
  if (rowCounts.length > 0 && rowCounts.every((rowCount) => rowCount > MAX_SOURCE_ROWS)) {
    throw new PriceListError('too_many_rows');
  }
  if (sumBy(sizes, (size) => size.allocatedCellCount) > MAX_ALLOCATED_CELLS) {
    throw new PriceListError('file_too_large');
  }
  return zipSync(entries, { level: 0 });
}
