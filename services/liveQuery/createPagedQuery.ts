import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
} from 'firebase/firestore';
import * as z from 'zod/mini';

import { parseDocument, watchQuery } from '../firebase/firestore';
import { sendRequest } from '../firebase/sendRequest';
import type { PagedQuery } from './types';

export const PAGE_SIZE = 15;

interface PagedQueryOptions<Entry> {
  key: string;
  isPinned?: boolean;
  source: Query;
  entrySchema: z.ZodMiniType<Entry>;
  timeField: string;
  /** Returns the entry's value of `timeField`. */
  getTime: (entry: Entry) => number | null | undefined;
}

export function createPagedQuery<Entry extends { id: string }>(
  options: PagedQueryOptions<Entry>,
): PagedQuery<Entry> {
  const { key, isPinned, source, entrySchema, timeField, getTime } = options;
  const firstPage = query(
    source,
    orderBy(timeField, 'desc'),
    orderBy(documentId(), 'desc'),
    limit(PAGE_SIZE),
  );
  return {
    key,
    isPinned,
    schema: z.array(entrySchema),
    subscribe: (observer) => watchQuery(firstPage, entrySchema, observer),
    async fetchPageAfter(lastEntry) {
      const nextPage = query(firstPage, startAfter(getTime(lastEntry), lastEntry.id));
      const snapshot = await sendRequest(() => getDocsFromServer(nextPage));
      return snapshot.docs.map((document) => parseDocument(entrySchema, document));
    },
  };
}
