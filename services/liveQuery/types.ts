import type * as z from 'zod/mini';

export interface QueryObserver<Data> {
  /** Receives data that the server has confirmed as current. */
  onData: (data: Data) => void;
  onDisconnect: () => void;
  onError: (error: unknown) => void;
}

/** Data that is shown from device storage at once and then kept current from the server. */
export interface LiveQuery<Data> {
  /** Queries with equal keys share one subscription and one storage entry. */
  key: string;
  /** Parses the stored JSON. An entry that fails is ignored. */
  schema: z.ZodMiniType<Data>;
  /** Converts data to the form that `schema` parses, where the two differ. */
  serialize?(data: Data): unknown;
  /** A pinned entry is never evicted to make room for another. */
  isPinned?: boolean;
  /** Overrides the time allowed for the first response. */
  timeoutMs?: number;
  subscribe(observer: QueryObserver<Data>, cachedData: Data | undefined): () => void;
}

/** A newest-first list whose first page is live. */
export interface PagedQuery<Entry> extends LiveQuery<Entry[]> {
  fetchPageAfter(lastEntry: Entry): Promise<Entry[]>;
}

export interface QueryState<Data> {
  data: Data | undefined;
  /** `data` is known to be current only while the status is `live`. */
  status: 'loading' | 'live' | 'disconnected' | 'failed';
  error?: unknown;
}
