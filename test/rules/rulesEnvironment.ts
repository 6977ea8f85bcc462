import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  runTransaction,
  setLogLevel,
  where,
} from 'firebase/firestore';

import { ROOT_DIRECTORY } from '@/scripts/paths';

import { LOOPBACK_HOST } from '../emulators/settings';
import { TEST_PORTS } from '../emulators/testPorts';
import { createBackend } from '../support/backend';
import { DOCUMENTS } from './fixtures';

export const RULES_SOURCE = readFileSync(join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');

// The SDK logs every denied request.
setLogLevel('silent');

/** Commits in a transaction, as the app does. */
export function commitWrites(db, addWrites) {
  return runTransaction(db, async (transaction) => void addWrites(transaction), { maxAttempts: 1 });
}

const READ_OPERATIONS = {
  get: (db, { path }) => getDocFromServer(doc(db, path)),
  list: (db, { path, filter = {} }) => {
    const constraints = Object.entries(filter).map(([field, value]) => where(field, '==', value));
    return getDocsFromServer(query(collection(db, path), ...constraints));
  },
};
const WRITE_OPERATIONS = {
  create: (db, { path, data }) => commitWrites(db, (writes) => writes.set(doc(db, path), data)),
  update: (db, { path, data }) => commitWrites(db, (writes) => writes.update(doc(db, path), data)),
  delete: (db, { path }) => commitWrites(db, (writes) => writes.delete(doc(db, path))),
};
const OPERATIONS = { ...READ_OPERATIONS, ...WRITE_OPERATIONS };

/** Creates an emulator project that holds `DOCUMENTS` under the checked-in rules. */
export async function createRulesEnvironment() {
  const backend = createBackend();
  const loadRules = (rules) =>
    initializeTestEnvironment({
      projectId: backend.projectId,
      firestore: { host: LOOPBACK_HOST, port: TEST_PORTS.firestore, rules },
    });
  const testEnvironment = await loadRules(RULES_SOURCE);

  const getClient = memoize((actor) =>
    actor === 'signedOut'
      ? testEnvironment.unauthenticatedContext().firestore()
      : testEnvironment.authenticatedContext(actor).firestore(),
  );

  function restoreDocument(path) {
    const documentRef = backend.db.doc(path);
    return DOCUMENTS[path] ? documentRef.set(DOCUMENTS[path]) : documentRef.delete();
  }

  /** Sends `request` as `request.actor`, and undoes it if it was an allowed write. */
  async function isRequestAllowed(request) {
    try {
      await OPERATIONS[request.operation](getClient(request.actor), request);
    } catch (error) {
      if (error.code === 'permission-denied') return false;
      throw error;
    }
    if (request.operation in WRITE_OPERATIONS) await restoreDocument(request.path);
    return true;
  }

  await Promise.all(Object.keys(DOCUMENTS).map(restoreDocument));
  return {
    getClient,
    isRequestAllowed,
    replaceRules: async (rules) => (await loadRules(rules)).cleanup(),
    close: () => Promise.all([testEnvironment.cleanup(), backend.close()]),
  };
}
