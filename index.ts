import { getReactNativePersistence } from 'firebase/auth';

import { nativeAdapters } from '@/nativeAdapters';
import { initializeFirebase } from '@/services/firebase/initializeFirebase';
import { getBuildSettings } from '@/services/native/buildSettings';
import { createCrashlyticsReporter } from '@/services/native/crashlyticsReporter';
import { startApp } from '@/startApp';

const crashReporter = createCrashlyticsReporter();
const { firebase, linkOrigin } = getBuildSettings();

initializeFirebase(firebase, getReactNativePersistence(nativeAdapters.tokenStorage));
startApp({ ...nativeAdapters, crashReporter, linkOrigin, webFunctionUrl: linkOrigin });
