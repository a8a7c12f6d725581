import type { Scheduler } from '../../platform/Scheduler';

const STORE_TIMEOUT_MS = 10_000;

/** Settles like `request`, or resolves to null after `STORE_TIMEOUT_MS`. The request itself continues. */
export function waitForStore<Result>(request: Promise<Result>, scheduler: Scheduler): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = scheduler.scheduleTimeout(() => resolve(null), STORE_TIMEOUT_MS);
    request.finally(cancelTimeout).then(resolve, reject);
  });
}
