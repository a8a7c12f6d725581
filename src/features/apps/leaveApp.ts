import type { HomeScreen } from '../../platform/HomeScreen';
import type { PermissionService } from '../permissions/createPermissionService';

interface Dependencies {
  homeScreen: HomeScreen;
  permissions: PermissionService;
}

/** The home app has no task behind it, so it opens another launcher, or else the settings page to choose one. */
export async function leaveApp({ homeScreen, permissions }: Dependencies): Promise<void> {
  if (!permissions.isGranted('homeRole')) {
    await homeScreen.moveTaskToBack();
    return;
  }
  const hasOpenedLauncher = await homeScreen.openOtherLauncher();
  if (!hasOpenedLauncher) {
    await permissions.openSettings('homeRole');
  }
}
