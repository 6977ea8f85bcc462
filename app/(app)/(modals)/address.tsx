import { useLocalSearchParams } from 'expo-router';

import { AddressFields } from '@/components/account/AddressFields';
import { LoadingScreen } from '@/components/frame/LoadingScreen';
import { Screen } from '@/components/frame/Screen';
import { ActionButton } from '@/components/ui/Button';
import type { Address } from '@/domain/account/address';
import { useAddresses } from '@/hooks/account/useAddresses';
import { useAddressForm } from '@/hooks/account/useAddressForm';
import { useCloseScreen } from '@/hooks/navigation';
import { useAction, useConfirmedAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { deleteAddress } from '@/services/addresses';

export default function AddressScreen() {
  const { t } = useLocale();
  const { addressId } = useLocalSearchParams<{ addressId?: string }>();
  const addresses = useAddresses();
  if (!addresses.data) return <LoadingScreen title={t('address.title')} query={addresses} />;
  return (
    <AddressEditor
      address={addresses.data.find(({ id }) => id === addressId)}
      isOnlyAddress={addresses.data.length === 1}
    />
  );
}

function AddressEditor({
  address,
  isOnlyAddress,
}: {
  address: Address | undefined;
  isOnlyAddress: boolean;
}) {
  const { t } = useLocale();
  const { form, saveForm } = useAddressForm(address);
  const closeScreen = useCloseScreen(form.formState.isDirty);
  const save = useAction(() => saveForm(closeScreen));
  const remove = useConfirmedAction(
    { title: t('address.deleteTitle'), confirmLabel: t('common.delete') },
    async () => {
      if (address) await deleteAddress(address.id);
      closeScreen();
    },
  );

  return (
    <Screen
      title={t('address.title')}
      footer={<ActionButton label={t('address.save')} action={save} />}
    >
      <AddressFields form={form} />
      {address && !isOnlyAddress && (
        <ActionButton variant="danger" icon="trash-2" label={t('address.delete')} action={remove} />
      )}
    </Screen>
  );
}
