import { SetupFlow } from '@/components/account/SetupFlow';
import { StoreAddressFields, StoreDetailFields } from '@/components/stores/StoreFields';
import { ActionButton } from '@/components/ui/Button';
import { useStoreForm } from '@/hooks/stores/useStoreForm';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { callFunction } from '@/services/firebase/callFunction';

export default function StoreSetupScreen() {
  const { t } = useLocale();
  const form = useStoreForm(undefined);
  const save = useAction(form.handleSubmit((details) => callFunction('registerStore', details)));
  return (
    <SetupFlow
      role="owner"
      hasTypedText={form.formState.isDirty}
      detailFields={<StoreDetailFields form={form} />}
      validateDetails={() => form.trigger(['name', 'type', 'phone'])}
      onLocated={(pin) => form.setValue('pin', form.getValues('pin') ?? pin)}
      addressFields={<StoreAddressFields form={form} />}
      submitButton={<ActionButton label={t('setup.finishOwner')} action={save} />}
    />
  );
}
