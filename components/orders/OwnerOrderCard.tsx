import { View } from 'react-native';

import { formatShelfPrice } from '@/domain/money';
import { getOrderCode, type Order } from '@/domain/orders/order';
import { openOrder } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { formatPartyName } from '@/translation/formatters';
import { formatLineSummary, formatOrderAge } from '@/translation/orderText';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Layout';
import { Caption, Text } from '../ui/Text';
import { AdvanceOrderButton } from './AdvanceOrderButton';
import { OrderFlags } from './OrderFlags';

export function OwnerOrderCard({
  order,
  listIndex,
  now,
}: {
  order: Order;
  listIndex: number;
  now: number;
}) {
  const { t, language } = useLocale();
  return (
    <Card testID="order-card" isSoft={order.deliveryFailure !== null}>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="semibold">{formatPartyName(t, order.customerName)}</Text>
          <Text size="title" weight="bold">
            {formatShelfPrice(order.total)}
          </Text>
        </View>
        <Caption>{formatLineSummary(t, order.lines, language)}</Caption>
        <Caption>{`${t('orders.code', { code: getOrderCode(order.id) })} · ${formatOrderAge(t, order, now)}`}</Caption>
      </View>
      <OrderFlags order={order} now={now} />
      <Columns>
        <Button
          variant="outline"
          label={t('common.view')}
          onPress={() => openOrder(order, 'owner')}
        />
        {order.closedAt === null && <AdvanceOrderButton listIndex={listIndex} order={order} />}
      </Columns>
    </Card>
  );
}
