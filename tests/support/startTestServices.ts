import { createFakePlatform, type FakePlatform } from '../../dev/fakes/createFakePlatform';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import type { Button } from '../../src/features/buttons/Button';
import { buildButtonChangeStatements } from '../../src/features/buttons/buttonSql';
import type { PermissionStatuses } from '../../src/features/permissions/createPermissionService';
import { DEFAULT_SETTINGS } from '../../src/features/settings/defaultSettings';
import type { Settings } from '../../src/features/settings/Settings';
import { buildSaveSettingsStatement } from '../../src/features/settings/settingsSql';
import { createServices } from '../../src/services/createServices';
import { startServices } from '../../src/services/startServices';

import { createTestPlatform } from './createTestPlatform';

export interface TestSetup {
  /** A phone prepared by the test. By default, a new one with the location permission granted. */
  platform?: FakePlatform;
  permissions?: PermissionStatuses;
  /** Stored before the start. */
  settings?: Partial<Settings>;
  /** Stored before the start. */
  buttons?: Button[];
}

async function createDefaultPlatform() {
  const platform = await createTestPlatform();
  platform.permissions.setStatus('location', 'granted');
  return platform;
}

async function storeSetup({ sqlDriver }: FakePlatform, { settings, buttons = [] }: TestSetup) {
  await migrateDatabase(sqlDriver);
  await sqlDriver.executeBatch([
    buildSaveSettingsStatement({ ...DEFAULT_SETTINGS, ...settings }),
    ...buildButtonChangeStatements([], buttons),
  ]);
}

/** Starts every service on a fake phone, as an entry point does, and renders nothing. */
export async function startTestServices(setup: TestSetup = {}) {
  const platform = setup.platform ?? (await createDefaultPlatform());
  platform.permissions.store.setState(setup.permissions ?? {});
  if (setup.settings ?? setup.buttons) {
    await storeSetup(platform, setup);
  }

  const services = createServices(platform);
  await startServices(services);
  return { platform, services };
}

/** Returns the same phone for a new process: it keeps whatever the phone stores, but no listener or timer. */
export function createRestartedPlatform(platform: FakePlatform) {
  const elapsedMs = performance.now();
  // Clearing the timers also rewinds the fake clock, which a restart must not do.
  jest.clearAllTimers();
  jest.advanceTimersByTime(elapsedMs);
  const restartedPlatform = createFakePlatform(platform.sqlDriver);
  restartedPlatform.permissions.store.setState(platform.permissions.store.getState());
  restartedPlatform.imageStore.store.setState(platform.imageStore.store.getState());
  restartedPlatform.billing.store.setState(platform.billing.store.getState());
  restartedPlatform.widgetHost.store.setState(platform.widgetHost.store.getState());
  return restartedPlatform;
}
