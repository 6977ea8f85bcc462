import { createHmac } from 'node:crypto';

import { AppError } from '@/domain/api/errors';
import { getSecondsUntil, MINUTE_MS } from '@/domain/time';

import type { ServerContext } from '../context';
import { getDocumentRef, type SignInCode } from '../database';

export const CODE_LIFETIME_MS = 5 * MINUTE_MS;

export function computeKeyedHash(context: ServerContext, ...values: (string | number)[]): string {
  return createHmac('sha256', context.getHashSecret()).update(values.join(':')).digest('hex');
}

export function getSignInCodeRef(context: ServerContext, phone: string) {
  return getDocumentRef(context.db, 'signInCodes', computeKeyedHash(context, 'phone', phone));
}

export function hashSignInCode(context: ServerContext, phone: string, code: string): string {
  return computeKeyedHash(context, 'code', phone, code);
}

export function assertNotLocked(signInCode: SignInCode | undefined, now: number): void {
  const retryAfterSeconds = getSecondsUntil(signInCode?.lockedUntil ?? 0, now);
  if (retryAfterSeconds > 0) throw new AppError({ code: 'number_locked', retryAfterSeconds });
}
