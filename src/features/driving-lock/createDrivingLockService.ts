import { createStore } from 'zustand/vanilla';

import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { convertSpeed } from '../displays/units';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import type { LocationService } from '../location/createLocationService';
import type { NavigationService } from '../navigation/createNavigationService';
import type { SettingsService } from '../settings/createSettingsService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runWhile } from '../state/runWhile';

export const LOCK_SPEED_KMH = 10;

/** How long the last known speed counts: through a tunnel, but not for a night in a garage. */
const SPEED_LIFETIME_MS = 5 * 60_000;

interface DrivingLockState {
  /** Always false while the setting is off. */
  isMoving: boolean;
  isPassengerConfirmed: boolean;
}

export interface DrivingLockService {
  store: ReadonlyStore<DrivingLockState>;
  startService: () => void;
  /** Suspends the lock until the user leaves the set-up screens. */
  confirmPassenger: () => void;
}

interface Dependencies {
  scheduler: Scheduler;
  lifecycle: LifecycleService;
  location: LocationService;
  navigation: NavigationService;
  settings: SettingsService;
}

export function isSetupLocked({ isMoving, isPassengerConfirmed }: DrivingLockState): boolean {
  return isMoving && !isPassengerConfirmed;
}

export function createDrivingLockService(dependencies: Dependencies): DrivingLockService {
  const { scheduler, lifecycle, location, navigation, settings } = dependencies;
  const store = createStore<DrivingLockState>(() => ({ isMoving: false, isPassengerConfirmed: false }));
  let cancelExpiry: CancelTimeout | undefined;
  let movingUntilMs = 0;

  /** Needs no timer in the background, because it runs again when the activity resumes. */
  function refreshState(): void {
    const remainingMs = movingUntilMs - scheduler.getElapsedMs();
    cancelExpiry?.();
    if (remainingMs > 0 && lifecycle.isForeground()) {
      cancelExpiry = scheduler.scheduleTimeout(refreshState, remainingMs);
    }
    store.setState({ isMoving: remainingMs > 0 });
  }

  function setMoving(isMoving: boolean): void {
    movingUntilMs = isMoving ? scheduler.getElapsedMs() + SPEED_LIFETIME_MS : 0;
    refreshState();
  }

  function watchSpeed(): Unsubscribe {
    const unsubscribe = location.store.subscribe(({ reading }) => {
      if (reading && reading.speedMps !== null) {
        setMoving(convertSpeed(reading.speedMps, 'kmh') > LOCK_SPEED_KMH);
      }
    });
    return () => {
      unsubscribe();
      setMoving(false);
    };
  }

  function isEnabled(): boolean {
    return settings.store.getState().drivingLock;
  }

  function startService(): void {
    runWhile([settings.store], isEnabled, watchSpeed);
    // Set-up screens need the speed too, to lock when the car starts moving and to unlock when it stops.
    runWhile([lifecycle.store, settings.store], () => isEnabled() && lifecycle.isForeground(), location.retainWatch);
    lifecycle.store.subscribe(refreshState);
    navigation.store.subscribe(({ screenKind }) => {
      if (screenKind !== 'setup') {
        store.setState({ isPassengerConfirmed: false });
      }
    });
  }

  return { store, startService, confirmPassenger: () => store.setState({ isPassengerConfirmed: true }) };
}
