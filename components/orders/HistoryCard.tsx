import { formatRupees } from '@/domain/money';
import { isOrderOpen, type Order } from '@/domain/orders/order';
import { useReorder } from '@/hooks/cart/useReorder';
import { openOrder } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { formatDateTime } from '@/translation/dates';
import { formatPartyName } from '@/translation/formatters';
import { formatLineSummary } from '@/translation/orderText';

import { StoreTile } from '../stores/StoreTile';
import { ActionButton, Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Columns, Row } from '../ui/Layout';
import { Caption, Text } from '../ui/Text';
import { StatusPill } from './StatusPill';

export function HistoryCard({ order }: { order: Order }) {
  const { t, language } = useLocale();
  const reorder = useReorder(order);
  return (
    <Card testID="order-card">
      <Row leading={<StoreTile type={order.storeType} />}>
        <Text weight="semibold">{formatPartyName(t, order.storeName)}</Text>
        <Caption>{formatLineSummary(t, order.lines, language)}</Caption>
        <Caption>{formatDateTime(t, order.createdAt)}</Caption>
      </Row>
      <Row
        trailing={
          <Text size="large" weight="bold">
            {formatRupees(order.total)}
          </Text>
        }
      >
        <StatusPill order={order} />
      </Row>
      <Columns minWidth={115}>
        <Button
          variant="outline"
          label={t('common.view')}
          onPress={() => openOrder(order, 'customer')}
        />
        {!isOrderOpen(order) && (
          <ActionButton variant="brand" label={t('orders.reorder')} action={reorder} />
        )}
      </Columns>
    </Card>
  );
}
