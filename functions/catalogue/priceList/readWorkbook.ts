import { orderBy } from 'es-toolkit';
import readXlsxFile, { type Sheet } from 'read-excel-file/node';

import type { SkippedRow } from '../../../domain/priceList/priceList';
import { detectLayout, type TableLayout } from './layout';
import { PriceListError } from './PriceListError';
import { createRow, hasContent, MAX_SOURCE_ROWS } from './table';
import { createBoundedWorkbook } from './workbookLimits';

const PRICE_SHEET_NAME = /price|rate|menu|रेट|भाव|मूल्य/i;

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readXlsxFile(Buffer.from(createBoundedWorkbook(bytes)));
  } catch (cause) {
    throw cause instanceof PriceListError
      ? cause
      : new PriceListError('unreadable_file', { cause });
  }
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? '';
  return String(value ?? '');
}

function detectSheetLayout({ data }: Sheet): TableLayout {
  const rows = data.map((values, index) => createRow(index + 1, values.map(formatCell)));
  // One row over the limit is enough to report `too_many_rows` if this sheet is selected.
  return detectLayout(rows.filter(hasContent).slice(0, MAX_SOURCE_ROWS + 1));
}

function hasPrices({ columns, isPriceAmbiguous }: TableLayout): boolean {
  return columns.name !== null && (columns.price !== null || isPriceAmbiguous);
}

/**
 * Reads the sheet with prices and reports any other sheet that has them. The choice ignores the
 * owner's corrections, so their column indexes always refer to the same sheet.
 * Throws `PriceListError`.
 */
export async function readWorkbook(
  bytes: Uint8Array,
): Promise<{ layout: TableLayout; skippedSheets: SkippedRow[] }> {
  const sheets = (await readSheets(bytes)).map((sheet) => ({
    name: sheet.sheet,
    layout: detectSheetLayout(sheet),
  }));
  const [selectedSheet, ...otherSheets] = orderBy(
    sheets.filter(({ layout }) => layout.dataRows.length > 0),
    [
      ({ layout }) => hasPrices(layout),
      ({ name }) => PRICE_SHEET_NAME.test(name),
      ({ layout }) => layout.headers.length > 0,
      ({ layout }) => layout.dataRows.length,
    ],
    ['desc'],
  );
  if (!selectedSheet) throw new PriceListError('empty_file');
  return {
    layout: selectedSheet.layout,
    skippedSheets: otherSheets
      .filter(({ layout }) => hasPrices(layout))
      .map(({ name }) => ({ row: 1, reason: 'other_sheet', text: name })),
  };
}
