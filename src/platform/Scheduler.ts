/** Cancels a timeout. Has no effect once the timeout has fired. */
export type CancelTimeout = () => void;

/** Time for features. JavaScript's own timers stop while the activity is paused; these do not. */
export interface Scheduler {
  scheduleTimeout: (callback: () => void, delayMs: number) => CancelTimeout;
  /** Monotonic time since boot, deep sleep included. Changes of the wall clock do not affect it. */
  getElapsedMs: () => number;
}
