import type { LocationFix, LocationSource, LocationWatchOptions } from '../../platform/LocationSource';
import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { Unsubscribe } from '../../platform/Unsubscribe';

const RETRY_DELAY_MS = 5_000;

interface Dependencies {
  locationSource: LocationSource;
  scheduler: Scheduler;
}

/** Replaces a failed watch, which delivers no further fix. `onError` receives only the first of consecutive errors. */
export function watchWithRetry(
  { locationSource, scheduler }: Dependencies,
  { accuracy, onFix, onError }: LocationWatchOptions,
): Unsubscribe {
  let stopWatch: Unsubscribe | undefined;
  let cancelRetry: CancelTimeout | undefined;
  let isErrorReported = false;

  function handleFix(fix: LocationFix): void {
    isErrorReported = false;
    onFix(fix);
  }

  function handleError(error: unknown): void {
    cancelRetry?.();
    cancelRetry = scheduler.scheduleTimeout(restartWatch, RETRY_DELAY_MS);
    if (!isErrorReported) {
      isErrorReported = true;
      onError(error);
    }
  }

  function restartWatch(): void {
    stopWatch?.();
    stopWatch = locationSource.watchLocation({ accuracy, onFix: handleFix, onError: handleError });
  }

  restartWatch();
  return () => {
    cancelRetry?.();
    stopWatch?.();
  };
}
