import type { Unsubscribe } from './Unsubscribe';

/** The live reading for a screen. `DockWatcher` samples the same sensor for the trigger. */
export interface Magnetometer {
  isAvailable: () => boolean;
  /** Reports the magnitude of the uncalibrated field about five times a second. */
  watchFieldStrength: (listener: (fieldMicrotesla: number) => void) => Unsubscribe;
}
