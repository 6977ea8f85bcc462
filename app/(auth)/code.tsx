import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import type { OtpInputRef } from 'react-native-otp-entry';

import { CodeInput } from '@/components/account/CodeInput';
import { Screen } from '@/components/frame/Screen';
import { ErrorBanner } from '@/components/ui/Banner';
import { ActionButton, Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { AppError } from '@/domain/api/errors';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import { formatPhone } from '@/domain/phone';
import { getSecondsUntil, SECOND_MS } from '@/domain/time';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useSessionState } from '@/state/session';
import { requestSignInCode, signInWithCode } from '@/state/signIn';

export default function CodeScreen() {
  const codeRequest = useSessionState((session) => session.codeRequest);
  // A new code starts with an empty form.
  return codeRequest ? (
    <CodeForm key={codeRequest.resendAt} {...codeRequest} />
  ) : (
    <Redirect href="/phone" />
  );
}

function CodeForm({ phone, resendAt }: { phone: string; resendAt: number }) {
  const { t } = useLocale();
  const [code, setCode] = useState('');
  const seconds = getSecondsUntil(resendAt, useNow(SECOND_MS));
  const inputRef = useRef<OtpInputRef>(null);
  const verify = useAction(async (enteredCode: string) => {
    try {
      await signInWithCode(phone, enteredCode);
    } catch (error) {
      if (error instanceof AppError && error.details.code === 'wrong_code')
        inputRef.current?.setValue('');
      throw error;
    }
  }, 'inline');
  const resend = useAction(() => requestSignInCode(phone));

  function handleCodeChange(newCode: string) {
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) void verify.run(newCode);
  }

  return (
    <Screen
      title={t('auth.codeTitle')}
      footer={
        <Button
          needsConnection
          label={t('common.continue')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isPending={verify.isPending}
          onPress={() => verify.run(code)}
        />
      }
    >
      <Text color="secondary">{t('auth.codeHint')}</Text>
      <Text size="large" weight="semibold">
        {formatPhone(phone)}
      </Text>
      <CodeInput inputRef={inputRef} onChange={handleCodeChange} />
      <ErrorBanner message={verify.errorMessage} />
      <ActionButton
        variant="link"
        label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
        isDisabled={seconds > 0}
        action={resend}
      />
    </Screen>
  );
}
