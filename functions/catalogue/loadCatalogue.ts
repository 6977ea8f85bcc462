import { Timestamp } from 'firebase-admin/firestore';

import { applyItemChanges, SYNC_MARGIN_MS } from '@/domain/catalogue/sync';

import type { ServerContext } from '../context';
import { getCollection } from '../database';
import { logError } from '../logging';
import type { Catalogue } from './catalogueCache';
import { readPackedCatalogue, writePackedCatalogue } from './catalogueChunks';

export const REPACK_CHANGE_COUNT = 10;

/**
 * Returns a store's current items: its packed catalogue plus the changes since. The first load that
 * finds `REPACK_CHANGE_COUNT` changes older than the sync margin repacks it, so an import costs one repack.
 */
export async function loadCatalogue(
  { db, catalogueCache }: ServerContext,
  storeId: string,
): Promise<Catalogue> {
  const packed = catalogueCache.get(storeId) ?? (await readPackedCatalogue(db, storeId));
  const snapshot = await getCollection(db, 'items')
    .where('storeId', '==', storeId)
    .where('updatedAt', '>', Timestamp.fromMillis(packed.cursor))
    .get();
  const changes = snapshot.docs.map((document) => {
    const item = document.data();
    return { ...item, id: document.id, updatedAt: item.updatedAt.toMillis() };
  });
  const items = applyItemChanges(packed.items, changes);
  const cursor = Math.max(packed.cursor, snapshot.readTime.toMillis() - SYNC_MARGIN_MS);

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
