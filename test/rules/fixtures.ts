import { serverTimestamp } from 'firebase/firestore';

import {
  buildAddressDocument,
  buildItemDocument,
  buildStoreDocument,
  buildUserDocument,
} from '../data/documents';

const phone = '9876543210';

/** An actor's name is its uid. `deletedUser` has a valid token and no user document. */
export const ACCOUNT_HOLDERS = ['stranger', 'customer', 'owner', 'otherOwner'];
export const ACTORS = ['signedOut', 'deletedUser', ...ACCOUNT_HOLDERS];

export const SERVER_ONLY_COLLECTIONS = [
  'photos',
  'catalogueChunks',
  'customerActivity',
  'voidedOrderRequests',
  'phoneNumbers',
  'signInCodes',
  'sendLimits',
  'accountDeletions',
  'unknownCollection',
];

function buildStoredItem(storeId) {
  return { ...buildItemDocument({ storeId, name: 'Potato', price: 4000 }), updatedAt: new Date(0) };
}

export function buildNewItem(storeId) {
  return { ...buildStoredItem(storeId), updatedAt: serverTimestamp() };
}

/** The contents of the database before each case, by document path. */
export const DOCUMENTS = {
  'users/stranger': buildUserDocument({ phone, name: 'Ravi', roles: ['customer'] }),
  'users/customer': buildUserDocument({ phone, name: 'Kamla Devi', roles: ['customer'] }),
  'users/owner': buildUserDocument({ phone, roles: ['owner'], storeId: 'store' }),
  'users/otherOwner': buildUserDocument({ phone, roles: ['owner'], storeId: 'otherStore' }),
  'addresses/address': buildAddressDocument({ userId: 'customer' }),
  'deviceTokens/token': { userId: 'customer', token: 'token', platform: 'android' },
  'stores/store': buildStoreDocument({ ownerId: 'owner', phone }),
  'stores/otherStore': buildStoreDocument({ ownerId: 'otherOwner', phone }),
  'items/item': buildStoredItem('store'),
  'items/itemWithPhoto': { ...buildStoredItem('store'), photoId: 'photo' },
  'blockedCustomers/store_customer': {
    storeId: 'store',
    customerId: 'customer',
    customerName: 'Kamla Devi',
  },
  'orders/order': {
    customerId: 'customer',
    ownerId: 'owner',
    storeId: 'store',
    status: 'received',
  },
  'reviews/review': { customerId: 'customer', storeId: 'store', stars: 2 },
  'notificationRequests/request': { recipientId: 'customer', title: 'Order 1234 accepted' },
  ...Object.fromEntries(
    SERVER_ONLY_COLLECTIONS.map((name) => [
      `${name}/customer`,
      { userId: 'customer', storeId: 'store' },
    ]),
  ),

  // These remain between an account's deletion and the end of its purge.
  'addresses/unpurged': buildAddressDocument({ userId: 'deletedUser' }),
  'deviceTokens/unpurged': { userId: 'deletedUser', token: 'token', platform: 'ios' },
  'items/unpurged': buildStoredItem('deletedStore'),
  'orders/unpurged': { customerId: 'deletedUser', ownerId: 'deletedUser' },
  'notificationRequests/unpurged': { recipientId: 'deletedUser' },
};
