import { sumBy } from 'es-toolkit';
import * as z from 'zod/mini';

import { userStorage } from './deviceStorage';
import { parseStoredJson } from './json';

// Android's AsyncStorage cannot read an entry over 2 MB and holds 6 MB in all.
export const MAX_ENTRY_BYTES = 1_900_000;
export const MAX_TOTAL_BYTES = 4_000_000;
const MAX_ENTRY_COUNT = 200;

const ENTRY_PREFIX = 'cache/';
const INDEX_NAME = `${ENTRY_PREFIX}index`;

/** Least recently written first. */
const indexSchema = z.array(
  z.object({ key: z.string(), byteCount: z.number(), isPinned: z.boolean() }),
);

// Operations run one at a time, so that the index always describes the entries.
let lastOperation: Promise<void> = Promise.resolve();

function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  // The cache is optional: when storage fails, the app works from the network.
  lastOperation = lastOperation.then(operation).catch(() => undefined);
  return lastOperation;
}

async function readIndex() {
  const index = parseStoredJson(await userStorage.read(INDEX_NAME), indexSchema);
  // Entries that no index lists could never be evicted.
  if (!index) await userStorage.removeByPrefix(ENTRY_PREFIX);
  return index ?? [];
}

export async function readCacheEntry<Data>(key: string, schema: z.ZodMiniType<Data>) {
  const json = await userStorage.read(ENTRY_PREFIX + key).catch(() => null);
  return parseStoredJson(json, schema);
}

export function writeCacheEntry(key: string, value: unknown, isPinned = false): Promise<void> {
  return enqueueOperation(async () => {
    const index = (await readIndex()).filter((entry) => entry.key !== key);
    const json = JSON.stringify(value);
    const byteCount = new TextEncoder().encode(json).length;
    if (byteCount > MAX_ENTRY_BYTES) return userStorage.remove(ENTRY_PREFIX + key);

    const hasRoom = () =>
      index.length < MAX_ENTRY_COUNT &&
      sumBy(index, (entry) => entry.byteCount) + byteCount <= MAX_TOTAL_BYTES;
    for (const entry of index.filter((candidate) => !candidate.isPinned)) {
      if (hasRoom()) break;
      index.splice(index.indexOf(entry), 1);
      await userStorage.remove(ENTRY_PREFIX + entry.key);
    }
    await userStorage.write(INDEX_NAME, JSON.stringify([...index, { key, byteCount, isPinned }]));
    await userStorage.write(ENTRY_PREFIX + key, json);
  });
}

export function clearQueryCache(): Promise<void> {
  return enqueueOperation(() => userStorage.removeByPrefix(ENTRY_PREFIX));
}
