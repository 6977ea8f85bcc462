import { median } from 'es-toolkit';

import type { PriceUnit } from '../../../domain/priceList/priceList';
import { normalizeHeader } from './headerRoles';
import { getPriceHeader, type TableLayout } from './layout';
import { parsePrice } from './priceText';
import { getCell } from './table';

const PAISE_WORDS = ['paise', 'paisa', 'पैसे'];
const RUPEE_WORDS = ['₹', 'rs', 'inr', 'rupee', 'rupees', 'रु', 'रुपये', 'रुपए'];

/** The median from which whole numbers are suspected of being paise. */
const MIN_PAISE_MEDIAN = 2000;
/** The same threshold for numbers that are multiples of `ROUND_PAISE_STEP`. */
const MIN_ROUND_PAISE_MEDIAN = 500;
const ROUND_PAISE_STEP = 50;
/** Fewer prices than this are often all round by chance. */
const MIN_ROUND_PRICE_COUNT = 3;
const MIN_MULTIPLE_RATIO = 0.9;

function areMostlyMultiples(numbers: number[], step: number): boolean {
  const multiples = numbers.filter((number) => number % step === 0);
  return multiples.length >= numbers.length * MIN_MULTIPLE_RATIO;
}

/** Returns the denomination of the price column, or null if it is unstated and may be paise. */
export function detectPriceUnit(layout: TableLayout): PriceUnit | null {
  const headerWords = normalizeHeader(getPriceHeader(layout)).split(' ');
  if (headerWords.some((word) => RUPEE_WORDS.includes(word))) return 'rupees';
  if (headerWords.some((word) => PAISE_WORDS.includes(word))) return 'paise';

  const prices = layout.dataRows
    .map((row) => parsePrice(getCell(row, layout.columns.price)))
    .filter((price) => price !== null)
    .filter((price) => price.hundredths > 0);
  const bareNumbers = prices
    .filter((price) => !price.hasCurrency)
    .map((price) => price.hundredths / 100);
  if (bareNumbers.length <= prices.length / 2) return 'rupees';

  const medianNumber = median(bareNumbers);
  const mayBePaise =
    (medianNumber >= MIN_PAISE_MEDIAN && areMostlyMultiples(bareNumbers, 1)) ||
    (medianNumber >= MIN_ROUND_PAISE_MEDIAN &&
      bareNumbers.length >= MIN_ROUND_PRICE_COUNT &&
      areMostlyMultiples(bareNumbers, ROUND_PAISE_STEP));
  return mayBePaise ? null : 'rupees';
}
