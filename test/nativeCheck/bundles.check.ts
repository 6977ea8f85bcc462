import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { memoize } from 'es-toolkit';

import { bundleFunctions } from '@/scripts/bundleFunctions';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '@/scripts/paths';

import { CAN_COMPILE_BYTECODE, exportApp } from './exportApp';

const MAX_BYTECODE_BYTES = 7_500_000;
const MAX_ASSET_BYTES = 2_500_000;

const getExport = memoize(exportApp);

function assertProductionSources(sourcePaths, entryPath) {
  assert.ok(sourcePaths.includes(entryPath), `The bundle does not contain ${entryPath}.`);
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => /^(dev|test)\//.test(sourcePath)),
    [],
  );
}

function assertWithinBudget(context, byteCount, maxByteCount) {
  const summary = `${byteCount} bytes; the budget is ${maxByteCount}.`;
  context.diagnostic(summary);
  assert.ok(byteCount <= maxByteCount, summary);
}

test('the functions bundle has no module from dev/ or test/', async () => {
  const sourcePaths = await bundleFunctions(
    path.join(ROOT_DIRECTORY, 'functions/index.ts'),
    path.join(BUILD_DIRECTORY, 'export-functions'),
  );
  assertProductionSources(sourcePaths, 'functions/index.ts');
});

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle has no module from dev/ or test/`, async () => {
    const { sourcePaths } = await getExport(platform);
    assertProductionSources(sourcePaths, 'index.ts');
  });

  test(`the ${platform} bundle uses Firebase's React Native builds`, async () => {
    const { sourcePaths } = await getExport(platform);
    assert.ok(sourcePaths.includes('node_modules/@firebase/auth/dist/rn/index.js'));
    assert.ok(sourcePaths.includes('node_modules/@firebase/firestore/dist/index.rn.js'));
  });

  test(`the ${platform} bundle contains the compiled styles`, async () => {
    const { compiledStyles } = await getExport(platform);
    assert.ok(
      compiledStyles.includes('bg-brand'),
      'The style module is empty. NativeWind empties it when another Metro process starts.',
    );
  });
}

test(
  'the Android bytecode is within its budget',
  { skip: !CAN_COMPILE_BYTECODE && 'size not checked: this Arm host has no Hermes compiler' },
  async (context) => {
    const { bundleBytes } = await getExport('android');
    assertWithinBudget(context, bundleBytes, MAX_BYTECODE_BYTES);
  },
);

test('the Android assets are within their budget', async (context) => {
  const { assetBytes } = await getExport('android');
  assertWithinBudget(context, assetBytes, MAX_ASSET_BYTES);
});
