import { hash } from 'node:crypto';

import type { Handler } from '../context';
import { getDocumentRef } from '../database';
import { requireUser } from './requireUser';

export const registerDeviceToken: Handler<'registerDeviceToken'> = async ({ db }, input, user) => {
  // One document per token: registering it again moves it from the device's previous user.
  const tokenId = hash('sha256', input.token);
  await db.runTransaction(async (transaction) => {
    await requireUser(db, user.id, transaction);
    transaction.set(getDocumentRef(db, 'deviceTokens', tokenId), { ...input, userId: user.id });
  });
  return { tokenId };
};
