import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import { runStoreEffect } from '../state/runStoreEffect';

/** Leaves time to start the foreground services that Android allows only while the activity is resumed. */
const RESUMED_DURATION_MS = 1_000;
const RESUME_TIMEOUT_MS = 5_000;

interface Dependencies {
  scheduler: Scheduler;
  lifecycle: LifecycleService;
}

/** Calls `callback` once the activity has been resumed for a moment, or after `RESUME_TIMEOUT_MS` without a resume. */
export function runAfterResume({ scheduler, lifecycle }: Dependencies, callback: () => void): CancelTimeout {
  function handleTimeout(): void {
    stopWaiting();
    callback();
  }

  const stopWaiting = runStoreEffect(
    [lifecycle.store],
    () => lifecycle.store.getState().isForeground,
    (isForeground) => scheduler.scheduleTimeout(handleTimeout, isForeground ? RESUMED_DURATION_MS : RESUME_TIMEOUT_MS),
  );
  return stopWaiting;
}
