import { hasPlatformFeatureAsync } from 'expo-device';

import { permissionsModule, type PermissionState } from '../../../modules/car-dock/src/PermissionsModule';

import type { PermissionHandler } from './PermissionHandler';
import { showSystemDialog } from './showSystemDialog';

interface RuntimePermissionOptions {
  /** The permissions that are requested together, without the `android.permission.` prefix. */
  names: string[];
  /** The `PackageManager` feature without which the status is `unsupported`. */
  systemFeature?: string;
  /** The status while only some of `names` are granted. Without it, that counts as not granted. */
  partialStatus?: 'approximate';
}

/**
 * Android reports a permanent denial just like a permission that was never requested, so only a request reveals it,
 * and it reads as `denied` again after a restart. Expo's `canAskAgain` is no substitute: it also turns false, and
 * stays so, when the user merely dismisses the first dialog.
 */
export function createRuntimePermissionHandler({
  names,
  systemFeature,
  partialStatus,
}: RuntimePermissionOptions): PermissionHandler {
  const manifestNames = names.map((name) => `android.permission.${name}`);
  let isBlocked = false;

  async function getUngrantedStates(): Promise<PermissionState[]> {
    const states = await permissionsModule.getPermissionStates(manifestNames);
    return states.filter((state) => !state.isGranted);
  }

  return {
    async getStatus() {
      if (systemFeature && !(await hasPlatformFeatureAsync(systemFeature))) {
        return 'unsupported';
      }
      const ungrantedStates = await getUngrantedStates();
      if (ungrantedStates.length === 0) {
        return 'granted';
      }
      if (ungrantedStates.some((state) => !state.isDeclared)) {
        return 'undeclared';
      }
      if (partialStatus && ungrantedStates.length < names.length) {
        return partialStatus;
      }
      return isBlocked ? 'blocked' : 'denied';
    },

    async requestPermission() {
      const wasDeniedBefore = (await getUngrantedStates()).some((state) => state.shouldShowRationale);
      const { wasShown } = await showSystemDialog(() => permissionsModule.requestPermissions(manifestNames));
      const mayBeBlocked = (await getUngrantedStates()).some((state) => state.isDeclared && !state.shouldShowRationale);

      isBlocked = mayBeBlocked && (wasDeniedBefore || !wasShown);
      if (isBlocked && !wasShown) {
        await permissionsModule.openAppSettings();
      }
    },

    openSettings: () => permissionsModule.openAppSettings(),
  };
}
