import { useEffect, useEffectEvent } from 'react';

import { useShowDialog } from '@/contexts/ShowDialogContext';
import { formatRupees } from '@/domain/money';
import type { Order } from '@/domain/orders/order';
import { SECOND_MS } from '@/domain/time';
import { useCart } from '@/state/cart';
import { resolvePendingRequest, useCheckoutStatus } from '@/state/checkout';
import { useIsOnline } from '@/state/connection';
import { useSessionState } from '@/state/session';

import { openOrder } from '../navigation';
import { useLocale } from '../useLocale';

const RETRY_INTERVAL_MS = 3 * SECOND_MS;

/** Finds out what happened to an order request that got no reply, and tells the customer `userId`. */
export function usePendingOrderRecovery(userId: string): void {
  const { t } = useLocale();
  const showDialog = useShowDialog();
  const isOnline = useIsOnline();
  const { isSubmitting } = useCheckoutStatus();
  const pendingRequestId = useCart((cart) => cart.pendingRequestId);

  const reportOutcome = useEffectEvent(async (order: Order | null) => {
    if (useSessionState.getState().userId !== userId) return;
    if (!order)
      return showDialog({ title: t('cart.notPlacedTitle'), message: t('cart.notPlacedMessage') });
    const shouldOpen = await showDialog({
      title: t('cart.placedTitle'),
      message: t('cart.placedMessage', {
        store: order.storeName,
        total: formatRupees(order.total),
      }),
      confirmLabel: t('cart.viewOrder'),
      dismissLabel: t('common.close'),
    });
    if (shouldOpen) openOrder(order, 'customer');
  });

  useEffect(() => {
    if (!pendingRequestId || isSubmitting || !isOnline) return undefined;
    let isActive = true;
    function attemptResolution(requestId: string) {
      if (!isActive) return;
      resolvePendingRequest(requestId).then(
        (order) => reportOutcome(order),
        () => setTimeout(() => attemptResolution(requestId), RETRY_INTERVAL_MS),
      );
    }
    attemptResolution(pendingRequestId);
    return () => {
      isActive = false;
    };
  }, [pendingRequestId, isSubmitting, isOnline]);
}
