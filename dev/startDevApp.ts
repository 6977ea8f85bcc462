import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/api/contract';
import type { AppAdapters } from '@/services/adapters';
import { initializeFirebase } from '@/services/firebase/initializeFirebase';
import { startApp } from '@/startApp';
import { FIREBASE_OPTIONS, type Ports, PROJECT_ID } from '@/test/emulators/settings';

import { firestorePushGateway } from './firestorePushGateway';

interface DevAppOptions {
  host: string;
  ports: Ports;
  persistence: Persistence;
  adapters: Omit<AppAdapters, 'webFunctionUrl' | 'crashReporter' | 'pushGateway'>;
}

/** Starts the app against the emulators on `host`. */
export function startDevApp({ host, ports, persistence, adapters }: DevAppOptions): void {
  const { auth, firestore, functions } = initializeFirebase(FIREBASE_OPTIONS, persistence);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  // Firestore logs going offline as an error, which would open Expo's error overlay over the app.
  setLogLevel('silent');

  startApp({
    ...adapters,
    webFunctionUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/web`,
    crashReporter: { record: (error) => console.error('CrashReporter:', error) },
    pushGateway: firestorePushGateway,
  });
}
