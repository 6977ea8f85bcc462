import { FieldValue } from 'firebase-admin/firestore';

import type { Handler } from '../context';
import { getDocumentRef } from '../database';

export const registerCustomer: Handler<'registerCustomer'> = async ({ db }, { name }, user) => {
  await getDocumentRef(db, 'users', user.id).update({
    name,
    roles: FieldValue.arrayUnion('customer'),
  });
  return null;
};
