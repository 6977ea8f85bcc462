import { compact } from 'es-toolkit';
import { router } from 'expo-router';

import { toRequestedLine } from '@/domain/cart/cart';
import { formatRupees } from '@/domain/money';
import { canReviewOrder, getOrderCode, isOrderOpen, type Order } from '@/domain/orders/order';
import { useReorder, useReorderElsewhere } from '@/hooks/cart/useReorder';
import { useCancelOrder } from '@/hooks/orders/useCancelOrder';
import { useContactActions } from '@/hooks/useContactActions';
import { useLocale } from '@/hooks/useLocale';
import { useTextLayout } from '@/hooks/useTextLayout';
import { formatPartyName } from '@/translation/formatters';
import { formatOrderLine } from '@/translation/orderText';

import { AddressLines } from '../account/AddressLines';
import { ReadAloudButton } from '../cart/ReadAloudButton';
import { Screen } from '../frame/Screen';
import { ActionButton, Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { SummaryTile } from '../ui/SummaryTile';
import { Caption, Heading, Text } from '../ui/Text';
import { OrderBanners } from './OrderBanners';
import { OrderTimeline } from './OrderTimeline';
import { UnansweredBanner } from './UnansweredBanner';

function OrderReceipt({ order }: { order: Order }) {
  const { t, language } = useLocale();
  return (
    <Card>
      <Row
        className="border-b border-hairline pb-2"
        trailing={<Caption>{t('orders.code', { code: getOrderCode(order.id) })}</Caption>}
      >
        <Heading>{formatPartyName(t, order.storeName)}</Heading>
      </Row>
      {order.lines.map((line) => (
        <Row
          key={line.itemId}
          testID="order-line"
          trailing={
            <Text weight="semibold">{formatRupees(line.priceSnapshot * line.quantity)}</Text>
          }
        >
          <Text>{formatOrderLine(line, language)}</Text>
        </Row>
      ))}
      <Row className="border-t border-hairline pt-2">
        <AddressLines address={{ ...order, text: order.addressText }} />
        {order.note ? <Caption>{t('orders.note', { note: order.note })}</Caption> : null}
      </Row>
    </Card>
  );
}

export function CustomerOrder({ order }: { order: Order }) {
  const { t } = useLocale();
  const { isNarrow } = useTextLayout();
  const { callPhone } = useContactActions();
  const cancel = useCancelOrder(order.id);
  const reorder = useReorder(order);
  const reorderElsewhere = useReorderElsewhere(order);
  const isOpen = isOrderOpen(order);

  const [mainAction, ...otherActions] = compact([
    (order.status === 'rejected' || order.status === 'cancelled') &&
      ({
        icon: 'shopping-bag',
        label: t('move.title'),
        onPress: reorderElsewhere.run,
      } as const),
    canReviewOrder(order) &&
      ({
        icon: 'star',
        label: t('reviews.rate'),
        onPress: () => router.push({ pathname: '/review', params: { orderId: order.id } }),
      } as const),
    order.storePhone !== '' &&
      ({
        icon: 'phone',
        label: t('orders.callShop'),
        onPress: () => callPhone(order.storePhone),
      } as const),
  ]);

  return (
    <Screen title={t('orders.title')} footer={mainAction && <Button {...mainAction} />}>
      <OrderBanners order={order} role="customer" />
      <UnansweredBanner order={order} />
      <SummaryTile
        size={isNarrow ? 'headline' : 'display'}
        label={t(isOpen ? 'orders.keepCashReady' : 'common.total')}
        value={formatRupees(order.total)}
      />
      <OrderTimeline order={order} />
      {order.reviewed && <Pill tone="success" label={t('reviews.thanks')} />}
      <OrderReceipt order={order} />
      {isOpen && <ReadAloudButton lines={order.lines.map(toRequestedLine)} total={order.total} />}
      {!isOpen && (
        <ActionButton
          variant="outline"
          icon="repeat"
          label={t('orders.reorder')}
          action={reorder}
        />
      )}
      {otherActions.map((action) => (
        <Button key={action.label} variant="outline" {...action} />
      ))}
      {order.status === 'received' && (
        <ActionButton variant="danger" icon="x" label={t('orders.cancel')} action={cancel} />
      )}
    </Screen>
  );
}
