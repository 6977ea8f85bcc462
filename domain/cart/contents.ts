import type { Item } from '../catalogue/item';
import { getItemKey } from '../catalogue/itemKey';
import { getOriginalLines } from '../orders/lines';
import type { Order } from '../orders/order';
import { type ItemSearch, matchCartLines } from '../search';
import {
  addToLines,
  type CartContents,
  createCartLine,
  type RequestedLine,
  toRequestedLine,
} from './cart';

interface ResolvedLine {
  /** The name to report when `item` is null. */
  text: string;
  item: Item | null;
  quantity: number;
  /** Set when `item` differs from what was asked for. */
  substituteFor?: RequestedLine;
}

export function buildCartContents(resolvedLines: ResolvedLine[]): CartContents {
  const contents: CartContents = { lines: [], missingNames: [], substitutions: [] };
  for (const { text, item, quantity, substituteFor } of resolvedLines) {
    if (!item) {
      contents.missingNames.push(text);
      continue;
    }
    contents.lines = addToLines(contents.lines, createCartLine(item, quantity));
    if (substituteFor) contents.substitutions.push({ itemId: item.id, requested: substituteFor });
  }
  return contents;
}

/** Rebuilds `order` from its store's current `items`, at current prices. */
export function buildReorderContents(order: Order, items: Item[]): CartContents {
  const stockedItems = items.filter((item) => item.inStock);
  return buildCartContents(
    getOriginalLines(order).map((line) => {
      const requested = toRequestedLine(line);
      const requestedKey = getItemKey(requested);
      const item =
        stockedItems.find(({ id }) => id === line.itemId) ??
        // The owner may have deleted the item and added it again under a new id.
        stockedItems.find(({ name, unit }) => name === requested.name && unit === requested.unit) ??
        null;
      const substituteFor = item && getItemKey(item) !== requestedKey ? requested : undefined;
      return { text: requested.name, item, quantity: line.quantity, substituteFor };
    }),
  );
}

/** Matches `requestedLines` from one store to another store's `items`. */
export function buildMovedContents(
  requestedLines: RequestedLine[],
  items: Item[],
  search?: ItemSearch<Item>,
): CartContents {
  const matches = matchCartLines(requestedLines, items, search);
  return buildCartContents(
    requestedLines.map((requested, index) => {
      const { item = null, quantity = 0, differences = [] } = matches[index] ?? {};
      const substituteFor = differences.length > 0 ? requested : undefined;
      return { text: requested.name, item, quantity, substituteFor };
    }),
  );
}
