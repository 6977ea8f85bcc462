import type { Firestore } from 'firebase-admin/firestore';

import type { Item } from '@/domain/catalogue/item';
import { decodeItemRow, encodeItemRow, type ItemRow } from '@/domain/catalogue/sync';

import { getCollection, getDocumentRef } from '../database';
import type { Catalogue } from './catalogueCache';

// A Firestore document holds 1,048,576 bytes.
const MAX_CHUNK_BYTES = 900_000;

function queryChunks(db: Firestore, storeId: string) {
  return getCollection(db, 'catalogueChunks').where('storeId', '==', storeId);
}

function encodeChunks(items: Item[]): string[] {
  let currentRows: string[] = [];
  let currentBytes = 0;
  const chunks = [currentRows];
  for (const item of items) {
    const rowJson = JSON.stringify(encodeItemRow(item));
    const rowBytes = Buffer.byteLength(rowJson) + 1;
    if (currentBytes + rowBytes > MAX_CHUNK_BYTES) {
      currentRows = [];
      currentBytes = 0;
      chunks.push(currentRows);
    }
    currentRows.push(rowJson);
    currentBytes += rowBytes;
  }
  return chunks.map((rows) => `[${rows.join(',')}]`);
}

/** Reads a store's packed catalogue. One query sees all chunks at the same instant. */
export async function readPackedCatalogue(db: Firestore, storeId: string): Promise<Catalogue> {
  const chunks = (await queryChunks(db, storeId).get()).docs.map((snapshot) => snapshot.data());
  return {
    items: chunks.flatMap((chunk) => (JSON.parse(chunk.rowsJson) as ItemRow[]).map(decodeItemRow)),
    cursor: chunks[0]?.cursor ?? 0,
  };
}

/** Replaces all of a store's chunks atomically, unless they are newer or the store is deleted. */
export function writePackedCatalogue(
  db: Firestore,
  storeId: string,
  { items, cursor }: Catalogue,
): Promise<void> {
  const chunks = encodeChunks(items);
  const getChunkRef = (index: number) =>
    getDocumentRef(db, 'catalogueChunks', `${storeId}_${index}`);

  return db.runTransaction(
    async (transaction) => {
      const store = await transaction.get(getDocumentRef(db, 'stores', storeId));
      const firstChunk = (await transaction.get(getChunkRef(0))).data();
      if (!store.exists || (firstChunk?.cursor ?? 0) >= cursor) return;

      chunks.forEach((rowsJson, index) => {
        transaction.set(getChunkRef(index), {
          storeId,
          cursor,
          chunkCount: chunks.length,
          rowsJson,
        });
      });
      for (let index = chunks.length; index < (firstChunk?.chunkCount ?? 0); index++) {
        transaction.delete(getChunkRef(index));
      }
    },
    // Contention means that another request is writing the same catalogue.
    { maxAttempts: 1 },
  );
}
