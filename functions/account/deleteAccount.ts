import type { Handler } from '../context';
import { getDocumentRef } from '../database';
import { requireUser } from './requireUser';

/** Revokes all access atomically. The `accountDeletions` document triggers `purgeAccountData`. */
export const deleteAccount: Handler<'deleteAccount'> = async ({ db }, _input, { id: userId }) => {
  await db.runTransaction(async (transaction) => {
    const { phone, storeId } = await requireUser(db, userId, transaction);
    transaction.delete(getDocumentRef(db, 'users', userId));
    transaction.delete(getDocumentRef(db, 'phoneNumbers', phone));
    if (storeId) transaction.delete(getDocumentRef(db, 'stores', storeId));
    transaction.create(getDocumentRef(db, 'accountDeletions', userId), { storeId });
  });
  return null;
};
