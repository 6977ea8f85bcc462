import { useShowDialog } from '@/contexts/ShowDialogContext';
import type { CartStore } from '@/domain/cart/cart';

import { useLocale } from '../useLocale';

export function useConfirmClearCart() {
  const { t } = useLocale();
  const showDialog = useShowDialog();
  return (currentStore: CartStore) =>
    showDialog({
      title: t('cart.replaceTitle'),
      message: t('cart.replaceMessage', { store: currentStore.name }),
      confirmLabel: t('cart.replaceConfirm'),
      dismissLabel: t('cart.replaceDismiss'),
    });
}
