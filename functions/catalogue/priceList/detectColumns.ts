import { maxBy } from 'es-toolkit';

import type { PriceListColumns } from '../../../domain/priceList';
import { filterByRole, hasMajority, type ColumnProfile } from './columnProfile';
import type { HeaderRole } from './headerRoles';
import { isPrice, parsePrice } from './priceText';
import type { TableRow } from './table';
import { findHeaderUnitName, findUnitNameColumn } from './unitColumn';
import { parseUnit } from './unitText';

const PRICE_ROLES_BY_PRIORITY: HeaderRole[] = ['sellingPrice', 'price', 'mrp'];
const STOCK_REPORT_TITLE = /stock|inventory|स्टॉक/i;

export interface DetectedColumns {
  columns: PriceListColumns;
  /** Several columns could equally be the selling price, so `columns.price` is null. */
  isPriceAmbiguous: boolean;
}

function isUnit(cell: string): boolean {
  return parseUnit(cell) !== null;
}

function isText(cell: string): boolean {
  const isProductCode = /^[A-Z]+[-_/]?\d{2,}$/.test(cell);
  return /\p{L}/u.test(cell) && !isProductCode && !isPrice(cell) && !isUnit(cell);
}

function countDistinctSamples({ samples }: ColumnProfile): number {
  return new Set(samples).size;
}

function isIdentifierColumn(column: ColumnProfile): boolean {
  const isSerial = column.samples.every((cell, index) => Number(cell) === index + 1);
  return isSerial || hasMajority(column, (cell) => /^\d{8,}$/.test(cell));
}

function findPriceCandidates(profiles: ColumnProfile[], hasHeader: boolean): ColumnProfile[] {
  // Beside a quantity, "Amount" is a line total.
  const hasQuantity = filterByRole(profiles, 'quantity').length > 0;
  const roles = PRICE_ROLES_BY_PRIORITY.concat(hasQuantity ? [] : ['amount']);
  for (const role of roles) {
    const candidates = filterByRole(profiles, role).filter(({ samples }) =>
      samples.some((cell) => /\p{N}/u.test(cell)),
    );
    if (candidates.length > 0) return candidates;
  }
  const numericColumns = filterByRole(profiles, null).filter(
    (column) => hasMajority(column, isPrice) && !isIdentifierColumn(column),
  );
  const currencyColumns = numericColumns.filter((column) =>
    hasMajority(column, (cell) => parsePrice(cell)?.hasCurrency === true),
  );
  return hasHeader || currencyColumns.length > 0 ? currencyColumns : numericColumns;
}

function findNameColumn(profiles: ColumnProfile[]): ColumnProfile | undefined {
  const labelledColumns = [
    ...filterByRole(profiles, 'name'),
    ...filterByRole(profiles, 'description'),
  ];
  const textColumns = filterByRole(profiles, null).filter((column) => hasMajority(column, isText));
  return (
    labelledColumns.find((column) => hasMajority(column, isText)) ??
    labelledColumns[0] ??
    maxBy(textColumns, countDistinctSamples)
  );
}

function findSizeColumn(profiles: ColumnProfile[]): ColumnProfile | undefined {
  const hasUnitNames = findUnitNameColumn(profiles) !== undefined;
  const statesUnit = (column: ColumnProfile) =>
    hasMajority(column, isUnit) || findHeaderUnitName(column.header) !== undefined;
  return (
    filterByRole(profiles, 'packSize').find(
      (column) => statesUnit(column) || hasUnitNames || hasMajority(column, isText),
    ) ?? filterByRole(profiles, 'weight').find(statesUnit)
  );
}

/** Returns the "Quantity" column if it holds pack sizes and not stock counts. */
function findPackQuantityColumn(
  profiles: ColumnProfile[],
  titleRows: TableRow[],
): ColumnProfile | undefined {
  const [column] = filterByRole(profiles, 'quantity');
  const isStockReport =
    titleRows.some(({ cells }) => STOCK_REPORT_TITLE.test(cells.join(' '))) ||
    profiles.some(({ header }) => /value|amount|total/i.test(header));
  if (!column || isStockReport) return undefined;

  // Stock is not counted in grams or millilitres, and is seldom exactly one.
  const unitNames = findUnitNameColumn(profiles)?.samples ?? [];
  const hasSmallUnits = [...column.samples, ...unitNames].some((cell) =>
    / (?:g|ml)$/.test(parseUnit(cell) ?? ''),
  );
  const hasSingleUnits = column.samples.some((cell) => parseUnit(cell)?.startsWith('1 '));
  return hasSmallUnits || hasSingleUnits ? column : undefined;
}

function findUnitColumn(
  profiles: ColumnProfile[],
  titleRows: TableRow[],
): ColumnProfile | undefined {
  return (
    findSizeColumn(profiles) ??
    findPackQuantityColumn(profiles, titleRows) ??
    findUnitNameColumn(profiles) ??
    profiles.find((column) => column.header === '' && hasMajority(column, isUnit))
  );
}

function findCategoryColumn(
  profiles: ColumnProfile[],
  hasHeader: boolean,
): ColumnProfile | undefined {
  if (hasHeader) return filterByRole(profiles, 'category')[0];
  return profiles.find(
    (column) => hasMajority(column, isText) && countDistinctSamples(column) < column.samples.length,
  );
}

/** Chooses columns by their headers, and by their values where the headers do not decide. */
export function detectColumns(profiles: ColumnProfile[], titleRows: TableRow[]): DetectedColumns {
  const hasHeader = profiles.some(({ header }) => header !== '');
  const priceCandidates = findPriceCandidates(profiles, hasHeader);
  const isPriceAmbiguous = priceCandidates.length > 1;
  const nameColumn = findNameColumn(profiles);
  const otherColumns = profiles.filter((column) => column !== nameColumn);
  return {
    isPriceAmbiguous,
    columns: {
      name: nameColumn?.index ?? null,
      price: isPriceAmbiguous ? null : (priceCandidates[0]?.index ?? null),
      unit: findUnitColumn(otherColumns, titleRows)?.index ?? null,
      category: findCategoryColumn(otherColumns, hasHeader)?.index ?? null,
    },
  };
}
