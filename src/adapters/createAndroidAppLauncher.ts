import { launcherModule } from '../../modules/car-dock/src/LauncherModule';
import type { AppLauncher } from '../platform/AppLauncher';

export function createAndroidAppLauncher(): AppLauncher {
  return {
    listApps: () => launcherModule.listApps(),

    getAppIconUri: (packageName) => launcherModule.getAppIconUri(packageName),

    async launchApp(packageName) {
      const isLaunched = await launcherModule.launchApp(packageName);
      return isLaunched ? 'launched' : 'notInstalled';
    },

    subscribeToAppChanges(listener) {
      const subscription = launcherModule.addListener('onPackageChange', (event) => listener(event.packageName));
      return () => subscription.remove();
    },
  };
}
