import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// These libraries publish no mock.
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics instance'),
  recordError: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));
jest.mock('expo-notifications', () => jest.requireActual('./mockNotifications'));
jest.mock('expo-secure-store', () => jest.requireActual('./mockSecureStore'));
jest.mock('react-native-maps', () => jest.requireActual('./mockMaps'));

// No request can leave a test: every transport fails as it does in airplane mode.
function throwNetworkError() {
  throw new TypeError('Network request failed');
}
globalThis.fetch = async () => throwNetworkError();
globalThis.XMLHttpRequest = throwNetworkError;
globalThis.WebSocket = throwNetworkError;
