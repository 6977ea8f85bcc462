import { findUnit } from '../../../domain/catalogue/units';
import { collapseWhitespace } from '../../../domain/text';
import { type ColumnProfile, filterByRole, hasMajority } from './columnProfile';
import { normalizeHeader } from './headerRoles';
import { getCell, isMissingValue, isNumber, type TableRow } from './table';
import { parseUnit } from './unitText';

/** Returns the metric unit that a header such as "Weight (g)" gives to its column's numbers. */
export function findHeaderUnitName(header: string): string | undefined {
  return normalizeHeader(header)
    .split(' ')
    .find((word) => ['mass', 'volume'].includes(findUnit(word)?.dimension ?? ''));
}

/** Returns the column of unit names. A numeric "Units" column is a stock count. */
export function findUnitNameColumn(profiles: ColumnProfile[]): ColumnProfile | undefined {
  return filterByRole(profiles, 'unit').find((column) => !hasMajority(column, isNumber));
}

/**
 * Returns a function that reads a row's unit from the column at `columnIndex`. A bare number takes
 * its unit name from the column's header or from the column of unit names.
 */
export function createUnitReader(
  profiles: ColumnProfile[],
  columnIndex: number | null,
): (row: TableRow) => string | null {
  if (columnIndex === null) return () => null;
  const headerUnitName = findHeaderUnitName(profiles[columnIndex]?.header ?? '');
  const unitNameIndex = findUnitNameColumn(profiles)?.index ?? null;

  return (row) => {
    const unitName = getCell(row, unitNameIndex);
    const cell = getCell(row, columnIndex) || unitName;
    if (isMissingValue(cell)) return null;
    if (isNumber(cell)) {
      return parseUnit(`${cell} ${headerUnitName ?? unitName}`) ?? parseUnit(unitName);
    }
    return parseUnit(cell) ?? collapseWhitespace(cell);
  };
}
