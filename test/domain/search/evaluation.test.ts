import { meanBy } from 'es-toolkit';

import { evaluateLines, evaluateQueries, SPLITS } from './evaluation/evaluate';

describe.each(SPLITS)('the model-labelled %s cases', (split) => {
  test('rank the correct item first for 95% of queries', () => {
    expect(
      meanBy(evaluateQueries(split), ({ isCorrect }) => Number(isCorrect)),
    ).toBeGreaterThanOrEqual(0.95);
  });

  test('match the item and quantity for 90% of lines', () => {
    expect(
      meanBy(evaluateLines(split), ({ isCorrect }) => Number(isCorrect)),
    ).toBeGreaterThanOrEqual(0.9);
  });

  test('match a wrong item for under 1% of lines', () => {
    expect(meanBy(evaluateLines(split), ({ hasWrongItem }) => Number(hasWrongItem))).toBeLessThan(
      0.01,
    );
  });
});
