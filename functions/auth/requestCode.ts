import { randomInt } from 'node:crypto';

import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { AppError } from '@/domain/api/errors';
import { CODE_RESEND_INTERVAL_SECONDS, SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import { COUNTRY_CODE } from '@/domain/phone';
import { DAY_MS, getIndiaDayStart, getSecondsUntil, MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { PublicHandler, ServerContext } from '../context';
import { getDocumentRef } from '../database';
import { logError } from '../logging';
import { getTranslator } from '../translator';
import { getNetworkKey } from './ipAddress';
import {
  assertNotLocked,
  CODE_LIFETIME_MS,
  computeKeyedHash,
  getSignInCodeRef,
  hashSignInCode,
} from './signInCodes';

export const MAX_DAILY_SENDS_PER_PHONE = 10;
// Mobile carriers put many subscribers behind one IPv4 address.
export const MAX_DAILY_SENDS_PER_NETWORK = 200;

async function storeCodeHash(
  context: ServerContext,
  phone: string,
  code: string,
  ipAddress: string,
) {
  const now = context.getTime();
  const expiresAt = Timestamp.fromMillis(now + 2 * DAY_MS);
  const codeRef = getSignInCodeRef(context, phone);
  const getLimitRef = (key: string) =>
    getDocumentRef(
      context.db,
      'sendLimits',
      computeKeyedHash(context, 'limit', key, getIndiaDayStart(now)),
    );
  const limits = [
    { ref: getLimitRef(phone), maxSends: MAX_DAILY_SENDS_PER_PHONE },
    { ref: getLimitRef(getNetworkKey(ipAddress)), maxSends: MAX_DAILY_SENDS_PER_NETWORK },
  ];

  await context.db.runTransaction(async (transaction) => {
    const previousCode = (await transaction.get(codeRef)).data();
    assertNotLocked(previousCode, now);
    const resendTime = (previousCode?.sentAt ?? 0) + CODE_RESEND_INTERVAL_SECONDS * SECOND_MS;
    if (resendTime > now) {
      throw new AppError({
        code: 'resend_too_soon',
        retryAfterSeconds: getSecondsUntil(resendTime, now),
      });
    }
    for (const { ref, maxSends } of limits) {
      const sendCount = (await transaction.get(ref)).data()?.sendCount ?? 0;
      if (sendCount >= maxSends) throw new AppError({ code: 'send_limit' });
    }

    for (const { ref } of limits) {
      transaction.set(ref, { sendCount: FieldValue.increment(1), expiresAt }, { merge: true });
    }
    transaction.set(codeRef, {
      codeHash: hashSignInCode(context, phone, code),
      sentAt: now,
      failureCount: previousCode?.failureCount ?? 0,
      lockedUntil: 0,
      expiresAt,
    });
  });
}

/** Clears the resend interval too, because the app takes `resend_too_soon` to mean that a code was sent. */
function discardUnsentCode(context: ServerContext, phone: string, code: string): Promise<void> {
  const codeRef = getSignInCodeRef(context, phone);
  return context.db.runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(codeRef)).data();
    if (storedCode?.codeHash !== hashSignInCode(context, phone, code)) return;
    transaction.update(codeRef, { codeHash: null, sentAt: 0 });
  });
}

export const requestCode: PublicHandler<'requestCode'> = async (
  context,
  { phone, language = 'en' },
  ipAddress,
) => {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await storeCodeHash(context, phone, code, ipAddress);

  const text = getTranslator(language)('messages.signInCode', {
    code,
    minutes: CODE_LIFETIME_MS / MINUTE_MS,
  });
  try {
    await context.smsSender.send({ to: `${COUNTRY_CODE}${phone}`, text, code });
  } catch (error) {
    logError('SmsSender.send', error);
    await discardUnsentCode(context, phone, code);
    throw new AppError({ code: 'sms_unavailable' });
  }
  return null;
};
