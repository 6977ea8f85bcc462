import { expect, test } from '@jest/globals';

import { CALLABLE_NAMES } from '@/functions/callables';

import { createErrorResult } from './support/results';
import { setUpBackend } from './support/setUpBackend';

const PROTECTED_CALLABLES = CALLABLE_NAMES.filter(
  (name) => !['requestCode', 'verifyCode'].includes(name),
);
const backend = setUpBackend();

test.each(PROTECTED_CALLABLES)('%s refuses a signed-out caller', async (name) => {
  expect(await backend.getCallResult(undefined, name, {})).toEqual(
    createErrorResult('account_required'),
  );
});

test.each(PROTECTED_CALLABLES)("%s refuses a deleted account's token", async (name) => {
  const user = await backend.createUser();
  await backend.callFunction(user, 'deleteAccount', {});

  expect(await backend.getCallResult(user, name, {})).toEqual(
    createErrorResult('account_required'),
  );
});
