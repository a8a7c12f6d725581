import type { Keyguard } from '../../platform/Keyguard';
import type { DockModeService } from '../dock-mode/createDockModeService';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { SettingsService } from '../settings/createSettingsService';
import { runStoreEffect } from '../state/runStoreEffect';
import { runWhile } from '../state/runWhile';

export interface UnlockOnStartDependencies {
  keyguard: Keyguard;
  dockMode: DockModeService;
  errors: ErrorReporter;
  lifecycle: LifecycleService;
  settings: SettingsService;
}

/**
 * With `unlockOnStart`, dismisses a lock that has no PIN and, in dock mode only, shows the app over one that has. It runs
 * outside React, because the activity turns the screen on only if it has the flag by the time that it resumes.
 */
export function runUnlockOnStart({ keyguard, dockMode, errors, lifecycle, settings }: UnlockOnStartDependencies): void {
  async function dismissLockWithoutPin(): Promise<void> {
    if (keyguard.getStatus() === 'dismissible') {
      await keyguard.requestDismissal();
    }
  }

  runStoreEffect(
    [dockMode.store, settings.store],
    () => settings.store.getState().unlockOnStart && dockMode.store.getState().isActive,
    (isShownWhenLocked) => {
      void errors.runGuarded(() => keyguard.setShowWhenLocked(isShownWhenLocked));
    },
  );
  runWhile(
    [lifecycle.store, settings.store],
    () => settings.store.getState().unlockOnStart && lifecycle.isForeground(),
    () => void errors.runGuarded(dismissLockWithoutPin),
  );
}
