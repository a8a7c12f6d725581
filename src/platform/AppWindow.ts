export const ORIENTATIONS = ['auto', 'portrait', 'reversePortrait', 'landscape', 'reverseLandscape'] as const;

/** `auto` follows the sensor in all four directions, even while the system's rotation lock is on. */
export type Orientation = (typeof ORIENTATIONS)[number];

/** This app's window. Other apps and the system settings are unaffected. Without an activity, calls have no effect. */
export interface AppWindow {
  /** `brightness` is from 0 to 1. Null restores the system's brightness. */
  setBrightness: (brightness: number | null) => Promise<void>;
  setOrientation: (orientation: Orientation) => Promise<void>;
}
