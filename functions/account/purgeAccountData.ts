import type { DocumentData, DocumentReference, Query } from 'firebase-admin/firestore';

import { DELETED_USER_ID, DELETED_USER_NAME } from '@/domain/account/user';

import type { ServerContext } from '../context';
import { type Documents, getDocumentRef } from '../database';
import { anonymizeOrder } from './anonymizeOrder';

const PAGE_SIZE = 100;

/** Runs `process` on every match of `query`. `process` must make its document stop matching. */
async function drainQuery(
  query: Query,
  process: (ref: DocumentReference<DocumentData>) => Promise<unknown>,
) {
  for (;;) {
    const page = await query.select().limit(PAGE_SIZE).get();
    if (page.empty) return;
    await Promise.all(page.docs.map((snapshot) => process(snapshot.ref)));
  }
}

/** Removes a deleted account's data. Every step is idempotent, so a retry completes an interrupted run. */
export async function purgeAccountData(context: ServerContext, userId: string): Promise<void> {
  const { db } = context;
  const deletionRef = getDocumentRef(db, 'accountDeletions', userId);
  const deletion = (await deletionRef.get()).data();
  if (!deletion) return;

  const queryByField = (collection: keyof Documents, field: string, value: string) =>
    db.collection(collection).where(field, '==', value);
  const deleteByField = (collection: keyof Documents, field: string, value: string) =>
    drainQuery(queryByField(collection, field, value), (ref) => ref.delete());

  await drainQuery(queryByField('orders', 'customerId', userId), (ref) =>
    anonymizeOrder(context, ref.id, 'customer'),
  );
  await drainQuery(queryByField('orders', 'ownerId', userId), (ref) =>
    anonymizeOrder(context, ref.id, 'owner'),
  );
  await drainQuery(queryByField('reviews', 'customerId', userId), (ref) =>
    ref.update({ customerId: DELETED_USER_ID, customerName: DELETED_USER_NAME, text: '' }),
  );
  await deleteByField('addresses', 'userId', userId);
  await deleteByField('deviceTokens', 'userId', userId);
  await deleteByField('blockedCustomers', 'customerId', userId);
  await deleteByField('notificationRequests', 'recipientId', userId);
  await getDocumentRef(db, 'customerActivity', userId).delete();

  if (deletion.storeId) {
    for (const collection of [
      'photos',
      'items',
      'catalogueChunks',
      'reviews',
      'blockedCustomers',
    ] as const) {
      await deleteByField(collection, 'storeId', deletion.storeId);
    }
  }

  // Unlike deleteUser, deleteUsers succeeds for a user who is already deleted.
  const { errors } = await context.auth.deleteUsers([userId]);
  if (errors[0]) throw new Error(`auth.deleteUsers failed with ${errors[0].error.code}.`);
  await deletionRef.delete();
}
