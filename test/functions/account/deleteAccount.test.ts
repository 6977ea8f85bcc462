import { beforeEach, describe, expect, jest, test } from '@jest/globals';

import { orderSchema } from '@/domain/orders/order';
import { purgeAccountData } from '@/functions/account/purgeAccountData';
import { writePackedCatalogue } from '@/functions/catalogue/catalogueChunks';

import { deleteAndPurgeAccount } from '../support/deleteAndPurgeAccount';
import { createPhoto } from '../support/photos';
import { setUpBackend } from '../support/setUpBackend';
import { signIn } from '../support/signIn';

const ADDRESS = {
  text: 'Flat 7, Gulmohar Lane',
  landmark: 'Behind the dairy',
  contactName: 'Sushila',
  contactPhone: '9111122222',
  lat: 28.53123,
  lng: 77.21456,
};
const STORE = {
  name: 'Gupta Sabzi',
  addressText: 'Stall 9, Sabzi Mandi',
  lat: 28.53987,
  lng: 77.20654,
};
const NOTE = 'Ring the bell twice';
const REVIEW_TEXT = 'Brought it up to my third floor';

const backend = setUpBackend();
let customer;
let store;
beforeEach(async () => {
  [customer, store] = await Promise.all([
    backend.createCustomer({ address: ADDRESS }),
    backend.createStore(STORE),
  ]);
});

function getUser(role) {
  return role === 'customer' ? customer : store.owner;
}

function getPersonalValues(role) {
  return role === 'customer'
    ? [customer.id, customer.phone, 'Kamla', ...Object.values(ADDRESS), NOTE, REVIEW_TEXT]
    : [store.owner.id, store.owner.phone, store.shareSlug, ...Object.values(STORE)];
}

/** Returns the personal values of `role` that occur in any document of any collection. */
async function findPersonalValues(role) {
  const collections = await backend.db.listCollections();
  const json = JSON.stringify(
    await Promise.all(collections.map(({ id }) => backend.listDocuments(id))),
  );
  return getPersonalValues(role).filter((value) => json.includes(String(value)));
}

/** Puts data of both parties in every collection that can hold it. */
async function createHistory() {
  const createOrder = (status) => backend.createOrder(customer, store, { status, note: NOTE });
  const { id: orderId } = await createOrder('delivered');
  await backend.callFunction(customer, 'submitReview', { orderId, stars: 4, text: REVIEW_TEXT });
  await backend.setOrderStatus(
    await createOrder('received'),
    'rejected',
    `Kamla ji, call ${store.phone}`,
  );
  for (const status of ['received', 'accepted']) await createOrder(status);
  for (const user of [customer, store.owner]) {
    await backend.callFunction(user, 'registerDeviceToken', {
      token: user.id,
      platform: 'android',
    });
  }
  await backend.callFunction(store.owner, 'setItemPhoto', {
    itemId: store.items.Potato.id,
    photo: createPhoto(),
  });
  await writePackedCatalogue(backend.db, store.id, {
    items: Object.values(store.items),
    cursor: 1,
  });
  await backend.db
    .doc(`blockedCustomers/${store.id}_${customer.id}`)
    .set({ storeId: store.id, customerId: customer.id, customerName: customer.name });
}

describe.each([
  { role: 'customer', otherRole: 'owner', closingStatus: 'cancelled', nameField: 'customerName' },
  { role: 'owner', otherRole: 'customer', closingStatus: 'rejected', nameField: 'storeName' },
])('deleting the $role', ({ role, otherRole, closingStatus, nameField }) => {
  function listOtherPartyNotifications(event) {
    return backend.listDocuments('notificationRequests', {
      event,
      recipientId: getUser(otherRole).id,
    });
  }

  test('leaves no personal value in any collection', async () => {
    await createHistory();
    expect(await findPersonalValues(role)).toEqual(getPersonalValues(role));

    await deleteAndPurgeAccount(backend, getUser(role));
    expect(await findPersonalValues(role)).toEqual([]);
  });

  test('completes after an interruption, without notifying twice', async () => {
    await createHistory();
    await backend.callFunction(getUser(role), 'deleteAccount', {});
    jest.spyOn(backend.db, 'runTransaction').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(purgeAccountData(backend.context, getUser(role).id)).rejects.toThrow(
      'Interrupted',
    );
    await Promise.allSettled(backend.db.runTransaction.mock.results.map(({ value }) => value));
    expect(await findPersonalValues(role)).not.toEqual([]);

    await purgeAccountData(backend.context, getUser(role).id);
    expect(await findPersonalValues(role)).toEqual([]);
    expect(await listOtherPartyNotifications('delivery_failed')).toHaveLength(1);
  });

  test(`makes a waiting order ${closingStatus} and tells the ${otherRole}`, async () => {
    await backend.createOrder(customer, store);
    await deleteAndPurgeAccount(backend, getUser(role));

    expect(await backend.listDocuments('orders')).toMatchObject([
      { status: closingStatus, closedAt: expect.any(Number) },
    ]);
    expect(await listOtherPartyNotifications(closingStatus)).toHaveLength(1);
  });

  test(`records a failed delivery on an accepted order and tells the ${otherRole}`, async () => {
    await backend.createOrder(customer, store, { status: 'accepted' });
    await deleteAndPurgeAccount(backend, getUser(role));

    expect(await backend.listDocuments('orders')).toMatchObject([
      { status: 'accepted', deliveryFailure: { reason: `${role}_deleted` } },
    ]);
    expect(await listOtherPartyNotifications('delivery_failed')).toHaveLength(1);
  });

  test('keeps the snapshots of a past order under "Deleted user"', async () => {
    const { lines, total } = await backend.createOrder(customer, store, { status: 'delivered' });
    await deleteAndPurgeAccount(backend, getUser(role));
    const [order] = await backend.listDocuments('orders');

    expect(orderSchema.parse(order)).toMatchObject({
      status: 'delivered',
      lines,
      total,
      [nameField]: 'Deleted user',
    });
  });
});

test('a predefined rejection reason is kept', async () => {
  const { rejectReason } = await backend.createOrder(customer, store, { status: 'rejected' });
  await deleteAndPurgeAccount(backend, customer);

  expect(await backend.listDocuments('orders')).toMatchObject([{ rejectReason }]);
});

test('a deleted customer\'s review keeps its stars under "Deleted user"', async () => {
  await createHistory();
  await deleteAndPurgeAccount(backend, customer);

  expect(await backend.listDocuments('reviews')).toMatchObject([
    { customerName: 'Deleted user', stars: 4, text: '' },
  ]);
});

test("a deleted owner's orders stop counting against the customer's waiting limit", async () => {
  await backend.createOrder(customer, store);
  await deleteAndPurgeAccount(backend, store.owner);

  expect((await backend.getDocument(`customerActivity/${customer.id}`)).waitingOrderIds).toEqual(
    [],
  );
});

test('only orders remain after both parties are deleted', async () => {
  await createHistory();
  await deleteAndPurgeAccount(backend, customer);
  await deleteAndPurgeAccount(backend, store.owner);

  expect((await backend.db.listCollections()).map(({ id }) => id)).toEqual(['orders']);
});

test('a user who ordered from their own store is removed from both sides', async () => {
  store = await backend.createStore({ owner: customer });
  await backend.createOrder(customer, store);
  await deleteAndPurgeAccount(backend, customer);

  expect(await findPersonalValues('customer')).toEqual([]);
});

test('the Firebase Authentication user is deleted', async () => {
  await backend.context.auth.createUser({ uid: customer.id });
  await deleteAndPurgeAccount(backend, customer);

  await expect(backend.context.auth.getUser(customer.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('the same number starts empty, and a late purge leaves the new account intact', async () => {
  await backend.callFunction(store.owner, 'deleteAccount', {});
  const newUser = await signIn(backend, store.owner.phone);
  await purgeAccountData(backend.context, store.owner.id);

  expect(newUser.id).not.toBe(store.owner.id);
  expect(await backend.getDocument(`users/${newUser.id}`)).toMatchObject({
    name: '',
    roles: [],
    storeId: null,
  });
  expect(await backend.getDocument(`phoneNumbers/${newUser.phone}`)).toEqual({
    userId: newUser.id,
  });
});
