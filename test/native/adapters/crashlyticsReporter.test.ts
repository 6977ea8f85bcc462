import { expect, test } from '@jest/globals';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from '@/services/native/crashlyticsReporter';

test('initializes Crashlytics before any error is recorded', () => {
  createCrashlyticsReporter();
  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

test('passes a recorded error to Crashlytics', () => {
  const error = new Error('Render failed');
  createCrashlyticsReporter().record(error);
  expect(recordError).toHaveBeenCalledWith(getCrashlytics(), error);
});
