import { once } from 'node:events';
import { createServer } from 'node:net';

import execa from 'execa';

import { LOOPBACK_HOST } from '../../test/emulators/settings';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export async function requireCommand(
  command: string,
  description: string,
  env?: NodeJS.ProcessEnv,
): Promise<void> {
  const { failed } = await execa(command, ['--version'], { reject: false, env });
  if (failed) exitWithMessage(`Thaila needs ${description}, but "${command}" is not on PATH.`);
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(() =>
      exitWithMessage(`Port ${port} is in use. Stop the process that listens on it.`),
    );
    await once(server.close(), 'close');
  }
}
