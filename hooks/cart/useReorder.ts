import { router } from 'expo-router';

import { useShowDialog } from '@/contexts/ShowDialogContext';
import { DELETED_USER_ID } from '@/domain/account/user';
import { AppError } from '@/domain/api/errors';
import { buildReorderContents } from '@/domain/cart/contents';
import type { Order } from '@/domain/orders/order';
import { saveAddress } from '@/services/addresses';
import { fetchCatalogueItems } from '@/services/catalogue';

import { useAddresses } from '../account/useAddresses';
import { useAction } from '../useAction';
import { useLocale } from '../useLocale';
import { useFillCart } from './useFillCart';

/** Returns a function that offers to switch to the address of `order`, if another one is selected. */
function useRestoreAddress(order: Order) {
  const { t } = useLocale();
  const showDialog = useShowDialog();
  const { data: addresses = [], deliveryAddress } = useAddresses();
  const address = [deliveryAddress, ...addresses].find(
    (candidate) => candidate?.text === order.addressText,
  );

  return async () => {
    if (!address || !deliveryAddress || address === deliveryAddress) return;
    const shouldSwitch = await showDialog({
      title: t('address.sameAgainTitle', { label: address.label }),
      confirmLabel: t('address.deliverToLabel', { label: address.label }),
      dismissLabel: t('address.deliverToLabel', { label: deliveryAddress.label }),
    });
    if (shouldSwitch)
      await saveAddress(order.customerId, { ...address, isDefault: true }, addresses);
  };
}

export function useReorder(order: Order) {
  const fillCart = useFillCart();
  const restoreAddress = useRestoreAddress(order);
  return useAction(async () => {
    if (order.ownerId === DELETED_USER_ID) throw new AppError({ code: 'store_deleted' });
    await restoreAddress();
    const items = await fetchCatalogueItems(order.storeId);
    await fillCart(
      { id: order.storeId, name: order.storeName },
      buildReorderContents(order, items),
    );
  });
}

export function useReorderElsewhere(order: Order) {
  const restoreAddress = useRestoreAddress(order);
  return useAction(async () => {
    await restoreAddress();
    router.push({
      pathname: '/other-stores',
      params: { storeId: order.storeId, orderId: order.id },
    });
  });
}
