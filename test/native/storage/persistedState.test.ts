import { beforeEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

import { userStorage } from '@/services/storage/deviceStorage';
import { readCacheEntry, writeCacheEntry } from '@/services/storage/queryCache';
import { createPersistedState, useStorageFault } from '@/state/persistedState';

const STORAGE_FULL_ERROR = new Error('SQLITE_FULL');

async function loadNoteState() {
  const state = createPersistedState('note', z.object({ text: z.string() }), { text: '' });
  await state.load();
  return state;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  userStorage.setUserId('user1');
  useStorageFault.setState({ fault: null });
});

test('restores saved state after a relaunch', async () => {
  const state = await loadNoteState();
  await state.update({ text: 'Ring twice' });
  const restoredState = await loadNoteState();
  expect(restoredState.getState()).toEqual({ text: 'Ring twice' });
});

test('resets corrupt state and reports the fault', async () => {
  await userStorage.write('note', '{"text":');
  const state = await loadNoteState();
  expect(state.getState()).toEqual({ text: '' });
  expect(useStorageFault.getState().fault).toBe('corrupt');
});

test('clears the query cache and retries when storage is full', async () => {
  const state = await loadNoteState();
  await writeCacheEntry('stores', 'cached');
  AsyncStorage.setItem.mockRejectedValueOnce(STORAGE_FULL_ERROR);
  expect(await state.update({ text: 'Ring twice' })).toBe(true);
  expect(await readCacheEntry('stores', z.string())).toBeUndefined();
});

test('keeps the change in memory and reports the fault when the retry fails', async () => {
  const state = await loadNoteState();
  AsyncStorage.setItem
    .mockRejectedValueOnce(STORAGE_FULL_ERROR)
    .mockRejectedValueOnce(STORAGE_FULL_ERROR);
  expect(await state.update({ text: 'Ring twice' })).toBe(false);
  expect(state.getState()).toEqual({ text: 'Ring twice' });
  expect(useStorageFault.getState().fault).toBe('full');
});
