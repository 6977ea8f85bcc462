import { range } from 'es-toolkit';

import { getHeaderRole, type HeaderRole } from './headerRoles';
import type { TableSections } from './splitHeader';
import { getCell, isMissingValue, type TableRow } from './table';

const MAX_SAMPLE_COUNT = 100;

export interface ColumnProfile {
  index: number;
  header: string;
  role: HeaderRole | null;
  /** The column's first values, without missing values and zeros. */
  samples: string[];
}

function collectSamples(rows: TableRow[], columnIndex: number): string[] {
  const samples: string[] = [];
  for (const row of rows) {
    const cell = getCell(row, columnIndex);
    if (!isMissingValue(cell) && Number(cell) !== 0) samples.push(cell);
    if (samples.length === MAX_SAMPLE_COUNT) break;
  }
  return samples;
}

export function profileColumns({ headers, dataRows }: TableSections): ColumnProfile[] {
  // A row with one cell is a title or a section heading, and is not typical of its column.
  const multiCellRows = dataRows.filter((row) => row.cells.filter(Boolean).length > 1);
  const sampleRows = multiCellRows.length > 0 ? multiCellRows : dataRows;
  const columnCount = headers.length || Math.max(0, ...dataRows.map((row) => row.cells.length));
  return range(columnCount).map((index) => {
    const header = headers[index] ?? '';
    return {
      index,
      header,
      role: getHeaderRole(header),
      samples: collectSamples(sampleRows, index),
    };
  });
}

/** Returns whether more than half of the column's samples satisfy `predicate`. */
export function hasMajority(column: ColumnProfile, predicate: (cell: string) => boolean): boolean {
  return column.samples.filter(predicate).length > column.samples.length / 2;
}

/** Returns the non-empty columns whose header has `role`. */
export function filterByRole(columns: ColumnProfile[], role: HeaderRole | null): ColumnProfile[] {
  return columns.filter((column) => column.role === role && column.samples.length > 0);
}
