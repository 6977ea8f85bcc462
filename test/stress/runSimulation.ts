import { range } from 'es-toolkit';

import { generateSteps } from './generateSteps';
import { OPERATIONS } from './operations';
import { createSimulation } from './simulation';

/** Runs `operationCount` random operations, `concurrency` at a time, and returns their log. */
export async function runSimulation(backend, { seed, operationCount, concurrency, ...userCounts }) {
  const simulation = await createSimulation(backend, userCounts);
  const pendingSteps = generateSteps(seed, operationCount);

  async function runWorker() {
    while (pendingSteps.length > 0) {
      const step = pendingSteps.shift();
      await OPERATIONS[step.operation].run(simulation, step);
    }
  }
  await Promise.all(range(concurrency).map(runWorker));
  return simulation;
}
