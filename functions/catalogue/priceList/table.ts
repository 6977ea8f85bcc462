import { MAX_PRICE_LIST_ROWS } from '../../../domain/limits';

/** The number of leading non-blank rows that may be titles and headers. */
export const MAX_PREAMBLE_ROWS = 30;
/** The number of non-blank rows above which a source is rejected without further parsing. */
export const MAX_SOURCE_ROWS = MAX_PRICE_LIST_ROWS + MAX_PREAMBLE_ROWS;
const MAX_COLUMNS = 200;
/** Bounds the cost of pattern matching. It exceeds every field limit, so no item is truncated. */
const MAX_CELL_LENGTH = 500;

export interface TableRow {
  /** One-based, counting blank rows. */
  number: number;
  cells: string[];
}

export function createRow(number: number, cells: string[]): TableRow {
  return {
    number,
    cells: cells.slice(0, MAX_COLUMNS).map((cell) => cell.trim().slice(0, MAX_CELL_LENGTH)),
  };
}

export function hasContent(row: TableRow): boolean {
  return row.cells.some((cell) => cell !== '');
}

export function getCell(row: TableRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : (row.cells[columnIndex] ?? '');
}

/** Returns whether `cell` is empty or a marker of a missing value, such as "-" or "N/A". */
export function isMissingValue(cell: string): boolean {
  return /^(?:[-–—]*|#?n\/?a|null|none|nil|nan)$/i.test(cell);
}

export function isNumber(cell: string): boolean {
  return /^-?[\p{N}.,]+$/u.test(cell);
}
