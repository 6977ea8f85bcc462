import { router, useFocusEffect, useNavigation, useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useShowDialog } from '@/contexts/ShowDialogContext';
import type { Role } from '@/domain/account/user';
import type { Order } from '@/domain/orders/order';
import type { Store } from '@/domain/stores/store';
import { getQueryStore } from '@/services/liveQuery/queryStore';
import { createOrderQuery } from '@/services/orders';
import { createStoreQuery } from '@/services/stores';

import { useLocale } from './useLocale';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function getOrderHref(orderId: string, role: Role) {
  return role === 'owner' ? (`/store-order/${orderId}` as const) : (`/order/${orderId}` as const);
}

// These pass on the document that the caller has, so the next screen opens without waiting.
export function openOrder(
  order: Order,
  role: Role,
  method: 'navigate' | 'replace' = 'navigate',
): void {
  getQueryStore(createOrderQuery(order.id)).prime(order);
  router[method](getOrderHref(order.id, role));
}

export function openStore(store: Store): void {
  getQueryStore(createStoreQuery(store.id)).prime(store);
  router.navigate(`/store/${store.id}`);
}

/** Sends Android's back button to `onBack` while the screen is focused. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useLocale();
  const showDialog = useShowDialog();
  return () =>
    showDialog({
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      dismissLabel: t('common.keepEditing'),
    });
}

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Returns a function that closes the
 * screen without asking, unless the user has already left it.
 */
export function useCloseScreen(hasUnsavedChanges = false): () => void {
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const container = useNavigationContainerRef();
  const isClosing = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isClosing.current || (await confirmDiscard())) container.dispatch(data.action);
  });

  return () => {
    isClosing.current = true;
    if (navigation.isFocused()) goBack();
  };
}
