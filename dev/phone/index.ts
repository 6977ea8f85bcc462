import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { nativeAdapters } from '@/nativeAdapters';
import { getPorts } from '@/test/emulators/settings';

import { startDevApp } from '../startDevApp';
import { ExpoGoPinMap } from './ExpoGoPinMap';

const host = process.env.EXPO_PUBLIC_EMULATOR_HOST;
if (!host)
  throw new Error(
    'EXPO_PUBLIC_EMULATOR_HOST is not set. Start this entry with "npm run dev:phone".',
  );

startDevApp({
  host,
  ports: getPorts(0),
  persistence: getReactNativePersistence(nativeAdapters.tokenStorage),
  adapters: {
    ...nativeAdapters,
    PinMap: ExpoGoPinMap,
    linkOrigin: createURL('/').replace(/\/$/, ''),
    notifications: {
      ...nativeAdapters.notifications,
      // There is no messaging emulator to issue a real token.
      getDeviceToken: async () => ({
        token: Constants.sessionId,
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
      }),
    },
  },
});
