import * as z from 'zod/mini';

import { AppError } from '@/domain/api/errors';
import {
  addToLines,
  type CartContents,
  type CartLine,
  cartSchema,
  type CartStore,
  EMPTY_CART,
} from '@/domain/cart/cart';
import { MAX_ORDER_LINES } from '@/domain/limits';

import { createPersistedState } from './persistedState';

export const cartState = createPersistedState('cart', cartSchema, EMPTY_CART);
export const useCart = cartState.useStore;

export const shoppingListState = createPersistedState(
  'shoppingList',
  z.object({ text: z.string() }),
  { text: '' },
);

/** Starts a new cart. An unresolved order request is kept, since it must still be resolved. */
export function replaceCart(store: CartStore | null, contents?: CartContents): void {
  const { pendingRequestId } = cartState.getState();
  void cartState.update({ ...EMPTY_CART, ...contents, store, pendingRequestId });
}

export function setCartLines(lines: CartLine[]): void {
  if (lines.length > MAX_ORDER_LINES) throw new AppError({ code: 'cart_full' });
  if (lines.length === 0) replaceCart(null);
  else void cartState.update({ lines });
}

export function changeCartQuantity(line: CartLine, difference: number): void {
  setCartLines(addToLines(cartState.getState().lines, { ...line, quantity: difference }));
}
