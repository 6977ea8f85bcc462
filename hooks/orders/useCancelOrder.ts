import { callFunction } from '@/services/firebase/callFunction';

import { useConfirmedAction } from '../useAction';
import { useLocale } from '../useLocale';

export function useCancelOrder(orderId: string, onCancelled?: () => void) {
  const { t } = useLocale();
  return useConfirmedAction(
    {
      title: t('orders.cancelTitle'),
      confirmLabel: t('orders.cancelConfirm'),
      dismissLabel: t('orders.cancelDismiss'),
    },
    () => callFunction('updateOrderStatus', { orderId, status: 'cancelled' }).then(onCancelled),
  );
}
