import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/contexts/AdaptersContext';

export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const [isEnabled, setIsEnabled] = useState(true);

  useEffect(() => {
    const refresh = () => void notifications.isEnabled().then(setIsEnabled);
    refresh();
    const subscription = AppState.addEventListener('change', refresh);
    return () => subscription.remove();
  }, [notifications]);

  async function enableNotifications() {
    await notifications.requestPermission();
    if (await notifications.isEnabled()) setIsEnabled(true);
    else await notifications.openSettings();
  }

  return { isEnabled, enableNotifications };
}
