import { chunk } from 'es-toolkit';
import { Filter, Timestamp } from 'firebase-admin/firestore';

import { applyItemChanges, type ItemChange, SYNC_MARGIN_MS } from '@/domain/catalogue/sync';

import type { ServerContext } from '../context';
import { getCollection } from '../database';
import { logError } from '../logging';
import type { Catalogue } from './catalogueCache';
import { readPackedCatalogue, writePackedCatalogue } from './catalogueChunks';

export const REPACK_CHANGE_COUNT = 10;
// A query may have 30 disjunctions, and 100 filters and sort orders in all.
const STORES_PER_QUERY = 15;

interface StoreCatalogue extends Catalogue {
  storeId: string;
}

async function loadPackedCatalogue(
  { db, catalogueCache }: ServerContext,
  storeId: string,
): Promise<StoreCatalogue> {
  return { storeId, ...(catalogueCache.get(storeId) ?? (await readPackedCatalogue(db, storeId))) };
}

/** Reads the changes after each catalogue's cursor in one query, since even an empty query costs a read. */
async function readChanges({ db }: ServerContext, catalogues: StoreCatalogue[]) {
  const storeFilters = catalogues.map(({ storeId, cursor }) =>
    Filter.and(
      Filter.where('storeId', '==', storeId),
      Filter.where('updatedAt', '>', Timestamp.fromMillis(cursor)),
    ),
  );
  const snapshot = await getCollection(db, 'items')
    .where(Filter.or(...storeFilters))
    .get();
  const changes = snapshot.docs.map((document) => {
    const item = document.data();
    return { ...item, id: document.id, updatedAt: item.updatedAt.toMillis() };
  });
  return { changes, readTime: snapshot.readTime.toMillis() };
}

async function updateCatalogue(
  { db, catalogueCache }: ServerContext,
  { storeId, ...packed }: StoreCatalogue,
  changes: ItemChange[],
  readTime: number,
): Promise<Catalogue> {
  const items = applyItemChanges(packed.items, changes);
  const cursor = Math.max(packed.cursor, readTime - SYNC_MARGIN_MS);

  const needsRepack =
    changes.filter((change) => change.updatedAt <= cursor).length >= REPACK_CHANGE_COUNT;
  catalogueCache.set(storeId, { items, cursor: needsRepack ? cursor : packed.cursor });
  if (needsRepack) {
    await writePackedCatalogue(db, storeId, { items, cursor }).catch((error: unknown) =>
      logError('writePackedCatalogue', error),
    );
  }
  return { items, cursor };
}

/**
 * Returns a store's current items: its packed catalogue plus the changes since. The first load that
 * finds `REPACK_CHANGE_COUNT` changes older than the sync margin repacks it, so an import costs one repack.
 */
export async function loadCatalogue(context: ServerContext, storeId: string): Promise<Catalogue> {
  const packed = await loadPackedCatalogue(context, storeId);
  const { changes, readTime } = await readChanges(context, [packed]);
  return updateCatalogue(context, packed, changes, readTime);
}

async function loadCatalogueBatch(context: ServerContext, storeIds: string[]) {
  const packs = await Promise.all(storeIds.map((storeId) => loadPackedCatalogue(context, storeId)));
  const { changes, readTime } = await readChanges(context, packs);
  return Promise.all(
    packs.map(async (packed) => {
      const storeChanges = changes.filter((change) => change.storeId === packed.storeId);
      return { ...packed, ...(await updateCatalogue(context, packed, storeChanges, readTime)) };
    }),
  );
}

/** Returns what `loadCatalogue` would for each of `storeIds`, in order, with fewer queries. */
export async function loadCatalogues(
  context: ServerContext,
  storeIds: string[],
): Promise<StoreCatalogue[]> {
  const batches = chunk(storeIds, STORES_PER_QUERY);
  return (await Promise.all(batches.map((batch) => loadCatalogueBatch(context, batch)))).flat();
}
