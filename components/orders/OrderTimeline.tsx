import { View } from 'react-native';

import { getDisplayStatus, type Order, type OrderStatus } from '@/domain/orders/order';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocale } from '@/hooks/useLocale';
import { formatDateTime } from '@/translation/dates';

import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Caption, Text } from '../ui/Text';

const STEP_ICONS: Record<OrderStatus, IconName> = {
  received: 'send',
  accepted: 'check',
  delivered: 'home',
  rejected: 'x',
  cancelled: 'x',
};

function TimelineStep({
  status,
  title,
  detail,
  isDone,
}: {
  status: OrderStatus;
  title: string;
  detail: string;
  isDone: boolean;
}) {
  return (
    <View className="flex-row items-center gap-3">
      <View
        className={`h-12 w-12 items-center justify-center rounded-full ${isDone ? 'bg-brand' : 'bg-unavailable'}`}
      >
        <Icon name={isDone || status === 'delivered' ? STEP_ICONS[status] : 'clock'} />
      </View>
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Caption>{detail}</Caption>
      </View>
    </View>
  );
}

export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useLocale();
  const { status, createdAt, acceptedAt, expectedAt, closedAt } = order;
  const liveRegionProps = useAnnouncement(t(`orders.headline.${getDisplayStatus(order)}`));
  const deliveryDetail =
    expectedAt && !order.deliveryFailure
      ? t('orders.expectedBy', { time: formatDateTime(t, expectedAt) })
      : t('orders.notYet');

  function renderDoneStep(stepStatus: OrderStatus, time: number) {
    return (
      <TimelineStep
        isDone
        status={stepStatus}
        title={t(`orders.timeline.${stepStatus}`)}
        detail={formatDateTime(t, time)}
      />
    );
  }

  return (
    <Card testID="order-timeline">
      <View {...liveRegionProps} className="gap-4">
        {renderDoneStep('received', createdAt)}
        {status === 'received' && (
          <TimelineStep
            isDone={false}
            status="accepted"
            title={t('orders.headline.received')}
            detail={t('orders.waitingHint')}
          />
        )}
        {acceptedAt !== null && renderDoneStep('accepted', acceptedAt)}
        {closedAt === null ? (
          <TimelineStep
            isDone={false}
            status="delivered"
            title={t('orders.delivery')}
            detail={deliveryDetail}
          />
        ) : (
          renderDoneStep(status, closedAt)
        )}
      </View>
    </Card>
  );
}
