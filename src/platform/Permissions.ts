import type { Unsubscribe } from './Unsubscribe';

/** Everything that only the user can allow: runtime permissions, special access and system switches. */
export const PERMISSION_NAMES = [
  'location',
  'locationServices',
  'homeRole',
  'placeCalls',
  'answerCalls',
  'sms',
  'bluetooth',
  'microphone',
  'notifications',
  'notificationAccess',
  'overlay',
  'unrestrictedBattery',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/**
 * - `denied`: not granted, and a request can change that.
 * - `blocked`: denied permanently; only the system settings can grant it.
 * - `approximate`: `location` is granted without precise location.
 * - `unsupported`: the device lacks the hardware.
 * - `undeclared`: this build's manifest omits the permission.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'approximate' | 'unsupported' | 'undeclared';

export interface Permissions {
  /** Never shows a dialog, and works without an activity. */
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  /** Shows the system dialog, or the settings page where Android has no dialog. Resolves when it closes. */
  requestPermission: (name: PermissionName) => Promise<void>;
  /** Opens the system settings page that controls the permission. Resolves when it closes. */
  openSettings: (name: PermissionName) => Promise<void>;
  /** Reports that a status may have changed although the activity was not paused, as in Quick Settings. */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
}
