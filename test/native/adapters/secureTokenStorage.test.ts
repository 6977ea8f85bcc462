import { beforeEach, expect, test } from '@jest/globals';

import { secureTokenStorage } from '@/services/native/secureTokenStorage';

import { secureEntries, setItemAsync } from '../support/mockSecureStore';

const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';
const LONG_VALUE = 'abcdefg'.repeat(800);

beforeEach(() => secureEntries.clear());

test('returns null for a key that was never written', async () => {
  expect(await secureTokenStorage.getItem(FIREBASE_KEY)).toBeNull();
});

test('stores a value over the size limit under a Firebase key', async () => {
  await secureTokenStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  expect(await secureTokenStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test('overwriting deletes every chunk of the previous value', async () => {
  await secureTokenStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  await secureTokenStorage.setItem(FIREBASE_KEY, 'short');
  expect(await secureTokenStorage.getItem(FIREBASE_KEY)).toBe('short');
  expect([...secureEntries.values()].join('')).not.toContain('abcdefg');
});

test('a failed write keeps the previous value readable', async () => {
  await secureTokenStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  setItemAsync.mockRejectedValueOnce(new Error('Keystore unavailable'));
  await expect(secureTokenStorage.setItem(FIREBASE_KEY, 'x'.repeat(5000))).rejects.toThrow(
    'Keystore',
  );
  expect(await secureTokenStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test('returns null when a chunk is missing', async () => {
  await secureTokenStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  const [firstChunkKey] = secureEntries.keys();
  secureEntries.delete(firstChunkKey);
  expect(await secureTokenStorage.getItem(FIREBASE_KEY)).toBeNull();
});

test('removing a value leaves no entry', async () => {
  await secureTokenStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  await secureTokenStorage.removeItem(FIREBASE_KEY);
  expect(secureEntries.size).toBe(0);
});
