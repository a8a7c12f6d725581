import type { DockWatcher } from '../../platform/DockWatcher';
import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { ErrorReporter } from '../notices/createErrorReporter';

/** Keeps the CPU running past a deadline, for the writes and device calls that its callback starts. */
const WAKE_LOCK_MARGIN_MS = 3_000;

interface Dependencies {
  dockWatcher: DockWatcher;
  scheduler: Scheduler;
  errors: ErrorReporter;
}

/** Wraps `scheduler`, whose timeouts pause in deep sleep, and holds the wake lock while a timeout is pending. */
export function createWakeLockScheduler({ dockWatcher, scheduler, errors }: Dependencies): Scheduler {
  const pendingTimeouts = new Set<{ deadlineMs: number }>();
  let lastFiredAtMs = -Infinity;

  function updateWakeLock(): void {
    const deadlinesMs = [...pendingTimeouts].map(({ deadlineMs }) => deadlineMs);
    const durationMs = Math.max(lastFiredAtMs, ...deadlinesMs) + WAKE_LOCK_MARGIN_MS - scheduler.getElapsedMs();
    void errors.runGuarded(() =>
      durationMs > 0 ? dockWatcher.acquireWakeLock(durationMs) : dockWatcher.releaseWakeLock(),
    );
  }

  function scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const timeout = { deadlineMs: scheduler.getElapsedMs() + delayMs };
    pendingTimeouts.add(timeout);
    updateWakeLock();

    const cancelTimeout = scheduler.scheduleTimeout(() => {
      pendingTimeouts.delete(timeout);
      lastFiredAtMs = scheduler.getElapsedMs();
      callback();
    }, delayMs);

    return () => {
      cancelTimeout();
      if (pendingTimeouts.delete(timeout)) {
        updateWakeLock();
      }
    };
  }

  return { scheduleTimeout, getElapsedMs: scheduler.getElapsedMs };
}
