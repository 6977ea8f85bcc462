import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickNativeFile } from '@/services/native/pickNativeFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('returns the original name, size and bytes of the chosen file', async () => {
  const cachedCopy = new File(Paths.cache, 'copy.csv');
  cachedCopy.write(Uint8Array.of(1, 2, 3));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'rates.csv', uri: cachedCopy.uri }],
  });
  const file = await pickNativeFile();
  expect(file).toMatchObject({ name: 'rates.csv', byteCount: 3 });
  expect([...(await file.readBytes())]).toEqual([1, 2, 3]);
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickNativeFile()).toBeNull();
});
