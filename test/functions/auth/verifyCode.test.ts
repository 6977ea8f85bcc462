import { describe, expect, test } from '@jest/globals';
import { countBy, range } from 'es-toolkit';

import { MINUTE_MS } from '@/domain/time';

import { createErrorResult, getOutcome } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';
import { requestCode, signIn } from '../support/signIn';

const PHONE = '9876543210';
const backend = setUpBackend();

function verifyCode(code, phone = PHONE) {
  return backend.getCallResult(undefined, 'verifyCode', { phone, code });
}

function getWrongCode(code) {
  return `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
}

async function submitWrongCodes(code, count) {
  const results = [];
  while (results.length < count) results.push(await verifyCode(getWrongCode(code)));
  return results;
}

test('a new number gets a user with no roles and a random id', async () => {
  const user = await signIn(backend, PHONE);

  expect(user).toMatchObject({ phone: PHONE, name: '', roles: [], storeId: null });
  expect(user.id).not.toContain(PHONE);
});

test('a known number gets its existing user', async () => {
  const customer = await backend.createCustomer();

  expect((await signIn(backend, customer.phone)).id).toBe(customer.id);
});

test('a wrong code creates no user', async () => {
  await submitWrongCodes(await requestCode(backend, PHONE), 1);

  expect(await backend.listDocuments('users')).toEqual([]);
});

test('a wrong code gets the same reply whether or not the number has an account', async () => {
  const { phone } = await backend.createCustomer();
  const knownResult = await verifyCode(getWrongCode(await requestCode(backend, phone)), phone);

  expect(await verifyCode(getWrongCode(await requestCode(backend, PHONE)))).toEqual(knownResult);
});

describe('a code', () => {
  test('works once, even when submitted twice simultaneously', async () => {
    const code = await requestCode(backend, PHONE);
    const results = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(results.map(getOutcome).sort()).toEqual(['code_expired', 'ok']);
  });

  test.each([
    [4.5, 'ok'],
    [5, 'code_expired'],
  ])('submitted after %d minutes returns %s', async (minutes, expected) => {
    const code = await requestCode(backend, PHONE);
    backend.advanceClock(minutes * MINUTE_MS);

    expect(getOutcome(await verifyCode(code))).toBe(expected);
  });

  test('does not work for another number', async () => {
    const code = await requestCode(backend, PHONE);

    expect(await verifyCode(code, '9000000001')).toEqual(createErrorResult('code_expired'));
  });

  test('does not verify under another hash secret', async () => {
    const code = await requestCode(backend, PHONE);
    backend.context.getHashSecret = () => 'another secret';

    expect((await verifyCode(code)).ok).toBe(false);
  });

  test('is replaced by a resend', async () => {
    const firstCode = await requestCode(backend, PHONE);
    backend.advanceClock(MINUTE_MS);
    await requestCode(backend, PHONE);

    expect(getOutcome(await verifyCode(firstCode))).toBe('wrong_code');
  });
});

describe('the lock', () => {
  test('starts at the fifth failure', async () => {
    expect(await submitWrongCodes(await requestCode(backend, PHONE), 5)).toEqual([
      ...[4, 3, 2, 1].map((remainingAttempts) =>
        createErrorResult('wrong_code', { remainingAttempts }),
      ),
      createErrorResult('number_locked', { retryAfterSeconds: 900 }),
    ]);
  });

  test('refuses the correct code and a resend', async () => {
    const code = await requestCode(backend, PHONE);
    await submitWrongCodes(code, 5);
    backend.advanceClock(MINUTE_MS);

    expect(getOutcome(await verifyCode(code))).toBe('number_locked');
    expect(
      getOutcome(await backend.getCallResult(undefined, 'requestCode', { phone: PHONE })),
    ).toBe('number_locked');
  });

  test('counts failures across a resend', async () => {
    await submitWrongCodes(await requestCode(backend, PHONE), 4);
    backend.advanceClock(MINUTE_MS);
    const [result] = await submitWrongCodes(await requestCode(backend, PHONE), 1);

    expect(getOutcome(result)).toBe('number_locked');
  });

  test('gives simultaneous guesses five attempts in all', async () => {
    const wrongCode = getWrongCode(await requestCode(backend, PHONE));
    const results = await Promise.all(range(8).map(() => verifyCode(wrongCode)));

    expect(countBy(results, getOutcome)).toEqual({ wrong_code: 4, number_locked: 4 });
  });

  test('ends after 15 minutes', async () => {
    await submitWrongCodes(await requestCode(backend, PHONE), 5);
    backend.advanceClock(15 * MINUTE_MS);

    expect(await signIn(backend, PHONE)).toMatchObject({ phone: PHONE });
  });

  test('does not affect a signed-in user', async () => {
    const customer = await backend.createCustomer({ phone: PHONE });
    await submitWrongCodes(await requestCode(backend, PHONE), 5);

    expect(await backend.createOrder(customer, await backend.createStore())).toMatchObject({
      status: 'received',
    });
  });
});
