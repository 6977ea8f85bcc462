import { useShowDialog } from '@/contexts/ShowDialogContext';
import type { CartLine, CartStore } from '@/domain/cart/cart';
import { cartState, changeCartQuantity, replaceCart } from '@/state/cart';
import { describeError } from '@/translation/describeError';

import { useLocale } from '../useLocale';
import { useConfirmClearCart } from './useConfirmClearCart';

export function useChangeQuantity() {
  const { t } = useLocale();
  const showDialog = useShowDialog();
  const confirmClearCart = useConfirmClearCart();

  return async (store: CartStore, line: CartLine, difference: number) => {
    const currentStore = cartState.getState().store;
    if (currentStore?.id !== store.id) {
      if (currentStore && !(await confirmClearCart(currentStore))) return;
      replaceCart({ id: store.id, name: store.name });
    }
    try {
      changeCartQuantity(line, difference);
    } catch (error) {
      await showDialog({ title: t('errors.title'), message: describeError(t, error) });
    }
  };
}
