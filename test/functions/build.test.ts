import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import execa from 'execa';

import { getAdminEnvironment } from '@/dev/launcher/adminEnvironment';
import { CALLABLE_NAMES } from '@/functions/callables';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '@/scripts/paths';

import { TEST_PORTS } from '../emulators/testPorts';

const OUTPUT_NAME = `functions-test-${process.pid}`;
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, OUTPUT_NAME);
const IMPORT_STATEMENT = "import { createFunctions } from '@/functions';";
const VALID_ENTRY = `${IMPORT_STATEMENT} export default createFunctions({ smsSender: { async send() {} } });`;

let temporaryDirectory;
beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'thaila-functions-'));
});
afterAll(async () => {
  for (const directory of [temporaryDirectory, OUTPUT_DIRECTORY])
    await rm(directory, { recursive: true, force: true });
});

function runBuild(settings) {
  return execa('node', ['--import', 'tsx', 'scripts/buildFunctions.ts', OUTPUT_NAME], {
    cwd: ROOT_DIRECTORY,
    env: { ...getAdminEnvironment(TEST_PORTS), ...settings },
    reject: false,
  });
}

async function buildEntry(source, settings = {}) {
  const entryPath = path.join(temporaryDirectory, 'entry.ts');
  await writeFile(entryPath, source);
  return runBuild({ FUNCTIONS_ENTRY: entryPath, ...settings });
}

function expectRefusal({ exitCode, stderr }, expectedText) {
  expect(exitCode).toBe(1);
  expect(stderr.split('\n')).toEqual([expect.stringContaining(expectedText)]);
  expect(existsSync(OUTPUT_DIRECTORY)).toBe(false);
}

test.each([
  ['', 'set FUNCTIONS_ENTRY'],
  ['missing.ts', 'does not exist'],
])('refuses FUNCTIONS_ENTRY=%j', async (entryPath, expectedText) => {
  expectRefusal(await runBuild({ FUNCTIONS_ENTRY: entryPath }), expectedText);
});

test.each([
  ['no SmsSender', `${IMPORT_STATEMENT} export default createFunctions({});`, 'SmsSender'],
  ['no default export', 'export const functions = {};', 'default export'],
  [
    'a module from dev/',
    "export { default } from '@/dev/functions/testEntry';",
    'dev/functions/consoleSmsSender.ts',
  ],
  [
    'a module from test/',
    `import '@/test/data/sampleCenter'; ${VALID_ENTRY}`,
    'test/data/sampleCenter.ts',
  ],
])('refuses an entry with %s', async (_description, source, expectedText) => {
  expectRefusal(await buildEntry(source), expectedText);
});

describe('the output for a valid entry', () => {
  beforeAll(() =>
    buildEntry(VALID_ENTRY, { ANDROID_PACKAGE: 'in.example.thaila', THAILA_HASH_SECRET: 'secret' }),
  );

  test('loads outside the checkout with only its declared dependencies', async () => {
    const packageDirectory = path.join(temporaryDirectory, 'package');
    await cp(OUTPUT_DIRECTORY, packageDirectory, { recursive: true });
    await mkdir(path.join(packageDirectory, 'node_modules'));
    const { dependencies } = JSON.parse(
      await readFile(path.join(packageDirectory, 'package.json'), 'utf8'),
    );
    for (const name of Object.keys(dependencies)) {
      await symlink(
        path.join(ROOT_DIRECTORY, 'node_modules', name),
        path.join(packageDirectory, 'node_modules', name),
      );
    }

    const { stdout } = await execa('node', ['--print', "Object.keys(require('./')).join()"], {
      cwd: packageDirectory,
      env: { ...getAdminEnvironment(TEST_PORTS), NODE_PATH: '' },
    });

    expect(stdout.split(',')).toEqual([...CALLABLE_NAMES, 'web', 'purgeAccountData']);
  });

  test('has the web settings in .env, and no secret', async () => {
    const settings = await readFile(path.join(OUTPUT_DIRECTORY, '.env'), 'utf8');

    expect(settings).toContain('ANDROID_PACKAGE="in.example.thaila"');
    expect(settings).not.toContain('THAILA_HASH_SECRET');
  });
});
