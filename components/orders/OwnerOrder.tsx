import { router } from 'expo-router';
import { useState } from 'react';

import { formatRupees } from '@/domain/money';
import { getOrderCode, isOrderOpen, type Order } from '@/domain/orders/order';
import { MINUTE_MS } from '@/domain/time';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { formatDateTime, formatDuration } from '@/translation/dates';
import { formatPartyName } from '@/translation/formatters';
import { formatOrderAge } from '@/translation/orderText';

import { Screen } from '../frame/Screen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Columns, Row } from '../ui/Layout';
import { Caption, Heading, Text } from '../ui/Text';
import { AdvanceOrderButton } from './AdvanceOrderButton';
import { CustomerCard } from './CustomerCard';
import { OrderBanners } from './OrderBanners';
import { OrderFlags } from './OrderFlags';
import { PackingLine } from './PackingLine';

const DELIVERY_MINUTES = [15, 30, 60, 120];

export function OwnerOrder({ order }: { order: Order }) {
  const { t } = useLocale();
  const now = useNow();
  const [deliveryMinutes, setDeliveryMinutes] = useState<number | null>(null);
  const params = { orderId: order.id };
  const isReceived = order.status === 'received';

  const actions = order.closedAt === null && (
    <Columns minWidth={105}>
      {isReceived && (
        <Button
          needsConnection
          variant="outline"
          label={t('owner.reject')}
          onPress={() => router.push({ pathname: '/reject', params })}
        />
      )}
      <AdvanceOrderButton order={order} deliveryMinutes={deliveryMinutes} />
    </Columns>
  );

  return (
    <Screen title={t('orders.code', { code: getOrderCode(order.id) })} footer={actions}>
      <Card isSoft testID="order-summary">
        <Row>
          <Text size="headline" weight="bold">
            {formatRupees(order.total)}
          </Text>
          <Text weight="semibold">{formatPartyName(t, order.customerName)}</Text>
          <Caption>{formatOrderAge(t, order, now)}</Caption>
        </Row>
        {isOrderOpen(order) && order.expectedAt !== null && (
          <Caption>{t('orders.expectedBy', { time: formatDateTime(t, order.expectedAt) })}</Caption>
        )}
        <OrderFlags order={order} now={now} />
      </Card>
      <OrderBanners order={order} role="owner" />
      {order.note ? (
        <Banner
          tone="notice"
          icon="message-square"
          title={t('owner.customerNote')}
          message={order.note}
        />
      ) : null}
      <Card>
        <Row>
          <Heading>{t(order.closedAt === null ? 'owner.packingList' : 'tabs.items')}</Heading>
          {order.closedAt === null && (
            <Caption>{t(`owner.policies.${order.missingItemPolicy}`)}</Caption>
          )}
        </Row>
        {order.lines.map((line) => (
          <PackingLine key={line.itemId} order={order} line={line} />
        ))}
      </Card>
      {isReceived && (
        <Chips
          label={t('owner.deliveryTime')}
          options={DELIVERY_MINUTES.map((minutes) => ({
            value: minutes,
            label: formatDuration(t, minutes * MINUTE_MS),
          }))}
          value={deliveryMinutes}
          onChange={(minutes) => setDeliveryMinutes(minutes === deliveryMinutes ? null : minutes)}
        />
      )}
      <CustomerCard order={order} />
      {order.customerPhone !== '' && (
        <Button
          variant="outline"
          icon="more-horizontal"
          label={t('owner.moreOptions')}
          onPress={() => router.push({ pathname: '/order-tools', params })}
        />
      )}
    </Screen>
  );
}
