import Feather from '@expo/vector-icons/Feather';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { once } from 'es-toolkit';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';
import type { TokenStorage } from '@/services/adapters';
import { loadPreferences } from '@/state/preferences';
import { startSession } from '@/state/session';

// The root layout mounts again after a crash is retried.
const restoreStateOnce = once((tokenStorage: TokenStorage) =>
  Promise.all([loadPreferences(), startSession(tokenStorage)]),
);

/** Loads fonts and stored state behind the splash screen. Returns true once the app can render. */
export function useAppStartup(): boolean {
  const { tokenStorage } = useAdapters();
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({
    Poppins_400Regular,
    Poppins_600SemiBold,
    Poppins_700Bold,
    ...Feather.font,
  });
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreStateOnce(tokenStorage).then(() => setIsRestored(true));
  }, [tokenStorage]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
