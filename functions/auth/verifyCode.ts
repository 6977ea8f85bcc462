import { timingSafeEqual } from 'node:crypto';

import { AppError, type ErrorDetails } from '@/domain/api/errors';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { PublicHandler, ServerContext } from '../context';
import { getCollection, getDataWithId, getDocumentRef } from '../database';
import { assertNotLocked, CODE_LIFETIME_MS, getSignInCodeRef, hashSignInCode } from './signInCodes';

const MAX_FAILED_ATTEMPTS = 5;
const LOCK_DURATION_MS = 15 * MINUTE_MS;

/** Returns a wrong code's error instead of throwing it, so that the failure count is committed. */
function consumeCode(
  context: ServerContext,
  phone: string,
  code: string,
): Promise<ErrorDetails | null> {
  const now = context.getTime();
  const codeRef = getSignInCodeRef(context, phone);
  const submittedHash = Buffer.from(hashSignInCode(context, phone, code));

  return context.db.runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(codeRef)).data();
    assertNotLocked(storedCode, now);
    if (!storedCode?.codeHash || now >= storedCode.sentAt + CODE_LIFETIME_MS) {
      throw new AppError({ code: 'code_expired' });
    }
    if (timingSafeEqual(Buffer.from(storedCode.codeHash), submittedHash)) {
      transaction.update(codeRef, { codeHash: null, failureCount: 0 });
      return null;
    }

    const failureCount = storedCode.failureCount + 1;
    if (failureCount < MAX_FAILED_ATTEMPTS) {
      transaction.update(codeRef, { failureCount });
      return { code: 'wrong_code', remainingAttempts: MAX_FAILED_ATTEMPTS - failureCount };
    }
    transaction.update(codeRef, {
      codeHash: null,
      failureCount: 0,
      lockedUntil: now + LOCK_DURATION_MS,
    });
    return { code: 'number_locked', retryAfterSeconds: LOCK_DURATION_MS / SECOND_MS };
  });
}

function findOrCreateUser({ db, getTime }: ServerContext, phone: string) {
  const phoneRef = getDocumentRef(db, 'phoneNumbers', phone);
  return db.runTransaction(async (transaction) => {
    const userId = (await transaction.get(phoneRef)).data()?.userId;
    const user =
      userId && getDataWithId(await transaction.get(getDocumentRef(db, 'users', userId)));
    if (user) return user;

    const userRef = getCollection(db, 'users').doc();
    transaction.set(phoneRef, { userId: userRef.id });
    transaction.create(userRef, {
      phone,
      name: '',
      roles: [],
      storeId: null,
      language: 'en',
      largeText: false,
      createdAt: getTime(),
    });
    return { id: userRef.id, largeText: false };
  });
}

export const verifyCode: PublicHandler<'verifyCode'> = async (context, { phone, code }) => {
  const failure = await consumeCode(context, phone, code);
  if (failure) throw new AppError(failure);
  const user = await findOrCreateUser(context, phone);
  return { token: await context.auth.createCustomToken(user.id), largeText: user.largeText };
};
