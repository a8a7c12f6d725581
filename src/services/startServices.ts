import { migrateDatabase } from '../database/migrateDatabase';
import { getDefaultSettings } from '../features/settings/defaultSettings';
import { runStoreEffect } from '../features/state/runStoreEffect';

import type { Services } from './Services';

async function loadStoredState(services: Services): Promise<void> {
  await migrateDatabase(services.platform.sqlDriver);
  const statefulServices = [
    services.automaticTheme,
    services.autoResponse,
    services.backups,
    services.buttons,
    services.coarsePosition,
    services.colors,
    services.dockEvents,
    services.dockingActions,
    services.dockMode,
    services.locationAccess,
    services.permissions,
    services.pinRecord,
    services.pro,
    services.settings,
    services.theme,
    services.trip,
  ];
  await Promise.all(statefulServices.map((service) => service.loadState()));
}

function followLanguageSetting({ i18n, settings }: Services): void {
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

/**
 * Migrates the database, loads the stored state and subscribes to the device. Never rejects: the outcome is in
 * `startupStore`. After a failure it can be called again.
 */
export async function startServices(services: Services): Promise<void> {
  const { errors, i18n, platform, startupStore } = services;
  startupStore.setState({ status: 'starting' });
  try {
    await loadStoredState(services);
  } catch (error) {
    errors.reportError(error);
    // The language setting may be unreadable, so the recovery screen uses the phone's language.
    await errors.runGuarded(() => i18n.activate(getDefaultSettings(platform.deviceInfo.getLocale()).language));
    startupStore.setState({ status: 'failed' });
    return;
  }
  followLanguageSetting(services);
  startSubscriptions(services);
  startupStore.setState({ status: 'ready' });
}
