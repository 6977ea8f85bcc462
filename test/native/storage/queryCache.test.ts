import { beforeEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';
import * as z from 'zod/mini';

import { userStorage } from '@/services/storage/deviceStorage';
import {
  clearQueryCache,
  MAX_ENTRY_BYTES,
  MAX_TOTAL_BYTES,
  readCacheEntry,
  writeCacheEntry,
} from '@/services/storage/queryCache';

// Two of these fit in the cache, and three do not.
const LARGE_VALUE = 'x'.repeat(MAX_TOTAL_BYTES * 0.4);

function readText(key) {
  return readCacheEntry(key, z.string());
}

async function filterCachedKeys(keys) {
  const values = await Promise.all(keys.map(readText));
  return keys.filter((_, index) => values[index] !== undefined);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  userStorage.setUserId('user1');
});

test('reads a written entry', async () => {
  await writeCacheEntry('stores', 'cached');
  expect(await readText('stores')).toBe('cached');
});

test("does not read another user's entry", async () => {
  await writeCacheEntry('orders', 'private');
  userStorage.setUserId('user2');
  expect(await readText('orders')).toBeUndefined();
});

test('evicts the least recently written entry at the total size limit', async () => {
  for (const key of ['a', 'b', 'a', 'c']) await writeCacheEntry(key, LARGE_VALUE);
  expect(await filterCachedKeys(['a', 'b', 'c'])).toEqual(['a', 'c']);
});

test('never evicts a pinned entry', async () => {
  await writeCacheEntry('pinned', LARGE_VALUE, true);
  await writeCacheEntry('b', LARGE_VALUE);
  await writeCacheEntry('c', LARGE_VALUE);
  expect(await filterCachedKeys(['pinned', 'b', 'c'])).toEqual(['pinned', 'c']);
});

test('keeps the newest 200 of concurrently written entries', async () => {
  const keys = range(205).map((index) => `store/${index}`);
  await Promise.all(keys.map((key) => writeCacheEntry(key, 'cached')));
  expect(await filterCachedKeys(keys)).toEqual(keys.slice(5));
});

test('drops an entry whose new value exceeds the entry limit in UTF-8 bytes', async () => {
  await writeCacheEntry('catalogue', 'outdated');
  await writeCacheEntry('catalogue', 'आ'.repeat(MAX_ENTRY_BYTES / 2));
  expect(await filterCachedKeys(['catalogue'])).toEqual([]);
});

test.each(['"truncated', '42'])('ignores the corrupt entry %s', async (json) => {
  await userStorage.write('cache/stores', json);
  expect(await readText('stores')).toBeUndefined();
});

test('discards untracked entries when the index is corrupt', async () => {
  await writeCacheEntry('a', 'cached');
  await userStorage.write('cache/index', '[{');
  await writeCacheEntry('b', 'cached');
  expect(await filterCachedKeys(['a', 'b'])).toEqual(['b']);
});

test('treats a failed read as a cache miss', async () => {
  await writeCacheEntry('stores', 'cached');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  expect(await readText('stores')).toBeUndefined();
});

test('continues writing after a write fails on full storage', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await writeCacheEntry('a', 'cached');
  await writeCacheEntry('b', 'cached');
  expect(await filterCachedKeys(['a', 'b'])).toEqual(['b']);
});

test('clearing the cache keeps the cart', async () => {
  await userStorage.write('cart', '{}');
  await writeCacheEntry('stores', 'cached');
  await clearQueryCache();
  expect(await readText('stores')).toBeUndefined();
  expect(await userStorage.read('cart')).toBe('{}');
});
