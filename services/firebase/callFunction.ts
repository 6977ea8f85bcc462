import { getApp } from 'firebase/app';
import { getFunctions, httpsCallable } from 'firebase/functions';

import {
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type CallableResult,
  FUNCTIONS_REGION,
} from '@/domain/api/contract';
import { AppError } from '@/domain/api/errors';
import { MINUTE_MS } from '@/domain/time';

import { REQUEST_TIMEOUT_MS, sendRequest } from './sendRequest';

// These transfer up to several megabytes.
const TRANSFER_TIMEOUTS_MS: Partial<Record<CallableName, number>> = {
  getCatalogue: MINUTE_MS,
  setItemPhoto: MINUTE_MS,
  previewPriceList: 3 * MINUTE_MS,
};

/** Calls a Cloud Function. An expected failure rejects with an `AppError`. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  const timeout = TRANSFER_TIMEOUTS_MS[name] ?? REQUEST_TIMEOUT_MS;
  const functions = getFunctions(getApp(), FUNCTIONS_REGION);
  const callable = httpsCallable<CallableInput<Name>, CallableResult<Name>>(functions, name, {
    timeout,
  });
  const { data: result } = await sendRequest(() => callable(input), timeout);
  if (!result.ok) throw new AppError(result.error);
  return result.value;
}
