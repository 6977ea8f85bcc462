// Usage: npx tsx test/domain/search/evaluation/report.ts [heldOut]
import { evaluateLines, evaluateQueries } from './evaluate';

const split = process.argv[2] === 'heldOut' ? 'heldOut' : 'tuning';
const queries = evaluateQueries(split);
const lines = evaluateLines(split);

function printRate(label: string, outcomes: boolean[]): void {
  const count = outcomes.filter(Boolean).length;
  console.log(
    `${label}: ${count}/${outcomes.length} (${((100 * count) / outcomes.length).toFixed(1)}%)`,
  );
}

printRate(
  'Queries with the correct first item',
  queries.map(({ isCorrect }) => isCorrect),
);
printRate(
  'Lines with the correct item and quantity',
  lines.map(({ isCorrect }) => isCorrect),
);
printRate(
  'Lines with a wrong item',
  lines.map(({ hasWrongItem }) => hasWrongItem),
);

if (split === 'tuning') {
  for (const result of [...queries, ...lines]) {
    if (!result.isCorrect) console.log(JSON.stringify(result));
  }
}
