import { delay } from 'es-toolkit';

import { useAdapters } from '@/contexts/AdaptersContext';
import { useUser } from '@/contexts/UserContext';
import { SECOND_MS } from '@/domain/time';
import { signOutOfFirebase } from '@/services/auth';
import { unregisterDeviceToken } from '@/services/deviceTokens';
import { callFunction } from '@/services/firebase/callFunction';

import { useConfirmedAction } from '../useAction';
import { useLocale } from '../useLocale';

// Signing out must work offline. The next sign-in on this device takes over a leftover token.
const UNREGISTER_TIMEOUT_MS = 4 * SECOND_MS;

export function useAccountActions() {
  const { t } = useLocale();
  const { notifications } = useAdapters();
  const { storeId } = useUser();

  async function endSession() {
    await Promise.race([
      Promise.allSettled([unregisterDeviceToken(), notifications.reset()]),
      delay(UNREGISTER_TIMEOUT_MS),
    ]);
    await signOutOfFirebase();
  }

  const signOut = useConfirmedAction(
    {
      title: t('profile.signOutTitle'),
      message: t('profile.signOutMessage'),
      confirmLabel: t('profile.signOut'),
    },
    endSession,
  );

  const deleteAccount = useConfirmedAction(
    {
      title: t('profile.deleteTitle'),
      message: t(storeId ? 'profile.deleteOwnerMessage' : 'profile.deleteMessage'),
      confirmLabel: t('profile.deleteConfirm'),
    },
    () => callFunction('deleteAccount', {}).then(endSession),
  );

  return { signOut, deleteAccount };
}
