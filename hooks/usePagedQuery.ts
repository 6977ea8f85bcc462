import { uniqBy } from 'es-toolkit';
import { useState } from 'react';

import { PAGE_SIZE } from '@/services/liveQuery/createPagedQuery';
import type { PagedQuery } from '@/services/liveQuery/types';

import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

export interface Pagination {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

export function usePagedQuery<Entry extends { id: string }>(query: PagedQuery<Entry> | null) {
  const firstPage = useLiveQuery(query);
  const [loaded, setLoaded] = useState<{ entries: Entry[]; hasMore: boolean }>();

  // The loaded entries continue from the live page's last entry, which shifts as new ones arrive.
  const liveEntries = firstPage.data ?? [];
  const joinIndex = loaded?.entries.findIndex((entry) => entry.id === liveEntries.at(-1)?.id) ?? -1;
  const continuation = joinIndex >= 0 && liveEntries.length === PAGE_SIZE ? loaded : undefined;
  const entries = uniqBy(
    [...liveEntries, ...(continuation?.entries.slice(joinIndex) ?? [])],
    (entry) => entry.id,
  );

  const loadMore = useAction(async () => {
    const lastEntry = entries.at(-1);
    if (!query || !lastEntry) return;
    const page = await query.fetchPageAfter(lastEntry);
    setLoaded({ entries: [...entries, ...page], hasMore: page.length === PAGE_SIZE });
  });

  const pagination: Pagination = {
    hasMore: continuation?.hasMore ?? liveEntries.length === PAGE_SIZE,
    isLoadingMore: loadMore.isPending,
    loadMore: loadMore.run,
  };
  return { ...firstPage, data: firstPage.data && entries, pagination };
}
