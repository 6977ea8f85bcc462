import {
  hasWaitedLongerThan,
  type Order,
  UNANSWERED_ORDER_THRESHOLD_MS,
} from '@/domain/orders/order';
import { useReorderElsewhere } from '@/hooks/cart/useReorder';
import { useCancelOrder } from '@/hooks/orders/useCancelOrder';
import { useContactActions } from '@/hooks/useContactActions';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';

import { Banner } from '../ui/Banner';
import { ActionButton, Button } from '../ui/Button';

export function UnansweredBanner({ order }: { order: Order }) {
  const { t } = useLocale();
  const { callPhone } = useContactActions();
  const cancelAndMove = useCancelOrder(order.id, useReorderElsewhere(order).run);
  if (!hasWaitedLongerThan(order, UNANSWERED_ORDER_THRESHOLD_MS, useNow())) return null;
  return (
    <Banner
      tone="notice"
      icon="clock"
      title={t('orders.unansweredTitle')}
      message={t('orders.unansweredMessage')}
    >
      <Button
        variant="outline"
        size="compact"
        icon="phone"
        label={t('common.call')}
        onPress={() => callPhone(order.storePhone)}
      />
      <ActionButton
        variant="outline"
        size="compact"
        label={t('orders.cancelAndMove')}
        action={cancelAndMove}
      />
    </Banner>
  );
}
