import { browserSessionPersistence } from 'firebase/auth';

import { DEV_APP_PORT, getPorts, LOOPBACK_HOST } from '@/test/emulators/settings';

import { startDevApp } from '../startDevApp';
import { browserNotifications } from './browserNotifications';
import { browserSharing, pickBrowserFile } from './browserSharing';
import { DrawnPinMap } from './DrawnPinMap';
import { ignoreBlockedAudio } from './ignoreBlockedAudio';

ignoreBlockedAudio();
startDevApp({
  host: LOOPBACK_HOST,
  ports: getPorts(Number(location.port) - DEV_APP_PORT),
  // Session storage is per tab, so two tabs are two people.
  persistence: browserSessionPersistence,
  adapters: {
    linkOrigin: location.origin,
    tokenStorage: {
      getItem: async (key) => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async (key) => sessionStorage.removeItem(key),
    },
    notifications: browserNotifications,
    sharing: browserSharing,
    pickFile: pickBrowserFile,
    PinMap: DrawnPinMap,
  },
});
