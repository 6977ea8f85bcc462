import { isEqual } from 'es-toolkit';

import { EXPORT_HEADERS } from '../../../domain/priceList/csvExport';
import { type ColumnProfile, profileColumns } from './columnProfile';
import { detectColumns, type DetectedColumns } from './detectColumns';
import { splitHeader, type TableSections } from './splitHeader';
import type { TableRow } from './table';

const EXPORT_COLUMNS = { name: 0, price: 1, unit: 2, category: 3 };

/** A table with its header and columns identified. */
export interface TableLayout extends TableSections, DetectedColumns {
  profiles: ColumnProfile[];
  /** The table has the header of `formatPriceListCsv`, so its text needs no cleaning. */
  isAppExport: boolean;
}

export function detectLayout(rows: TableRow[]): TableLayout {
  const sections = splitHeader(rows);
  const profiles = profileColumns(sections);
  const isAppExport = isEqual(sections.headers, EXPORT_HEADERS);
  const detectedColumns = isAppExport
    ? { columns: EXPORT_COLUMNS, isPriceAmbiguous: false }
    : detectColumns(profiles, sections);
  return { ...sections, ...detectedColumns, profiles, isAppExport };
}

export function getPriceHeader({ headers, columns }: TableLayout): string {
  return columns.price === null ? '' : (headers[columns.price] ?? '');
}
