import type { Settings } from '../../../src/features/settings/Settings';
import { createTestPlatform } from '../../support/createTestPlatform';
import { startTestServices } from '../../support/startTestServices';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

interface SensorSetup {
  isAvailable?: boolean;
  illuminanceLux?: number | null;
}

/** Returns a phone with the location permission and a light sensor in this state. */
export async function createPlatformWithSensor(sensor: SensorSetup) {
  const platform = await createTestPlatform();
  platform.permissions.setStatus('location', 'granted');
  platform.lightSensor.store.setState(sensor);
  return platform;
}

/** Starts the services with nothing rendered. Unless a test sets the clock, it is 14:05. */
export async function startThemeServices(settings: Partial<Settings> = {}, sensor: SensorSetup = {}) {
  const { platform, services } = await startTestServices({
    platform: await createPlatformWithSensor(sensor),
    settings,
  });

  function pauseApp(durationMs: number) {
    platform.appLifecycle.showOtherApp('Maps');
    jest.advanceTimersByTime(durationMs);
    platform.appLifecycle.resumeApp();
  }

  return { platform, services, pauseApp, getThemeName: () => services.theme.store.getState().themeName };
}

export async function flushWrites() {
  await jest.advanceTimersByTimeAsync(0);
}
