import { afterAll, beforeAll, expect, test } from '@jest/globals';

import { checkInvariants } from '../stress/invariants';
import { runSimulation } from '../stress/runSimulation';
import { createBackend } from '../support/backend';

const WORKLOAD = { seed: 1, operationCount: 150, customerCount: 20, ownerCount: 4, concurrency: 8 };
const SIMULATION_TIMEOUT_MS = 180_000;

const backend = createBackend();
let simulation;
beforeAll(async () => {
  simulation = await runSimulation(backend, WORKLOAD);
}, SIMULATION_TIMEOUT_MS);
afterAll(() => backend.close());

test('a short stress run violates no invariant', async () => {
  const { state, violations } = await checkInvariants(simulation);

  expect(violations).toEqual([]);
  expect(state.orders.length).toBeGreaterThan(20);
});

test.each([
  ['total is the sum of the lines', 'orders', { total: -1 }],
  ['only allowed transitions', 'notificationRequests', { event: 'delivered' }],
  ['one notification request per change', 'orders', { revision: 99 }],
  ['every acknowledged order is present', 'orders', { revision: 0 }],
  ['rating is the mean of the reviews', 'stores', { ratingAvg: 6 }],
])('the invariant "%s" detects corrupted %s', async (invariantName, collectionName, corruption) => {
  const [document] = (await backend.db.collection(collectionName).limit(1).get()).docs;
  await document.ref.update(corruption);
  const { violations } = await checkInvariants(simulation);
  await document.ref.set(document.data());

  expect(violations).toContainEqual(expect.stringContaining(invariantName));
});
