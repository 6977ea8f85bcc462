import { describe, expect, test } from '@jest/globals';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/universal';

import { MAX_PRICE_LIST_BYTES, MAX_PRICE_LIST_ROWS } from '../../../domain/limits';
import { readPriceList } from '../../../functions/catalogue/priceList/readPriceList';
import { readCsv } from './helpers';

type SheetRows = (string | number)[][];

function createRows(itemCount: number): SheetRows {
  return [['Item', 'Price'], ...range(itemCount).map((index) => [`Item ${index}`, 27.5])];
}

async function createWorkbook(rowsBySheet: Record<string, SheetRows>): Promise<Uint8Array> {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }));
  const blob = await writeXlsxFile(sheets).toBlob();
  return new Uint8Array(await blob.arrayBuffer());
}

async function readSheets(rowsBySheet: Record<string, SheetRows>) {
  return readPriceList(await createWorkbook(rowsBySheet), 'prices.xlsx');
}

function readSheetXml(xml: string) {
  return readPriceList(zipSync({ 'xl/worksheets/sheet1.xml': strToU8(xml) }), 'prices.xlsx');
}

describe('text files', () => {
  test.each([
    ['empty_file', Buffer.from(' \n')],
    ['file_too_large', Buffer.alloc(MAX_PRICE_LIST_BYTES + 1)],
    ['not_utf8', Buffer.from('Café,40', 'latin1')],
    ['not_utf8', Buffer.from('Rice,40', 'utf16le')],
    ['unsupported_format', Buffer.from('%PDF-1.7')],
    ['malformed_quotes', Buffer.from('Item,Price\n"Rice,60\nDal,90')],
  ])('reports %s', async (problem, bytes) => {
    expect((await readPriceList(bytes, 'prices.csv')).problem).toBe(problem);
  });

  test('accepts the maximum row count', async () => {
    const lines = createRows(MAX_PRICE_LIST_ROWS).map((cells) => cells.join(','));
    expect((await readCsv(lines)).items).toHaveLength(MAX_PRICE_LIST_ROWS);
  });

  test('rejects one row over the maximum', async () => {
    const lines = createRows(MAX_PRICE_LIST_ROWS + 1).map((cells) => cells.join(','));
    expect((await readCsv(lines)).problem).toBe('too_many_rows');
  });

  test('never throws on arbitrary text', async () => {
    const fragment = fc.constantFrom(...',;\t\n" -/(₹', 'Item', 'Price', 'Qty', 'kg', '40', '.5');
    const property = fc.asyncProperty(
      fc.string({ unit: fragment, maxLength: 40, size: 'max' }),
      fc.constantFrom('prices.csv', 'pasted.txt'),
      (text, fileName) => expect(readPriceList(Buffer.from(text), fileName)).resolves.toBeDefined(),
    );
    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('workbooks', () => {
  test('reads the sheet with prices', async () => {
    const stockRows = [
      ['Item', 'Stock'],
      ['Rice', 9],
      ['Dal', 4],
    ];
    const { items } = await readSheets({ Sheet1: stockRows, Sheet2: createRows(1) });
    expect(items).toMatchObject([{ name: 'Item 0', price: 2750 }]);
  });

  test('reports another sheet with prices', async () => {
    const { skipped } = await readSheets({ Dairy: createRows(1), Grains: createRows(2) });
    expect(skipped).toEqual([{ row: 1, reason: 'other_sheet', text: 'Dairy' }]);
  });

  test('rejects a truncated archive', async () => {
    const bytes = await createWorkbook({ Sheet1: createRows(1) });
    const { problem } = await readPriceList(bytes.subarray(0, 500), 'prices.xlsx');
    expect(problem).toBe('unreadable_file');
  });

  test('rejects an archive that expands beyond the limit', async () => {
    expect((await readSheetXml(' '.repeat(41 * 1024 * 1024))).problem).toBe('file_too_large');
  });

  test('rejects a sparse sheet that spans too many cells', async () => {
    const xml = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    expect((await readSheetXml(xml)).problem).toBe('file_too_large');
  });
});
