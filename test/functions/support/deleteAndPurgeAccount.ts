import { purgeAccountData } from '@/functions/account/purgeAccountData';

/** Calls `deleteAccount`, then runs its trigger in-process. */
export async function deleteAndPurgeAccount(backend, user) {
  await backend.callFunction(user, 'deleteAccount', {});
  await purgeAccountData(backend.context, user.id);
}
