import { limit, Timestamp, where } from 'firebase/firestore';
import * as z from 'zod/mini';

import {
  applyItemChanges,
  decodeItemRow,
  encodeItemRow,
  type ItemChange,
  itemChangeSchema,
  itemRowSchema,
  SYNC_MARGIN_MS,
} from '@/domain/catalogue/sync';
import { MINUTE_MS } from '@/domain/time';

import { callFunction } from './firebase/callFunction';
import { buildQuery, watchQuery } from './firebase/firestore';
import { fetchLiveData } from './liveQuery/queryStore';
import type { LiveQuery, QueryObserver } from './liveQuery/types';

// Beyond this many changes, downloading the packed catalogue again costs fewer reads.
const MAX_CATCH_UP_CHANGES = 40;

const deviceCatalogueSchema = z.object({
  items: z.array(z.pipe(itemRowSchema, z.transform(decodeItemRow))),
  /** Server time up to which `items` includes every change. */
  cursor: z.number(),
  /** The newest change seen: its server time, and the device time at which it arrived. */
  newestChange: z.object({ updatedAt: z.number(), receivedAt: z.number() }),
});
type DeviceCatalogue = z.infer<typeof deviceCatalogueSchema>;

const itemDocumentSchema = z.extend(itemChangeSchema, {
  updatedAt: z.pipe(
    z.instanceof(Timestamp),
    z.transform((timestamp) => timestamp.toMillis()),
  ),
});

/** Applies a server snapshot of the changes after `catalogue.cursor`. */
function mergeChanges(catalogue: DeviceCatalogue, changes: ItemChange[]): DeviceCatalogue {
  const { newestChange } = catalogue;
  const updatedAt = changes.reduce((latest, change) => Math.max(latest, change.updatedAt), 0);
  // A change that arrived a margin ago proves that server time is now a margin past it.
  const settledTime =
    Date.now() - newestChange.receivedAt > SYNC_MARGIN_MS ? newestChange.updatedAt : 0;
  return {
    items: applyItemChanges(catalogue.items, changes),
    cursor: Math.max(catalogue.cursor, settledTime, updatedAt - SYNC_MARGIN_MS),
    newestChange:
      updatedAt > newestChange.updatedAt ? { updatedAt, receivedAt: Date.now() } : newestChange,
  };
}

async function downloadCatalogue(storeId: string): Promise<DeviceCatalogue> {
  const { rows, cursor } = await callFunction('getCatalogue', { storeId });
  return { items: rows.map(decodeItemRow), cursor, newestChange: { updatedAt: 0, receivedAt: 0 } };
}

function subscribeToCatalogue(
  storeId: string,
  observer: QueryObserver<DeviceCatalogue>,
  cachedCatalogue?: DeviceCatalogue,
) {
  let isActive = true;
  let stopWatching: (() => void) | undefined;

  function watchChanges(initialCatalogue: DeviceCatalogue, maxChangeCount?: number) {
    let catalogue = initialCatalogue;
    const changesQuery = buildQuery(
      'items',
      where('storeId', '==', storeId),
      where('updatedAt', '>', Timestamp.fromMillis(catalogue.cursor)),
      ...(maxChangeCount ? [limit(maxChangeCount)] : []),
    );
    stopWatching = watchQuery(changesQuery, itemDocumentSchema, {
      ...observer,
      onData(changes) {
        if (changes.length === maxChangeCount) return downloadAndWatch();
        catalogue = mergeChanges(catalogue, changes);
        observer.onData(catalogue);
      },
    });
  }

  function downloadAndWatch() {
    stopWatching?.();
    downloadCatalogue(storeId).then((catalogue) => {
      if (!isActive) return;
      observer.onData(catalogue);
      watchChanges(catalogue);
    }, observer.onError);
  }

  if (cachedCatalogue) watchChanges(cachedCatalogue, MAX_CATCH_UP_CHANGES);
  else downloadAndWatch();

  return () => {
    isActive = false;
    stopWatching?.();
  };
}

/** A first visit downloads the packed catalogue. Later visits read only the items that changed. */
export function createCatalogueQuery(storeId: string): LiveQuery<DeviceCatalogue> {
  return {
    key: `catalogue/${storeId}`,
    schema: deviceCatalogueSchema,
    timeoutMs: MINUTE_MS,
    serialize: (catalogue) => ({ ...catalogue, items: catalogue.items.map(encodeItemRow) }),
    subscribe: (observer, cachedCatalogue) =>
      subscribeToCatalogue(storeId, observer, cachedCatalogue),
  };
}

export async function fetchCatalogueItems(storeId: string) {
  return (await fetchLiveData(createCatalogueQuery(storeId))).items;
}
