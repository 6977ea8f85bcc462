import { countBy, sumBy } from 'es-toolkit';

import { AppError } from '../api/errors';
import type { Order, OrderLine } from './order';

type OrderLines = Pick<Order, 'lines' | 'removedLines'>;

export function calculateOrderTotal(lines: OrderLine[]): number {
  return sumBy(lines, (line) => line.priceSnapshot * line.quantity);
}

function mergeLinesByItem(lines: OrderLine[]): OrderLine[] {
  const linesByItemId = new Map<string, OrderLine>();
  for (const line of lines) {
    const quantity = line.quantity + (linesByItemId.get(line.itemId)?.quantity ?? 0);
    linesByItemId.set(line.itemId, { ...line, quantity });
  }
  return [...linesByItemId.values()];
}

/** Returns the lines as the customer ordered them, including what the owner removed. */
export function getOriginalLines({ lines, removedLines }: OrderLines): OrderLine[] {
  return mergeLinesByItem([...lines, ...removedLines]);
}

/** Lowers the line of `itemId` to `quantity`; 0 removes it. Returns null if it is already there. */
export function reduceLine(order: OrderLines, itemId: string, quantity: number) {
  const line = getOriginalLines(order).find((candidate) => candidate.itemId === itemId);
  if (!line) throw new AppError({ code: 'not_found' });

  const currentQuantity =
    order.lines.find((candidate) => candidate.itemId === itemId)?.quantity ?? 0;
  if (quantity === currentQuantity) return null;
  if (quantity > currentQuantity) throw new AppError({ code: 'quantity_increase' });

  const lines = order.lines
    .map((candidate) => (candidate.itemId === itemId ? { ...candidate, quantity } : candidate))
    .filter((candidate) => candidate.quantity > 0);
  if (lines.length === 0) throw new AppError({ code: 'last_line' });

  const removedLine = { ...line, quantity: currentQuantity - quantity };
  const removedLines = mergeLinesByItem([...order.removedLines, removedLine]);
  return { lines, removedLines, total: calculateOrderTotal(lines) };
}

/** Returns the ids of the items in the delivered `orders`, most often bought first. */
export function getFrequentItemIds(orders: Order[]): string[] {
  const lines = orders.filter((order) => order.status === 'delivered').flatMap(getOriginalLines);
  return Object.entries(countBy(lines, (line) => line.itemId))
    .sort(([, countA], [, countB]) => countB - countA)
    .map(([itemId]) => itemId);
}
