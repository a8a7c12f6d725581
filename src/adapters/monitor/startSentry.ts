import { captureException, flush, init, logger } from '@sentry/react-native';

import type { Monitor } from '../../platform/Monitor';

import { filterErrorEvent, filterLog } from './sentryFilters';

export function startSentry(dsn: string): Monitor {
  init({
    dsn,
    beforeSend: (event, hint) => filterErrorEvent(event, hint.originalException),
    enableLogs: true,
    enableAutoConsoleLogs: false,
    logsOrigin: 'js',
    beforeSendLog: filterLog,
    // Breadcrumbs hold request URLs and touched labels. Unlike `beforeBreadcrumb`, this limit reaches the native SDK.
    maxBreadcrumbs: 0,
    // What the native SDK captures bypasses the filters, and an Android exception can quote an intent's phone number
    // or address. It therefore only stores and sends what JavaScript hands to it.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
  });

  return {
    captureError: (error) => captureException(error),

    logEvent(name, reasonCode) {
      logger.info(name, { reasonCode });
      // Sentry flushes logs on a JavaScript timer, which does not run while the activity is paused.
      void flush();
    },
  };
}
