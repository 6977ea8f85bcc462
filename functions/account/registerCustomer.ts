import { FieldValue } from 'firebase-admin/firestore';

import type { Handler } from '../context';
import { getDocumentRef } from '../database';
import { requireUser } from './requireUser';

export const registerCustomer: Handler<'registerCustomer'> = async ({ db }, { name }, user) => {
  await db.runTransaction(async (transaction) => {
    await requireUser(db, user.id, transaction);
    transaction.update(getDocumentRef(db, 'users', user.id), {
      name,
      roles: FieldValue.arrayUnion('customer'),
    });
  });
  return null;
};
