import { HOUR_MS, MINUTE_MS, startThemeServices } from './themeSupport';

/** Starts at 5 lux, pauses the app, and resumes it at `illuminanceLux`. The threshold is 20 lux. */
async function resumeAfterNight(illuminanceLux: number) {
  const app = await startThemeServices({}, { illuminanceLux: 5 });
  app.platform.appLifecycle.showOtherApp('Maps');
  app.platform.lightSensor.setIlluminance(illuminanceLux);
  app.platform.appLifecycle.resumeApp();
  return app;
}

test.each([
  [25, 'night'],
  [199, 'night'],
  [200, 'day'],
])('after a pause at night, a resume at %d lux shows %s', async (illuminanceLux, expectedTheme) => {
  const { getThemeName } = await resumeAfterNight(illuminanceLux);

  expect(getThemeName()).toBe(expectedTheme);
});

test.each([
  [25, 'night'],
  [31, 'day'],
])('after a pause at night, 10 s at %d lux gives %s', async (illuminanceLux, expectedTheme) => {
  const { getThemeName } = await resumeAfterNight(illuminanceLux);

  jest.advanceTimersByTime(10_000);

  expect(getThemeName()).toBe(expectedTheme);
});

test('after a pause at night, a lower threshold still applies at once', async () => {
  const { services, getThemeName } = await resumeAfterNight(5);

  await services.settings.updateSettings({ luxThreshold: 3 });

  expect(getThemeName()).toBe('day');
});

test('a resume in the dark turns night at once', async () => {
  const { platform, getThemeName } = await startThemeServices();
  platform.appLifecycle.showOtherApp('Maps');
  platform.lightSensor.setIlluminance(5);

  platform.appLifecycle.resumeApp();

  expect(getThemeName()).toBe('night');
});

test.each([
  {
    nightStart: '19:00',
    pauseMs: 6 * HOUR_MS,
    expectedTheme: 'night',
    situation: 'a long pause into the night hours',
  },
  { nightStart: '19:00', pauseMs: HOUR_MS, expectedTheme: 'day', situation: 'a long pause within the day hours' },
  { nightStart: '14:00', pauseMs: MINUTE_MS, expectedTheme: 'day', situation: 'a short pause in the night hours' },
])('shows $expectedTheme until the first reading after $situation', async ({ nightStart, pauseMs, expectedTheme }) => {
  const { platform, pauseApp, getThemeName } = await startThemeServices({ nightStart });
  platform.lightSensor.store.setState({ illuminanceLux: null });

  pauseApp(pauseMs);

  expect(getThemeName()).toBe(expectedTheme);
});
