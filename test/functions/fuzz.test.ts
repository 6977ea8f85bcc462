import { expect, test } from '@jest/globals';
import { cloneDeep } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';

import { CALLABLE_NAMES } from '@/functions/callables';

import { createPhoto } from './support/photos';
import { getOutcome } from './support/results';
import { setUpBackend } from './support/setUpBackend';

const RANDOM_RUN_COUNT = 40;
/** Tried at every position: a lone surrogate, a document path and an inherited property name. */
const HAZARDOUS_STRINGS = ['\ud83d', 'a/b', 'constructor'];

const backend = setUpBackend();

const malformedValueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.base64String(),
  fc.integer({ min: -2, max: 200 }),
  fc.constantFrom(
    undefined,
    NaN,
    Infinity,
    2 ** 53,
    '',
    ' ',
    '\0',
    '.',
    '..',
    '__name__',
    '__proto__',
    'toString',
    'deleted',
    'क'.repeat(5000),
  ),
);

/** Returns a user with both roles, and a valid input from that user for each callable. */
async function createValidInputs() {
  const user = await backend.createCustomer();
  const store = await backend.createStore({ owner: user });
  const { id: orderId } = await backend.createOrder(user, store, { status: 'accepted' });
  const { name, type, phone, addressText, lat, lng } = store;
  const itemId = store.items.Potato.id;
  const storeIds = [store.id];
  const inputs = {
    requestCode: [{ phone, language: 'en' }],
    verifyCode: [{ phone, code: '123456' }],
    registerCustomer: [{ name }],
    registerStore: [{ name, type, phone, addressText, lat, lng }],
    registerDeviceToken: [{ token: 'token', platform: 'ios' }],
    deleteAccount: [{}],
    placeOrder: [backend.buildOrderRequest(user, store)],
    resolveOrderRequest: [{ requestId: 'request' }],
    updateOrderStatus: [
      { orderId, status: 'accepted', deliveryMinutes: 30 },
      { orderId, status: 'rejected', reason: 'closing_now' },
    ],
    reduceOrderLine: [{ orderId, itemId, quantity: 1, markOutOfStock: true }],
    recordDeliveryFailure: [{ orderId, reason: 'nobody_home' }],
    submitReview: [{ orderId, stars: 5, text: '' }],
    getCatalogue: [{ storeId: store.id }],
    setItemPhoto: [{ itemId, photo: createPhoto() }],
    previewPriceList: [
      {
        fileName: 'prices.csv',
        base64: Buffer.from('Name,Price\nOnion,35').toString('base64'),
        options: {
          columns: { name: 0, price: 1, unit: null, category: null },
          priceUnit: 'rupees',
        },
      },
    ],
    searchItems: [{ storeIds, query: 'aloo' }],
    compareStores: [
      { storeIds, basket: { listText: '2 kg aloo' } },
      { storeIds, basket: { lines: [{ name: 'Potato', unit: '1 kg', quantity: 1 }] } },
    ],
  };
  return { user, inputs };
}

function listPropertyPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPropertyPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Lists each position in `data` that malformed can replace: the whole value, or a property at any depth. */
function listTargets(data) {
  return listPropertyPaths({ data }).map((path) => ({ data, path }));
}

test.each(CALLABLE_NAMES)('%s answers malformed without an internal error', async (name) => {
  const { user, inputs } = await createValidInputs();
  const targets = inputs[name].flatMap(listTargets);
  const examples = targets.flatMap((target) => HAZARDOUS_STRINGS.map((text) => [target, text]));

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...targets),
      malformedValueArbitrary,
      async ({ data, path }, malformed) => {
        const corruptedData = set(cloneDeep({ data }), path, malformed).data;
        await expect(backend.getCallResult(user, name, corruptedData)).resolves.toHaveProperty(
          'ok',
        );
      },
    ),
    { seed: 1, examples, numRuns: examples.length + RANDOM_RUN_COUNT },
  );
  // An input that is invalid before corruption would only ever exercise the schema.
  for (const data of inputs[name]) {
    expect(getOutcome(await backend.getCallResult(user, name, data))).not.toBe('invalid_input');
  }
});
