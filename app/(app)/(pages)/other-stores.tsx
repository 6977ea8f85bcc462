import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/frame/Screen';
import { RejectionBanner } from '@/components/orders/OrderBanners';
import { StoreComparisons } from '@/components/search/StoreComparisons';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { buildMovedContents } from '@/domain/cart/contents';
import type { Store } from '@/domain/stores/store';
import { useAddresses } from '@/hooks/account/useAddresses';
import { useFillCart } from '@/hooks/cart/useFillCart';
import { type MoveSource, useLinesToMove } from '@/hooks/cart/useLinesToMove';
import { useLocale } from '@/hooks/useLocale';
import { fetchCatalogueItems } from '@/services/catalogue';

export default function OtherStoresScreen() {
  const { t } = useLocale();
  const source = useLocalSearchParams<MoveSource>();
  const { query, order, instructions, includesCurrentCart } = useLinesToMove(source);
  const fillCart = useFillCart();
  const { deliveryAddress } = useAddresses();
  const lines = query.data ?? [];

  async function moveCart(store: Store) {
    const contents = buildMovedContents(lines, await fetchCatalogueItems(store.id));
    await fillCart(store, { ...contents, ...instructions }, includesCurrentCart);
  }

  return (
    <Screen title={t('move.title')}>
      {order && <RejectionBanner order={order} role="customer" />}
      <QueryFallback query={query}>
        <StoreComparisons
          key={deliveryAddress?.id}
          basket={{ lines }}
          excludedStoreId={source.storeId}
          actionLabel={t('move.moveHere')}
          onChoose={moveCart}
        />
      </QueryFallback>
    </Screen>
  );
}
