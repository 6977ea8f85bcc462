import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { User } from '@/domain/account/user';
import { AppError } from '@/domain/api/errors';

import { getDataWithId, getDocumentRef } from '../database';

/**
 * Reads the user, because an ID token outlives a deleted account. A handler that stores personal
 * data passes its `transaction`, so that it cannot commit after the account's deletion has begun.
 */
export async function requireUser(
  db: Firestore,
  userId: string | undefined,
  transaction?: Transaction,
): Promise<User> {
  if (!userId) throw new AppError({ code: 'account_required' });
  const userRef = getDocumentRef(db, 'users', userId);
  const user = getDataWithId(await (transaction ? transaction.get(userRef) : userRef.get()));
  if (!user) throw new AppError({ code: 'account_required' });
  return user;
}
