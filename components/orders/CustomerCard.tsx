import { View } from 'react-native';

import { getOrderPin, getPhoneToCall, type Order } from '@/domain/orders/order';
import { formatPhone } from '@/domain/phone';
import { useContactActions } from '@/hooks/useContactActions';
import { useLocale } from '@/hooks/useLocale';
import { formatPartyName } from '@/translation/formatters';

import { AddressLines } from '../account/AddressLines';
import { MapFrame } from '../map/MapFrame';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Layout';
import { Caption, Heading } from '../ui/Text';

export function CustomerCard({ order }: { order: Order }) {
  const { t } = useLocale();
  const { callPhone, showDirections } = useContactActions();
  const pin = getOrderPin(order);
  return (
    <Card testID="customer-card">
      <View>
        <Heading>{formatPartyName(t, order.customerName)}</Heading>
        {pin && <Caption>{formatPhone(order.customerPhone)}</Caption>}
        {pin && <AddressLines address={{ ...order, text: order.addressText }} />}
      </View>
      {pin && (
        <>
          <Columns>
            <Button
              icon="phone"
              label={t('common.call')}
              onPress={() => callPhone(getPhoneToCall(order))}
            />
            <Button
              variant="outline"
              icon="navigation"
              label={t('common.directions')}
              onPress={() => showDirections(pin, order.addressText)}
            />
          </Columns>
          <MapFrame pin={pin} spokenLabel={t('owner.customerMap')} />
        </>
      )}
    </Card>
  );
}
