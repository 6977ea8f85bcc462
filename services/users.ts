import * as z from 'zod/mini';

import { type User, userSchema } from '@/domain/account/user';

import { commitWrites, getDocumentRef, watchDocument } from './firebase/firestore';
import type { LiveQuery } from './liveQuery/types';

/** The data is null once the account is deleted. */
export function createUserQuery(userId: string): LiveQuery<User | null> {
  return {
    key: `user/${userId}`,
    isPinned: true,
    schema: z.nullable(userSchema),
    subscribe: (observer) => watchDocument(getDocumentRef('users', userId), userSchema, observer),
  };
}

export function updateUser(
  userId: string,
  fields: Partial<Pick<User, 'name' | 'language' | 'largeText'>>,
) {
  return commitWrites((transaction) => transaction.update(getDocumentRef('users', userId), fields));
}
