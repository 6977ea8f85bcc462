import { beforeEach, expect, test } from '@jest/globals';

import { PHOTO_SIZES } from '@/domain/limits';

import { createPhoto } from '../support/photos';
import { createErrorResult } from '../support/results';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let store;
beforeEach(async () => {
  store = await backend.createStore();
});

function setPhoto(photo, user = store.owner) {
  return backend.getCallResult(user, 'setItemPhoto', { itemId: store.items.Potato.id, photo });
}

async function listPhotoIds() {
  return (await backend.listDocuments('photos')).map(({ id }) => id);
}

test('stores both sizes at their byte limits', async () => {
  await setPhoto(createPhoto(PHOTO_SIZES.full.maxBytes, PHOTO_SIZES.thumbnail.maxBytes));
  const photos = await backend.listDocuments('photos');

  expect(photos.map(({ bytes }) => bytes.length)).toEqual([
    PHOTO_SIZES.full.maxBytes,
    PHOTO_SIZES.thumbnail.maxBytes,
  ]);
});

test('updates the item so that catalogue sync sees the photo', async () => {
  const { value } = await setPhoto(createPhoto());
  const item = await backend.getDocument(`items/${store.items.Potato.id}`);

  expect(item.photoId).toBe(value.photoId);
  expect(item.updatedAt.toMillis()).toBeGreaterThan(store.items.Potato.updatedAt.toMillis());
});

test('a replacement gets a new id and deletes the previous photo', async () => {
  const { value: previous } = await setPhoto(createPhoto());
  const { value: current } = await setPhoto(createPhoto());

  expect(current.photoId).not.toBe(previous.photoId);
  expect(await listPhotoIds()).toEqual([`${current.photoId}_full`, `${current.photoId}_thumbnail`]);
});

test('null removes the photo', async () => {
  await setPhoto(createPhoto());

  expect(await setPhoto(null)).toEqual({ ok: true, value: { photoId: null } });
  expect(await listPhotoIds()).toEqual([]);
});

test.each([
  ['an oversized photo', createPhoto(PHOTO_SIZES.full.maxBytes + 1)],
  ['an oversized thumbnail', createPhoto(2000, PHOTO_SIZES.thumbnail.maxBytes + 1)],
  ['another file type', { ...createPhoto(), full: Buffer.from('<svg/>').toString('base64') }],
  ['an empty file', { ...createPhoto(), thumbnail: '' }],
])('refuses %s', async (_description, photo) => {
  expect(await setPhoto(photo)).toEqual(createErrorResult('invalid_photo'));
});

test("refuses everyone but the item's owner", async () => {
  const { owner: otherOwner } = await backend.createStore();

  expect(await setPhoto(createPhoto(), otherOwner)).toEqual(createErrorResult('forbidden'));
  expect(await setPhoto(null, await backend.createCustomer())).toEqual(
    createErrorResult('forbidden'),
  );
});

test('refuses a deleted item', async () => {
  await backend.updateItem(store.items.Potato, { isDeleted: true });

  expect(await setPhoto(createPhoto())).toEqual(createErrorResult('not_found'));
});
