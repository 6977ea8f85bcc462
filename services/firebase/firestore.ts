import {
  collection,
  doc,
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  onSnapshot,
  type Query,
  query,
  type QueryConstraint,
  type QuerySnapshot,
  runTransaction,
  type Transaction,
} from 'firebase/firestore';
import type * as z from 'zod/mini';

import type { QueryObserver } from '../liveQuery/types';
import { sendRequest } from './sendRequest';

type CollectionName =
  | 'users'
  | 'addresses'
  | 'deviceTokens'
  | 'stores'
  | 'items'
  | 'blockedCustomers'
  | 'orders'
  | 'reviews';

export function getDocumentRef(collectionName: CollectionName, id: string): DocumentReference {
  return doc(getFirestore(), collectionName, id);
}

export function createDocumentId(collectionName: CollectionName): string {
  return doc(collection(getFirestore(), collectionName)).id;
}

export function buildQuery(
  collectionName: CollectionName,
  ...constraints: QueryConstraint[]
): Query {
  return query(collection(getFirestore(), collectionName), ...constraints);
}

export function parseDocument<Data>(schema: z.ZodMiniType<Data>, snapshot: DocumentSnapshot): Data {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/**
 * Commits writes atomically. Unlike `setDoc`, a transaction is neither queued while offline nor
 * shown to listeners before the server accepts it, so an unsaved edit never looks saved.
 */
export function commitWrites(addWrites: (transaction: Transaction) => unknown): Promise<void> {
  return sendRequest(() =>
    runTransaction(getFirestore(), async (transaction) => void addWrites(transaction), {
      maxAttempts: 1,
    }),
  );
}

// The SDK's own cache starts empty at launch, so a snapshot from it must not replace stored data.
function createSnapshotObserver<Snapshot extends DocumentSnapshot | QuerySnapshot, Data>(
  observer: QueryObserver<Data>,
  parseSnapshot: (snapshot: Snapshot) => Data,
) {
  let hasSynced = false;
  return {
    error: observer.onError,
    next(snapshot: Snapshot) {
      if (snapshot.metadata.fromCache) {
        // While online, a listener may also start with documents that another listener has cached.
        const isEmpty = 'empty' in snapshot ? snapshot.empty : !snapshot.exists();
        if (hasSynced || isEmpty) observer.onDisconnect();
        return;
      }
      hasSynced = true;
      try {
        observer.onData(parseSnapshot(snapshot));
      } catch (error) {
        observer.onError(error);
      }
    },
  };
}

export function watchQuery<Data>(
  source: Query,
  schema: z.ZodMiniType<Data>,
  observer: QueryObserver<Data[]>,
) {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    createSnapshotObserver(observer, (snapshot: QuerySnapshot) =>
      snapshot.docs.map((document) => parseDocument(schema, document)),
    ),
  );
}

export function watchDocument<Data>(
  ref: DocumentReference,
  schema: z.ZodMiniType<Data>,
  observer: QueryObserver<Data | null>,
) {
  return onSnapshot(
    ref,
    { includeMetadataChanges: true },
    createSnapshotObserver(observer, (snapshot) =>
      snapshot.exists() ? parseDocument(schema, snapshot) : null,
    ),
  );
}
