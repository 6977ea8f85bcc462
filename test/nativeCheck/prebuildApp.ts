import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '@/dev/launcher/expo';
import { ROOT_DIRECTORY } from '@/scripts/paths';

import { PLACEHOLDER_SETTINGS } from './placeholderSettings';

/** The package files, app.config.ts and the paths that it imports or refers to. */
const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'package-lock.json',
  'tsconfig.json',
  'assets',
  'constants',
  'domain',
  'test/nativeCheck/placeholders',
];

/** Generates both native projects in a temporary copy, because prebuild rewrites package.json. */
export async function prebuildApp() {
  const directory = mkdtempSync(path.join(tmpdir(), 'thaila-prebuild-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  for (const input of CONFIG_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  await runExpo(directory, ['prebuild', '--no-install'], {
    env: { ...PLACEHOLDER_SETTINGS, CI: '1' },
  });
  return {
    resolvePath: (file: string) => path.join(directory, file),
    readText: (file: string) => readFileSync(path.join(directory, file), 'utf8'),
  };
}
