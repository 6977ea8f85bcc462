import type * as z from 'zod/mini';
import { create } from 'zustand';

import { userStorage } from '@/services/storage/deviceStorage';
import { parseStoredJson } from '@/services/storage/json';
import { clearQueryCache } from '@/services/storage/queryCache';

export const useStorageFault = create<{ fault: 'full' | 'corrupt' | null }>(() => ({
  fault: null,
}));

async function writeFreeingSpace(name: string, getJson: () => string): Promise<boolean> {
  try {
    await userStorage.write(name, getJson()).catch(async () => {
      await clearQueryCache();
      await userStorage.write(name, getJson());
    });
    return true;
  } catch {
    useStorageFault.setState({ fault: 'full' });
    return false;
  }
}

/** Creates a zustand store that is saved under the signed-in user. */
export function createPersistedState<State extends object>(
  name: string,
  schema: z.ZodMiniType<State>,
  initialState: State,
) {
  const useStore = create<State>(() => initialState);
  return {
    useStore,
    getState: useStore.getState,
    reset: () => useStore.setState(initialState),

    /** Applies `changes` at once, and resolves to whether they reached storage. */
    update(changes: Partial<State>): Promise<boolean> {
      useStore.setState(changes);
      return writeFreeingSpace(name, () => JSON.stringify(useStore.getState()));
    },

    async load(): Promise<void> {
      const json = await userStorage.read(name).catch(() => '');
      const state = parseStoredJson(json, schema);
      useStore.setState(state ?? initialState);
      if (json !== null && !state) {
        useStorageFault.setState({ fault: 'corrupt' });
        await userStorage.remove(name).catch(() => undefined);
      }
    },
  };
}
