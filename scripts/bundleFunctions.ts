import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import packageLock from '../package-lock.json';
import { ROOT_DIRECTORY } from './paths';

// Everything else is bundled, which shortens a cold start.
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

/**
 * Writes a self-contained functions package for the entry at `entryPath`, whose default export is
 * the result of `createFunctions`. Returns the bundled source paths, relative to the repository.
 */
export async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
): Promise<string[]> {
  const { metafile } = await build({
    stdin: {
      contents: `module.exports = require(${JSON.stringify(path.resolve(entryPath))}).default;`,
      resolveDir: ROOT_DIRECTORY,
    },
    absWorkingDir: ROOT_DIRECTORY,
    tsconfig: path.join(ROOT_DIRECTORY, 'tsconfig.json'),
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    metafile: true,
  });

  const dependencies = Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, packageLock.packages[`node_modules/${name}`].version]),
  );
  const manifest = {
    name: 'thaila-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return Object.keys(metafile.inputs);
}
