import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';

import type { Address } from '@/domain/account/address';
import type { User } from '@/domain/account/user';
import type { Item } from '@/domain/catalogue/item';
import type { OrderEvent, PushMessage } from '@/domain/orders/notification';
import type { Order } from '@/domain/orders/order';
import type { BlockedCustomer } from '@/domain/stores/blockedCustomer';
import type { Review } from '@/domain/stores/review';
import type { Store } from '@/domain/stores/store';

/** Firestore's TTL policy deletes the document some time after `expiresAt`. */
interface Expiring {
  expiresAt: Timestamp;
}

export interface SignInCode extends Expiring {
  codeHash: string | null;
  sentAt: number;
  failureCount: number;
  lockedUntil: number;
}

export interface Documents {
  users: Omit<User, 'id'>;
  addresses: Omit<Address, 'id'> & { userId: string };
  deviceTokens: { userId: string; token: string; platform: string };
  stores: Omit<Store, 'id'> & { ratingSum: number };
  items: Omit<Item, 'id'> & { storeId: string; isDeleted: boolean; updatedAt: Timestamp };
  blockedCustomers: BlockedCustomer;
  orders: Omit<Order, 'id'>;
  reviews: Omit<Review, 'id'>;
  notificationRequests: PushMessage & Expiring & { event: OrderEvent; createdAt: number };
  photos: { storeId: string; bytes: Buffer };
  catalogueChunks: { storeId: string; cursor: number; chunkCount: number; rowsJson: string };
  customerActivity: { waitingOrderIds?: string[]; orderedStoreIds?: string[] };
  voidedOrderRequests: Expiring;
  phoneNumbers: { userId: string };
  signInCodes: SignInCode;
  sendLimits: Expiring & { sendCount: number };
  accountDeletions: { storeId: string | null };
}

export function getCollection<Name extends keyof Documents>(db: Firestore, name: Name) {
  return db.collection(name) as CollectionReference<Documents[Name], Documents[Name]>;
}

export function getDocumentRef<Name extends keyof Documents>(
  db: Firestore,
  name: Name,
  id: string,
) {
  return getCollection(db, name).doc(id);
}

export function getDataWithId<Data extends object>(snapshot: DocumentSnapshot<Data>) {
  const data = snapshot.data();
  return data && { ...data, id: snapshot.id };
}

type DataOfRefs<Refs> = {
  [Index in keyof Refs]: Refs[Index] extends DocumentReference<infer Data>
    ? Data | undefined
    : never;
};

/** Reads the data of `refs`, which may be in different collections, in one request. */
export async function readDocuments<Refs extends DocumentReference[]>(
  transaction: Transaction,
  ...refs: Refs
): Promise<DataOfRefs<Refs>> {
  const snapshots = await transaction.getAll(...refs);
  return snapshots.map((snapshot) => snapshot.data()) as DataOfRefs<Refs>;
}
