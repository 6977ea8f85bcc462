import { describe, expect, test } from '@jest/globals';

import { storeSchema } from '@/domain/stores/store';
import { registerCustomer } from '@/functions/account/registerCustomer';

import { createErrorResult } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';

const STORE_DETAILS = {
  name: 'शर्मा किराना',
  type: 'general',
  phone: '9876543210',
  addressText: 'Shop 4',
  lat: 28.5,
  lng: 77.2,
};
const backend = setUpBackend();

describe('registerStore', () => {
  test('creates an online store and grants the owner role', async () => {
    const user = await backend.createCustomer();
    const { storeId } = await backend.callFunction(user, 'registerStore', STORE_DETAILS);
    const [store] = await backend.listDocuments('stores');

    expect(storeSchema.parse(store)).toMatchObject({
      ...STORE_DETAILS,
      id: storeId,
      isOnline: true,
    });
    expect(await backend.getDocument(`users/${user.id}`)).toMatchObject({
      storeId,
      roles: ['customer', 'owner'],
    });
  });

  test('ignores a rating or an owner in the request', async () => {
    const user = await backend.createUser();
    await backend.callFunction(user, 'registerStore', {
      ...STORE_DETAILS,
      ratingAvg: 5,
      ownerId: 'other',
    });

    expect(await backend.listDocuments('stores')).toMatchObject([
      { ratingAvg: 0, ownerId: user.id },
    ]);
  });

  test('creates one store for simultaneous calls', async () => {
    const user = await backend.createUser();
    await Promise.all([
      backend.callFunction(user, 'registerStore', STORE_DETAILS),
      backend.callFunction(user, 'registerStore', STORE_DETAILS),
    ]);

    expect(await backend.listDocuments('stores')).toHaveLength(1);
  });

  test.each([
    ['name', 'a'],
    ['name', 'a'.repeat(61)],
    ['type', 'pharmacy'],
    ['phone', '12345'],
    ['lat', 91],
  ])('refuses the %s %j', async (field, value) => {
    const result = await backend.getCallResult(await backend.createUser(), 'registerStore', {
      ...STORE_DETAILS,
      [field]: value,
    });

    expect(result).toEqual(createErrorResult('invalid_input', { fields: [field] }));
  });
});

describe('registerCustomer', () => {
  test('adds the name and the customer role to an owner', async () => {
    const { owner } = await backend.createStore();
    await backend.callFunction(owner, 'registerCustomer', { name: ' Ramesh ' });

    expect(await backend.getDocument(`users/${owner.id}`)).toMatchObject({
      name: 'Ramesh',
      roles: ['owner', 'customer'],
    });
  });

  test('refuses a user who was deleted during the call', async () => {
    const user = await backend.createUser();
    await backend.callFunction(user, 'deleteAccount', {});

    await expect(registerCustomer(backend.context, { name: 'Ramesh' }, user)).rejects.toThrow(
      'account_required',
    );
  });

  test('drops the remaining half of an emoji that a length limit cut', async () => {
    const user = await backend.createUser();
    await backend.callFunction(user, 'registerCustomer', { name: 'Ramesh🙂'.slice(0, -1) });

    expect((await backend.getDocument(`users/${user.id}`)).name).toBe('Ramesh');
  });
});

describe('registerDeviceToken', () => {
  const registerToken = (user, token) =>
    backend.callFunction(user, 'registerDeviceToken', { token, platform: 'android' });

  test('keeps one document for each device', async () => {
    const user = await backend.createUser();
    for (const token of ['first/token', 'second/token', 'first/token'])
      await registerToken(user, token);

    expect(await backend.listDocuments('deviceTokens', { userId: user.id })).toHaveLength(2);
  });

  test('moves a token to the next user of the device', async () => {
    await registerToken(await backend.createUser(), 'token');
    const nextUser = await backend.createUser();
    const { tokenId } = await registerToken(nextUser, 'token');

    expect(await backend.listDocuments('deviceTokens')).toEqual([
      { id: tokenId, userId: nextUser.id, token: 'token', platform: 'android' },
    ]);
  });
});
