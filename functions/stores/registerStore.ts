import { randomBytes } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { requireUser } from '../account/requireUser';
import type { Handler } from '../context';
import { getCollection, getDocumentRef } from '../database';

const SLUG_BYTES = 8;

/** Creates the caller's store and grants the owner role. A repeated call returns the existing store. */
export const registerStore: Handler<'registerStore'> = (
  { db, getTime },
  details,
  { id: ownerId },
) =>
  db.runTransaction(async (transaction) => {
    const { storeId } = await requireUser(db, ownerId, transaction);
    if (storeId) return { storeId };

    const storeRef = getCollection(db, 'stores').doc();
    transaction.create(storeRef, {
      ...details,
      ownerId,
      isOnline: true,
      offlineUntil: null,
      hours: '',
      openingTimes: null,
      weeklyDayOff: null,
      ratingAvg: 0,
      ratingCount: 0,
      ratingSum: 0,
      shareSlug: randomBytes(SLUG_BYTES).toString('hex'),
      createdAt: getTime(),
    });
    transaction.update(getDocumentRef(db, 'users', ownerId), {
      storeId: storeRef.id,
      roles: FieldValue.arrayUnion('owner'),
    });
    return { storeId: storeRef.id };
  });
