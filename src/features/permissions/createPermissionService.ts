import { createStore } from 'zustand/vanilla';

import {
  PERMISSION_NAMES,
  type PermissionName,
  type Permissions,
  type PermissionStatus,
} from '../../platform/Permissions';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { ReadonlyStore } from '../state/ReadonlyStore';

/** A status is missing only if it could not be read. */
export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

export interface PermissionService {
  store: ReadonlyStore<PermissionStatuses>;
  loadState: () => Promise<void>;
  startService: () => void;
  isGranted: (name: PermissionName) => boolean;
  /**
   * Shows the system dialog, or the system settings once Android suppresses the dialog. Resolves to whether the
   * permission is granted afterwards. Never rejects.
   */
  requestPermission: (name: PermissionName) => Promise<boolean>;
  openSettings: (name: PermissionName) => Promise<void>;
}

interface Dependencies {
  systemPermissions: Permissions;
  errors: ErrorReporter;
  lifecycle: LifecycleService;
}

export function createPermissionService({ systemPermissions, errors, lifecycle }: Dependencies): PermissionService {
  const store = createStore<PermissionStatuses>(() => ({}));

  async function refreshStatus(name: PermissionName): Promise<void> {
    await errors.runGuarded(async () => {
      const status = await systemPermissions.getStatus(name);
      if (status !== store.getState()[name]) {
        store.setState({ [name]: status });
      }
    });
  }

  async function refreshStatuses(): Promise<void> {
    await Promise.all(PERMISSION_NAMES.map(refreshStatus));
  }

  function startService(): void {
    lifecycle.addResumeListener(() => void refreshStatuses());
    systemPermissions.subscribeToChanges(() => void refreshStatuses());
  }

  function isGranted(name: PermissionName): boolean {
    return store.getState()[name] === 'granted';
  }

  async function openSettings(name: PermissionName): Promise<void> {
    await errors.runGuarded(() => systemPermissions.openSettings(name), 'actionFailed');
    await refreshStatus(name);
  }

  async function requestPermission(name: PermissionName): Promise<boolean> {
    const status = store.getState()[name] ?? 'denied';
    if (status === 'denied') {
      await errors.runGuarded(() => systemPermissions.requestPermission(name), 'actionFailed');
      await refreshStatus(name);
    } else if (status === 'blocked' || status === 'approximate') {
      await openSettings(name);
    }
    return isGranted(name);
  }

  return { store, loadState: refreshStatuses, startService, isGranted, requestPermission, openSettings };
}
