import { captureException, init, type ErrorEvent } from '@sentry/react-native';

import type { CrashReporter } from './types';

/** Removes every field of `event` that can hold a note, study data or an identity. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  delete event.breadcrumbs;
  delete event.user;
  delete event.request;
  delete event.extra;
  delete event.contexts?.device?.name;
  return event;
}

/** Starts Sentry for crashes and errors only. Without `dsn`, the SDK is not started and errors go to the console. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { captureException: console.error };

  init({
    dsn,
    sendDefaultPii: false,
    // The native SDKs ignore beforeSend but honour maxBreadcrumbs.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    sendClientReports: false,
    integrations: (integrations) => integrations.filter(({ name }) => name !== 'Breadcrumbs'),
    beforeSend: scrubEvent,
  });
  return { captureException: (error) => void captureException(error) };
}
