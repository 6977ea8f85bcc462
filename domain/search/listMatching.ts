import { difference } from 'es-toolkit';

import { parseName } from '../goods/parseName';
import { createItemSearch, type ItemSearch } from './itemSearch';
import { filterRequestedItems, findRelatedItems, isInStock, rankMatches } from './itemSelection';
import { parseLine } from './lineParsing';
import { splitShoppingList } from './listSplitting';
import {
  convertAmounts,
  type ItemMatch,
  type MatchableItem,
  type QuantityIssue,
} from './quantities';
import { filterPreferredItems, isAmbiguous } from './varietySelection';

export interface ListMatch<T> {
  text: string;
  item: T | null;
  /** A count of `item.unit`, or 0 if `item` is null. */
  quantity: number;
  issue: 'not_found' | 'out_of_stock' | 'ambiguous' | QuantityIssue | null;
  /** In-stock choices, best first. `item`, if any, is the first. */
  candidates: ItemMatch<T>[];
}

const MAX_CANDIDATES = 6;

function matchLine<T extends MatchableItem>(text: string, search: ItemSearch<T>): ListMatch<T> {
  const { name, amounts } = parseLine(text);
  const request = parseName(name);
  const relatedItems = findRelatedItems(name, search);
  const requestedItems = filterRequestedItems(relatedItems, request);
  const availableItems = requestedItems.filter(isInStock);
  const preferredItems = filterPreferredItems(availableItems, request);
  const matches = [preferredItems, difference(availableItems, preferredItems)].flatMap((tier) =>
    rankMatches(tier.map((item) => convertAmounts(amounts, item))),
  );
  const alternatives = difference(relatedItems, requestedItems)
    .filter(isInStock)
    .slice(0, MAX_CANDIDATES)
    .map((item) => convertAmounts(amounts, item));
  const candidates = [...matches, ...alternatives].slice(0, MAX_CANDIDATES);

  const [bestMatch] = matches;
  const unmatchedLine = { text, item: null, quantity: 0, candidates };
  if (requestedItems.length === 0) return { ...unmatchedLine, issue: 'not_found' };
  if (!bestMatch) return { ...unmatchedLine, issue: 'out_of_stock' };
  if (isAmbiguous(bestMatch.item, requestedItems, request)) {
    return { ...unmatchedLine, issue: 'ambiguous' };
  }
  return { text, ...bestMatch, candidates };
}

/** Matches each line of `splitShoppingList(text)` to one of `items`. `search` must cover `items`. */
export function matchShoppingList<T extends MatchableItem>(
  text: string,
  items: readonly T[],
  search: ItemSearch<T> = createItemSearch(items),
): ListMatch<T>[] {
  return splitShoppingList(text).map((line) => matchLine(line, search));
}

/** Converts the amount in `lineText` to a count of `item.unit`, whatever the line names. */
export function matchLineToItem<T extends MatchableItem>(lineText: string, item: T): ItemMatch<T> {
  return convertAmounts(parseLine(lineText).amounts, item);
}
