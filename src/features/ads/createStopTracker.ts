import type { Scheduler } from '../../platform/Scheduler';
import type { LocationService } from '../location/createLocationService';
import { runWhile } from '../state/runWhile';

/** Above the drift of a stationary GPS receiver. */
const MIN_MOVING_SPEED_MPS = 1.5;

/** Measures how long the car has been stationary. An unknown speed counts as a stop. */
interface StopTracker {
  startTracking: () => void;
  isMoving: () => boolean;
  /** The time since `isMoving` last became false. Infinite if it was never true. */
  getStopDurationMs: () => number;
}

interface Dependencies {
  scheduler: Scheduler;
  location: LocationService;
}

export function createStopTracker({ scheduler, location }: Dependencies): StopTracker {
  let stoppedAtMs = -Infinity;

  function isMoving(): boolean {
    return (location.store.getState().reading?.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
  }

  function recordStop(): void {
    stoppedAtMs = scheduler.getElapsedMs();
  }

  function startTracking(): void {
    // `recordStop` is the cleanup, which runs when `isMoving` becomes false.
    runWhile([location.store], isMoving, () => recordStop);
  }

  return { startTracking, isMoving, getStopDurationMs: () => scheduler.getElapsedMs() - stoppedAtMs };
}
