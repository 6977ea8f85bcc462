import { EMPTY_CART } from '@/domain/cart/cart';
import { DELIVERY_RADIUS_KM } from '@/domain/limits';
import { FIRST_PAGE_STORE_COUNT } from '@/domain/stores/nearby';
import { HOUR_MS } from '@/domain/time';
import { createAddressesQuery } from '@/services/addresses';
import { createBlockedCustomersQuery } from '@/services/blockedCustomers';
import { createCatalogueQuery } from '@/services/catalogue';
import { secureTokenStorage } from '@/services/native/secureTokenStorage';
import { createNearbyStoresQuery } from '@/services/nearbyStores';
import { createOrderQuery } from '@/services/orders';
import { createOpenOrdersQuery } from '@/services/ownerOrders';
import { userStorage } from '@/services/storage/deviceStorage';
import { writeCacheEntry } from '@/services/storage/queryCache';
import { createStoreBySlugQuery, createStoreQuery } from '@/services/stores';
import { createUserQuery } from '@/services/users';
import { PLACEHOLDER_SETTINGS } from '@/test/nativeCheck/placeholderSettings';

import { ADDRESS, BLOCKED_CUSTOMER, ITEM, ORDERS, REVIEW, STORE, USER } from './documents';

function cacheQueryData(query, data) {
  const storedData = query.serialize?.(data) ?? data;
  // The app ignores an entry that fails its schema, so an outdated fixture must fail here.
  query.schema.parse(storedData);
  return writeCacheEntry(query.key, storedData);
}

export function cacheUser(user) {
  return cacheQueryData(createUserQuery(user.id), user);
}

async function storeCredentials() {
  const firebaseUser = {
    uid: USER.id,
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: {
      refreshToken: 'refresh',
      accessToken: 'access',
      expirationTime: Date.now() + HOUR_MS,
    },
  };
  await secureTokenStorage.setItem(
    `firebase:authUser:${PLACEHOLDER_SETTINGS.FIREBASE_API_KEY}:[DEFAULT]`,
    JSON.stringify(firebaseUser),
  );
  await secureTokenStorage.setItem(
    'thaila.v1.session',
    JSON.stringify({ userId: USER.id, activeRole: 'customer' }),
  );
}

async function storeQueryCache() {
  const orders = Object.values(ORDERS);
  await cacheUser(USER);
  await cacheQueryData(createAddressesQuery(USER.id), [ADDRESS]);
  await cacheQueryData(createStoreQuery(STORE.id), STORE);
  await cacheQueryData(createStoreBySlugQuery(STORE.shareSlug), STORE);
  await cacheQueryData(createBlockedCustomersQuery(STORE.id), [BLOCKED_CUSTOMER]);
  await cacheQueryData(createNearbyStoresQuery(ADDRESS, FIRST_PAGE_STORE_COUNT), {
    stores: [{ ...STORE, distanceKm: 0.4 }],
    radiusKm: DELIVERY_RADIUS_KM,
  });
  await cacheQueryData(createCatalogueQuery(STORE.id), {
    items: [ITEM],
    cursor: 0,
    newestChange: { updatedAt: 0, receivedAt: 0 },
  });
  await cacheQueryData(createOpenOrdersQuery(USER.id), [ORDERS.received, ORDERS.accepted]);
  for (const order of orders) await cacheQueryData(createOrderQuery(order.id), order);
  // Paged queries cannot be created before Firebase is initialized.
  await writeCacheEntry(`orderHistory/${USER.id}`, orders);
  await writeCacheEntry(`reviews/${STORE.id}`, [REVIEW]);
}

/** Fills device storage as an earlier online session of a user with both roles would have. */
export async function storeCachedSession() {
  const line = {
    itemId: ITEM.id,
    name: ITEM.name,
    unit: ITEM.unit,
    price: ITEM.price,
    quantity: 2,
  };
  userStorage.setUserId(USER.id);
  await storeCredentials();
  await storeQueryCache();
  await userStorage.write('cart', JSON.stringify({ ...EMPTY_CART, store: STORE, lines: [line] }));
  await userStorage.write('shoppingList', JSON.stringify({ text: '2 kg tomato' }));
  await userStorage.write(
    'deviceToken',
    JSON.stringify({ token: 'device-token', tokenId: 'token1' }),
  );
  userStorage.setUserId(null);
}
