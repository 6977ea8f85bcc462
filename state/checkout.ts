import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { AppError } from '@/domain/api/errors';
import { subtractOrderedLines } from '@/domain/cart/cart';
import type { Order } from '@/domain/orders/order';
import { callFunction } from '@/services/firebase/callFunction';

import { cartState, setCartLines } from './cart';

export const useCheckoutStatus = create(() => ({ isSubmitting: false }));

/** True if the server answered that it created no order. After any other error the outcome is unknown. */
export function isOrderRefusal(error: unknown): error is AppError {
  return error instanceof AppError && error.details.code !== 'network';
}

function finishRequest(requestId: string, order: Order | null): void {
  const { store, lines, pendingRequestId } = cartState.getState();
  // The user may have signed out while the request was in flight.
  if (pendingRequestId !== requestId) return;
  if (order && order.storeId === store?.id) setCartLines(subtractOrderedLines(lines, order.lines));
  void cartState.update({ pendingRequestId: null });
}

/** Places the cart as an order. Resolves to null, sending nothing, while an earlier request is unresolved. */
export async function submitCart(addressId: string): Promise<Order | null> {
  const { store, lines, note, missingItemPolicy, pendingRequestId } = cartState.getState();
  if (!store || pendingRequestId) return null;

  const requestId = randomUUID();
  useCheckoutStatus.setState({ isSubmitting: true });
  try {
    // The id must be on disk first: after a crash it is the only way to learn the outcome.
    const isSaved = await cartState.update({ pendingRequestId: requestId });
    if (!isSaved) throw new AppError({ code: 'storage_full' });
    const order = await callFunction('placeOrder', {
      requestId,
      storeId: store.id,
      addressId,
      lines,
      note,
      missingItemPolicy,
    });
    finishRequest(requestId, order);
    return order;
  } catch (error) {
    if (isOrderRefusal(error)) finishRequest(requestId, null);
    throw error;
  } finally {
    useCheckoutStatus.setState({ isSubmitting: false });
  }
}

/** Returns the order that `requestId` created, or null once the server has voided the request. */
export async function resolvePendingRequest(requestId: string): Promise<Order | null> {
  const order = await callFunction('resolveOrderRequest', { requestId });
  finishRequest(requestId, order);
  return order;
}
