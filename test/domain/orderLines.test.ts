import { expect, test } from '@jest/globals';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';

import {
  calculateOrderTotal,
  getFrequentItemIds,
  getOriginalLines,
  reduceLine,
} from '@/domain/orders/lines';

import { assertProperty } from './assertProperty';
import { buildItem, buildOrderLine, POTATO, TOMATO } from './builders';

const ORDER = { lines: [buildOrderLine(POTATO, 2), buildOrderLine(TOMATO, 1)], removedLines: [] };

const LARGE_ORDER = {
  lines: [1999, 1, 1_000_000, 4050].map((price, index) =>
    buildOrderLine(buildItem({ id: `item${index}`, price }), 9),
  ),
  removedLines: [],
};
const reductionsArbitrary = fc.array(fc.record({ lineIndex: fc.nat(), quantity: fc.nat() }));

/** Returns `LARGE_ORDER` after `reductions`, each mapped to a valid line and a lower quantity. */
function applyReductions(reductions) {
  return reductions.reduce(
    (order, { lineIndex, quantity }) => {
      if (order.lines.length === 1) return order;
      const line = order.lines[lineIndex % order.lines.length];
      return reduceLine(order, line.itemId, quantity % line.quantity);
    },
    { ...LARGE_ORDER, total: calculateOrderTotal(LARGE_ORDER.lines) },
  );
}

test('the total of 2 × ₹40 and ₹25 is ₹105', () => {
  expect(calculateOrderTotal(ORDER.lines)).toBe(10_500);
});

test('a reduction moves the difference to removedLines', () => {
  expect(reduceLine(ORDER, POTATO.id, 1)).toEqual({
    lines: [buildOrderLine(POTATO, 1), buildOrderLine(TOMATO, 1)],
    removedLines: [buildOrderLine(POTATO, 1)],
    total: 6500,
  });
});

test('removing a removed line returns null', () => {
  expect(reduceLine(reduceLine(ORDER, TOMATO.id, 0), TOMATO.id, 0)).toBeNull();
});

test.each([
  ['tomato', 1, 'quantity_increase'],
  ['potato', 0, 'last_line'],
  ['ginger', 0, 'not_found'],
])('with tomato removed, setting %s to %i throws %s', (itemId, quantity, code) => {
  expect(() => reduceLine(reduceLine(ORDER, TOMATO.id, 0), itemId, quantity)).toThrow(code);
});

test('the original lines survive any reductions', () => {
  assertProperty([reductionsArbitrary], (reductions) => {
    expect(sortBy(getOriginalLines(applyReductions(reductions)), ['itemId'])).toEqual(
      LARGE_ORDER.lines,
    );
  });
});

test('the total falls by exactly the value removed', () => {
  assertProperty([reductionsArbitrary], (reductions) => {
    const { total, removedLines } = applyReductions(reductions);

    expect(total + calculateOrderTotal(removedLines)).toBe(calculateOrderTotal(LARGE_ORDER.lines));
  });
});

test('frequent items count only delivered orders', () => {
  const buildOrder = (status, item) => ({
    status,
    lines: [buildOrderLine(item, 1)],
    removedLines: [],
  });
  const orders = [
    buildOrder('delivered', POTATO),
    buildOrder('cancelled', POTATO),
    buildOrder('delivered', TOMATO),
    buildOrder('delivered', TOMATO),
  ];

  expect(getFrequentItemIds(orders)).toEqual([TOMATO.id, POTATO.id]);
});
