import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/scripts/paths';

const SERVICES_DIRECTORY = path.join(ROOT_DIRECTORY, 'services');
const QUERY_FACTORY_NAME = /(?<=export (?:function|const) )create\w+Query\b/g;

/** Returns the query factories that services/*.ts exports and runQueries.ts does not call. */
export function findUncalledQueryFactories() {
  const runnerSource = readFileSync(path.join(__dirname, 'runQueries.ts'), 'utf8');
  return readdirSync(SERVICES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(path.join(SERVICES_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => source.match(QUERY_FACTORY_NAME) ?? [])
    .filter((name) => !runnerSource.includes(`${name}(`));
}
