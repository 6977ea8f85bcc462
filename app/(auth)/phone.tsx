import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { Screen } from '@/components/frame/Screen';
import { ErrorBanner } from '@/components/ui/Banner';
import { ActionButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { phoneFormSchema } from '@/domain/account/forms';
import { COUNTRY_CODE } from '@/domain/phone';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { requestSignInCode } from '@/state/signIn';

export default function PhoneScreen() {
  const { t } = useLocale();
  const form = useForm({ resolver: zodResolver(phoneFormSchema), defaultValues: { phone: '' } });
  const sendCode = useAction(
    form.handleSubmit(async ({ phone }) => {
      await requestSignInCode(phone);
      router.push('/code');
    }),
    'inline',
  );

  return (
    <Screen
      title={t('auth.phoneTitle')}
      footer={<ActionButton label={t('auth.sendCode')} action={sendCode} />}
    >
      <Text color="secondary">{t('auth.phoneHint')}</Text>
      <FormField
        control={form.control}
        name="phone"
        label={t('auth.phoneLabel')}
        prefix={COUNTRY_CODE}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={() => sendCode.run()}
      />
      <ErrorBanner message={sendCode.errorMessage} />
    </Screen>
  );
}
