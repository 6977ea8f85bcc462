import { beforeAll, jest } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { disableNetwork, getFirestore } from 'firebase/firestore';
import { AppRegistry, Linking } from 'react-native';

import { disposeAllQueries } from '@/services/liveQuery/queryStore';
import { useSessionState } from '@/state/session';

import { cacheUser, storeCachedSession } from './cachedSession';
import { USER } from './documents';

// This module connects to Metro's development server.
jest.mock('@expo/metro-runtime', () => ({}));

// Metro compiles the style sheet.
jest.mock('@/global.css', () => ({}));

// Jest has no require.context.
jest.mock('@/routeContext', () => jest.requireActual('./mockRouteContext'));

// A native build embeds the result of app.config.ts.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('./loadAppConfig').loadAppConfig();
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, executionEnvironment: 'bare', expoConfig },
  };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

const COLD_TRANSFORM_TIMEOUT_MS = 300_000;
const FLUSH_COUNT = 3;
const FLUSH_INTERVAL_MS = 20;

let RootComponent;
let restoredSession;

/** Runs `action`, then the storage reads, timers and renders that follow from it. */
export async function runAndFlush(action = () => undefined) {
  await act(async () => void action());
  for (let count = 0; count < FLUSH_COUNT; count += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_INTERVAL_MS));
  }
}

// The router reads the launch URL from React Native on Android and from Expo on iOS.
function setLaunchUrl(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  getLinkingURL.mockReturnValue(url);
}

/** Mounts the root component as if `url` had launched the app. `session` and `user` override fields. */
export async function launchApp({ url = null, session = {}, user = {} } = {}) {
  setLaunchUrl(url);
  disposeAllQueries();
  await cacheUser({ ...USER, ...user });
  useSessionState.setState({ ...restoredSession, ...session });
  render(<RootComponent />);
  await runAndFlush();
}

export function openRoute(href) {
  return runAndFlush(() => router.push(href));
}

function runProductionEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@/index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  return getRootComponent();
}

/** Runs index.ts once for the test file, on an offline phone that holds a cached session. */
export function setUpProductionEntry() {
  beforeAll(async () => {
    jest.useFakeTimers();
    await storeCachedSession();
    RootComponent = runProductionEntry();
    await disableNetwork(getFirestore());

    // The app reads its stored session only on the first mount of a process.
    setLaunchUrl(null);
    const { unmount } = render(<RootComponent />);
    await runAndFlush();
    restoredSession = useSessionState.getState();
    unmount();
  }, COLD_TRANSFORM_TIMEOUT_MS);
}
