import { noop } from 'es-toolkit';
import { useEffect, useSyncExternalStore } from 'react';

import { getQueryStore } from '@/services/liveQuery/queryStore';
import type { LiveQuery, QueryState } from '@/services/liveQuery/types';
import { trackStaleQuery } from '@/state/queryFailures';

export interface QueryResult<Data> extends QueryState<Data> {
  retry: () => void;
}

const IDLE_STATE: QueryState<never> = { data: undefined, status: 'loading' };
const IDLE_STORE = { subscribe: () => noop, getState: () => IDLE_STATE, retry: noop };

/** Subscribes to `query` while the component is mounted. A null `query` stays in the loading state. */
export function useLiveQuery<Data>(query: LiveQuery<Data> | null): QueryResult<Data> {
  const store = query ? getQueryStore(query) : IDLE_STORE;
  const state = useSyncExternalStore<QueryState<Data>>(store.subscribe, store.getState);
  const isStale = state.status === 'failed' && state.data !== undefined;
  useEffect(() => (isStale ? trackStaleQuery() : undefined), [isStale]);
  return { ...state, retry: store.retry };
}
