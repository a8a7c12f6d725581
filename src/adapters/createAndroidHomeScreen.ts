import { homeScreenModule } from '../../modules/car-dock/src/HomeScreenModule';
import type { HomeScreen } from '../platform/HomeScreen';

export function createAndroidHomeScreen(): HomeScreen {
  return {
    moveTaskToBack: () => homeScreenModule.moveTaskToBack(),

    async openOtherLauncher() {
      const activities = await homeScreenModule.listOtherHomeActivities();
      // Settings' FallbackHome, the blank screen shown during a boot, has a negative priority.
      const launcher = activities.find((activity) => activity.priority >= 0);
      if (!launcher) {
        return false;
      }
      await homeScreenModule.startHomeActivity(launcher.packageName, launcher.className);
      return true;
    },

    subscribeToHomePresses(listener) {
      const subscription = homeScreenModule.addListener('onHomePress', () => listener());
      return () => subscription.remove();
    },
  };
}
