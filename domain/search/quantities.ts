import type { CategoryId } from '../goods/categories';
import { memoizeBounded } from '../goods/memoizeBounded';
import { parseName } from '../goods/parseName';
import { MAX_QUANTITY } from '../limits';
import { type Amount, parseLine } from './lineParsing';
import type { SearchableItem } from './searchIndex';

export interface MatchableItem extends SearchableItem {
  unit: string;
  inStock?: boolean;
}

export type QuantityIssue = 'amount_rounded' | 'unit_mismatch' | 'quantity_capped';

export interface ItemMatch<T> {
  item: T;
  /** A count of `item.unit`, from 1 to `MAX_QUANTITY`. */
  quantity: number;
  issue: QuantityIssue | null;
}

/** An amount in its dimension's base unit: grams, millilitres, pieces or containers. */
export interface Size {
  dimension: string;
  baseAmount: number;
}

const PIECE_CATEGORIES: CategoryId[] = [
  'vegetables',
  'fruits',
  'eggs',
  'chicken',
  'mutton',
  'fish',
  'sweets',
];
const SIZE_CACHE_SIZE = 10_000;
const ROUNDING_TOLERANCE = 1e-6;
/** A number without a unit is read as grams or millilitres from this value: "jeera 100". */
const MIN_IMPLICIT_GRAMS = 50;
const GRAMS_PER_KILOGRAM = 1000;

export function isMetric({ dimension }: Size): boolean {
  return dimension === 'mass' || dimension === 'volume';
}

function getSizes(amounts: Amount[]): Size[] {
  return amounts.flatMap(({ value, unit }) =>
    unit ? { dimension: unit.dimension, baseAmount: value * unit.factor } : [],
  );
}

const parseSizes = memoizeBounded((text) => {
  const sizeText = text
    .replace(/^per /i, '')
    .replace(/\b(?:pack|tray|box|set) of (\d+)/i, '$1 pieces');
  return getSizes(parseLine(sizeText).amounts);
}, SIZE_CACHE_SIZE);

/** Returns the sizes of one unit of `item`, from its unit and then its name ("Atta 5 kg"). */
export function getPackSizes(item: MatchableItem): Size[] {
  const nameSizes = /\d/.test(item.name) ? parseSizes(item.name) : [];
  const unitSizes = parseSizes(item.unit);
  // "1 piece" of "Eggs 6 pcs" is one pack of six.
  const isOnePiece = unitSizes[0]?.dimension === 'count' && unitSizes[0].baseAmount === 1;
  const sizes = isOnePiece ? [...nameSizes, ...unitSizes] : [...unitSizes, ...nameSizes];
  return sizes.filter(({ baseAmount }) => baseAmount > 0);
}

/** Rounds `packCount` to a valid quantity and reports any change. */
export function roundPackCount<T>(item: T, packCount: number): ItemMatch<T> {
  const quantity = Math.max(1, Math.round(packCount) || 1);
  if (quantity > MAX_QUANTITY) return { item, quantity: MAX_QUANTITY, issue: 'quantity_capped' };
  const isExact = Math.abs(quantity - packCount) < ROUNDING_TOLERANCE;
  return { item, quantity, issue: isExact ? null : 'amount_rounded' };
}

function createMismatch<T>(item: T, packCount = 1): ItemMatch<T> {
  return { ...roundPackCount(item, packCount), issue: 'unit_mismatch' };
}

/** Returns true if a count of `item` means single pieces ("4 tomatoes") and not packs. */
function isCountedByPiece(item: MatchableItem): boolean {
  const category = parseName(item.name).head?.good?.category;
  return category !== undefined && PIECE_CATEGORIES.includes(category);
}

/** Converts the total `size` to a count of `item.unit`. */
export function convertSize<T extends MatchableItem>(size: Size, item: T): ItemMatch<T> {
  const packSizes = getPackSizes(item);
  const packSize = packSizes.find(({ dimension }) => dimension === size.dimension);
  if (packSize) return roundPackCount(item, size.baseAmount / packSize.baseAmount);

  const metricSize = packSizes.find(isMetric);
  if (isMetric(size)) {
    if (!metricSize) return createMismatch(item);
    // Milk, curd, ghee and oil are requested by the kilo and by the litre interchangeably.
    const category = parseName(item.name).head?.good?.category;
    const packCount = size.baseAmount / metricSize.baseAmount;
    return category === 'dairy' || category === 'oils'
      ? roundPackCount(item, packCount)
      : createMismatch(item, packCount);
  }
  if (size.dimension === 'count' && isCountedByPiece(item)) return createMismatch(item);
  if (size.dimension === 'bunch' && metricSize) return createMismatch(item, size.baseAmount);
  return roundPackCount(item, size.baseAmount);
}

function inferSize(value: number, item: MatchableItem): Size {
  const dimension = getPackSizes(item).find(isMetric)?.dimension;
  if (dimension && !Number.isInteger(value))
    return { dimension, baseAmount: value * GRAMS_PER_KILOGRAM };
  if (dimension && value >= MIN_IMPLICIT_GRAMS) return { dimension, baseAmount: value };
  return { dimension: 'count', baseAmount: value };
}

/** Returns the amount that states the size, and the count that multiplies it: "2 packet 500 ml". */
function splitAmounts(amounts: Amount[]): { size: Size | undefined; count: number } {
  const sizeAmount =
    amounts.find((amount) => getSizes([amount]).some(isMetric)) ??
    amounts.find(({ unit }) => unit?.dimension === 'count') ??
    amounts.find(({ unit }) => unit);
  const dimension = sizeAmount?.unit?.dimension;
  // Amounts of one dimension add up: "1 kg 250 g".
  const sizes = getSizes(amounts).filter((size) => size.dimension === dimension);
  const baseAmount = sizes.reduce((total, size) => total + size.baseAmount, 0);
  const countAmount = amounts.find(({ unit }) => !unit || unit.dimension !== dimension);
  return {
    size: dimension ? { dimension, baseAmount } : undefined,
    count: countAmount?.value ?? 1,
  };
}

/** Converts the `amounts` of one list line to a count of `item.unit`. */
export function convertAmounts<T extends MatchableItem>(amounts: Amount[], item: T): ItemMatch<T> {
  if (amounts.length === 0) return roundPackCount(item, 1);
  const physicalAmounts = amounts.filter(({ isPrice }) => !isPrice);
  if (physicalAmounts.length === 0) return createMismatch(item);
  const { size, count } = splitAmounts(physicalAmounts);
  return convertSize(
    size ? { ...size, baseAmount: size.baseAmount * count } : inferSize(count, item),
    item,
  );
}
