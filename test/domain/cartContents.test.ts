import { describe, expect, test } from '@jest/globals';

import { createCartLine } from '@/domain/cart/cart';
import {
  buildCartContents,
  buildMovedContents,
  buildReorderContents,
} from '@/domain/cart/contents';

import { buildOrderLine, POTATO, TOMATO } from './builders';

describe('a reorder', () => {
  const order = { lines: [buildOrderLine(POTATO, 2)], removedLines: [] };

  test('uses current prices', () => {
    const item = { ...POTATO, price: 6000 };

    expect(buildReorderContents(order, [item])).toEqual({
      lines: [createCartLine(item, 2)],
      missingNames: [],
      substitutions: [],
    });
  });

  test.each([
    ['out of stock', [{ ...POTATO, inStock: false }]],
    ['deleted', []],
  ])('names an item that is %s', (_description, items) => {
    expect(buildReorderContents(order, items)).toMatchObject({
      lines: [],
      missingNames: ['Potato'],
    });
  });

  test('includes what the owner removed', () => {
    const removedLines = [buildOrderLine(POTATO, 1), buildOrderLine(TOMATO, 1)];

    expect(buildReorderContents({ ...order, removedLines }, [POTATO, TOMATO]).lines).toEqual([
      createCartLine(POTATO, 3),
      createCartLine(TOMATO, 1),
    ]);
  });

  test('finds an item that was added again under a new id', () => {
    expect(buildReorderContents(order, [{ ...POTATO, id: 'new' }]).lines).toMatchObject([
      { itemId: 'new' },
    ]);
  });

  test('reports a changed unit as a substitution', () => {
    expect(buildReorderContents(order, [{ ...POTATO, unit: '500 g' }]).substitutions).toEqual([
      { itemId: POTATO.id, requested: { name: 'Potato', unit: '1 kg', quantity: 2 } },
    ]);
  });
});

describe('a moved cart', () => {
  const requested = { name: 'Tomato', unit: '1 kg', quantity: 2 };

  test('converts the pack size and reports it', () => {
    expect(buildMovedContents([requested], [POTATO, TOMATO])).toEqual({
      lines: [createCartLine(TOMATO, 4)],
      missingNames: [],
      substitutions: [{ itemId: TOMATO.id, requested }],
    });
  });

  test('names what the other store lacks', () => {
    expect(buildMovedContents([requested], [POTATO]).missingNames).toEqual(['Tomato']);
  });
});

test('list lines that resolve to one item are merged', () => {
  const resolvedLines = [
    { text: 'aloo', item: POTATO, quantity: 1 },
    { text: 'potato', item: POTATO, quantity: 2 },
  ];

  expect(buildCartContents(resolvedLines).lines).toEqual([createCartLine(POTATO, 3)]);
});
