import { useShowDialog } from '@/contexts/ShowDialogContext';
import type { CallableInput } from '@/domain/api/contract';
import { callFunction } from '@/services/firebase/callFunction';

import { useAction } from '../useAction';
import { useLocale } from '../useLocale';

export function useOrderStatusAction(onUpdated?: () => void) {
  return useAction(async (input: CallableInput<'updateOrderStatus'>) => {
    await callFunction('updateOrderStatus', input);
    onUpdated?.();
  });
}

export function useCancelOrder(orderId: string, onCancelled?: () => void) {
  const { t } = useLocale();
  const showDialog = useShowDialog();
  const updateStatus = useOrderStatusAction(onCancelled);

  async function confirmAndCancel() {
    const dialog = {
      title: t('orders.cancelTitle'),
      confirmLabel: t('orders.cancelConfirm'),
      dismissLabel: t('orders.cancelDismiss'),
    };
    if (await showDialog(dialog)) await updateStatus.run({ orderId, status: 'cancelled' });
  }
  return { run: confirmAndCancel, isPending: updateStatus.isPending };
}
