import { countBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { sortStoresByRating } from '@/domain/stores/nearby';
import type { StoreType } from '@/domain/stores/store';
import { useStoreSort } from '@/state/storeSort';

import { useNearbyStores } from './useNearbyStores';

export function useStoreList(isSearching: boolean) {
  const { sortKey } = useStoreSort();
  const [typeFilter, setTypeFilter] = useState<StoreType | null>(null);
  const [hasRequestedAll, setHasRequestedAll] = useState(false);
  const needsAllStores =
    hasRequestedAll || isSearching || typeFilter !== null || sortKey === 'rating';
  const nearby = useNearbyStores(needsAllStores);

  const stores = useMemo(() => {
    const matches = (nearby.data ?? []).filter((store) => !typeFilter || store.type === typeFilter);
    return sortKey === 'rating' ? sortStoresByRating(matches) : matches;
  }, [nearby.data, typeFilter, sortKey]);

  return {
    nearby,
    stores,
    sortKey,
    typeFilter,
    setTypeFilter,
    countsByType: nearby.isComplete ? countBy(nearby.data ?? [], (store) => store.type) : undefined,
    pagination: {
      hasMore: nearby.data !== undefined && !nearby.isComplete,
      isLoadingMore: needsAllStores && nearby.status === 'loading',
      loadMore() {
        setHasRequestedAll(true);
        nearby.retry();
      },
    },
  };
}

export type StoreList = ReturnType<typeof useStoreList>;
