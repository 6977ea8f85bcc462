import { readFile } from 'node:fs/promises';

import { afterAll, expect, test } from '@jest/globals';
import { retry } from 'es-toolkit';

import { getEmulatorLogPath } from '@/dev/launcher/runtimePaths';
import { FUNCTIONS_REGION } from '@/domain/api/contract';

import { LOOPBACK_HOST, PROJECT_ID } from '../emulators/settings';
import { TEST_PORTS } from '../emulators/testPorts';
import { createBackend } from '../support/backend';

// The other suites call the handlers in-process. This one covers the wiring in functions/index.ts.
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;

const backend = createBackend(PROJECT_ID);
afterAll(() => backend.close());

function waitUntilResolved(attempt) {
  return retry(attempt, { retries: 400, delay: 100 });
}

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

async function callFunction(name, data, idToken = undefined) {
  const headers = idToken && { Authorization: `Bearer ${idToken}` };
  return (await postJson(`${FUNCTIONS_URL}/${name}`, { data }, headers)).result;
}

async function signIn(phone) {
  await callFunction('requestCode', { phone });
  const code = await waitUntilResolved(async () => {
    const log = await readFile(getEmulatorLogPath(TEST_PORTS), 'utf8');
    return log.match(new RegExp(`SMS to \\+91${phone}: (\\d{6})`))[1];
  });
  const { value } = await callFunction('verifyCode', { phone, code });
  return (await postJson(SIGN_IN_URL, { token: value.token, returnSecureToken: true })).idToken;
}

test('deleting an account triggers the purge and invalidates the ID token', async () => {
  const customer = await backend.createCustomer();
  const idToken = await signIn(customer.phone);

  expect(await callFunction('deleteAccount', {}, idToken)).toMatchObject({ ok: true });
  expect(await callFunction('deleteAccount', {}, idToken)).toMatchObject({
    error: { code: 'account_required' },
  });
  await waitUntilResolved(async () => {
    expect(await backend.listDocuments('addresses', { userId: customer.id })).toEqual([]);
  });
});

test('the web function routes by path and sends its headers', async () => {
  const response = await fetch(`${FUNCTIONS_URL}/web/.well-known/apple-app-site-association`);

  expect(response.headers.get('Cache-Control')).toBe('public, max-age=300');
  expect(await response.json()).toHaveProperty('applinks');
});
