import { randomInt, randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { getAdminEnvironment } from '@/dev/launcher/adminEnvironment';
import { invokeCallable } from '@/functions/callables';
import { createCatalogueCache } from '@/functions/catalogue/catalogueCache';

import {
  buildAddressDocument,
  buildItemDocument,
  buildStoreDocument,
  buildUserDocument,
} from '../data/documents';
import { SAMPLE_CENTER } from '../data/sampleCenter';
import { TEST_PORTS } from '../emulators/testPorts';

Object.assign(process.env, getAdminEnvironment(TEST_PORTS));

export const DEFAULT_ITEMS = [
  { name: 'Potato', price: 4000, unit: '1 kg' },
  { name: 'Tomato', price: 2500, unit: '500 g' },
  { name: 'Ginger', price: 1800, unit: '100 g' },
];

export function createPhoneNumber() {
  return String(randomInt(7_000_000_000, 9_000_000_000));
}

/** Connects to the emulators and calls the handlers in-process. Each `projectId` has its own data. */
export function createBackend(
  projectId = `demo-${randomUUID().slice(0, 8)}`,
  center = SAMPLE_CENTER,
) {
  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  const sentMessages = [];
  let clockOffsetMs = 0;
  const context = {
    db,
    auth: getAuth(app),
    smsSender: { send: async (message) => void sentMessages.push(message) },
    catalogueCache: createCatalogueCache(),
    getTime: () => Date.now() + clockOffsetMs,
    getHashSecret: () => projectId,
  };

  /** Resolves to the callable's `{ ok, value }` or `{ ok, error }`. */
  function getCallResult(user, name, data, ipAddress = '127.0.0.1') {
    return invokeCallable(context, name, { data, userId: user?.id, ipAddress });
  }

  /** Resolves to the callable's value, and throws if it returns an error. */
  async function callFunction(user, name, data) {
    const result = await getCallResult(user, name, data);
    if (!result.ok) throw new Error(`${name} returned ${JSON.stringify(result.error)}`);
    return result.value;
  }

  async function addDocument(collectionName, data) {
    const { id } = await db.collection(collectionName).add(data);
    return { ...data, id };
  }

  async function createUser(fields = {}) {
    const user = await addDocument(
      'users',
      buildUserDocument({ phone: createPhoneNumber(), ...fields }),
    );
    await db.doc(`phoneNumbers/${user.phone}`).set({ userId: user.id });
    return user;
  }

  function createAddress(user, fields = {}) {
    return addDocument(
      'addresses',
      buildAddressDocument({ userId: user.id, ...center, ...fields }),
    );
  }

  async function createCustomer({ address = {}, ...fields } = {}) {
    const user = await createUser({ name: 'Kamla Devi', roles: ['customer'], ...fields });
    return { ...user, address: await createAddress(user, address) };
  }

  /** Returns the store with its `owner`, and its `items` keyed by name. */
  async function createStore({ items = DEFAULT_ITEMS, owner = undefined, ...fields } = {}) {
    const user = owner ?? (await createUser());
    const store = await addDocument(
      'stores',
      buildStoreDocument({ ownerId: user.id, phone: user.phone, ...center, ...fields }),
    );
    const batch = db.batch();
    batch.update(db.doc(`users/${user.id}`), {
      storeId: store.id,
      roles: FieldValue.arrayUnion('owner'),
    });
    const itemEntries = items.map((item) => {
      const ref = db.collection('items').doc();
      const data = buildItemDocument({ ...item, storeId: store.id });
      batch.set(ref, data);
      return [item.name, { ...data, id: ref.id }];
    });
    await batch.commit();
    return {
      ...store,
      owner: { ...user, storeId: store.id },
      items: Object.fromEntries(itemEntries),
    };
  }

  function buildOrderRequest(customer, store, quantitiesByName = { Potato: 2, Tomato: 1 }) {
    const lines = Object.entries(quantitiesByName).map(([name, quantity]) => {
      const { id, price, unit } = store.items[name];
      return { itemId: id, name, price, unit, quantity };
    });
    return {
      requestId: randomUUID(),
      storeId: store.id,
      addressId: customer.address.id,
      lines,
      note: '',
      missingItemPolicy: 'send_rest',
    };
  }

  function setOrderStatus(order, status, reason = 'no_delivery_person') {
    const actorId = status === 'cancelled' ? order.customerId : order.ownerId;
    return callFunction({ id: actorId }, 'updateOrderStatus', {
      orderId: order.id,
      status,
      reason,
    });
  }

  /** Places an order and advances it to `status` through the real handlers. */
  async function createOrder(
    customer,
    store,
    { status = 'received', quantities = undefined, ...fields } = {},
  ) {
    const order = await callFunction(customer, 'placeOrder', {
      ...buildOrderRequest(customer, store, quantities),
      ...fields,
    });
    if (status === 'delivered') await setOrderStatus(order, 'accepted');
    return status === 'received' ? order : setOrderStatus(order, status);
  }

  async function listDocuments(collectionName, filters = {}) {
    const query = Object.entries(filters).reduce(
      (source, [field, value]) => source.where(field, '==', value),
      db.collection(collectionName),
    );
    return (await query.get()).docs.map((document) => ({ ...document.data(), id: document.id }));
  }

  return {
    db,
    context,
    center,
    projectId,
    sentMessages,
    getCallResult,
    callFunction,
    createUser,
    createAddress,
    createCustomer,
    createStore,
    createOrder,
    buildOrderRequest,
    setOrderStatus,
    listDocuments,
    getDocument: async (path) => (await db.doc(path).get()).data(),
    updateStore: (store, fields) => db.doc(`stores/${store.id}`).update(fields),
    updateItem: (item, fields) =>
      db.doc(`items/${item.id}`).update({ updatedAt: FieldValue.serverTimestamp(), ...fields }),
    advanceClock: (durationMs) => void (clockOffsetMs += durationMs),
    setClock: (time) => void (clockOffsetMs = time - Date.now()),
    close: () => deleteApp(app),
  };
}
