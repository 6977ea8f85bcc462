import type { PriceList, PriceListOptions } from '../../../domain/priceList';
import { readPriceList } from '../../../functions/catalogue/priceList/readPriceList';

export function readCsv(lines: string[], options?: PriceListOptions): Promise<PriceList> {
  return readPriceList(Buffer.from(lines.join('\n')), 'prices.csv', options);
}

export function readPastedText(lines: string[]): Promise<PriceList> {
  return readPriceList(Buffer.from(lines.join('\n')), 'pasted.txt');
}
