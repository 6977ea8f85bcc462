import path from 'node:path';

import execa, { type Options } from 'execa';

import { ROOT_DIRECTORY } from '@/scripts/paths';

/** Runs the Expo CLI for the project in `projectDirectory`, which is relative to the repository. */
export function runExpo(
  projectDirectory: string,
  args: string[],
  options: Pick<Options, 'stdio' | 'reject'> & { env?: Record<string, string> } = {},
) {
  return execa('expo', args, {
    ...options,
    cwd: path.resolve(ROOT_DIRECTORY, projectDirectory),
    preferLocal: true,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      BROWSER: 'none',
      ...options.env,
    },
  });
}
