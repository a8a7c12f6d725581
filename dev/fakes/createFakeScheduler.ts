import type { Scheduler } from '../../src/platform/Scheduler';

export interface FakeScheduler extends Scheduler {
  getPendingTimeoutCount: () => number;
}

/** Wraps `setTimeout`, so that Jest's fake timers control it. */
export function createFakeScheduler(): FakeScheduler {
  const timeoutIds = new Set<ReturnType<typeof setTimeout>>();

  return {
    scheduleTimeout(callback, delayMs) {
      const timeoutId = setTimeout(() => {
        timeoutIds.delete(timeoutId);
        callback();
      }, delayMs);
      timeoutIds.add(timeoutId);
      return () => {
        timeoutIds.delete(timeoutId);
        clearTimeout(timeoutId);
      };
    },
    getElapsedMs: () => performance.now(),
    getPendingTimeoutCount: () => timeoutIds.size,
  };
}
