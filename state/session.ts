import * as z from 'zod/mini';
import { create } from 'zustand';

import { type Role, roleSchema } from '@/domain/account/user';
import type { TokenStorage } from '@/services/adapters';
import { watchAuthUserId } from '@/services/auth';
import { disposeAllQueries } from '@/services/liveQuery/queryStore';
import { userStorage } from '@/services/storage/deviceStorage';
import { parseStoredJson } from '@/services/storage/json';
import { clearQueryCache } from '@/services/storage/queryCache';

import { cartState, shoppingListState } from './cart';
import { ownerOrdersState } from './ownerOrders';

const STORAGE_KEY = 'thaila.v1.session';
const USER_STATES = [cartState, shoppingListState, ownerOrdersState];

const storedSessionSchema = z.object({ userId: z.nullable(z.string()), activeRole: roleSchema });

interface Session extends z.infer<typeof storedSessionSchema> {
  /** The store link to open once sign-in and setup are complete. */
  pendingStoreSlug: string | null;
  /** The number that a code was last sent to, and when another may be requested. */
  codeRequest: { phone: string; resendAt: number } | null;
}

export const useSessionState = create<Session>(() => ({
  userId: null,
  activeRole: 'customer',
  pendingStoreSlug: null,
  codeRequest: null,
}));

export function useUserId(): string | null {
  return useSessionState((session) => session.userId);
}

export function setActiveRole(activeRole: Role): void {
  useSessionState.setState({ activeRole });
}

async function switchUser(userId: string | null): Promise<void> {
  const previousUserId = useSessionState.getState().userId;
  if (userId === previousUserId) return;

  if (previousUserId) {
    useSessionState.setState({ userId: null, pendingStoreSlug: null, codeRequest: null });
    disposeAllQueries();
    USER_STATES.forEach((state) => state.reset());
    // Waits for queued cache writes, which would otherwise land after the removal.
    await clearQueryCache();
    await userStorage.removeByPrefix('').catch(() => undefined);
  }

  userStorage.setUserId(userId);
  if (userId) {
    await Promise.all(USER_STATES.map((state) => state.load()));
    useSessionState.setState({ userId });
  }
}

/**
 * Restores the last session from storage and then follows Firebase Auth. Auth's own first answer
 * waits for the network, which would keep cached screens from opening on a poor connection.
 */
export async function startSession(tokenStorage: TokenStorage): Promise<void> {
  const stored = parseStoredJson(
    await tokenStorage.getItem(STORAGE_KEY).catch(() => null),
    storedSessionSchema,
  );
  if (stored) {
    setActiveRole(stored.activeRole);
    await switchUser(stored.userId);
  }

  let lastWrite = Promise.resolve();
  useSessionState.subscribe(({ userId, activeRole }) => {
    // If this write fails, the next launch waits for Firebase Auth instead.
    lastWrite = lastWrite
      .then(() => tokenStorage.setItem(STORAGE_KEY, JSON.stringify({ userId, activeRole })))
      .catch(() => undefined);
  });

  let lastSwitch = Promise.resolve();
  watchAuthUserId((userId) => {
    lastSwitch = lastSwitch.then(() => switchUser(userId));
  });
}
