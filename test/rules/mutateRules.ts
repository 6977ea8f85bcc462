import { chunk, partition } from 'es-toolkit';

import { ACCESS_CASES } from './accessCases';
import { FIELD_CASES } from './fieldCases';
import { generateMutants } from './generateMutants';
import { OWNERSHIP_CASES } from './ownershipCases';
import { createRulesEnvironment, RULES_SOURCE } from './rulesEnvironment';

const CONCURRENCY = 20;
const DENIED_CASES = [...OWNERSHIP_CASES, ...FIELD_CASES, ...ACCESS_CASES].filter(
  ({ isAllowed }) => !isAllowed,
);
// No request can detect this removal: reading `uid` of a null `auth` is an error, which also denies.
const REDUNDANT_CONDITION = 'request.auth != null';

/** Returns a case that expects denial and is allowed. The cases of `collectionName` run first. */
async function findFailingCase(environment, collectionName) {
  const cases = partition(DENIED_CASES, ({ path }) => path.split('/')[0] === collectionName).flat();
  for (const batch of chunk(cases, CONCURRENCY)) {
    const results = await Promise.all(batch.map(environment.isRequestAllowed));
    if (results.includes(true)) return batch[results.indexOf(true)];
  }
  return undefined;
}

async function main() {
  const environment = await createRulesEnvironment();
  const baselineFailure = await findFailingCase(environment, undefined);
  if (baselineFailure) throw new Error(`The unmodified rules allow "${baselineFailure.name}".`);

  const mutants = generateMutants(RULES_SOURCE).filter(
    ({ original }) => original !== REDUNDANT_CONDITION,
  );
  let detectedCount = 0;
  for (const { source, collectionName, description } of mutants) {
    await environment.replaceRules(source);
    const failingCase = await findFailingCase(environment, collectionName);
    if (failingCase) detectedCount++;
    console.log(
      failingCase ? `detected  ${description} (${failingCase.name})` : `SURVIVED  ${description}`,
    );
  }

  await environment.close();
  console.log(`${detectedCount} of ${mutants.length} mutants detected`);
  process.exitCode = detectedCount > 0 && detectedCount === mutants.length ? 0 : 1;
}

void main();
