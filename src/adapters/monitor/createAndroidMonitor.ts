import type { Monitor } from '../../platform/Monitor';

/** Without `dsn`, Sentry is never loaded. With it, Sentry starts at once, so that it sees crashes during start-up. */
export function createAndroidMonitor(dsn: string | undefined): Monitor {
  if (!dsn) {
    return { captureError: () => undefined, logEvent: () => undefined };
  }

  const monitorPromise = import('./startSentry').then(({ startSentry }) => startSentry(dsn)).catch(logMonitorFailure);

  return {
    captureError(error) {
      monitorPromise.then((monitor) => monitor?.captureError(error)).catch(logMonitorFailure);
    },

    logEvent(name, reasonCode) {
      monitorPromise.then((monitor) => monitor?.logEvent(name, reasonCode)).catch(logMonitorFailure);
    },
  };
}

function logMonitorFailure(error: unknown): undefined {
  console.warn('Monitoring failed', error);
}
