import { where } from 'firebase/firestore';
import * as z from 'zod/mini';

import {
  type BlockedCustomer,
  blockedCustomerSchema,
  getBlockedCustomerId,
} from '@/domain/stores/blockedCustomer';

import { buildQuery, commitWrites, getDocumentRef, watchQuery } from './firebase/firestore';
import type { LiveQuery } from './liveQuery/types';

function getBlockRef({ storeId, customerId }: BlockedCustomer) {
  return getDocumentRef('blockedCustomers', getBlockedCustomerId(storeId, customerId));
}

export function createBlockedCustomersQuery(storeId: string): LiveQuery<BlockedCustomer[]> {
  return {
    key: `blockedCustomers/${storeId}`,
    schema: z.array(blockedCustomerSchema),
    subscribe: (observer) =>
      watchQuery(
        buildQuery('blockedCustomers', where('storeId', '==', storeId)),
        blockedCustomerSchema,
        observer,
      ),
  };
}

export function blockCustomer(block: BlockedCustomer): Promise<void> {
  return commitWrites((transaction) => transaction.set(getBlockRef(block), block));
}

export function unblockCustomer(block: BlockedCustomer): Promise<void> {
  return commitWrites((transaction) => transaction.delete(getBlockRef(block)));
}
