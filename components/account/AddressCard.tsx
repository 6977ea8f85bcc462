import { router } from 'expo-router';

import { useUser } from '@/contexts/UserContext';
import type { Address } from '@/domain/account/address';
import { useAddresses } from '@/hooks/account/useAddresses';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { saveAddress } from '@/services/addresses';

import { ActionButton, Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { AddressLines } from './AddressLines';

export function AddressCard({ address, onSelected }: { address: Address; onSelected: () => void }) {
  const { t } = useLocale();
  const user = useUser();
  const { data: addresses = [], deliveryAddress } = useAddresses();
  const isDefault = address.id === deliveryAddress?.id;
  const makeDefault = useAction(async () => {
    await saveAddress(user.id, { ...address, isDefault: true }, addresses);
    onSelected();
  });
  return (
    <Card testID="address-card" isSoft={isDefault}>
      <Row
        trailing={
          <Button
            variant="link"
            label={t('common.edit')}
            spokenLabel={`${t('common.edit')}: ${address.label}`}
            onPress={() => router.push({ pathname: '/address', params: { addressId: address.id } })}
          />
        }
      >
        <Text weight="semibold">{address.label}</Text>
        <AddressLines address={address} />
      </Row>
      {isDefault ? (
        <Pill tone="success" label={t('address.isDefault')} />
      ) : (
        <ActionButton variant="outline" label={t('address.deliverHere')} action={makeDefault} />
      )}
    </Card>
  );
}
