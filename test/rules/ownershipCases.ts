import { serverTimestamp } from 'firebase/firestore';

import { buildNewItem, DOCUMENTS } from './fixtures';

const priceChange = { price: 6000, updatedAt: serverTimestamp() };

const ALLOWED_CASES = [
  {
    name: 'an owner lists the orders of their store',
    actor: 'owner',
    operation: 'list',
    path: 'orders',
    filter: { ownerId: 'owner' },
  },
  {
    name: 'an owner without a name changes language',
    actor: 'owner',
    operation: 'update',
    path: 'users/owner',
    data: { language: 'hi' },
  },
  {
    name: 'an owner edits an item that has a photo',
    actor: 'owner',
    operation: 'update',
    path: 'items/itemWithPhoto',
    data: priceChange,
  },
  {
    name: 'an owner repeats the creation of an item',
    actor: 'owner',
    operation: 'create',
    path: 'items/item',
    data: buildNewItem('store'),
  },
  {
    name: 'a deleted user sees that their user document is gone',
    actor: 'deletedUser',
    operation: 'get',
    path: 'users/deletedUser',
  },
];

const DENIED_CASES = [
  {
    name: 'an owner lists the orders of another owner',
    actor: 'otherOwner',
    operation: 'list',
    path: 'orders',
    filter: { ownerId: 'owner' },
  },
  {
    name: 'a customer lists all orders of a store',
    actor: 'customer',
    operation: 'list',
    path: 'orders',
    filter: { storeId: 'store' },
  },
  {
    name: 'a stranger takes over an address',
    actor: 'stranger',
    operation: 'update',
    path: 'addresses/address',
    data: { userId: 'stranger' },
  },
  {
    name: 'an owner moves an item of another store to their own',
    actor: 'otherOwner',
    operation: 'update',
    path: 'items/item',
    data: { ...priceChange, storeId: 'otherStore' },
  },
  {
    name: 'an owner edits an item without changing updatedAt',
    actor: 'owner',
    operation: 'update',
    path: 'items/item',
    data: { price: 6000 },
  },
  {
    name: 'an owner clears photoId',
    actor: 'owner',
    operation: 'update',
    path: 'items/itemWithPhoto',
    data: { ...priceChange, photoId: null },
  },
  {
    name: 'a user without a store creates an item with a null storeId',
    actor: 'customer',
    operation: 'create',
    path: 'items/new',
    data: buildNewItem(null),
  },
  {
    name: 'an owner blocks a customer under the id of another store',
    actor: 'otherOwner',
    operation: 'create',
    path: 'blockedCustomers/store_stranger',
    data: { storeId: 'otherStore', customerId: 'stranger', customerName: 'Ravi' },
  },
  {
    name: 'an owner stores the name of a deleted user in a block',
    actor: 'owner',
    operation: 'create',
    path: 'blockedCustomers/store_deletedUser',
    data: { storeId: 'store', customerId: 'deletedUser', customerName: 'Ravi' },
  },
  {
    name: 'an owner writes a subcollection of their store',
    actor: 'owner',
    operation: 'create',
    path: 'stores/store/items/new',
    data: buildNewItem('store'),
  },
  ...['has space', '_leading', 'a'.repeat(65)].map((itemId) => ({
    name: `an owner creates an item with the id "${itemId}", which callables refuse`,
    actor: 'owner',
    operation: 'create',
    path: `items/${itemId}`,
    data: buildNewItem('store'),
  })),
  ...[
    'users',
    'addresses',
    'deviceTokens',
    'blockedCustomers',
    'orders',
    'notificationRequests',
  ].map((path) => ({
    name: `an owner lists ${path} without a filter`,
    actor: 'owner',
    operation: 'list',
    path,
  })),
];

const DELETED_USER_CASES = [
  { operation: 'create', path: 'users/deletedUser', data: DOCUMENTS['users/customer'] },
  { operation: 'create', path: 'addresses/new', data: DOCUMENTS['addresses/unpurged'] },
  { operation: 'create', path: 'items/new', data: buildNewItem('deletedStore') },
  { operation: 'update', path: 'addresses/unpurged', data: { label: 'Office' } },
  { operation: 'update', path: 'items/unpurged', data: priceChange },
  { operation: 'delete', path: 'deviceTokens/unpurged' },
  { operation: 'get', path: 'addresses/unpurged' },
  { operation: 'get', path: 'orders/unpurged' },
  { operation: 'get', path: 'notificationRequests/unpurged' },
].map((request) => ({
  ...request,
  actor: 'deletedUser',
  name: `${request.operation} of their own ${request.path} by a deleted user`,
}));

export const OWNERSHIP_CASES = [
  ...ALLOWED_CASES.map((request) => ({ ...request, isAllowed: true })),
  ...[...DENIED_CASES, ...DELETED_USER_CASES].map((request) => ({ ...request, isAllowed: false })),
];
