import { router } from 'expo-router';

import type { Address } from '@/domain/account/address';
import { MISSING_ITEM_POLICIES } from '@/domain/orders/order';
import { useLocale } from '@/hooks/useLocale';
import { cartState, useCart } from '@/state/cart';

import { AddressLines } from '../account/AddressLines';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function DeliveryOptions({
  address,
  noteError,
}: {
  address: Address | undefined;
  noteError: string | undefined;
}) {
  const { t } = useLocale();
  const { note, missingItemPolicy } = useCart();
  return (
    <>
      <Card>
        <Row
          className="-my-2"
          leading={<Icon name="map-pin" />}
          trailing={
            <Button
              variant="link"
              label={t('common.change')}
              spokenLabel={t('address.change')}
              onPress={() => router.push('/addresses')}
            />
          }
        >
          <Text weight="semibold">{address?.label ?? t('address.choose')}</Text>
        </Row>
        {address && <AddressLines address={address} />}
      </Card>
      <TextField
        multiline
        label={t('cart.note')}
        value={note}
        issue={noteError}
        onChangeText={(text) => cartState.update({ note: text })}
      />
      <Chips
        label={t('cart.ifMissing')}
        options={MISSING_ITEM_POLICIES.map((policy) => ({
          value: policy,
          label: t(`cart.policies.${policy}`),
        }))}
        value={missingItemPolicy}
        onChange={(policy) => cartState.update({ missingItemPolicy: policy })}
      />
    </>
  );
}
