import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import execa from 'execa';
import sirv from 'sirv';

import { startEmulators } from '@/dev/launcher/emulators';
import { runExpo } from '@/dev/launcher/expo';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '@/scripts/paths';

import { TEST_PORTS } from './emulators/testPorts';
import { getChromiumLaunchOptions } from './support/chromium';

const SUITES = {
  unit: { command: 'jest --selectProjects domain android ios --passWithNoTests=false' },
  server: {
    command: 'jest --selectProjects rules functions --passWithNoTests=false',
    needsEmulators: true,
  },
  browser: { command: 'playwright test --project=browser', needsEmulators: true, needsApp: true },
  indexes: { command: 'tsx test/indexes/checkIndexes.ts', needsEmulators: true },
  // The Firestore emulator slows down with each page load, so it restarts between these shards.
  screens: {
    command: 'playwright test --project=screens --pass-with-no-tests',
    needsEmulators: true,
    needsApp: true,
    shardCount: 4,
  },
  stress: { command: 'tsx test/stress/main.ts', needsEmulators: true },
  mutations: { command: 'tsx test/rules/mutateRules.ts', needsEmulators: true },
  bench: { command: 'tsx test/bench/main.ts', needsEmulators: true, needsApp: true },
  shell: { command: process.env.SHELL ?? 'sh', needsEmulators: true, needsApp: true },
};

async function serveWebBuild() {
  const directory = path.join(BUILD_DIRECTORY, `web-${TEST_PORTS.app}`);
  await runExpo('dev/browser', ['export', '--platform', 'web', '--output-dir', directory]);
  const server = createServer(sirv(directory, { single: true, dev: true, etag: true }));
  await once(server.listen(TEST_PORTS.app, 'localhost').unref(), 'listening');
}

/** Usage: run.ts <suite>[,<suite>…] [arguments for each suite's runner] */
async function main() {
  const [suiteNames, ...runnerArgs] = process.argv.slice(2);
  const suites = suiteNames.split(',').map((name) => ({ name, ...SUITES[name] }));
  const needsApp = suites.some((suite) => suite.needsApp);
  if (needsApp) getChromiumLaunchOptions();

  const functionsEntry = path.join(ROOT_DIRECTORY, 'dev/functions/testEntry.ts');
  const startTestEmulators = () => startEmulators({ ports: TEST_PORTS, functionsEntry });
  let [emulators] = await Promise.all([
    suites.some((suite) => suite.needsEmulators) ? startTestEmulators() : undefined,
    needsApp && serveWebBuild(),
  ]);

  const failedSuiteNames = [];
  for (const { name, command, shardCount = 1 } of suites) {
    const [file, ...args] = command.split(' ');
    for (let shard = 1; shard <= shardCount; shard++) {
      if (shard > 1) emulators = await emulators.stop().then(startTestEmulators);
      const shardArgs = shardCount > 1 ? [`--shard=${shard}/${shardCount}`] : [];
      const { failed } = await execa(file, [...args, ...shardArgs, ...runnerArgs], {
        stdio: 'inherit',
        preferLocal: true,
        reject: false,
      });
      if (failed) failedSuiteNames.push(name);
    }
  }

  await emulators?.stop();
  if (failedSuiteNames.length > 0) console.error(`Failed suites: ${failedSuiteNames.join(', ')}`);
  process.exit(failedSuiteNames.length > 0 ? 1 : 0);
}

void main();
