import { expect, test } from '@jest/globals';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';

import { encodeItemRow, SYNC_MARGIN_MS } from '@/domain/catalogue/sync';
import { MAX_CATALOGUE_ITEMS } from '@/domain/limits';
import { MINUTE_MS } from '@/domain/time';
import { createCatalogueCache } from '@/functions/catalogue/catalogueCache';
import { readPackedCatalogue, writePackedCatalogue } from '@/functions/catalogue/catalogueChunks';
import { REPACK_CHANGE_COUNT } from '@/functions/catalogue/loadCatalogue';

import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();

function createStoreWithItems(itemCount) {
  return backend.createStore({
    items: range(itemCount).map((index) => ({ name: `Item ${index}`, price: 1000 })),
  });
}

function sortRows(rows) {
  return sortBy(rows, [([id]) => id]);
}

async function getCatalogueRows(store) {
  return sortRows(
    (await backend.callFunction(store.owner, 'getCatalogue', { storeId: store.id })).rows,
  );
}

async function readItemRows(store) {
  const items = await backend.listDocuments('items', { storeId: store.id, isDeleted: false });
  return sortRows(items.map(encodeItemRow));
}

function resetInstanceCache() {
  backend.context.catalogueCache = createCatalogueCache();
}

function buildLargeCatalogue(cursor) {
  const items = range(MAX_CATALOGUE_ITEMS).map((index) => ({
    id: String(index).padStart(20, '0'),
    name: `आशीर्वाद शुद्ध चक्की आटा ${index}`,
    category: 'आटा और चावल',
    price: 100 + index,
    unit: '5 किलो',
    photoId: null,
    inStock: true,
    isLoose: false,
  }));
  return { items, cursor };
}

test("returns only the store's own items, without tombstones", async () => {
  const [store] = await Promise.all([backend.createStore(), backend.createStore()]);
  await backend.updateItem(store.items.Potato, { isDeleted: true });

  expect((await getCatalogueRows(store)).map(([, name]) => name).sort()).toEqual([
    'Ginger',
    'Tomato',
  ]);
});

test('the cursor stays a margin behind server time', async () => {
  const store = await backend.createStore();
  const { cursor } = await backend.callFunction(store.owner, 'getCatalogue', { storeId: store.id });

  expect(cursor).toBeLessThanOrEqual(Date.now() - SYNC_MARGIN_MS);
});

test('the first load after an import packs the catalogue', async () => {
  const store = await createStoreWithItems(REPACK_CHANGE_COUNT);
  await getCatalogueRows(store);

  expect((await readPackedCatalogue(backend.db, store.id)).items).toHaveLength(REPACK_CHANGE_COUNT);
});

test.each([
  [REPACK_CHANGE_COUNT - 1, false],
  [REPACK_CHANGE_COUNT, true],
])('%i changes older than the margin cause a repack: %s', async (changeCount, expected) => {
  const store = await createStoreWithItems(REPACK_CHANGE_COUNT);
  const items = Object.values(store.items);
  const cursor = Date.now() - 10 * MINUTE_MS;
  await writePackedCatalogue(backend.db, store.id, { items, cursor });
  const edit = { price: 2000, updatedAt: Timestamp.fromMillis(cursor + MINUTE_MS) };
  await Promise.all(items.slice(0, changeCount).map((item) => backend.updateItem(item, edit)));
  await getCatalogueRows(store);

  expect((await readPackedCatalogue(backend.db, store.id)).cursor > cursor).toBe(expected);
});

test('10,000 items are split into chunks and returned whole', async () => {
  const store = await createStoreWithItems(0);
  const catalogue = buildLargeCatalogue(1);
  await writePackedCatalogue(backend.db, store.id, catalogue);

  expect((await backend.listDocuments('catalogueChunks')).length).toBeGreaterThan(1);
  expect(await getCatalogueRows(store)).toEqual(catalogue.items.map(encodeItemRow));
});

test('a smaller pack removes the surplus chunks', async () => {
  const store = await createStoreWithItems(0);
  await writePackedCatalogue(backend.db, store.id, buildLargeCatalogue(1));
  await writePackedCatalogue(backend.db, store.id, { items: [], cursor: 2 });

  expect(await getCatalogueRows(store)).toEqual([]);
});

test('an older pack does not replace a newer one', async () => {
  const store = await backend.createStore();
  await writePackedCatalogue(backend.db, store.id, {
    items: Object.values(store.items),
    cursor: 2,
  });
  await writePackedCatalogue(backend.db, store.id, { items: [], cursor: 1 });

  expect((await readPackedCatalogue(backend.db, store.id)).items).toHaveLength(3);
});

test('no pack is written for a deleted store', async () => {
  await writePackedCatalogue(backend.db, 'deletedStore', { items: [], cursor: 1 });

  expect(await backend.listDocuments('catalogueChunks')).toEqual([]);
});

test('equals plain reads under random edits, deletions, repacks and cold starts', async () => {
  const store = await createStoreWithItems(3 * REPACK_CHANGE_COUNT);
  const roundArbitrary = fc.record({
    items: fc.subarray(Object.values(store.items)),
    edit: fc.record({
      price: fc.integer({ min: 1, max: 9999 }),
      inStock: fc.boolean(),
      isDeleted: fc.boolean(),
    }),
    isColdStart: fc.boolean(),
    // A write timestamped just after the last cursor is the oldest that sync must still deliver.
    isDelayedCommit: fc.boolean(),
  });

  for (const { items, edit, isColdStart, isDelayedCommit } of fc.sample(roundArbitrary, {
    seed: 1,
    numRuns: 16,
    unbiased: true,
  })) {
    const { cursor } = await backend.callFunction(store.owner, 'getCatalogue', {
      storeId: store.id,
    });
    const fields = isDelayedCommit
      ? { ...edit, updatedAt: Timestamp.fromMillis(cursor + 1) }
      : edit;
    await Promise.all(items.map((item) => backend.updateItem(item, fields)));
    if (isColdStart) resetInstanceCache();

    expect(await getCatalogueRows(store)).toEqual(await readItemRows(store));
  }
});
