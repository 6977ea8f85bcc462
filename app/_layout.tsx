import '@/global.css';

import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SessionEffects } from '@/components/frame/SessionEffects';
import { DialogHost } from '@/components/ui/DialogHost';
import { useAppStartup } from '@/hooks/app/useAppStartup';
import { useUserId } from '@/state/session';

export { CrashScreen as ErrorBoundary } from '@/components/frame/CrashScreen';

export default function RootLayout() {
  const isReady = useAppStartup();
  const isSignedIn = useUserId() !== null;
  if (!isReady) return null;

  return (
    <GestureHandlerRootView role="main">
      <KeyboardProvider>
        <DialogHost>
          <StatusBar style="dark" />
          <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Screen name="index" />
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
          </Stack>
          <SessionEffects />
        </DialogHost>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
