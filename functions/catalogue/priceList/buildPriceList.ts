import { uniq } from 'es-toolkit';

import type { ItemDetails } from '../../../domain/catalogue/item';
import { getItemKey } from '../../../domain/catalogue/itemKey';
import { MAX_PRICE_LIST_ROWS } from '../../../domain/limits';
import type {
  PriceList,
  PriceListOptions,
  PriceListProblem,
  PriceUnit,
  SkippedRow,
  SkipReason,
} from '../../../domain/priceList/priceList';
import { collapseWhitespace } from '../../../domain/text';
import { detectPriceUnit } from './detectPriceUnit';
import type { TableLayout } from './layout';
import { isPrice } from './priceText';
import { createRowParser } from './rowParser';
import { getCell, type TableRow } from './table';

const DEFAULT_UNIT = '1 piece';
// Counts code points, so that an excerpt never ends in half of a surrogate pair.
const EXCERPT = /^.{0,80}/su;

interface ItemRow {
  row: TableRow;
  item: ItemDetails;
  key: string;
  hasUnit: boolean;
}

function getExcerpt(text: string): string {
  return collapseWhitespace(EXCERPT.exec(text)?.[0] ?? '');
}

function createSkippedRow(row: TableRow, reason: SkipReason, { columns }: TableLayout): SkippedRow {
  const name = getCell(row, columns.name);
  const cells =
    name === '' || reason === 'extra_cells'
      ? row.cells
      : uniq([name, getCell(row, columns.unit), getCell(row, columns.price)]);
  return { row: row.number, reason, text: getExcerpt(cells.filter(Boolean).join(', ')) };
}

function findConflictingKeys(itemRows: ItemRow[]): Set<string> {
  const lastPrices = new Map(itemRows.map(({ key, item }) => [key, item.price]));
  const conflicts = itemRows.filter(({ key, item }) => item.price !== lastPrices.get(key));
  return new Set(conflicts.map(({ key }) => key));
}

function collectItems(
  layout: TableLayout,
  priceUnit: PriceUnit,
): Pick<PriceList, 'items' | 'skipped' | 'rowsWithoutUnit'> {
  const skipped = layout.titleRows
    .filter((row) => isPrice(getCell(row, layout.columns.price)))
    .map((row) => createSkippedRow(row, 'header_row', layout));

  const parseRow = createRowParser(layout, priceUnit);
  const itemRows: ItemRow[] = [];
  for (const row of layout.dataRows) {
    const result = parseRow(row);
    if (typeof result === 'string') {
      skipped.push(createSkippedRow(row, result, layout));
    } else {
      const { name, price, unit, category } = result;
      const item = { name, price, unit: unit ?? DEFAULT_UNIT, category };
      itemRows.push({ row, item, key: getItemKey(item), hasUnit: unit !== null });
    }
  }

  const conflictingKeys = findConflictingKeys(itemRows);
  const seenKeys = new Set<string>();
  const items: ItemDetails[] = [];
  const rowsWithoutUnit: number[] = [];
  for (const { row, item, key, hasUnit } of itemRows) {
    if (conflictingKeys.has(key)) {
      skipped.push(createSkippedRow(row, 'conflicting_price', layout));
    } else if (seenKeys.has(key)) {
      skipped.push(createSkippedRow(row, 'duplicate', layout));
    } else {
      seenKeys.add(key);
      if (!hasUnit) rowsWithoutUnit.push(items.length);
      items.push(item);
    }
  }
  skipped.sort((first, second) => first.row - second.row);
  return { items, skipped, rowsWithoutUnit };
}

function findLayoutProblem(layout: TableLayout): PriceListProblem | null {
  const { columns, dataRows, profiles } = layout;
  if (dataRows.length === 0) return 'empty_file';
  if (dataRows.length > MAX_PRICE_LIST_ROWS) return 'too_many_rows';
  if (columns.name === null || columns.name >= profiles.length) return 'no_name_column';
  if (layout.isPriceAmbiguous) return 'price_column_unclear';
  if (columns.price === null || columns.price >= profiles.length) return 'no_price_column';
  return null;
}

export function createRejectedPriceList(problem: PriceListProblem): PriceList {
  return {
    items: [],
    skipped: [],
    problem,
    columns: { name: null, price: null, unit: null, category: null },
    availableColumns: [],
    priceUnit: 'rupees',
    rowsWithoutUnit: [],
  };
}

/** Reads the items of `detectedLayout`, after applying the corrections in `options`. */
export function buildPriceList(detectedLayout: TableLayout, options: PriceListOptions): PriceList {
  const layout = options.columns
    ? { ...detectedLayout, columns: options.columns, isPriceAmbiguous: false }
    : detectedLayout;
  const priceUnit = options.priceUnit ?? detectPriceUnit(layout);
  const settings = {
    columns: layout.columns,
    availableColumns: layout.profiles.map(({ header, samples }) => ({
      header: getExcerpt(header),
      sample: getExcerpt(samples[0] ?? ''),
    })),
    priceUnit: priceUnit ?? 'rupees',
  };

  const problem = findLayoutProblem(layout);
  if (problem) return { ...createRejectedPriceList(problem), ...settings };
  if (!priceUnit) return { ...createRejectedPriceList('price_unit_unclear'), ...settings };
  return { ...collectItems(layout, priceUnit), problem: null, ...settings };
}
