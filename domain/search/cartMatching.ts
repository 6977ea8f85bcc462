import { isEqual } from 'es-toolkit';

import { type ParsedName, parseName } from '../goods/parseName';
import { normalizeText } from '../text';
import { createItemSearch, type ItemSearch } from './itemSearch';
import { filterRequestedItems, findRelatedItems, isInStock, rankMatches } from './itemSelection';
import { isSameProduct, isSubstitute } from './nameComparison';
import {
  convertSize,
  getPackSizes,
  isMetric,
  type ItemMatch,
  type MatchableItem,
  roundPackCount,
  type Size,
} from './quantities';

interface CartLine {
  name: string;
  unit: string;
  quantity: number;
}

interface CartMatch<T> {
  item: T | null;
  /** A count of `item.unit`, or 0 if `item` is null. */
  quantity: number;
  /** `name`: another brand or variety. `amount`: the total differs or cannot be compared. */
  differences: ('name' | 'pack_size' | 'amount')[];
}

/** Returns the most specific size of one unit: "5 kg" rather than "1 packet". */
function getMainSize(item: MatchableItem): Size | undefined {
  const sizes = getPackSizes(item);
  return sizes.find(isMetric) ?? sizes.find(({ dimension }) => dimension === 'count') ?? sizes[0];
}

function hasSamePackSize(line: CartLine, item: MatchableItem): boolean {
  const lineSize = getMainSize(line);
  if (lineSize) return isEqual(lineSize, getMainSize(item));
  return normalizeText(line.unit).toLowerCase() === normalizeText(item.unit).toLowerCase();
}

function convertLine<T extends MatchableItem>(line: CartLine, item: T): ItemMatch<T> {
  if (hasSamePackSize(line, item)) return roundPackCount(item, line.quantity);
  const size = getMainSize(line);
  if (!size) return { ...roundPackCount(item, line.quantity), issue: 'unit_mismatch' };
  const match = convertSize({ ...size, baseAmount: size.baseAmount * line.quantity }, item);
  const isComparable = getPackSizes(item).some(({ dimension }) => dimension === size.dimension);
  return isComparable ? match : { ...match, issue: 'unit_mismatch' };
}

/** Returns the first non-empty tier of `items`, from the same product down to another variety. */
function filterClosestItems<T extends MatchableItem>(items: T[], request: ParsedName): T[] {
  const substitutes = items.filter(({ name }) => isSubstitute(parseName(name), request));
  const tiers = [
    items.filter(({ name }) => isSameProduct(parseName(name), request)),
    filterRequestedItems(items, request),
    substitutes.filter(({ name }) => parseName(name).head === request.head),
    substitutes,
  ];
  return tiers.find((tier) => tier.length > 0) ?? [];
}

function matchCartLine<T extends MatchableItem>(
  line: CartLine,
  search: ItemSearch<T>,
): CartMatch<T> {
  const request = parseName(line.name);
  const items = filterClosestItems(findRelatedItems(line.name, search).filter(isInStock), request);
  const matches = rankMatches(items.map((item) => convertLine(line, item)));
  const match = matches.find(({ item }) => hasSamePackSize(line, item)) ?? matches[0];
  if (!match) return { item: null, quantity: 0, differences: [] };

  const differences: CartMatch<T>['differences'] = [];
  if (!isSameProduct(parseName(match.item.name), request)) differences.push('name');
  if (!hasSamePackSize(line, match.item)) differences.push('pack_size');
  if (match.issue) differences.push('amount');
  return { item: match.item, quantity: match.quantity, differences };
}

/** Matches each of another store's cart `lines` to one of `items`. `search` must cover `items`. */
export function matchCartLines<T extends MatchableItem>(
  lines: readonly CartLine[],
  items: readonly T[],
  search: ItemSearch<T> = createItemSearch(items),
): CartMatch<T>[] {
  return lines.map((line) => matchCartLine(line, search));
}
