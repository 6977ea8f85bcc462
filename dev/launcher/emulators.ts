import { randomBytes } from 'node:crypto';
import { appendFileSync, existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { omit, once } from 'es-toolkit';
import execa from 'execa';

import { HASH_SECRET_NAME } from '@/functions/settings';
import { bundleFunctions } from '@/scripts/bundleFunctions';
import { ROOT_DIRECTORY } from '@/scripts/paths';
import {
  createEmulatorConfig,
  LOOPBACK_HOST,
  type Ports,
  PROJECT_ID,
} from '@/test/emulators/settings';

import { getAdminEnvironment } from './adminEnvironment';
import { exitWithMessage, requireCommand, requireFreePorts } from './prerequisites';
import { getEmulatorLogPath, getRuntimeDirectory } from './runtimePaths';

interface EmulatorOptions {
  ports: Ports;
  host?: string;
  functionsEntry: string;
  /** Data is loaded from here, and saved here on `stop`. */
  dataDirectory?: string;
  onOutputLine?: (line: string) => void;
}

async function prepareRuntimeDirectory({
  ports,
  host = LOOPBACK_HOST,
  functionsEntry,
}: EmulatorOptions): Promise<string> {
  const directory = getRuntimeDirectory(ports);
  const config = createEmulatorConfig(host, ports, path.join(ROOT_DIRECTORY, 'firestore.rules'));
  await rm(directory, { recursive: true, force: true });
  await mkdir(path.join(directory, 'configstore'), { recursive: true });
  await bundleFunctions(functionsEntry, path.join(directory, 'functions'));
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config));
  await writeFile(
    path.join(directory, 'functions/.secret.local'),
    `${HASH_SECRET_NAME}=${randomBytes(32).toString('hex')}\n`,
  );
  // A CLI configuration of our own holds no real credentials, and skips fetching the message of the day.
  await writeFile(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return directory;
}

/** Starts the Auth, Firestore and Functions emulators, and resolves when they are ready. */
export async function startEmulators(options: EmulatorOptions) {
  const { ports, dataDirectory, onOutputLine } = options;
  await requireFreePorts(Object.values(omit(ports, ['app'])));
  const directory = await prepareRuntimeDirectory(options);
  const env = {
    ...process.env,
    ...getAdminEnvironment(ports),
    XDG_CONFIG_HOME: directory,
    NO_UPDATE_NOTIFIER: '1',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  };
  await requireCommand('java', 'Java 17 or later');
  await requireCommand('firebase', 'the Firebase CLI', env);

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (dataDirectory) args.push('--export-on-exit', dataDirectory);
  if (dataDirectory && existsSync(dataDirectory)) args.push('--import', dataDirectory);
  // Detached, so that Ctrl-C reaches the CLI once, through `stop`: a second SIGINT skips the export.
  const cli = execa('firebase', args, {
    cwd: directory,
    env,
    detached: true,
    all: true,
    buffer: false,
    reject: false,
    stdin: 'ignore',
  });
  const exited = cli.then(() => undefined);

  const stop = once(async () => {
    cli.kill('SIGINT');
    await exited;
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit'])
    process.on(signal, () => void stop());

  const ready = new Promise<boolean>((resolve) => {
    if (!cli.all) throw new Error('execa did not provide the "all" stream.');
    createInterface({ input: cli.all }).on('line', (rawLine) => {
      const line = stripVTControlCharacters(rawLine);
      appendFileSync(getEmulatorLogPath(ports), `${line}\n`);
      onOutputLine?.(line);
      if (line.includes('All emulators ready')) resolve(true);
    });
  });
  if (!(await Promise.race([ready, exited])))
    exitWithMessage(`The emulators did not start. See ${getEmulatorLogPath(ports)}.`);
  return { stop, exited };
}
