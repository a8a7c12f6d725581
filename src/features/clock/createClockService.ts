import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import { runWhile } from '../state/runWhile';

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
  const listeners = new Set<() => void>();
  let stopClock: Unsubscribe | undefined;

  function startMinuteTimer(): CancelTimeout {
    let cancelTimeout: CancelTimeout;

    function handleTick(): void {
      cancelTimeout = scheduler.scheduleTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
      listeners.forEach((listener) => listener());
    }

    handleTick();
    return () => cancelTimeout();
  }

  /** The listeners share one timer, so that all displays of a new minute render in one commit. */
  function subscribeToMinutes(listener: () => void): Unsubscribe {
    stopClock ??= runWhile([lifecycle.store], lifecycle.isForeground, startMinuteTimer);
    listeners.add(listener);
    if (lifecycle.isForeground()) {
      listener();
    }

    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        stopClock?.();
        stopClock = undefined;
      }
    };
  }

  return { subscribeToMinutes };
}
