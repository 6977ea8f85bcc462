import { View } from 'react-native';

import {
  hasWaitedLongerThan,
  isOrderOpen,
  type Order,
  STALE_ORDER_THRESHOLD_MS,
} from '@/domain/orders/order';
import { useLocale } from '@/hooks/useLocale';

import { Pill } from '../ui/Pill';
import { StatusPill } from './StatusPill';

/** What an owner should notice about an order before acting on it. */
export function OrderFlags({ order, now }: { order: Order; now: number }) {
  const { t } = useLocale();
  const isStale = hasWaitedLongerThan(order, STALE_ORDER_THRESHOLD_MS, now);
  if (!isOrderOpen(order)) return <StatusPill order={order} />;
  if (!order.isFirstOrder && !isStale) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {order.isFirstOrder && <Pill tone="notice" label={t('owner.firstOrder')} />}
      {isStale && <Pill tone="danger" label={t('owner.callFirst')} />}
    </View>
  );
}
