import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import type { LocationFix } from '../../src/platform/LocationSource';

import { startTestServices, type TestSetup } from './startTestServices';

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** Starts the services as they run behind a visible Dock. */
export async function startOnDock(setup: TestSetup = {}) {
  const app = await startTestServices(setup);
  app.services.navigation.setScreenKind('dock');
  return app;
}

/** Returns the position `distanceM` north of central Berlin. */
export function getPositionAt(distanceM: number) {
  return { latitude: 52.52 + distanceM / METERS_PER_LATITUDE_DEGREE, longitude: 13.4 };
}

/** Emits `fix` after `delayMs`, and waits for the promises that it starts. */
export async function emitFixAfter(platform: FakePlatform, delayMs: number, fix: Partial<LocationFix>) {
  await jest.advanceTimersByTimeAsync(delayMs);
  platform.locationSource.emitFix(fix);
  await jest.advanceTimersByTimeAsync(0);
}

/** Emits one fix a second. The first and the last are `durationSec` apart. */
export async function holdSpeed(platform: FakePlatform, speedKmh: number, durationSec = 0) {
  for (let second = 0; second <= durationSec; second += 1) {
    await emitFixAfter(platform, 1_000, { speedMps: speedKmh / 3.6 });
  }
}
