import type { Order } from '@/domain/orders/order';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { callFunction } from '@/services/firebase/callFunction';

import { ActionButton } from '../ui/Button';

interface AdvanceOrderButtonProps {
  order: Order;
  deliveryMinutes?: number | null;
  isOnCard?: boolean;
}

/** The owner's next step: accept a received order, or mark an accepted one delivered. */
export function AdvanceOrderButton({
  order,
  deliveryMinutes = null,
  isOnCard = false,
}: AdvanceOrderButtonProps) {
  const { t } = useLocale();
  const isReceived = order.status === 'received';
  const transition = isReceived
    ? ({ status: 'accepted', deliveryMinutes } as const)
    : ({ status: 'delivered' } as const);
  const advance = useAction(() =>
    callFunction('updateOrderStatus', { ...transition, orderId: order.id }),
  );
  const deliverLabel = t(isOnCard ? 'owner.delivered' : 'owner.markDelivered');
  return (
    <ActionButton
      variant={isOnCard || isReceived ? 'brand' : 'primary'}
      icon="check"
      label={isReceived ? t('owner.accept') : deliverLabel}
      action={advance}
    />
  );
}
