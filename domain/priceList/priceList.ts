import * as z from 'zod/mini';

import type { ItemDetails } from '../catalogue/item';

export const SKIP_REASONS = [
  'missing_name',
  'unreadable_name',
  'name_too_long',
  'missing_price',
  'invalid_price',
  'price_too_high',
  'unit_too_long',
  'category_too_long',
  'extra_cells',
  'header_row',
  'total_row',
  'duplicate',
  'conflicting_price',
  'other_sheet',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const PRICE_LIST_PROBLEMS = [
  'file_too_large',
  'too_many_rows',
  'unreadable_file',
  'unsupported_format',
  'not_utf8',
  'malformed_quotes',
  'empty_file',
  'no_name_column',
  'no_price_column',
  'price_column_unclear',
  'price_unit_unclear',
] as const;
export type PriceListProblem = (typeof PRICE_LIST_PROBLEMS)[number];

const columnIndexSchema = z.nullable(z.int().check(z.gte(0)));

const columnsSchema = z.object({
  name: columnIndexSchema,
  price: columnIndexSchema,
  unit: columnIndexSchema,
  category: columnIndexSchema,
});
/** Zero-based indexes into `PriceList.availableColumns`. */
export type PriceListColumns = z.infer<typeof columnsSchema>;

const priceUnitSchema = z.enum(['rupees', 'paise']);
export type PriceUnit = z.infer<typeof priceUnitSchema>;

/** The owner's corrections. Each one replaces the detected value. */
export const priceListOptionsSchema = z.object({
  columns: z.optional(columnsSchema),
  priceUnit: z.optional(priceUnitSchema),
});
export type PriceListOptions = z.infer<typeof priceListOptionsSchema>;

export interface SkippedRow {
  /** One-based, as a spreadsheet numbers it. */
  row: number;
  reason: SkipReason;
  /** A short excerpt of the row, or the sheet's name for `other_sheet`. */
  text: string;
}

export interface PriceList {
  /** Empty when `problem` is set. Prices are in paise, whatever `priceUnit` is. */
  items: ItemDetails[];
  skipped: SkippedRow[];
  problem: PriceListProblem | null;
  columns: PriceListColumns;
  /** `header` is empty when the file has no header row. */
  availableColumns: { header: string; sample: string }[];
  /** The denomination in which the file's prices were read. */
  priceUnit: PriceUnit;
  /** Indexes into `items` of the rows that stated no unit and got the default. */
  rowsWithoutUnit: number[];
}
