import { maxBy } from 'es-toolkit';

import type { PriceListColumns } from '../../../domain/priceList';
import { type ColumnProfile, filterByRole, hasMajority } from './columnProfile';
import { findUnitColumn } from './findUnitColumn';
import type { HeaderRole } from './headerRoles';
import { isPrice, parsePrice } from './priceText';
import type { TableSections } from './splitHeader';
import { isUnit } from './unitText';

const PRICE_ROLES_BY_PRIORITY: HeaderRole[] = ['sellingPrice', 'price', 'mrp'];

export interface DetectedColumns {
  columns: PriceListColumns;
  /** Several columns could equally be the selling price, so `columns.price` is null. */
  isPriceAmbiguous: boolean;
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
export function detectColumns(profiles: ColumnProfile[], sections: TableSections): DetectedColumns {
  const hasHeader = sections.headers.length > 0;
  const priceCandidates = findPriceCandidates(profiles, hasHeader);
  const isPriceAmbiguous = priceCandidates.length > 1;
  const nameColumn = findNameColumn(profiles);
  const otherColumns = profiles.filter((column) => column !== nameColumn);
  return {
    isPriceAmbiguous,
    columns: {
      name: nameColumn?.index ?? null,
      price: isPriceAmbiguous ? null : (priceCandidates[0]?.index ?? null),
      unit: findUnitColumn(otherColumns, sections)?.index ?? null,
      category: findCategoryColumn(otherColumns, hasHeader)?.index ?? null,
    },
  };
}
