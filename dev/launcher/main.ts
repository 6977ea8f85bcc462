import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { toString as renderQrCode } from 'qrcode';

import { ROOT_DIRECTORY } from '@/scripts/paths';
import { SAMPLE_CENTER } from '@/test/data/sampleCenter';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '@/test/emulators/settings';

import { describeOwnerPhones, seedNeighbourhood } from '../seedNeighbourhood';
import { getAdminEnvironment } from './adminEnvironment';
import { startEmulators } from './emulators';
import { runExpo } from './expo';
import { exitWithMessage, requireFreePorts } from './prerequisites';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return (
    lanInterface?.address ?? exitWithMessage('No network address found. Pass one with --host.')
  );
}

function printFunctionOutput(line: string): void {
  const [, message] = line.split('[thaila] ');
  if (message) console.log(`\n${message}\n`);
  else if (line.includes('"severity":"ERROR"')) console.error(line);
}

async function main(): Promise<void> {
  const { phone: isForPhone, host } = parseArgs({
    options: { phone: { type: 'boolean' }, host: { type: 'string' } },
  }).values;
  const ports = getPorts(0);
  const appHost = isForPhone ? (host ?? getLanAddress()) : 'localhost';

  const phoneUrl = `exp://${appHost}:${ports.app}`;

  await requireFreePorts([ports.app]);
  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators({
    ports,
    host: isForPhone ? '0.0.0.0' : LOOPBACK_HOST,
    functionsEntry: path.join(ROOT_DIRECTORY, 'dev/functions/devEntry.ts'),
    dataDirectory: path.join(ROOT_DIRECTORY, 'dev/.data'),
    onOutputLine: printFunctionOutput,
  });

  Object.assign(process.env, getAdminEnvironment(ports));
  const db = getFirestore(initializeApp({ projectId: PROJECT_ID }));
  await seedNeighbourhood(db, SAMPLE_CENTER);
  await db.terminate();

  console.log(`
${isForPhone ? `On a phone on this network, scan this with Expo Go (${phoneUrl}):\n${await renderQrCode(phoneUrl, { type: 'terminal', small: true })}` : `Open http://localhost:${ports.app} (each tab is a different person).`}
Sign in with any mobile number: its code is printed here.
The sample stores' owners are ${describeOwnerPhones(0)}.
Ctrl-C saves the data to dev/.data and stops.
`);
  const expo = runExpo(
    isForPhone ? 'dev/phone' : 'dev/browser',
    ['start', '--port', String(ports.app)],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      reject: false,
      env: { EXPO_PUBLIC_EMULATOR_HOST: appHost, REACT_NATIVE_PACKAGER_HOSTNAME: appHost },
    },
  );

  // On a terminal, Expo would list key commands that it cannot receive here.
  expo.stdout?.pipe(process.stdout);

  await Promise.race([expo, emulators.exited]);
  expo.kill();
  await emulators.stop();
  console.log('Stopped.');
}

void main();
