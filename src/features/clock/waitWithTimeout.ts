import type { Scheduler } from '../../platform/Scheduler';

/** Settles like `promise`, or resolves to null after `timeoutMs`. The work behind `promise` is not cancelled. */
export function waitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  scheduler: Scheduler,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = scheduler.scheduleTimeout(() => resolve(null), timeoutMs);
    promise.finally(cancelTimeout).then(resolve, reject);
  });
}
