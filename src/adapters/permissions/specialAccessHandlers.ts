import { Location } from 'expo-location/next';

import { permissionsModule, type SpecialAccess } from '../../../modules/car-dock/src/PermissionsModule';

import type { PermissionHandler } from './PermissionHandler';
import { showSystemDialog } from './showSystemDialog';

/** Handles access that has no dialog: a request opens its settings page. */
export function createSpecialAccessHandler(access: SpecialAccess): PermissionHandler {
  async function openSettings(): Promise<void> {
    const hasSettingsPage = await permissionsModule.openSpecialAccessSettings(access);
    if (!hasSettingsPage) {
      await permissionsModule.openAppSettings();
    }
  }

  return {
    getStatus: async () => ((await permissionsModule.hasSpecialAccess(access)) ? 'granted' : 'denied'),
    requestPermission: openSettings,
    openSettings,
  };
}

export function createLocationServicesHandler(): PermissionHandler {
  return {
    ...createSpecialAccessHandler('locationServices'),

    async requestPermission() {
      // Shows the dialog of Google Play services, or the settings page on a device without them.
      await Location.enableLocationServices();
    },
  };
}

export function createHomeRoleHandler(): PermissionHandler {
  const handler = createSpecialAccessHandler('homeRole');
  return {
    ...handler,

    async requestPermission() {
      // There is no dialog before Android 10, after "Don't ask again", and on some Samsung phones.
      const { wasShown } = await showSystemDialog(() => permissionsModule.requestHomeRole());
      if (!wasShown && (await handler.getStatus()) !== 'granted') {
        await handler.openSettings();
      }
    },
  };
}
