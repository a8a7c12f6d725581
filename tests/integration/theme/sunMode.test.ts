import type { Settings } from '../../../src/features/settings/Settings';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';

import { flushWrites, MINUTE_MS, startThemeServices } from './themeSupport';

async function startInBerlin(settings: Partial<Settings> = { themeMode: 'sun' }) {
  const app = await startThemeServices(settings);
  app.services.navigation.setScreenKind('dock');
  app.platform.locationSource.emitFix({ latitude: 52.51628, longitude: 13.3777 });
  await flushWrites();
  return app;
}

test.each([
  [0, 'day'],
  [MINUTE_MS, 'night'],
])('%d ms after 16:10 on 2027-01-08, it is %s in Berlin', async (elapsedMs, expectedTheme) => {
  jest.setSystemTime(new Date('2027-01-08T16:10+01:00'));
  const { getThemeName } = await startInBerlin();

  jest.advanceTimersByTime(elapsedMs);

  expect(getThemeName()).toBe(expectedTheme);
});

test.each([
  ['14:00', 'night'],
  ['19:00', 'day'],
])('without a position and with night from %s, 14:05 is %s', async (nightStart, expectedTheme) => {
  const { getThemeName } = await startThemeServices({ themeMode: 'sun', nightStart });

  expect(getThemeName()).toBe(expectedTheme);
});

test('keeps the position across a restart, rounded to 0.1°', async () => {
  const { platform } = await startInBerlin();

  const { services } = await startTestServices({ platform: createRestartedPlatform(platform) });

  expect(services.coarsePosition.store.getState()).toEqual({ latitude: 52.5, longitude: 13.4 });
});

test.each([
  [52.56, 52.5],
  [52.71, 52.7],
])('after moving from latitude 52.5 to %d, stores %d', async (latitude, expectedLatitude) => {
  const { platform, services } = await startInBerlin();

  platform.locationSource.emitFix({ latitude, longitude: 13.4 });
  await flushWrites();

  expect(services.coarsePosition.store.getState()).toEqual({ latitude: expectedLatitude, longitude: 13.4 });
});

test('stores no position in another mode', async () => {
  const { services } = await startInBerlin({ themeMode: 'sensor' });

  expect(services.coarsePosition.store.getState()).toBeNull();
});

test('uses the position from before the mode was chosen', async () => {
  const { services } = await startInBerlin({ themeMode: 'sensor' });
  services.navigation.setScreenKind('setup');

  await services.settings.updateSettings({ themeMode: 'sun' });
  await flushWrites();

  expect(services.coarsePosition.store.getState()).toEqual({ latitude: 52.5, longitude: 13.4 });
});

test('deletes the position when another mode is chosen', async () => {
  const { services } = await startInBerlin();

  await services.settings.updateSettings({ themeMode: 'time' });
  await flushWrites();

  expect(services.coarsePosition.store.getState()).toBeNull();
});
