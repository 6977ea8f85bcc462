import { serverTimestamp } from 'firebase/firestore';

import {
  ACCOUNT_HOLDERS,
  ACTORS,
  buildNewItem,
  DOCUMENTS,
  SERVER_ONLY_COLLECTIONS,
} from './fixtures';

const CUSTOMER = ['customer'];
const OWNER = ['owner'];

/** `allowed` lists the actors who may perform each operation. Every other combination is denied. */
const ACCESS_TABLE = [
  {
    path: 'users/customer',
    filter: { phone: DOCUMENTS['users/customer'].phone },
    changes: { largeText: true },
    allowed: { get: CUSTOMER, update: CUSTOMER },
  },
  {
    path: 'addresses/address',
    filter: { userId: 'customer' },
    changes: { label: 'Office' },
    allowed: {
      get: CUSTOMER,
      list: CUSTOMER,
      create: CUSTOMER,
      update: CUSTOMER,
      delete: CUSTOMER,
    },
  },
  {
    path: 'deviceTokens/token',
    filter: { userId: 'customer' },
    changes: { token: 'otherToken' },
    allowed: { get: CUSTOMER, list: CUSTOMER, delete: CUSTOMER },
  },
  {
    path: 'stores/store',
    changes: { isOnline: false },
    allowed: { get: ACCOUNT_HOLDERS, list: ACCOUNT_HOLDERS, update: OWNER },
  },
  {
    path: 'items/item',
    filter: { storeId: 'store' },
    newData: buildNewItem('store'),
    changes: { price: 6000, updatedAt: serverTimestamp() },
    allowed: { get: ACCOUNT_HOLDERS, list: ACCOUNT_HOLDERS, create: OWNER, update: OWNER },
  },
  {
    path: 'blockedCustomers/store_customer',
    filter: { storeId: 'store' },
    newId: 'store_stranger',
    newData: { storeId: 'store', customerId: 'stranger', customerName: 'Ravi' },
    changes: { customerName: 'Kamla' },
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  },
  {
    path: 'orders/order',
    filter: { customerId: 'customer' },
    changes: { status: 'delivered' },
    allowed: { get: [...CUSTOMER, ...OWNER], list: CUSTOMER },
  },
  {
    path: 'reviews/review',
    filter: { storeId: 'store' },
    changes: { stars: 5 },
    allowed: { get: ACCOUNT_HOLDERS, list: ACCOUNT_HOLDERS },
  },
  {
    path: 'notificationRequests/request',
    filter: { recipientId: 'customer' },
    changes: { title: 'Changed' },
    allowed: { get: CUSTOMER, list: CUSTOMER },
  },
  ...SERVER_ONLY_COLLECTIONS.map((name) => ({
    path: `${name}/customer`,
    filter: { userId: 'customer', storeId: 'store' },
    changes: { count: 0 },
    allowed: {},
  })),
];

function expandRow({ path, filter, newId = 'new', newData = DOCUMENTS[path], changes, allowed }) {
  const [collectionName] = path.split('/');
  const requests = [
    { operation: 'get', path },
    { operation: 'list', path: collectionName, filter },
    { operation: 'create', path: `${collectionName}/${newId}`, data: newData },
    { operation: 'update', path, data: changes },
    { operation: 'delete', path },
  ];
  return requests.flatMap((request) =>
    ACTORS.map((actor) => ({
      ...request,
      actor,
      name: `${request.operation} ${collectionName} as ${actor}`,
      isAllowed: allowed[request.operation]?.includes(actor) ?? false,
    })),
  );
}

export const ACCESS_CASES = ACCESS_TABLE.flatMap(expandRow);
