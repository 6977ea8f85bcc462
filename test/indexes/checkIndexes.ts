import { difference, union, withTimeout } from 'es-toolkit';

import { MINUTE_MS } from '@/domain/time';
import indexConfig from '@/firestore.indexes.json';

import { LOOPBACK_HOST, PROJECT_ID } from '../emulators/settings';
import { TEST_PORTS } from '../emulators/testPorts';
import { createBackend } from '../support/backend';
import { findUncalledQueryFactories } from './findUncalledQueryFactories';
import { runQueries } from './runQueries';

function formatIndex(collectionGroup, fields) {
  // Firestore appends __name__ to every index, in the direction of the last field.
  const isImplicit = (field) =>
    field.fieldPath === '__name__' && field.order === fields.at(-2).order;
  const columns = fields
    .filter((field) => !isImplicit(field))
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${columns.join(', ')})`;
}

/** The emulator enforces no indexes, but reports the composite ones that queries have used since it started. */
async function fetchUsedIndexes(projectId) {
  const projectUrl = `http://${LOOPBACK_HOST}:${TEST_PORTS.firestore}/emulator/v1/projects/${projectId}`;
  const response = await fetch(
    `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok)
    throw new Error(`The emulator's indexUsage endpoint returned ${response.status}.`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) =>
    formatIndex(index.name.match(/collectionGroups\/(\w+)/)[1], index.fields),
  );
}

async function main() {
  const backend = createBackend();
  await withTimeout(() => runQueries(backend), 2 * MINUTE_MS);
  await backend.close();

  // The emulator also reports equality-only queries, such as the browser suite's own assertions,
  // which need no composite index. Only a descending field proves that a report is not one of them.
  const browserIndexes = (await fetchUsedIndexes(PROJECT_ID)).filter((index) =>
    index.includes('DESCENDING'),
  );
  const requiredIndexes = union(await fetchUsedIndexes(backend.projectId), browserIndexes);
  const declaredIndexes = indexConfig.indexes.map(({ collectionGroup, fields }) =>
    formatIndex(collectionGroup, fields),
  );
  const errors = [
    ...difference(requiredIndexes, declaredIndexes).map(
      (index) => `firestore.indexes.json lacks ${index}`,
    ),
    ...difference(declaredIndexes, requiredIndexes).map((index) => `No query uses ${index}`),
    ...findUncalledQueryFactories().map((name) => `runQueries.ts does not call ${name}`),
  ];

  for (const error of errors) console.error(error);
  console.log(
    `Composite indexes: ${requiredIndexes.length} required, ${declaredIndexes.length} declared`,
  );
  process.exitCode = errors.length > 0 ? 1 : 0;
}

void main();
