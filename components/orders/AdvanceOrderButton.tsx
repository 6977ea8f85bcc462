import type { Order } from '@/domain/orders/order';
import { useOrderStatusAction } from '@/hooks/orders/useOrderStatusAction';
import { useLocale } from '@/hooks/useLocale';

import { Button } from '../ui/Button';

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
  const { run, isPending } = useOrderStatusAction();
  const isReceived = order.status === 'received';
  const deliverLabel = t(isOnCard ? 'owner.delivered' : 'owner.markDelivered');
  return (
    <Button
      needsConnection
      variant={isOnCard || isReceived ? 'brand' : 'primary'}
      icon="check"
      label={isReceived ? t('owner.accept') : deliverLabel}
      isPending={isPending}
      onPress={() =>
        run(
          isReceived
            ? { orderId: order.id, status: 'accepted', deliveryMinutes }
            : { orderId: order.id, status: 'delivered' },
        )
      }
    />
  );
}
