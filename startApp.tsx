import '@expo/metro-runtime';
// Initializes i18next before the first render. Inline requires defer named imports.
import '@/translation';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AdaptersContext } from '@/contexts/AdaptersContext';
import { routeContext } from '@/routeContext';
import type { AppAdapters } from '@/services/adapters';

/** Registers the app. The entry point initializes Firebase first. */
export function startApp(adapters: AppAdapters): void {
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routeContext} />
      </AdaptersContext>
    );
  });
}
