import { type ColumnProfile, filterByRole, hasMajority } from './columnProfile';
import type { TableSections } from './splitHeader';
import { getCell, isNumber } from './table';
import { createUnitReader, findHeaderUnitName, findUnitNameColumn } from './unitReader';
import { isUnit } from './unitText';

const STOCK_REPORT_TITLE = /stock|inventory|स्टॉक/i;
const LINE_TOTAL_HEADER = /value|amount|total/i;
const COMMON_PACK_SIZE = /^(?:1|1\.5|2|5|6|10|12) | (?:g|ml)$/;
const UNLIKELY_STOCK_COUNT = /^1 | (?:g|ml)$/;
const MIN_COMMON_PACK_SIZE_RATIO = 0.75;

function findSizeColumn(profiles: ColumnProfile[]): ColumnProfile | undefined {
  const hasUnitNames = findUnitNameColumn(profiles) !== undefined;
  const statesUnit = ({ header, samples }: ColumnProfile) =>
    samples.some(isUnit) || findHeaderUnitName(header) !== undefined;
  return (
    filterByRole(profiles, 'packSize').find(
      (column) => statesUnit(column) || hasUnitNames || !hasMajority(column, isNumber),
    ) ?? filterByRole(profiles, 'weight').find(statesUnit)
  );
}

/** Returns the "Quantity" column if it holds pack sizes and not stock counts. */
function findPackQuantityColumn(
  profiles: ColumnProfile[],
  { titleRows, headers, dataRows }: TableSections,
): ColumnProfile | undefined {
  const [column] = filterByRole(profiles, 'quantity');
  const isStockReport =
    titleRows.some(({ cells }) => STOCK_REPORT_TITLE.test(cells.join(' '))) ||
    headers.some((header) => LINE_TOTAL_HEADER.test(header));
  if (!column || isStockReport) return undefined;

  const samples = new Set(column.samples);
  const readUnit = createUnitReader(profiles, column.index);
  const units = dataRows
    .filter((row) => samples.has(getCell(row, column.index)))
    .map((row) => readUnit(row) ?? '');
  const packSizes = units.filter((unit) => COMMON_PACK_SIZE.test(unit));
  const hasPackSizes =
    packSizes.length >= units.length * MIN_COMMON_PACK_SIZE_RATIO &&
    packSizes.some((unit) => UNLIKELY_STOCK_COUNT.test(unit));
  return hasPackSizes ? column : undefined;
}

/** Returns the column that best describes the amount which a row's price buys. */
export function findUnitColumn(
  profiles: ColumnProfile[],
  sections: TableSections,
): ColumnProfile | undefined {
  return (
    findSizeColumn(profiles) ??
    findPackQuantityColumn(profiles, sections) ??
    findUnitNameColumn(profiles) ??
    profiles.find((column) => column.header === '' && hasMajority(column, isUnit))
  );
}
