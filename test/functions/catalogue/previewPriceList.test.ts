import { expect, test } from '@jest/globals';

import { MAX_PRICE_LIST_BYTES } from '@/domain/limits';

import { createErrorResult } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';

const CSV = 'Item Name,Selling Price,Unit\nOnion,35,1 kg\n';
const backend = setUpBackend();

function previewPriceList(user, text) {
  return backend.getCallResult(user, 'previewPriceList', {
    fileName: 'prices.csv',
    base64: Buffer.from(text).toString('base64'),
    options: {},
  });
}

test('returns the parsed items without writing them', async () => {
  const { owner } = await backend.createStore({ items: [] });

  expect((await previewPriceList(owner, CSV)).value.items).toMatchObject([
    { name: 'Onion', price: 3500, unit: '1 kg' },
  ]);
  expect(await backend.listDocuments('items')).toEqual([]);
});

test('refuses a user without a store', async () => {
  expect(await previewPriceList(await backend.createCustomer(), CSV)).toEqual(
    createErrorResult('forbidden'),
  );
});

test('refuses an oversized file', async () => {
  const { owner } = await backend.createStore();

  expect(await previewPriceList(owner, 'a'.repeat(MAX_PRICE_LIST_BYTES + 3))).toEqual(
    createErrorResult('invalid_input', { fields: ['base64'] }),
  );
});
