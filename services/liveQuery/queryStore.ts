import { AppError } from '@/domain/api/errors';
import { SECOND_MS } from '@/domain/time';

import { REQUEST_TIMEOUT_MS } from '../firebase/sendRequest';
import { readCacheEntry, writeCacheEntry } from '../storage/queryCache';
import type { LiveQuery, QueryState } from './types';

// Lets the next screen take over a subscription without reading its documents again.
const DISPOSE_DELAY_MS = SECOND_MS;

const storesByKey = new Map<string, QueryStore<unknown>>();

/** Holds one query's state, and its server subscription while it has listeners. */
class QueryStore<Data> {
  private state: QueryState<Data> = { data: undefined, status: 'loading' };
  private readonly listeners = new Set<() => void>();
  private readonly query: LiveQuery<Data>;
  private connection: AbortController | undefined;
  private disposeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(query: LiveQuery<Data>) {
    this.query = query;
  }

  getState = (): QueryState<Data> => this.state;

  subscribe = (listener: () => void): (() => void) => {
    clearTimeout(this.disposeTimer);
    storesByKey.set(this.query.key, this);
    this.listeners.add(listener);
    if (!this.connection) void this.connect();
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) this.disposeTimer = setTimeout(this.dispose, DISPOSE_DELAY_MS);
    };
  };

  retry = (): void => {
    if (this.state.status === 'failed' || this.state.status === 'disconnected') void this.connect();
  };

  dispose = (): void => {
    this.connection?.abort();
    this.connection = undefined;
    if (storesByKey.get(this.query.key) === this) storesByKey.delete(this.query.key);
  };

  /** Supplies data that is already at hand, to show until the server answers. */
  prime(data: Data): void {
    if (this.state.status !== 'live') this.setState({ ...this.state, data });
  }

  private setState(state: QueryState<Data>): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }

  private async connect(): Promise<void> {
    this.connection?.abort();
    this.connection = new AbortController();
    const { signal } = this.connection;
    const { query } = this;

    const update = (changes: Partial<QueryState<Data>>) => {
      if (!signal.aborted) this.setState({ ...this.state, error: undefined, ...changes });
    };
    update({ status: 'loading' });
    if (this.state.data === undefined) {
      const storedData = await readCacheEntry(query.key, query.schema);
      if (signal.aborted) return;
      update({ data: this.state.data ?? storedData });
    }

    const responseTimer = setTimeout(() => {
      if (this.state.status === 'loading') update({ status: 'disconnected' });
    }, query.timeoutMs ?? REQUEST_TIMEOUT_MS);
    const unsubscribe = query.subscribe(
      {
        onData(data) {
          if (signal.aborted) return;
          update({ data, status: 'live' });
          void writeCacheEntry(query.key, query.serialize?.(data) ?? data, query.isPinned);
        },
        onDisconnect: () => update({ status: 'disconnected' }),
        onError: (error) => update({ status: 'failed', error }),
      },
      this.state.data,
    );
    signal.addEventListener('abort', () => {
      clearTimeout(responseTimer);
      unsubscribe();
    });
  }
}

export function getQueryStore<Data>(query: LiveQuery<Data>): QueryStore<Data> {
  const store =
    (storesByKey.get(query.key) as QueryStore<Data> | undefined) ?? new QueryStore(query);
  storesByKey.set(query.key, store);
  return store;
}

/** Resolves with the query's data once the server has confirmed it. */
export function fetchLiveData<Data>(query: LiveQuery<Data>): Promise<Data> {
  const store = getQueryStore(query);
  store.retry();
  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe(settleIfReady);
    settleIfReady();

    function settleIfReady() {
      const { data, status, error } = store.getState();
      if (status === 'loading') return;
      unsubscribe();
      if (status === 'live' && data !== undefined) resolve(data);
      else reject(error ?? new AppError({ code: 'network' }));
    }
  });
}

export function retryAllQueries(): void {
  storesByKey.forEach((store) => store.retry());
}

export function disposeAllQueries(): void {
  storesByKey.forEach((store) => store.dispose());
}
