import fc from 'fast-check';

/** Checks `predicate` against values of `arbitraries`, with a fixed seed. */
export function assertProperty(arbitraries, predicate) {
  fc.assert(fc.property(...arbitraries, predicate), { seed: 1, numRuns: 200 });
}
