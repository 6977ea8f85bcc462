import { router, useNavigation } from 'expo-router';

import { useShowDialog } from '@/contexts/ShowDialogContext';
import { AppError } from '@/domain/api/errors';
import type { CartContents, CartStore } from '@/domain/cart/cart';
import { MAX_ORDER_LINES } from '@/domain/limits';
import { cartState, replaceCart } from '@/state/cart';
import { formatItemNames } from '@/translation/formatters';

import { useLocale } from '../useLocale';
import { useConfirmClearCart } from './useConfirmClearCart';

/** Returns a function that replaces the cart and opens it. `includesCurrentCart` skips the question before clearing. */
export function useFillCart() {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const confirmClearCart = useConfirmClearCart();

  return async (store: CartStore, contents: CartContents, includesCurrentCart = false) => {
    // The user may have moved on while the catalogue was loading.
    if (!navigation.isFocused()) return;
    if (contents.lines.length > MAX_ORDER_LINES) throw new AppError({ code: 'cart_full' });
    if (contents.lines.length === 0) {
      await showDialog({
        title: t('cart.nothingAvailable'),
        message: formatItemNames(contents.missingNames, language),
      });
      return;
    }
    const currentStore = cartState.getState().store;
    if (currentStore && !includesCurrentCart && !(await confirmClearCart(currentStore))) return;
    replaceCart({ id: store.id, name: store.name }, contents);
    // Back from the cart then leads home, instead of through the screens that built it.
    if (router.canDismiss()) router.dismissAll();
    router.push('/cart');
  };
}
