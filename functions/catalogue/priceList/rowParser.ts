import { median } from 'es-toolkit';

import { MAX_PRICE_PAISE, MAX_TEXT_LENGTH } from '../../../domain/limits';
import { unescapeFormula } from '../../../domain/priceList/csvExport';
import type { PriceUnit, SkipReason } from '../../../domain/priceList/priceList';
import { collapseWhitespace } from '../../../domain/text';
import { getPriceHeader, type TableLayout } from './layout';
import { parsePrice } from './priceText';
import { getCell, isMissingValue, isNumber, type TableRow } from './table';
import { createUnitReader } from './unitReader';
import { parseUnit, splitTrailingUnit } from './unitText';

const TOTAL_LABEL =
  /^(?:(?:grand|sub|net|page|group)[ -]?)?(?:totals?|sum|कुल|योग|जोड़|टोटल)(?: (?:amount|value|items?|योग|राशि|जोड़))?[ :=-]*$/i;
// A spreadsheet that saves in a legacy encoding replaces each Devanagari character with "?".
const LOST_CHARACTERS = /\?{2,}|\uFFFD/;
const PRICE_HEADER_UNIT = /(?:\/|\bper |प्रति )([^/()]+)\)?(?: ?\(.*\))?$/i;

interface ParsedRow {
  name: string;
  price: number;
  /** Null if the row states no unit. */
  unit: string | null;
  category: string;
}

function validateLimits(row: ParsedRow): ParsedRow | SkipReason {
  if (!Number.isInteger(row.price)) return 'invalid_price';
  if (row.price > MAX_PRICE_PAISE) return 'price_too_high';
  if (row.name.length > MAX_TEXT_LENGTH.itemName) return 'name_too_long';
  if (row.unit !== null && row.unit.length > MAX_TEXT_LENGTH.unit) return 'unit_too_long';
  if (row.category.length > MAX_TEXT_LENGTH.category) return 'category_too_long';
  return row;
}

function cleanText(cell: string): string {
  return isMissingValue(cell)
    ? ''
    : collapseWhitespace(unescapeFormula(cell).replace(/[\p{Cc}\u200B]/gu, ' '));
}

/** Returns a predicate for rows whose cells an unquoted delimiter shifted, as in "Ghee,1,250". */
function createExtraCellsPredicate({ headers, dataRows, columns }: TableLayout) {
  const cellCounts = dataRows.map((row) => row.cells.length).filter((count) => count > 1);
  const medianCellCount = cellCounts.length > 0 ? Math.floor(median(cellCounts)) : 1;
  const columnCount = headers.length || medianCellCount;
  const indexAfterPrice = columns.price === null ? null : columns.price + 1;

  return (row: TableRow): boolean => {
    if (row.cells.slice(columnCount).some(Boolean)) return true;
    const hasExtraEmptyCells = row.cells.length > Math.max(columnCount, medianCellCount);
    return hasExtraEmptyCells && isNumber(getCell(row, indexAfterPrice));
  };
}

/** Returns a function that parses a data row of `layout`, or gives the reason to skip it. */
export function createRowParser(
  layout: TableLayout,
  priceUnit: PriceUnit,
): (row: TableRow) => ParsedRow | SkipReason {
  const { columns } = layout;
  const priceHeader = getPriceHeader(layout);
  const priceHeaderUnit = parseUnit(PRICE_HEADER_UNIT.exec(priceHeader)?.[1] ?? '');
  const hasExtraCells = createExtraCellsPredicate(layout);
  const readUnit = createUnitReader(layout.profiles, columns.unit);

  return (row) => {
    const nameCell = getCell(row, columns.name);
    const priceCell = getCell(row, columns.price);
    const unitCell = getCell(row, columns.unit);
    const categoryCell = getCell(row, columns.category);
    const parsedPrice = parsePrice(priceCell);

    const label = nameCell || (row.cells.find(Boolean) ?? '');
    if (unitCell === '' && TOTAL_LABEL.test(label)) return 'total_row';
    if (priceHeader !== '' && priceCell === priceHeader) return 'header_row';
    if (nameCell === '') return 'missing_name';
    if (hasExtraCells(row)) return 'extra_cells';
    if (isMissingValue(priceCell) || parsedPrice?.hundredths === 0) return 'missing_price';
    if (!parsedPrice) return 'invalid_price';
    const price = priceUnit === 'rupees' ? parsedPrice.hundredths : parsedPrice.hundredths / 100;

    if (layout.isAppExport && unitCell !== '') {
      return validateLimits({
        name: unescapeFormula(nameCell),
        price,
        unit: unescapeFormula(unitCell),
        category: unescapeFormula(categoryCell),
      });
    }

    const name = cleanText(nameCell);
    if (name === '') return 'missing_name';
    if (name.length > MAX_TEXT_LENGTH.itemName) return 'name_too_long';
    if (LOST_CHARACTERS.test(name)) return 'unreadable_name';
    const unit = parsedPrice.unit ?? readUnit(row) ?? priceHeaderUnit;
    const nameAndUnit = (unit === null ? splitTrailingUnit(name) : null) ?? { name, unit };
    return validateLimits({ ...nameAndUnit, price, category: cleanText(categoryCell) });
  };
}
