import { router } from 'expo-router';

import { AddressCard } from '@/components/account/AddressCard';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useAddresses } from '@/hooks/account/useAddresses';
import { useCloseScreen } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';

export default function AddressesScreen() {
  const { t } = useLocale();
  const addresses = useAddresses();
  const closeScreen = useCloseScreen();
  return (
    <Screen
      title={t('address.listTitle')}
      footer={
        <Button
          needsConnection
          icon="plus"
          label={t('address.add')}
          onPress={() => router.push('/address')}
        />
      }
    >
      <QueryFallback query={addresses}>
        {addresses.data?.map((address) => (
          <AddressCard key={address.id} address={address} onSelected={closeScreen} />
        ))}
      </QueryFallback>
    </Screen>
  );
}
