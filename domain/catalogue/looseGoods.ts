import type { Item } from './item';
import { formatAmount, getBaseAmount, parseMeasure } from './units';

export const KILOGRAM_UNIT = '1 kg';
const GRAMS_PER_KILOGRAM = 1000;

type Pricing = Pick<Item, 'price' | 'unit'>;

/** Returns the grams in `unitText`, or null if it is not a weight. */
export function parseGrams(unitText: string): number | null {
  const measure = parseMeasure(unitText);
  return measure?.unit.dimension === 'mass' ? getBaseAmount(measure) : null;
}

/** Returns the unit and price of loose goods that cost `pricePerKg` and sell by `stepGrams`. */
export function getLoosePricing(pricePerKg: number, stepGrams: number): Pricing {
  return {
    unit: formatAmount(`${stepGrams} g`, 1, 'en'),
    price: Math.max(1, Math.round((pricePerKg * stepGrams) / GRAMS_PER_KILOGRAM)),
  };
}

export function getPricePerKg(price: number, grams: number): number {
  return Math.round((price * GRAMS_PER_KILOGRAM) / grams);
}

export function getLooseStepGrams(item: Item): number | null {
  return item.isLoose ? parseGrams(item.unit) : null;
}

/** Returns `item` as its owner quotes it, which for loose goods is per kilogram. */
export function toQuotedItem(item: Item): Item {
  const stepGrams = getLooseStepGrams(item);
  return stepGrams
    ? { ...item, unit: KILOGRAM_UNIT, price: getPricePerKg(item.price, stepGrams) }
    : item;
}

/** Converts a price for the unit of `toQuotedItem(item)` to a price for the unit of `item`. */
export function fromQuotedPrice(item: Item, quotedPrice: number): number {
  const stepGrams = getLooseStepGrams(item);
  return stepGrams ? getLoosePricing(quotedPrice, stepGrams).price : quotedPrice;
}
