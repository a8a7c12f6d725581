import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import { runStoreEffect } from '../state/runStoreEffect';

const MINUTE_MS = 60_000;

export interface ClockService {
  /** Calls `listener` on each full minute and on each return to the foreground. No timer runs in the background. */
  subscribeToMinutes: (listener: () => void) => Unsubscribe;
}

interface Dependencies {
  scheduler: Scheduler;
  lifecycle: LifecycleService;
}

export function createClockService({ scheduler, lifecycle }: Dependencies): ClockService {
  function startMinuteTimer(listener: () => void): CancelTimeout {
    let cancelTimeout: CancelTimeout;

    function handleTick(): void {
      cancelTimeout = scheduler.scheduleTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
      listener();
    }

    handleTick();
    return () => cancelTimeout();
  }

  return {
    subscribeToMinutes: (listener) =>
      runStoreEffect(
        [lifecycle.store],
        () => lifecycle.store.getState().isForeground,
        (isForeground) => (isForeground ? startMinuteTimer(listener) : undefined),
      ),
  };
}
