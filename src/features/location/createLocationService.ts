import { createStore } from 'zustand/vanilla';

import type { LocationAccuracy, LocationFix, LocationSource } from '../../platform/LocationSource';
import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import { isDrivingScreen, type NavigationService } from '../navigation/createNavigationService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { PermissionService } from '../permissions/createPermissionService';
import type { SettingsService } from '../settings/createSettingsService';
import { createRetainCounter } from '../state/createRetainCounter';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runStoreEffect } from '../state/runStoreEffect';

import { getLocationAccess } from './createLocationAccessService';
import { createReading, type Reading } from './Reading';
import { watchWithRetry } from './watchWithRetry';

/** Counted from a reading's arrival, because a fix's own timestamp can disagree with the phone's clock. */
const READING_LIFETIME_MS = 7_000;

interface LocationState {
  /** Null before the first fix, once the last one is stale, and while no watch runs. */
  reading: Reading | null;
  isWatching: boolean;
}

export interface LocationService {
  store: ReadonlyStore<LocationState>;
  /** Watches the location whenever it is displayed or retained, and access is available. */
  startService: () => void;
  /** Whether a driving screen is visible. */
  isDisplayed: () => boolean;
  /** Keeps the watch running without a driving screen, until the returned function is called. */
  retainWatch: () => Unsubscribe;
}

interface Dependencies {
  locationSource: LocationSource;
  scheduler: Scheduler;
  errors: ErrorReporter;
  lifecycle: LifecycleService;
  navigation: NavigationService;
  permissions: PermissionService;
  settings: SettingsService;
}

export function createLocationService(dependencies: Dependencies): LocationService {
  const { scheduler, errors, lifecycle, navigation, permissions, settings } = dependencies;
  const store = createStore<LocationState>(() => ({ reading: null, isWatching: false }));
  const watchCounter = createRetainCounter();
  let cancelExpiry: CancelTimeout | undefined;

  function clearReading(): void {
    cancelExpiry?.();
    store.setState({ reading: null });
  }

  function handleFix(fix: LocationFix): void {
    const reading = createReading(fix);
    const currentReading = store.getState().reading;
    if (!reading || (currentReading && reading.timestampMs < currentReading.timestampMs)) {
      return;
    }
    cancelExpiry?.();
    cancelExpiry = scheduler.scheduleTimeout(clearReading, READING_LIFETIME_MS);
    store.setState({ reading });
  }

  function isDisplayed(): boolean {
    return lifecycle.isForeground() && isDrivingScreen(navigation.store.getState().screenKind);
  }

  /** Returns null while no watch should run. */
  function selectWatchAccuracy(): LocationAccuracy | null {
    const isNeeded = isDisplayed() || watchCounter.isRetained();
    const isAvailable = getLocationAccess(permissions.store.getState()) === 'available';
    return isNeeded && isAvailable ? settings.store.getState().locationAccuracy : null;
  }

  function startWatch(accuracy: LocationAccuracy): Unsubscribe {
    const stopWatch = watchWithRetry(dependencies, { accuracy, onFix: handleFix, onError: errors.reportError });
    store.setState({ isWatching: true });
    return () => {
      stopWatch();
      cancelExpiry?.();
      store.setState({ reading: null, isWatching: false });
    };
  }

  function startService(): void {
    runStoreEffect(
      [lifecycle.store, navigation.store, permissions.store, watchCounter.store, settings.store],
      selectWatchAccuracy,
      (accuracy) => (accuracy ? startWatch(accuracy) : undefined),
    );
  }

  return { store, startService, isDisplayed, retainWatch: watchCounter.retainResource };
}
