import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { AddressFields } from '@/components/account/AddressFields';
import { SetupFlow } from '@/components/account/SetupFlow';
import { ActionButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useUser } from '@/contexts/UserContext';
import { nameFormSchema } from '@/domain/account/forms';
import { useAddressForm } from '@/hooks/account/useAddressForm';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { callFunction } from '@/services/firebase/callFunction';
import { useCart } from '@/state/cart';

export default function CustomerSetupScreen() {
  const { t } = useLocale();
  const nameForm = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: useUser().name },
  });
  const hasCart = useCart((cart) => cart.store !== null);
  const { form, saveForm } = useAddressForm(undefined);
  const save = useAction(() =>
    saveForm(() => callFunction('registerCustomer', nameForm.getValues())),
  );
  return (
    <SetupFlow
      role="customer"
      nextHref={hasCart ? '/cart' : '/'}
      hasTypedText={nameForm.formState.isDirty || form.formState.isDirty}
      detailFields={
        <>
          <Text color="secondary">{t('setup.nameHint')}</Text>
          <FormField
            autoFocus
            control={nameForm.control}
            name="name"
            label={t('profile.name')}
            autoComplete="name"
            autoCapitalize="words"
          />
        </>
      }
      validateDetails={() => nameForm.trigger()}
      onLocated={(pin) => form.setValue('pin', form.getValues('pin') ?? pin)}
      addressFields={<AddressFields form={form} />}
      submitButton={<ActionButton label={t('setup.finishCustomer')} action={save} />}
    />
  );
}
