import type { PermissionStatus } from '../../platform/Permissions';

/** The operations of `Permissions` for one `PermissionName`. */
export interface PermissionHandler {
  getStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
}
