import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumBy, uniq } from 'es-toolkit';

import { runExpo } from '@/dev/launcher/expo';
import { BUILD_DIRECTORY } from '@/scripts/paths';

import { PLACEHOLDER_SETTINGS } from './placeholderSettings';

/** The Hermes compiler has no Arm binary for Linux or Windows. */
export const CAN_COMPILE_BYTECODE = process.arch === 'x64' || process.platform === 'darwin';

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Exports the production entry, and returns the bundle's sizes, styles and source paths. */
export async function exportApp(platform: 'android' | 'ios') {
  const outputDirectory = path.join(BUILD_DIRECTORY, `export-${platform}`);
  const args = ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  await runExpo('.', CAN_COMPILE_BYTECODE ? args : [...args, '--no-bytecode'], {
    env: { ...PLACEHOLDER_SETTINGS, EXPO_NO_DOTENV: '1' },
  });

  const getByteCount = (file: string) => statSync(path.join(outputDirectory, file)).size;
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const { sources, sourcesContent } = readJson(path.join(outputDirectory, `${bundle}.map`));
  return {
    bundleBytes: getByteCount(bundle),
    assetBytes: sumBy(uniq<string>(assets.map((asset) => asset.path)), getByteCount),
    // NativeWind compiles global.css to a module of its own.
    compiledStyles:
      sourcesContent[
        sources.findIndex((source: string) => source.endsWith(`/.cache/${platform}.js`))
      ],
    // A source map's paths start with a slash that stands for the project root.
    sourcePaths: sources.map((source: string) => source.replace(/^\//, '')),
  };
}

/** `bytecodeBytes` is NaN on a host that cannot compile bytecode. */
export async function measureAndroidExport(): Promise<{
  bytecodeBytes: number;
  assetBytes: number;
}> {
  const { bundleBytes, assetBytes } = await exportApp('android');
  return { bytecodeBytes: CAN_COMPILE_BYTECODE ? bundleBytes : NaN, assetBytes };
}
