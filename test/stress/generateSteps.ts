import fc from 'fast-check';

import { OPERATIONS } from './operations';

function createWeightedArbitrary(weightedValues) {
  return fc.oneof(
    ...weightedValues.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })),
  );
}

const stepArbitrary = fc.record({
  operation: createWeightedArbitrary(
    Object.entries(OPERATIONS).map(([name, { weight }]) => [name, weight]),
  ),
  fault: createWeightedArbitrary([
    ['none', 15],
    ['droppedReply', 2],
    ['sequentialRepeat', 2],
    ['concurrentRepeat', 1],
  ]),
  hasStaleView: createWeightedArbitrary([
    [false, 9],
    [true, 1],
  ]),
  inStock: createWeightedArbitrary([
    [true, 9],
    [false, 1],
  ]),
  customerIndex: fc.nat(),
  storeIndex: fc.nat(),
  orderIndex: fc.nat(),
  itemIndex: fc.nat(),
  quantities: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 4 }),
  price: fc.integer({ min: 1, max: 50_000 }),
  stars: fc.integer({ min: 1, max: 5 }),
});

/** `seed` determines the steps. Their interleaving depends on timing. */
export function generateSteps(seed, stepCount) {
  return fc.sample(stepArbitrary, { seed, numRuns: stepCount, unbiased: true });
}
