import type { Scheduler } from '../../platform/Scheduler';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { DockModeService } from '../dock-mode/createDockModeService';
import type { LockScreenService } from '../lock-screen/createLockScreenService';
import { runWhile } from '../state/runWhile';

const SCREEN_OFF_TIMEOUT_MS = 10 * 60_000;

export interface ScreenOffDependencies {
  scheduler: Scheduler;
  dockMode: DockModeService;
  lockScreen: LockScreenService;
}

/**
 * Calls `onTimeout` once the screen has been off for `SCREEN_OFF_TIMEOUT_MS` outside dock mode. Without dock mode,
 * no other event would close the microphone of a phone that has left the car.
 */
export function runScreenOffTimeout(onTimeout: () => void, dependencies: ScreenOffDependencies): Unsubscribe {
  const { scheduler, dockMode, lockScreen } = dependencies;
  return runWhile(
    [dockMode.store, lockScreen.store],
    () => !dockMode.store.getState().isActive && !lockScreen.store.getState().isScreenOn,
    () => scheduler.scheduleTimeout(onTimeout, SCREEN_OFF_TIMEOUT_MS),
  );
}
