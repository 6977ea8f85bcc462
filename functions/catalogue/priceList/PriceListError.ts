import type { PriceListProblem } from '../../../domain/priceList';

/** Aborts the parsing of a source. `readPriceList` returns its `problem` to the caller. */
export class PriceListError extends Error {
  constructor(
    readonly problem: PriceListProblem,
    options?: ErrorOptions,
  ) {
    super(`Price list rejected with problem "${problem}"`, options);
    this.name = 'PriceListError';
  }
}
