import { range } from 'es-toolkit';
import * as SecureStore from 'expo-secure-store';
import * as z from 'zod/mini';

import type { TokenStorage } from '../adapters';
import { parseStoredJson } from '../storage/json';

// Some devices reject values over 2,048 bytes, and Firebase's ASCII user record can be longer.
const CHUNK_LENGTH = 2000;

/** Writes alternate between two slots, so an interrupted write leaves the previous value readable. */
const manifestSchema = z.object({ slot: z.enum(['a', 'b']), chunkCount: z.int() });
type Manifest = z.infer<typeof manifestSchema>;

// SecureStore allows only these characters in a key. Firebase's keys contain colons and brackets.
function getManifestKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

function getChunkKeys(key: string, manifest: Manifest | undefined): string[] {
  return manifest
    ? range(manifest.chunkCount).map((index) => `${getManifestKey(key)}.${manifest.slot}${index}`)
    : [];
}

async function readManifest(key: string): Promise<Manifest | undefined> {
  return parseStoredJson(await SecureStore.getItemAsync(getManifestKey(key)), manifestSchema);
}

async function deleteChunks(key: string, manifest: Manifest | undefined): Promise<void> {
  await Promise.all(
    getChunkKeys(key, manifest).map((chunkKey) => SecureStore.deleteItemAsync(chunkKey)),
  );
}

export const secureTokenStorage: TokenStorage = {
  async getItem(key) {
    const manifest = await readManifest(key);
    const chunks = await Promise.all(
      getChunkKeys(key, manifest).map((chunkKey) => SecureStore.getItemAsync(chunkKey)),
    );
    return manifest && !chunks.includes(null) ? chunks.join('') : null;
  },

  async setItem(key, value) {
    const previousManifest = await readManifest(key);
    const manifest: Manifest = {
      slot: previousManifest?.slot === 'a' ? 'b' : 'a',
      chunkCount: Math.ceil(value.length / CHUNK_LENGTH),
    };
    await Promise.all(
      getChunkKeys(key, manifest).map((chunkKey, index) =>
        SecureStore.setItemAsync(
          chunkKey,
          value.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
        ),
      ),
    );
    await SecureStore.setItemAsync(getManifestKey(key), JSON.stringify(manifest));
    await deleteChunks(key, previousManifest);
  },

  async removeItem(key) {
    const manifest = await readManifest(key);
    await SecureStore.deleteItemAsync(getManifestKey(key));
    await deleteChunks(key, manifest);
  },
};
