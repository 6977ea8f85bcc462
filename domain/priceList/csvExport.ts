import type { ItemDetails } from '../catalogue/item';
import { formatPriceInput } from '../money';

/** The "₹" declares the denomination, so the reader never suspects round prices of being paise. */
export const EXPORT_HEADERS = ['Item name', 'Selling price (₹)', 'Unit', 'Category'];

// Excel decodes a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
// Characters that start a formula, and the apostrophe that escapes them.
const ESCAPED_PREFIX = /^[=+\-@＝＋－＠\t\r']/;

function formatTextCell(text: string): string {
  const escapedText = ESCAPED_PREFIX.test(text) ? `'${text}` : text;
  return `"${escapedText.replace(/"/g, '""')}"`;
}

/** Removes the apostrophe that stops a spreadsheet from evaluating `cell` as a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && ESCAPED_PREFIX.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** Returns a CSV file that imports back as `items` and contains no formula. */
export function formatPriceListCsv(items: ItemDetails[]): string {
  const rows = items.map(({ name, price, unit, category }) => [
    formatTextCell(name),
    formatPriceInput(price),
    formatTextCell(unit),
    formatTextCell(category),
  ]);
  const lines = [EXPORT_HEADERS, ...rows].map((cells) => `${cells.join(',')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
