import { formatRupees } from '@/domain/money';
import type { Order } from '@/domain/orders/order';
import { useAction, useConfirmedAction } from '@/hooks/useAction';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLocale } from '@/hooks/useLocale';
import { callFunction } from '@/services/firebase/callFunction';
import { formatPartyName } from '@/translation/formatters';

import { ActionButton } from '../ui/Button';

interface AdvanceOrderButtonProps {
  order: Order;
  deliveryMinutes?: number | null;
  /** The order's position, when the button is on a card in a list. */
  listIndex?: number;
}

function AcceptButton({ order, deliveryMinutes = null, listIndex }: AdvanceOrderButtonProps) {
  const { t } = useLocale();
  const hasJustMoved = useDoubleTapGuard(listIndex);
  const accept = useAction(async () => {
    if (hasJustMoved()) return;
    await callFunction('updateOrderStatus', {
      orderId: order.id,
      status: 'accepted',
      deliveryMinutes,
    });
  });
  return <ActionButton variant="brand" icon="check" label={t('owner.accept')} action={accept} />;
}

function DeliverButton({ order, listIndex }: AdvanceOrderButtonProps) {
  const { t } = useLocale();
  const isOnCard = listIndex !== undefined;
  const deliver = useConfirmedAction(
    {
      title: t('owner.deliveredTitle', { name: formatPartyName(t, order.customerName) }),
      message: t('owner.cashToCollect', { total: formatRupees(order.total) }),
      confirmLabel: t('owner.deliveredConfirm'),
    },
    () => callFunction('updateOrderStatus', { orderId: order.id, status: 'delivered' }),
  );
  return (
    <ActionButton
      variant={isOnCard ? 'brand' : 'primary'}
      icon="check"
      label={t(isOnCard ? 'owner.delivered' : 'owner.markDelivered')}
      action={deliver}
    />
  );
}

/** The owner's next step: accept a received order, or mark an accepted one delivered. */
export function AdvanceOrderButton(props: AdvanceOrderButtonProps) {
  return props.order.status === 'received' ? (
    <AcceptButton {...props} />
  ) : (
    <DeliverButton {...props} />
  );
}
