import { LoadingScreen } from '@/components/frame/LoadingScreen';
import { Screen } from '@/components/frame/Screen';
import { StoreAddressFields, StoreDetailFields } from '@/components/stores/StoreFields';
import { ActionButton } from '@/components/ui/Button';
import type { Store } from '@/domain/stores/store';
import { useCloseScreen } from '@/hooks/navigation';
import { useOwnStore, useUpdateOwnStore } from '@/hooks/stores/useOwnStore';
import { useStoreForm } from '@/hooks/stores/useStoreForm';
import { useLocale } from '@/hooks/useLocale';

export default function StoreDetailsScreen() {
  const { t } = useLocale();
  const query = useOwnStore();
  return query.data ? (
    <StoreEditor store={query.data} />
  ) : (
    <LoadingScreen title={t('settings.details')} query={query} />
  );
}

function StoreEditor({ store }: { store: Store }) {
  const { t } = useLocale();
  const form = useStoreForm(store);
  const update = useUpdateOwnStore(useCloseScreen(form.formState.isDirty));
  const save = { ...update, run: form.handleSubmit((details) => update.run(details)) };
  return (
    <Screen
      title={t('settings.details')}
      footer={<ActionButton label={t('common.save')} action={save} />}
    >
      <StoreDetailFields form={form} />
      <StoreAddressFields form={form} />
    </Screen>
  );
}
