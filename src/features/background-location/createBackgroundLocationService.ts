import pLimit from 'p-limit';

import type { LocationNotification, LocationSession } from '../../platform/LocationSession';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { DockModeService } from '../dock-mode/createDockModeService';
import type { LifecycleService } from '../lifecycle/createLifecycleService';
import { getLocationAccess } from '../location/createLocationAccessService';
import type { LocationService } from '../location/createLocationService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { PermissionService } from '../permissions/createPermissionService';
import type { SettingsService } from '../settings/createSettingsService';
import { runStoreEffect } from '../state/runStoreEffect';
import { runWhile } from '../state/runWhile';
import type { TripService } from '../trip/createTripService';

/** In dock mode, keeps the location watch running behind other apps while the trip or the speed alert needs it. */
export interface BackgroundLocationService {
  /** Also stops a session that an earlier process has orphaned. */
  startService: () => void;
}

interface Dependencies {
  locationSession: LocationSession;
  dockMode: DockModeService;
  errors: ErrorReporter;
  getNotification: () => LocationNotification;
  lifecycle: LifecycleService;
  location: LocationService;
  permissions: PermissionService;
  settings: SettingsService;
  trip: TripService;
}

export function createBackgroundLocationService(dependencies: Dependencies): BackgroundLocationService {
  const { locationSession, getNotification } = dependencies;
  const { dockMode, errors, lifecycle, location, permissions, settings, trip } = dependencies;
  const runInOrder = pLimit(1);
  let releaseWatch: Unsubscribe | null = null;

  async function startSession(): Promise<void> {
    await locationSession.startSession(getNotification());
    releaseWatch ??= location.retainWatch();
  }

  async function stopSession(): Promise<void> {
    releaseWatch?.();
    releaseWatch = null;
    await locationSession.stopSession();
  }

  function isSessionNeeded(): boolean {
    const hasConsumer = settings.store.getState().speedAlert || trip.store.getState().isRecording;
    const hasAccess = getLocationAccess(permissions.store.getState()) === 'available';
    return dockMode.store.getState().isActive && hasConsumer && hasAccess;
  }

  /** Android starts the session only while the activity is resumed. A new language updates its notification. */
  function selectStartInput(): { canStart: boolean; language: string } {
    return {
      canStart: isSessionNeeded() && lifecycle.isForeground(),
      language: settings.store.getState().language,
    };
  }

  function startService(): void {
    const stores = [dockMode.store, lifecycle.store, permissions.store, settings.store, trip.store];
    runStoreEffect(stores, selectStartInput, ({ canStart }) => {
      if (canStart) {
        void errors.runGuarded(() => runInOrder(startSession), 'backgroundServiceFailed');
      }
    });
    runWhile(
      stores,
      () => !isSessionNeeded(),
      () => void errors.runGuarded(() => runInOrder(stopSession)),
    );
  }

  return { startService };
}
