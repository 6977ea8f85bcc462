import { compact } from 'es-toolkit';
import { useNavigation } from 'expo-router';

import { useAdapters } from '@/contexts/AdaptersContext';
import type { ErrorDetails } from '@/domain/api/errors';
import { findDeliveryError } from '@/domain/orders/delivery';
import { noteSchema } from '@/domain/orders/forms';
import { createStoreQuery } from '@/services/stores';
import { useCart } from '@/state/cart';
import { isOrderRefusal, submitCart, useCheckoutStatus } from '@/state/checkout';
import { useIsOnline } from '@/state/connection';
import { describeErrorDetails } from '@/translation/describeError';

import { useAddresses } from '../account/useAddresses';
import { openOrder } from '../navigation';
import { useAction } from '../useAction';
import { useLiveQuery } from '../useLiveQuery';
import { useLocale } from '../useLocale';
import { useNow } from '../useNow';
import { useLineConflicts } from './useLineConflicts';

export function useCheckout(storeId: string) {
  const { t } = useLocale();
  const { notifications } = useAdapters();
  const navigation = useNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const cart = useCart();
  const { isSubmitting } = useCheckoutStatus();
  const { deliveryAddress } = useAddresses();
  const store = useLiveQuery(createStoreQuery(storeId)).data;
  const { reportConflicts, ...lineConflicts } = useLineConflicts(storeId, cart.lines);

  const storeError: ErrorDetails | null | undefined =
    store === null
      ? { code: 'store_deleted' }
      : store && findDeliveryError(store, deliveryAddress, now);
  const noteError = noteSchema.safeParse(cart.note).error?.issues[0]?.message;
  const [blockingReason] = compact([
    storeError && describeErrorDetails(t, storeError),
    lineConflicts.conflicts.length > 0 && t('cart.checkMarkedItems'),
    noteError && t('cart.shortenNote'),
  ]);
  const canSubmit =
    isOnline && deliveryAddress !== undefined && !blockingReason && !cart.pendingRequestId;

  const submit = useAction(async () => {
    if (!canSubmit) return;
    try {
      const order = await submitCart(deliveryAddress.id);
      if (!order) return;
      openOrder(order, 'customer', navigation.isFocused() ? 'replace' : 'navigate');
      void notifications.requestPermission();
    } catch (error) {
      // Otherwise the outcome is unknown, and usePendingOrderRecovery reports it.
      if (!isOrderRefusal(error)) return;
      if (error.details.code === 'line_conflicts') reportConflicts(error.details.conflicts);
      throw error;
    }
  });

  return {
    ...lineConflicts,
    cart,
    store,
    deliveryAddress,
    storeError,
    noteError,
    blockingReason,
    canSubmit,
    isSubmitting,
    submit: submit.run,
  };
}
