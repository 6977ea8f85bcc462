import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';

import { FIREBASE_OPTIONS, LOOPBACK_HOST } from '../emulators/settings';
import { TEST_PORTS } from '../emulators/testPorts';

/** Makes `page` start signed in as `user`, with a real token from the Auth emulator. */
export async function installSession(
  page,
  backend,
  user,
  activeRole = user.storeId ? 'owner' : 'customer',
) {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${TEST_PORTS.auth}`, {
    disableWarnings: true,
  });
  const credential = await signInWithCustomToken(
    auth,
    await backend.context.auth.createCustomToken(user.id),
  );
  const entries = {
    [`firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`]: JSON.stringify(credential.user),
    'thaila.v1.session': JSON.stringify({ userId: user.id, activeRole }),
  };
  await deleteApp(app);

  await page.addInitScript((sessionEntries) => {
    if (location.protocol === 'http:' && sessionStorage.length === 0)
      Object.assign(sessionStorage, sessionEntries);
  }, entries);
}
