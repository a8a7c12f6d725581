import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { AppService } from '../apps/createAppService';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { LockScreenService } from '../lock-screen/createLockScreenService';
import type { NavigationService } from '../navigation/createNavigationService';
import { runWhile } from '../state/runWhile';

/** Leaves time to start the foreground services that Android allows only while the activity is resumed. */
const LAUNCH_DELAY_MS = 1_000;

export interface AppLaunchDependencies {
  scheduler: Scheduler;
  apps: AppService;
  lifecycle: LifecycleService;
  lockScreen: LockScreenService;
  navigation: NavigationService;
}

/**
 * Launches `packageName` once the activity is resumed and the phone is unlocked. Android silently blocks a launch from
 * the background, and a launch on a locked phone would replace the Dock with the lock screen.
 */
export function scheduleAppLaunch(dependencies: AppLaunchDependencies, packageName: string): CancelTimeout {
  const { scheduler, apps, lifecycle, lockScreen, navigation } = dependencies;

  function launchApp(): void {
    unsubscribe();
    // Switching on a trigger that is already present starts dock mode, and must not take the user out of Settings.
    if (navigation.store.getState().screenKind !== 'setup') {
      void apps.launchApp(packageName);
    }
  }

  const unsubscribe = runWhile(
    [lifecycle.store, lockScreen.store],
    () => lifecycle.isForeground() && !lockScreen.store.getState().isLocked,
    () => scheduler.scheduleTimeout(launchApp, LAUNCH_DELAY_MS),
  );
  return unsubscribe;
}
