import { AppError } from '@/domain/api/errors';
import { CODE_RESEND_INTERVAL_SECONDS } from '@/domain/limits';
import { SECOND_MS } from '@/domain/time';
import { signInWithToken } from '@/services/auth';
import { callFunction } from '@/services/firebase/callFunction';

import { setPreferences, usePreferences } from './preferences';
import { useSessionState } from './session';

function recordCodeRequest(phone: string, resendAfterSeconds: number): void {
  useSessionState.setState({
    codeRequest: { phone, resendAt: Date.now() + resendAfterSeconds * SECOND_MS },
  });
}

export async function requestSignInCode(phone: string): Promise<void> {
  try {
    await callFunction('requestCode', { phone, language: usePreferences.getState().language });
    recordCodeRequest(phone, CODE_RESEND_INTERVAL_SECONDS);
  } catch (error) {
    if (!(error instanceof AppError) || error.details.code !== 'resend_too_soon') throw error;
    // A code was sent moments ago, so the user can enter that one.
    recordCodeRequest(phone, error.details.retryAfterSeconds);
  }
}

export async function signInWithCode(phone: string, code: string): Promise<void> {
  const { token, largeText } = await callFunction('verifyCode', { phone, code });
  setPreferences({ largeText });
  await signInWithToken(token);
}
