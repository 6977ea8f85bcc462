import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { AppError } from '@/domain/api/errors';
import { PHOTO_SIZES, type PhotoSize } from '@/domain/limits';

import { requireUser } from '../account/requireUser';
import type { Handler } from '../context';
import { getCollection, getDocumentRef } from '../database';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const SIZES: PhotoSize[] = ['full', 'thumbnail'];

export function getPhotoRef(db: Firestore, photoId: string, size: string) {
  return getDocumentRef(db, 'photos', `${photoId}_${size}`);
}

function decodeJpeg(base64: string, size: PhotoSize): Buffer {
  const bytes = Buffer.from(base64, 'base64');
  const isJpeg = bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
  if (!isJpeg || bytes.length > PHOTO_SIZES[size].maxBytes)
    throw new AppError({ code: 'invalid_photo' });
  return bytes;
}

/** Replaces or removes an item's photo. A new photo gets a new id, because photo URLs are cached forever. */
export const setItemPhoto: Handler<'setItemPhoto'> = async ({ db }, { itemId, photo }, user) => {
  const files = photo ? SIZES.map((size) => ({ size, bytes: decodeJpeg(photo[size], size) })) : [];
  const newPhotoId = getCollection(db, 'photos').doc().id;
  const photoId = photo ? newPhotoId : null;
  const itemRef = getDocumentRef(db, 'items', itemId);

  await db.runTransaction(async (transaction) => {
    const { storeId } = await requireUser(db, user.id, transaction);
    const item = (await transaction.get(itemRef)).data();
    if (!item || (item.isDeleted && photo)) throw new AppError({ code: 'not_found' });
    if (item.storeId !== storeId) throw new AppError({ code: 'forbidden' });

    if (item.photoId) {
      for (const size of SIZES) transaction.delete(getPhotoRef(db, item.photoId, size));
    }
    for (const { size, bytes } of files) {
      transaction.create(getPhotoRef(db, newPhotoId, size), { storeId, bytes });
    }
    transaction.update(itemRef, { photoId, updatedAt: FieldValue.serverTimestamp() });
  });
  return { photoId };
};
