import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { getSetting, WEB_SETTING_NAMES } from '@/functions/settings';

import { bundleFunctions } from './bundleFunctions';
import { BUILD_DIRECTORY } from './paths';

const DEVELOPMENT_MODULE_PATH = /^(dev|test)\//;

function getEntryPath(): string {
  const entryPath = process.env.FUNCTIONS_ENTRY;
  if (!entryPath) {
    throw new Error(
      'set FUNCTIONS_ENTRY to a module whose default export is createFunctions({ smsSender }).',
    );
  }
  if (!existsSync(entryPath)) throw new Error(`FUNCTIONS_ENTRY "${entryPath}" does not exist.`);
  return entryPath;
}

function assertNoDevelopmentModules(modulePaths: string[]): void {
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATH.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`FUNCTIONS_ENTRY includes development modules: ${forbiddenPaths.join(', ')}.`);
  }
}

/** Loading the bundle runs `createFunctions`, which throws without an `SmsSender`. */
function assertExportsFunctions(outputDirectory: string): void {
  const functions: { requestCode?: unknown } | undefined =
    createRequire(__filename)(outputDirectory);
  if (typeof functions?.requestCode !== 'function') {
    throw new Error(
      'the default export of FUNCTIONS_ENTRY must be createFunctions({ smsSender }).',
    );
  }
}

/** The Firebase CLI reads a deployment's environment from a .env file in its source directory. */
function writeSettings(outputDirectory: string): Promise<void> {
  const lines = WEB_SETTING_NAMES.filter(getSetting).map(
    (name) => `${name}=${JSON.stringify(getSetting(name))}\n`,
  );
  return writeFile(path.join(outputDirectory, '.env'), lines.join(''));
}

/** Usage: FUNCTIONS_ENTRY=<path> buildFunctions.ts [name of the output directory under build/] */
async function main(): Promise<void> {
  const directoryName = process.argv[2] ?? 'functions';
  if (!/^[\w-]+$/.test(directoryName))
    throw new Error(`Invalid directory name "${directoryName}".`);
  const outputDirectory = path.join(BUILD_DIRECTORY, directoryName);
  const removeOutput = () => rm(outputDirectory, { recursive: true, force: true });

  await removeOutput();
  try {
    assertNoDevelopmentModules(await bundleFunctions(getEntryPath(), outputDirectory));
    assertExportsFunctions(outputDirectory);
    await writeSettings(outputDirectory);
    console.log(`Built the functions in ${outputDirectory}.`);
  } catch (error) {
    await removeOutput();
    console.error(`Cannot build the functions: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}

void main();
