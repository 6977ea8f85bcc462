import { DELETED_USER_ID } from '@/domain/account/user';
import { AppError } from '@/domain/api/errors';
import { buildReorderContents } from '@/domain/cart/contents';
import type { Order } from '@/domain/orders/order';
import { fetchCatalogueItems } from '@/services/catalogue';

import { useAction } from '../useAction';
import { useCartActions } from './useCartActions';

export function useReorder(order: Order) {
  const { fillCart } = useCartActions();
  return useAction(async () => {
    if (order.ownerId === DELETED_USER_ID) throw new AppError({ code: 'store_deleted' });
    const items = await fetchCatalogueItems(order.storeId);
    await fillCart(
      { id: order.storeId, name: order.storeName },
      buildReorderContents(order, items),
    );
  });
}
