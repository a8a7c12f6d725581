import { waitWithTimeout } from '../features/clock/waitWithTimeout';
import { getDefaultSettings } from '../features/settings/defaultSettings';
import { runStoreEffect } from '../features/state/runStoreEffect';
import { getDatabaseProblem } from '../platform/SqlDriver';

import type { Services } from './Services';

const START_TIMEOUT_MS = 10_000;
const DEVICE_STATE_TIMEOUT_MS = 2_000;

/** The Dock works without this state, so a result after `DEVICE_STATE_TIMEOUT_MS` is applied but not awaited. */
async function loadDeviceState({ automaticTheme, permissions, platform }: Services): Promise<void> {
  const pendingLoads = Promise.all([automaticTheme.loadState(), permissions.loadState()]);
  await waitWithTimeout(pendingLoads, DEVICE_STATE_TIMEOUT_MS, platform.scheduler);
}

async function loadStoredState(services: Services): Promise<void> {
  await services.storage.openStorage();
  const statefulServices = [
    services.autoResponse,
    services.backups,
    services.buttons,
    services.coarsePosition,
    services.colors,
    services.dockEvents,
    services.dockingActions,
    services.dockMode,
    services.importOffer,
    services.locationAccess,
    services.pinRecord,
    services.pro,
    services.settings,
    services.theme,
    services.trip,
  ];
  await Promise.all(statefulServices.map((service) => service.loadState()));
}

function applyLanguageSetting({ i18n, settings }: Services): void {
  runStoreEffect(
    [settings.store],
    () => settings.store.getState().language,
    (language) => {
      i18n.activate(language);
    },
  );
}

/** A service that fails to start is reported and does not stop the others. */
function startSubscriptions(services: Services): void {
  // In dependency order.
  const subscribingServices = [
    services.lifecycle,
    services.notices,
    services.permissions,
    services.navigation,
    services.apps,
    services.buttonEditor,
    services.dockMode,
    services.lockScreen,
    services.dockingActions,
    services.autoResponse,
    services.location,
    services.place,
    services.speedAlert,
    services.drivingLock,
    services.trip,
    services.backgroundLocation,
    services.pro,
    services.ads,
    services.widgets,
    services.shortcuts,
    services.pinRecord,
    services.buttonActions,
    services.coarsePosition,
    services.automaticTheme,
    services.theme,
    services.voice,
  ];
  subscribingServices.forEach((service) => void services.errors.runGuarded(service.startService));
  services.buttonActions.addExitListener(() => services.dockMode.endDockMode('exit'));
}

function isStarted({ startupStore }: Services): boolean {
  return startupStore.getState().status === 'ready';
}

function showStartFailure(services: Services, error: unknown): void {
  const { errors, i18n, platform, startupStore } = services;
  errors.reportError(error);
  if (!isStarted(services)) {
    // The language setting may be unreadable, so the recovery screen uses the phone's language.
    void errors.runGuarded(() => i18n.activate(getDefaultSettings(platform.deviceInfo.getLocale()).language));
    startupStore.setState({ status: 'failed', databaseProblem: getDatabaseProblem(error) });
  }
}

/**
 * Opens the database, loads the stored state and subscribes to the device. Never rejects: the outcome is in
 * `startupStore`. After a failure it can be called again. A start that exceeds `START_TIMEOUT_MS` counts as failed but
 * continues, so two calls can overlap: the first to finish loading starts the subscriptions.
 */
export async function startServices(services: Services): Promise<void> {
  const { platform, startupStore } = services;
  startupStore.setState({ status: 'starting' });
  const cancelTimeout = platform.scheduler.scheduleTimeout(
    () => showStartFailure(services, new Error(`startServices did not finish within ${START_TIMEOUT_MS} ms`)),
    START_TIMEOUT_MS,
  );
  try {
    await Promise.all([loadStoredState(services), loadDeviceState(services)]);
    if (!isStarted(services)) {
      applyLanguageSetting(services);
      startSubscriptions(services);
      startupStore.setState({ status: 'ready' });
    }
  } catch (error) {
    showStartFailure(services, error);
  } finally {
    cancelTimeout();
  }
}
