import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../adapters';

/** Getting the Crashlytics instance also installs its handler for uncaught JavaScript errors. */
export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  return { record: (error) => recordError(crashlytics, error) };
}
