import { chunk } from 'es-toolkit';
import { serverTimestamp } from 'firebase/firestore';

import type { Item, ItemDetails } from '@/domain/catalogue/item';

import { callFunction } from './firebase/callFunction';
import { commitWrites, getDocumentRef } from './firebase/firestore';

const WRITES_PER_COMMIT = 250;

/** The caller chooses `id` for a new item, so that repeating a write after a lost reply adds no duplicate. */
export type ItemWrite =
  | { kind: 'create'; id: string; fields: ItemDetails }
  | {
      kind: 'update';
      id: string;
      fields: Partial<ItemDetails & { isLoose: boolean; inStock: boolean; isDeleted: true }>;
    };

export async function writeItems(
  storeId: string,
  writes: ItemWrite[],
  onProgress?: (writtenCount: number) => void,
): Promise<void> {
  const newItemFields = { storeId, photoId: null, inStock: true, isLoose: false, isDeleted: false };
  let writtenCount = 0;
  for (const batch of chunk(writes, WRITES_PER_COMMIT)) {
    await commitWrites((transaction) => {
      for (const { kind, id, fields } of batch) {
        const ref = getDocumentRef('items', id);
        const data = { ...fields, updatedAt: serverTimestamp() };
        if (kind === 'create') transaction.set(ref, { ...newItemFields, ...data });
        else transaction.update(ref, data);
      }
    });
    writtenCount += batch.length;
    onProgress?.(writtenCount);
  }
}

export async function deleteItem(storeId: string, item: Item): Promise<void> {
  if (item.photoId) await callFunction('setItemPhoto', { itemId: item.id, photo: null });
  await writeItems(storeId, [{ kind: 'update', id: item.id, fields: { isDeleted: true } }]);
}
