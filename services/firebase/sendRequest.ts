import { TimeoutError, withTimeout } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';

import { AppError } from '@/domain/api/errors';
import { SECOND_MS } from '@/domain/time';

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

const NETWORK_ERROR_CODES = [
  'aborted',
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/unavailable',
  // The SDK reports a failed fetch as "internal". A real server failure also carries `details`.
  'functions/internal',
];

function isNetworkError(error: unknown): boolean {
  if (error instanceof TimeoutError) return true;
  if (!(error instanceof FirebaseError)) return false;
  return NETWORK_ERROR_CODES.includes(error.code) && !('details' in error && error.details);
}

/** Runs `request`, converting a timeout or a connection failure to the `network` error. */
export async function sendRequest<Result>(
  request: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await withTimeout(request, timeoutMs);
  } catch (error) {
    throw isNetworkError(error) ? new AppError({ code: 'network' }) : error;
  }
}
