import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { countBy } from 'es-toolkit';

import { createBackend } from '../support/backend';
import { checkInvariants } from './invariants';
import { runSimulation } from './runSimulation';

const WORKLOAD = { operationCount: 5000, customerCount: 100, ownerCount: 10, concurrency: 50 };

/** Usage: main.ts [--seed <integer>] */
async function main() {
  const { values } = parseArgs({ options: { seed: { type: 'string' } } });
  const seed = Number(values.seed ?? randomInt(2 ** 31));
  if (!Number.isInteger(seed)) throw new Error(`--seed must be an integer, got "${values.seed}".`);
  console.log(`Seed ${seed}`, WORKLOAD);

  const backend = createBackend();
  console.time('Duration');
  const simulation = await runSimulation(backend, { seed, ...WORKLOAD });
  console.timeEnd('Duration');
  const { state, violations } = await checkInvariants(simulation);
  await backend.close();

  console.log('Replies:', simulation.replyCounts);
  console.log(
    `${state.orders.length} orders:`,
    countBy(state.orders, ({ status }) => status),
  );
  console.log(
    `${state.notifications.length} notification requests:`,
    countBy(state.notifications, ({ event }) => event),
  );
  console.log(`${state.reviews.length} reviews`);
  for (const violation of violations) console.error(violation);
  console.log(`${violations.length} violations with seed ${seed}`);
  process.exitCode = violations.length > 0 ? 1 : 0;
}

void main();
