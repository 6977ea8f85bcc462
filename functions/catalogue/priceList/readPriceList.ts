import { MAX_PRICE_LIST_BYTES } from '../../../domain/limits';
import type { PriceList, PriceListOptions } from '../../../domain/priceList';
import { buildPriceList, createRejectedPriceList } from './buildPriceList';
import { PriceListError } from './PriceListError';
import { readText } from './readText';
import { readWorkbook } from './readWorkbook';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const UNSUPPORTED_SIGNATURES = [
  [0xd0, 0xcf, 0x11, 0xe0], // .xls, or a password-protected .xlsx
  [0x25, 0x50, 0x44, 0x46], // PDF
  [0x89, 0x50, 0x4e, 0x47], // PNG
  [0xff, 0xd8, 0xff], // JPEG
];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Reads a CSV file, an xlsx file or pasted text. Invalid input sets `problem` and never throws. */
export async function readPriceList(
  bytes: Uint8Array,
  fileName: string,
  options: PriceListOptions = {},
): Promise<PriceList> {
  if (bytes.length > MAX_PRICE_LIST_BYTES) return createRejectedPriceList('file_too_large');
  if (UNSUPPORTED_SIGNATURES.some((signature) => hasSignature(bytes, signature))) {
    return createRejectedPriceList('unsupported_format');
  }
  try {
    if (!hasSignature(bytes, ZIP_SIGNATURE))
      return buildPriceList(readText(bytes, fileName), options);
    const { layout, skippedSheets } = await readWorkbook(bytes);
    const priceList = buildPriceList(layout, options);
    return { ...priceList, skipped: [...skippedSheets, ...priceList.skipped] };
  } catch (error) {
    if (error instanceof PriceListError) return createRejectedPriceList(error.problem);
    throw error;
  }
}
