import { pick, range, sortBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import { itemSchema } from '@/domain/catalogue/item';
import { decodeItemRow } from '@/domain/catalogue/sync';

import { trackListeners } from '../bench/browser/listenerTracker';
import { createRandom } from '../bench/data/random';
import { buildItemDocument } from '../data/documents';
import { getElements, pressButton } from '../support/actions';
import { expect, test as base } from '../support/fixtures';

const ITEM_COUNT = 80;
const FEW_EDITS = 12;
// Enough to make the device download the packed catalogue again.
const MANY_EDITS = 90;

const test = base.extend({
  store: async ({ backend }, provide) => {
    const items = range(ITEM_COUNT).map((index) => ({ name: `Item ${index}`, price: 1000 }));
    await provide(await backend.createStore({ items }));
  },

  /** Applies `editCount` random edits, each in its own commit. The test's title is the seed. */
  editCatalogue: async ({ backend, store }, provide, testInfo) => {
    const random = createRandom(testInfo.title);
    const items = Object.values(store.items);
    const getPrice = () => random.nextInteger(1, 500) * 100;
    const updateRandomItem = (fields) => backend.updateItem(random.pickElement(items), fields);
    const edits = [
      () => updateRandomItem({ price: getPrice() }),
      () => updateRandomItem({ inStock: random.pickElement([true, false]) }),
      () => updateRandomItem({ isDeleted: true }),
      async () => {
        const item = buildItemDocument({
          storeId: store.id,
          name: `Item ${items.length}`,
          price: getPrice(),
          updatedAt: FieldValue.serverTimestamp(),
        });
        items.push(await backend.db.collection('items').add(item));
      },
    ];
    await provide(async (editCount) => {
      for (let index = 0; index < editCount; index++) await random.pickElement(edits)();
    });
  },

  /** The customer's device, on the store's page with the catalogue stored. */
  device: async ({ backend, customer, store, openApp }, provide) => {
    let getListeners;
    const page = await openApp(customer, '/', {
      beforeLoad: (newPage) => void (getListeners = trackListeners(newPage)),
    });
    await openStore(page);
    await expectCacheToMatchDatabase(page, backend, store);
    await provide({ page, getListeners });
  },
});

async function openStore(page) {
  await getElements(page, 'store-card').click();
  await expect(getElements(page, 'item-row').first()).toBeVisible();
}

async function leaveStore({ page, getListeners }) {
  await expect.poll(getListeners).toContain('items');
  await pressButton(page, 'Back');
  await expect.poll(getListeners).not.toContain('items');
}

async function readCachedItems(page, store) {
  const json = await page.evaluate(
    (suffix) => Object.entries(localStorage).find(([key]) => key.endsWith(suffix))?.[1],
    `/catalogue/${store.id}`,
  );
  return json && sortBy(JSON.parse(json).items.map(decodeItemRow), ['id']);
}

async function expectCacheToMatchDatabase(page, backend, store) {
  const documents = await backend.listDocuments('items', { storeId: store.id, isDeleted: false });
  const expectedItems = documents.map((document) => pick(document, Object.keys(itemSchema.shape)));
  await expect.poll(() => readCachedItems(page, store)).toEqual(sortBy(expectedItems, ['id']));
}

for (const editCount of [FEW_EDITS, MANY_EDITS]) {
  test.describe(`the cached catalogue equals plain reads after ${editCount} random edits`, () => {
    test('made while the store is open', async ({ backend, store, device, editCatalogue }) => {
      await device.page.reload();
      await expect(getElements(device.page, 'item-row').first()).toBeVisible();
      await editCatalogue(editCount);
      await expectCacheToMatchDatabase(device.page, backend, store);
    });

    test('made while the customer is away', async ({ backend, store, device, editCatalogue }) => {
      await leaveStore(device);
      await editCatalogue(editCount);
      await openStore(device.page);
      await expectCacheToMatchDatabase(device.page, backend, store);
    });

    test('made while the device is offline', async ({ backend, store, device, editCatalogue }) => {
      const { page } = device;
      await leaveStore(device);
      const itemsBeforeEdits = await readCachedItems(page, store);
      await page.context().setOffline(true);
      await openStore(page);
      await editCatalogue(editCount);
      expect(await readCachedItems(page, store)).toEqual(itemsBeforeEdits);

      await page.context().setOffline(false);
      await expectCacheToMatchDatabase(page, backend, store);
    });
  });
}

test('a return visit replaces a cached price on screen', async ({ backend, store, device }) => {
  await leaveStore(device);
  await backend.updateItem(store.items['Item 0'], { price: 7700 });
  await openStore(device.page);
  await expect(getElements(device.page, 'item-row', 'Item 0')).toContainText('₹77');
});

test("a store page's listeners end when the page closes", async ({ customer, store, openApp }) => {
  let getListeners;
  const page = await openApp(customer, '/', {
    beforeLoad: (newPage) => void (getListeners = trackListeners(newPage)),
  });
  const getStoreListeners = () =>
    getListeners().filter((name) => ['items', 'stores'].includes(name));

  await getElements(page, 'store-card', store.name).click();
  await expect.poll(getStoreListeners).toEqual(['items', 'stores', 'stores']);
  await pressButton(page, 'Back');
  // The remaining listener is the list of nearby stores.
  await expect.poll(getStoreListeners).toEqual(['stores']);
});
