import type { CancelTimeout, Scheduler } from './Scheduler';

/** Calls `callback` every `intervalMs` until canceled, which `callback` itself may do. */
export function scheduleInterval(callback: () => void, intervalMs: number, scheduler: Scheduler): CancelTimeout {
  let cancelTimeout = scheduler.scheduleTimeout(handleTimeout, intervalMs);

  function handleTimeout(): void {
    cancelTimeout = scheduler.scheduleTimeout(handleTimeout, intervalMs);
    callback();
  }

  return () => cancelTimeout();
}
