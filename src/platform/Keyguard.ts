import type { Unsubscribe } from './Unsubscribe';

/**
 * - `dismissible`: the phone is locked, but has no PIN or is in a trusted state.
 * - `secured`: unlocking needs the PIN, pattern, password or a biometric.
 */
export type KeyguardStatus = 'unlocked' | 'dismissible' | 'secured';

/** The system's lock screen. */
export interface Keyguard {
  getStatus: () => KeyguardStatus;
  isScreenOn: () => boolean;
  /** Reports that the status or the screen state may have changed. */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
  /** Dismisses a `dismissible` lock and asks for the credential of a `secured` one. Has no effect without an activity. */
  requestDismissal: () => Promise<void>;
  /** Lets the activity, also one that is created later, turn the screen on and cover the lock screen. */
  setShowWhenLocked: (isEnabled: boolean) => Promise<void>;
}
