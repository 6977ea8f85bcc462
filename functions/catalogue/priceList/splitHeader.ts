import { maxBy, range, takeWhile } from 'es-toolkit';

import { getHeaderRole } from './headerRoles';
import { isPrice } from './priceText';
import { getCell, MAX_PREAMBLE_ROWS, type TableRow } from './table';

// A merged cell above several columns, such as "Closing Balance" above "Quantity, Rate, Value".
const GROUP_HEADER =
  /^(?:(?:opening|closing)(?: balance| stock)?|inwards|outwards|purchases?|cost|sales?|selling|retail|wholesale)$/i;

export interface TableSections {
  titleRows: TableRow[];
  /** Empty if the table has no header row. */
  headers: string[];
  dataRows: TableRow[];
}

function countHeaderRoles({ cells }: TableRow): number {
  if (cells.some(isPrice)) return 0;
  return new Set(cells.map(getHeaderRole).filter((role) => role !== null)).size;
}

function findHeaderRow(rows: TableRow[]): TableRow | undefined {
  const firstDataIndex = rows.findIndex((row) => row.cells.some(isPrice));
  const candidates = rows.filter((row, index) => {
    const roleCount = countHeaderRoles(row);
    const precedesData = firstDataIndex === -1 || index < firstDataIndex;
    const hasSeveralCells = row.cells.filter(Boolean).length > 1;
    return roleCount > 1 || (roleCount === 1 && precedesData && hasSeveralCells);
  });
  return maxBy(candidates, countHeaderRoles);
}

/** Returns whether `row` is another tier of the adjacent header, as in Tally's reports. */
function isHeaderTier(row: TableRow, headerRow: TableRow): boolean {
  const startIndex = row.cells.findIndex(Boolean);
  const headerStartIndex = headerRow.cells.findIndex(Boolean);
  return startIndex !== headerStartIndex && !row.cells.some(isPrice);
}

function mergeHeaderCells(headerRows: TableRow[], columnIndex: number): string {
  const cells = headerRows.map((row) => getCell(row, columnIndex)).filter(Boolean);
  const header = cells.findLast(getHeaderRole) ?? cells.at(-1) ?? '';
  const groupHeader = headerRows
    .slice(0, -1)
    .map((row) => row.cells.slice(0, columnIndex + 1).findLast(Boolean) ?? '')
    .find((cell) => GROUP_HEADER.test(cell));
  const isGrouped = groupHeader && /^(?:rate|price|qty|quantity|value|amount)$/i.test(header);
  return isGrouped ? `${groupHeader} ${header}` : header;
}

function findHeaderStartIndex(rows: TableRow[], headerRow: TableRow): number {
  const headerIndex = rows.indexOf(headerRow);
  const hasNameHeader = ({ cells }: TableRow) => cells.map(getHeaderRole).includes('name');
  const nameRowIndex = rows
    .slice(0, headerIndex)
    .findLastIndex((row) => hasNameHeader(row) && isHeaderTier(row, headerRow));
  if (!hasNameHeader(headerRow) && nameRowIndex !== -1) return nameRowIndex;
  const hasGroupRow = rows[headerIndex - 1]?.cells.some((cell) => GROUP_HEADER.test(cell));
  return hasGroupRow ? headerIndex - 1 : headerIndex;
}

/** Splits non-blank `rows` at the header, merging a header of several rows into one. */
export function splitHeader(rows: TableRow[]): TableSections {
  const leadingRows = rows.slice(0, MAX_PREAMBLE_ROWS);
  const headerRow = findHeaderRow(leadingRows);
  if (!headerRow) return { titleRows: [], headers: [], dataRows: rows };

  const nextIndex = leadingRows.indexOf(headerRow) + 1;
  const lowerTiers = takeWhile(
    leadingRows.slice(nextIndex),
    (row) => isHeaderTier(row, headerRow) && row.cells.filter(Boolean).every(getHeaderRole),
  );
  const startIndex = findHeaderStartIndex(leadingRows, headerRow);
  const endIndex = nextIndex + lowerTiers.length;
  const headerRows = rows.slice(startIndex, endIndex);
  const columnCount = Math.max(...headerRows.map((row) => row.cells.length));
  return {
    titleRows: rows.slice(0, startIndex),
    headers: range(columnCount).map((index) => mergeHeaderCells(headerRows, index)),
    dataRows: rows.slice(endIndex),
  };
}
