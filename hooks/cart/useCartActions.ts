import { router } from 'expo-router';

import { useShowDialog } from '@/contexts/ShowDialogContext';
import type { CartContents, CartLine, CartStore } from '@/domain/cart/cart';
import { cartState, changeCartQuantity, replaceCart } from '@/state/cart';
import { describeError } from '@/translation/describeError';
import { formatItemNames } from '@/translation/formatters';

import { useLocale } from '../useLocale';

export function useCartActions() {
  const { t, language } = useLocale();
  const showDialog = useShowDialog();

  function confirmClear(currentStore: CartStore): Promise<boolean> {
    return showDialog({
      title: t('cart.replaceTitle'),
      message: t('cart.replaceMessage', { store: currentStore.name }),
      confirmLabel: t('cart.replaceConfirm'),
      dismissLabel: t('cart.replaceDismiss'),
    });
  }

  async function changeQuantity(store: CartStore, line: CartLine, difference: number) {
    const currentStore = cartState.getState().store;
    if (currentStore?.id !== store.id) {
      if (currentStore && !(await confirmClear(currentStore))) return;
      replaceCart({ id: store.id, name: store.name });
    }
    try {
      changeCartQuantity(line, difference);
    } catch (error) {
      await showDialog({ title: t('errors.title'), message: describeError(t, error) });
    }
  }

  /** Replaces the cart and opens it. `includesCurrentCart` skips the question before clearing. */
  async function fillCart(store: CartStore, contents: CartContents, includesCurrentCart = false) {
    if (contents.lines.length === 0) {
      await showDialog({
        title: t('cart.nothingAvailable'),
        message: formatItemNames(contents.missingNames, language),
      });
      return;
    }
    const currentStore = cartState.getState().store;
    if (currentStore && !includesCurrentCart && !(await confirmClear(currentStore))) return;
    replaceCart({ id: store.id, name: store.name }, contents);
    // Back from the cart then leads home, instead of through the screens that built it.
    if (router.canDismiss()) router.dismissAll();
    router.push('/cart');
  }

  return { changeQuantity, fillCart };
}
