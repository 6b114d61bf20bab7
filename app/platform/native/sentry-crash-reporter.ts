import { captureException, init } from '@sentry/react-native';

import type { CrashReporter } from '../crash-reporter';

/** Starts Sentry. Without a `dsn`, Sentry is not loaded and nothing is reported. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { captureError: () => undefined };
  init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return { captureError: (error) => void captureException(error) };
}
