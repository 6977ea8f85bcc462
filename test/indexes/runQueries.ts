import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { firestorePushGateway } from '@/dev/firestorePushGateway';
import { purgeAccountData } from '@/functions/account/purgeAccountData';
import { handleWebRequest } from '@/functions/web/handleWebRequest';
import { createAddressesQuery } from '@/services/addresses';
import { createBlockedCustomersQuery } from '@/services/blockedCustomers';
import { createCatalogueQuery } from '@/services/catalogue';
import { createNearbyStoresQuery } from '@/services/nearbyStores';
import { createOrderHistoryQuery, createOrderQuery } from '@/services/orders';
import {
  createCompletedOrdersQuery,
  createFailedDeliveriesQuery,
  createOpenOrdersQuery,
  createOrderTotalsQuery,
} from '@/services/ownerOrders';
import { createReviewsQuery, createStoreBySlugQuery, createStoreQuery } from '@/services/stores';
import { createUserQuery } from '@/services/users';

import { FIREBASE_OPTIONS, LOOPBACK_HOST } from '../emulators/settings';
import { TEST_PORTS } from '../emulators/testPorts';

// With a stored catalogue, the device queries Firestore instead of calling getCatalogue.
const EMPTY_CATALOGUE = { items: [], cursor: 0, newestChange: { updatedAt: 0, receivedAt: 0 } };

async function connectClient(backend, user) {
  const app = initializeApp({ ...FIREBASE_OPTIONS, projectId: backend.projectId });
  connectFirestoreEmulator(getFirestore(), LOOPBACK_HOST, TEST_PORTS.firestore);
  connectAuthEmulator(getAuth(), `http://${LOOPBACK_HOST}:${TEST_PORTS.auth}`, {
    disableWarnings: true,
  });
  await signInWithCustomToken(getAuth(), await backend.context.auth.createCustomToken(user.id));
  return app;
}

async function waitForFirstEvent(subscribe) {
  let unsubscribe;
  await new Promise((resolve, reject) => (unsubscribe = subscribe(resolve, reject)));
  unsubscribe();
}

function runLiveQuery(liveQuery, cachedData = undefined) {
  return waitForFirstEvent((onData, onError) =>
    liveQuery.subscribe({ onData, onError, onDisconnect() {} }, cachedData),
  );
}

async function runAppQueries(backend, user, store) {
  const app = await connectClient(backend, user);
  const order = await backend.createOrder(user, store);
  const liveQueries = [
    createUserQuery(user.id),
    createStoreQuery(store.id),
    createOrderQuery(order.id),
    createAddressesQuery(user.id),
    createBlockedCustomersQuery(store.id),
    createNearbyStoresQuery(store, 1),
    createNearbyStoresQuery(store, Infinity),
    createOrderHistoryQuery(user.id),
    createOpenOrdersQuery(user.id),
    createFailedDeliveriesQuery(user.id),
    createCompletedOrdersQuery(user.id),
    createOrderTotalsQuery(user.id, Date.now()),
    createReviewsQuery(store.id),
    createStoreBySlugQuery(store.shareSlug),
  ];
  for (const liveQuery of liveQueries) await runLiveQuery(liveQuery);
  await runLiveQuery(createCatalogueQuery(store.id), EMPTY_CATALOGUE);
  await Promise.all([
    waitForFirstEvent(firestorePushGateway.onMessage),
    backend.createOrder(user, store),
  ]);
  await deleteApp(app);
}

async function runServerQueries(backend, user, store) {
  await backend.callFunction(user, 'getCatalogue', { storeId: store.id });
  await backend.callFunction(user, 'searchItems', {
    storeIds: [store.id, 'otherStore'],
    query: 'potato',
  });
  await handleWebRequest(backend.db, `/s/${store.shareSlug}`);
  await backend.callFunction(user, 'deleteAccount', {});
  await purgeAccountData(backend.context, user.id);
}

/** Runs the queries of services/, the dev push gateway and functions/, once each. */
export async function runQueries(backend) {
  const user = await backend.createCustomer();
  const store = await backend.createStore({ owner: user });
  await runAppQueries(backend, user, store);
  await runServerQueries(backend, user, store);
}
