import { useEffect, useEffectEvent, useState } from 'react';

import { MAX_STORES_PER_SEARCH } from '@/domain/limits';
import { isStoreOpen } from '@/domain/stores/availability';
import { watchReconnection } from '@/state/connection';

import type { QueryResult } from '../useLiveQuery';
import { useNow } from '../useNow';
import { useNearbyStores } from './useNearbyStores';

/**
 * Runs `fetchBatch` over the nearest open stores, and over the next nearest on `loadMore`.
 * The request is fixed for the component's lifetime: give the component a `key` to change it.
 */
export function useCrossStoreRequest<Result extends { storeId: string }>(
  fetchBatch: (storeIds: string[]) => Promise<Result[]>,
  excludedStoreId?: string,
) {
  const now = useNow();
  const [batches, setBatches] = useState<{ storeIds: string[]; results: Result[] }[]>([]);
  const [requestedBatchCount, setRequestedBatchCount] = useState(1);
  const [error, setError] = useState<unknown>();
  const nearby = useNearbyStores(requestedBatchCount > 1);

  const openStores = (nearby.data ?? []).filter(
    (store) => store.id !== excludedStoreId && isStoreOpen(store, now),
  );
  const searchedIds = new Set(batches.flatMap((batch) => batch.storeIds));
  const remainingIds = openStores.map((store) => store.id).filter((id) => !searchedIds.has(id));
  const isBatchDue = batches.length < requestedBatchCount && !error;
  const canFetch =
    isBatchDue && (requestedBatchCount === 1 ? nearby.data !== undefined : nearby.isComplete);

  const fetchNextBatch = useEffectEvent(() => {
    const storeIds = remainingIds.slice(0, MAX_STORES_PER_SEARCH);
    fetchBatch(storeIds).then(
      (results) => setBatches([...batches, { storeIds, results }]),
      setError,
    );
  });
  useEffect(() => {
    if (canFetch) fetchNextBatch();
  }, [canFetch]);

  // Clearing the error repeats the failed batch.
  useEffect(() => watchReconnection(() => setError(undefined)), []);

  const resultsByStoreId = new Map(
    batches.flatMap((batch) => batch.results).map((result) => [result.storeId, result]),
  );
  const results = openStores.flatMap((store) => {
    const result = resultsByStoreId.get(store.id);
    return result ? [{ ...result, store }] : [];
  });

  function requestNextBatch() {
    setError(undefined);
    setRequestedBatchCount(batches.length + 1);
    nearby.retry();
  }

  const query: QueryResult<typeof results> = {
    data: batches.length > 0 ? results : undefined,
    status: error ? 'failed' : canFetch ? 'loading' : nearby.status,
    error: error ?? nearby.error,
    retry: requestNextBatch,
  };
  return {
    query,
    searchedCount: searchedIds.size,
    pagination: {
      hasMore: batches.length > 0 && (remainingIds.length > 0 || !nearby.isComplete),
      isLoadingMore: isBatchDue && query.status === 'loading',
      loadMore: requestNextBatch,
    },
  };
}
