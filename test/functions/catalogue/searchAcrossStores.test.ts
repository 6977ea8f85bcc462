import { beforeEach, describe, expect, test } from '@jest/globals';
import { range } from 'es-toolkit';

import { MAX_ORDER_LINES, MAX_STORES_PER_SEARCH, MAX_TEXT_LENGTH } from '@/domain/limits';

import { createErrorResult } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';

const MAX_REPLY_BYTES = 50_000;

const backend = setUpBackend();
let customer;
let store;
beforeEach(async () => {
  [customer, store] = await Promise.all([backend.createCustomer(), backend.createStore()]);
});

function searchItems(stores, query) {
  return backend.callFunction(customer, 'searchItems', {
    storeIds: stores.map(({ id }) => id),
    query,
  });
}

function compareStores(stores, basket) {
  return backend.callFunction(customer, 'compareStores', {
    storeIds: stores.map(({ id }) => id),
    basket,
  });
}

describe('searchItems', () => {
  test.each(['potato', 'aloo', 'आलू'])('"%s" finds Potato', async (query) => {
    expect(await searchItems([store], query)).toMatchObject([
      { storeId: store.id, items: [{ name: 'Potato', price: 4000, unit: '1 kg' }] },
    ]);
  });

  test('keeps the order of storeIds and omits stores without a match', async () => {
    const [nearestStore, emptyStore] = await Promise.all([
      backend.createStore(),
      backend.createStore({ items: [] }),
    ]);
    const results = await searchItems([nearestStore, emptyStore, store], 'potato');

    expect(results.map(({ storeId }) => storeId)).toEqual([nearestStore.id, store.id]);
  });

  test('returns a price edited since the previous search', async () => {
    await searchItems([store], 'potato');
    await backend.updateItem(store.items.Potato, { price: 6000 });

    expect(await searchItems([store], 'potato')).toMatchObject([{ items: [{ price: 6000 }] }]);
  });

  test.each([{ inStock: false }, { isDeleted: true }])(
    'omits an item after the edit %j',
    async (edit) => {
      await searchItems([store], 'potato');
      await backend.updateItem(store.items.Potato, edit);

      expect(await searchItems([store], 'potato')).toEqual([]);
    },
  );
});

describe('compareStores', () => {
  const basket = { listText: '2 kg aloo, 100 g ginger' };

  test('gives each store its total and what it lacks', async () => {
    const smallStore = await backend.createStore({ items: [{ name: 'Potato', price: 3000 }] });

    expect(await compareStores([store, smallStore], basket)).toMatchObject([
      { matchedCount: 2, missingCount: 0, total: 9800 },
      { matchedCount: 1, missingNames: [expect.stringContaining('ginger')], total: 6000 },
    ]);
  });

  test('uses prices and stock edited since the previous comparison', async () => {
    await compareStores([store], basket);
    await backend.updateItem(store.items.Potato, { price: 6000 });
    await backend.updateItem(store.items.Ginger, { inStock: false });

    expect(await compareStores([store], basket)).toMatchObject([
      { missingCount: 1, total: 12_000 },
    ]);
  });

  test('converts the pack sizes of a cart', async () => {
    const lines = [{ name: 'Tomato', unit: '1 kg', quantity: 1 }];

    expect(await compareStores([store], { lines })).toMatchObject([
      { total: 5000, substitutionCount: 1 },
    ]);
  });

  test('refuses a list with more lines than an order holds', async () => {
    const listText = 'aloo\n'.repeat(MAX_ORDER_LINES + 1);

    expect(
      await backend.getCallResult(customer, 'compareStores', {
        storeIds: [store.id],
        basket: { listText },
      }),
    ).toEqual(createErrorResult('cart_full'));
  });
});

describe('with the most stores and the longest Hindi names', () => {
  const unit = ''.padEnd(MAX_TEXT_LENGTH.unit, 'क');
  const items = range(4).map((index) => ({
    name: `आलू ${index} `.padEnd(MAX_TEXT_LENGTH.itemName, 'क'),
    category: ''.padEnd(MAX_TEXT_LENGTH.category, 'क'),
    unit,
    price: 1_000_000,
  }));
  const createStores = () =>
    Promise.all(range(MAX_STORES_PER_SEARCH).map(() => backend.createStore({ items })));

  test('a searchItems reply is at most 50 KB', async () => {
    const reply = await searchItems(await createStores(), 'आलू');

    expect(reply).toHaveLength(MAX_STORES_PER_SEARCH);
    expect(Buffer.byteLength(JSON.stringify(reply))).toBeLessThanOrEqual(MAX_REPLY_BYTES);
  });

  test('a compareStores reply is at most 50 KB', async () => {
    const missingNames = range(8).map(() => 'साबुन '.padEnd(MAX_TEXT_LENGTH.itemName, 'म'));
    const lines = [items[0].name, ...missingNames].map((name) => ({ name, unit, quantity: 1 }));
    const reply = await compareStores(await createStores(), { lines });

    expect(reply).toHaveLength(MAX_STORES_PER_SEARCH);
    expect(Buffer.byteLength(JSON.stringify(reply))).toBeLessThanOrEqual(MAX_REPLY_BYTES);
  });
});
