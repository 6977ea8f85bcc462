import { useEffect, useEffectEvent } from 'react';

import type { User } from '@/domain/account/user';
import { updateUser } from '@/services/users';
import { useIsOnline } from '@/state/connection';
import { usePreferences } from '@/state/preferences';

/** Copies the device's language and text size to the account, for notifications and the next phone. */
export function usePreferenceSync(user: User): void {
  const { language, largeText } = usePreferences();
  const isOnline = useIsOnline();

  // Does not run when only `user` changes: two phones would keep overwriting each other.
  const saveIfChanged = useEffectEvent(() => {
    if (user.language === language && user.largeText === largeText) return;
    // A failed write is repeated at the next launch or reconnection.
    updateUser(user.id, { language, largeText }).catch(() => undefined);
  });

  useEffect(() => {
    if (isOnline) saveIfChanged();
  }, [language, largeText, isOnline]);
}
