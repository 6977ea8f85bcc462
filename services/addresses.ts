import { where } from 'firebase/firestore';
import * as z from 'zod/mini';

import { type Address, addressSchema } from '@/domain/account/address';

import { buildQuery, commitWrites, getDocumentRef, watchQuery } from './firebase/firestore';
import type { LiveQuery } from './liveQuery/types';

export function createAddressesQuery(userId: string): LiveQuery<Address[]> {
  return {
    key: `addresses/${userId}`,
    isPinned: true,
    schema: z.array(addressSchema),
    subscribe: (observer) =>
      watchQuery(buildQuery('addresses', where('userId', '==', userId)), addressSchema, observer),
  };
}

/** Saves `address`. If it is the default, the other `savedAddresses` stop being so. */
export function saveAddress(
  userId: string,
  { id, ...fields }: Address,
  savedAddresses: Address[],
): Promise<void> {
  const previousDefaults = savedAddresses.filter(
    (other) => fields.isDefault && other.isDefault && other.id !== id,
  );
  return commitWrites((transaction) => {
    transaction.set(getDocumentRef('addresses', id), { ...fields, userId });
    for (const other of previousDefaults) {
      transaction.update(getDocumentRef('addresses', other.id), { isDefault: false });
    }
  });
}

export function deleteAddress(addressId: string): Promise<void> {
  return commitWrites((transaction) => transaction.delete(getDocumentRef('addresses', addressId)));
}
