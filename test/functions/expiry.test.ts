import { expect, test } from '@jest/globals';

import indexConfig from '@/firestore.indexes.json';

import { setUpBackend } from './support/setUpBackend';
import { signIn } from './support/signIn';

const backend = setUpBackend();

test('every collection with a future expiresAt timestamp has a TTL policy', async () => {
  const customer = await backend.createCustomer();
  await signIn(backend, customer.phone);
  await backend.createOrder(customer, await backend.createStore());
  await backend.callFunction(customer, 'resolveOrderRequest', { requestId: 'unsent' });

  const expiringFields = [];
  for (const collection of await backend.db.listCollections()) {
    const { empty } = await collection.where('expiresAt', '>', new Date()).get();
    if (!empty) expiringFields.push({ collectionGroup: collection.id, fieldPath: 'expiresAt' });
  }

  expect(indexConfig.fieldOverrides.filter(({ ttl }) => ttl)).toMatchObject(expiringFields);
});
