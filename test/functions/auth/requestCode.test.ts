import '../support/silenceErrorLog';

import { describe, expect, jest, test } from '@jest/globals';
import { range } from 'es-toolkit';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import {
  MAX_DAILY_SENDS_PER_NETWORK,
  MAX_DAILY_SENDS_PER_PHONE,
} from '@/functions/auth/requestCode';

import { deleteAndPurgeAccount } from '../support/deleteAndPurgeAccount';
import { createErrorResult, getOutcome } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';
import { requestCode, signIn } from '../support/signIn';

const PHONE = '9876543210';
const backend = setUpBackend();

function sendRequest(phone = PHONE, ipAddress = '203.0.113.1') {
  return backend.getCallResult(undefined, 'requestCode', { phone }, ipAddress);
}

async function requestCodes(count) {
  for (let index = 0; index < count; index++) {
    await requestCode(backend, PHONE);
    backend.advanceClock(MINUTE_MS);
  }
}

test('sends a six-digit code to the number with +91', async () => {
  const code = await requestCode(backend, PHONE);

  expect(code).toMatch(/^\d{6}$/);
  expect(backend.sentMessages).toEqual([
    { to: `+91${PHONE}`, code, text: expect.stringContaining(`${code} is your Thaila code`) },
  ]);
});

test('writes the SMS in Hindi on request', async () => {
  await backend.callFunction(undefined, 'requestCode', { phone: PHONE, language: 'hi' });

  expect(backend.sentMessages[0].text).toContain('थैला कोड');
});

test('generates a new code for each request', async () => {
  await requestCodes(3);

  expect(new Set(backend.sentMessages.map(({ code }) => code)).size).toBeGreaterThan(1);
});

test('stores neither the code, the number nor the IP address', async () => {
  await sendRequest();
  const documents = [
    ...(await backend.listDocuments('signInCodes')),
    ...(await backend.listDocuments('sendLimits')),
  ];

  expect(documents).toHaveLength(3);
  expect(JSON.stringify(documents)).not.toMatch(
    new RegExp(`\\b${backend.sentMessages[0].code}\\b|${PHONE}|203\\.0`),
  );
});

test('replies identically whether or not the number has an account', async () => {
  const { phone } = await backend.createCustomer();

  expect(await sendRequest(phone)).toEqual(await sendRequest(PHONE));
});

describe('resending', () => {
  test('is refused within 30 seconds', async () => {
    const now = Date.now();
    backend.context.getTime = () => now;
    await sendRequest();
    backend.context.getTime = () => now + 29 * SECOND_MS;

    expect(await sendRequest()).toEqual(
      createErrorResult('resend_too_soon', { retryAfterSeconds: 1 }),
    );
  });

  test('is allowed after 30 seconds', async () => {
    await sendRequest();
    backend.advanceClock(30 * SECOND_MS);

    expect(getOutcome(await sendRequest())).toBe('ok');
  });

  test('sends one SMS for simultaneous requests', async () => {
    await Promise.all(range(2).map(() => sendRequest()));

    expect(backend.sentMessages).toHaveLength(1);
  });
});

describe('daily limits', () => {
  const EVENING = Date.parse('2027-03-01T23:00+05:30');

  test('cap a number until midnight in India', async () => {
    backend.setClock(EVENING);
    await requestCodes(MAX_DAILY_SENDS_PER_PHONE);
    expect(await sendRequest()).toEqual(createErrorResult('send_limit'));

    backend.advanceClock(HOUR_MS);
    expect(getOutcome(await sendRequest())).toBe('ok');
  });

  test('cap an IP address without affecting other addresses', async () => {
    backend.setClock(EVENING);
    await sendRequest('9000000001');
    await sendRequest('9000000002');
    const [networkLimit] = await backend.listDocuments('sendLimits', { sendCount: 2 });
    await backend.db
      .doc(`sendLimits/${networkLimit.id}`)
      .update({ sendCount: MAX_DAILY_SENDS_PER_NETWORK - 1 });

    expect(getOutcome(await sendRequest('9000000003'))).toBe('ok');
    expect(getOutcome(await sendRequest('9000000004'))).toBe('send_limit');
    expect(getOutcome(await sendRequest('9000000004', '203.0.113.2'))).toBe('ok');
  });

  test('survive the deletion of the account', async () => {
    backend.setClock(EVENING);
    await requestCodes(MAX_DAILY_SENDS_PER_PHONE - 1);
    await deleteAndPurgeAccount(backend, await signIn(backend, PHONE));
    backend.advanceClock(MINUTE_MS);

    expect(await sendRequest()).toEqual(createErrorResult('send_limit'));
  });
});

describe('when the SMS provider fails', () => {
  async function sendFailingRequest() {
    jest
      .spyOn(backend.context.smsSender, 'send')
      .mockRejectedValueOnce(new Error('Provider unavailable'));
    return sendRequest();
  }

  test('reports sms_unavailable', async () => {
    expect(await sendFailingRequest()).toEqual(createErrorResult('sms_unavailable'));
  });

  test('an immediate retry sends a code', async () => {
    await sendFailingRequest();
    await sendRequest();

    expect(backend.sentMessages).toHaveLength(1);
  });
});
