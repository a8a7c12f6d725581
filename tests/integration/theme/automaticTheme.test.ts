import { MINUTE_MS, startThemeServices } from './themeSupport';

describe('sensor mode', () => {
  test('shows night until the first reading, even in the afternoon', async () => {
    const { getThemeName } = await startThemeServices({}, { illuminanceLux: null });

    expect(getThemeName()).toBe('night');
  });

  test('applies the first reading after a start at once', async () => {
    const { platform, getThemeName } = await startThemeServices({}, { illuminanceLux: null });

    platform.lightSensor.setIlluminance(500);

    expect(getThemeName()).toBe('day');
  });

  test('uses the switch hours if the sensor reports no reading for 2 s', async () => {
    const { getThemeName } = await startThemeServices({}, { illuminanceLux: null });

    jest.advanceTimersByTime(2000);

    expect(getThemeName()).toBe('day');
  });

  test('keeps following the switch hours while the sensor reports no reading', async () => {
    const { getThemeName } = await startThemeServices({ nightStart: '14:06' }, { illuminanceLux: null });

    jest.advanceTimersByTime(MINUTE_MS);

    expect(getThemeName()).toBe('night');
  });

  test('stops following the switch hours after a late first reading', async () => {
    const { platform, getThemeName } = await startThemeServices({ nightStart: '14:06' }, { illuminanceLux: null });
    jest.advanceTimersByTime(5000);

    platform.lightSensor.setIlluminance(500);
    jest.advanceTimersByTime(MINUTE_MS);

    expect(getThemeName()).toBe('day');
  });

  test.each([
    [0, 'day'],
    [MINUTE_MS, 'night'],
  ])('without the sensor, the switch hours apply: after %d ms it is %s', async (elapsedMs, expectedTheme) => {
    const { getThemeName } = await startThemeServices({ nightStart: '14:06' }, { isAvailable: false });

    jest.advanceTimersByTime(elapsedMs);

    expect(getThemeName()).toBe(expectedTheme);
  });

  test('applies a new threshold at once', async () => {
    const { services, getThemeName } = await startThemeServices({}, { illuminanceLux: 50 });

    await services.settings.updateSettings({ luxThreshold: 100 });

    expect(getThemeName()).toBe('night');
  });

  test('keeps the 10 s hold when an unrelated setting changes', async () => {
    const { platform, services, getThemeName } = await startThemeServices();
    platform.lightSensor.setIlluminance(5);

    await services.settings.updateSettings({ dayBrightness: 1 });

    expect(getThemeName()).toBe('day');
  });
});

describe('time mode', () => {
  test.each([
    [29_999, 'day'],
    [30_000, 'night'],
  ])('%d ms after 18:59:30 it is %s', async (elapsedMs, expectedTheme) => {
    jest.setSystemTime(new Date('2027-01-08T18:59:30'));
    const { getThemeName } = await startThemeServices({ themeMode: 'time' });

    jest.advanceTimersByTime(elapsedMs);

    expect(getThemeName()).toBe(expectedTheme);
  });

  test('applies on resume a switch time that passed in the background', async () => {
    const { pauseApp, getThemeName } = await startThemeServices({ themeMode: 'time', nightStart: '14:06' });

    pauseApp(2 * MINUTE_MS);

    expect(getThemeName()).toBe('night');
  });
});

test('the mode off shows day in the dark', async () => {
  const { getThemeName } = await startThemeServices({ themeMode: 'off', nightStart: '14:00' }, { illuminanceLux: 0 });

  expect(getThemeName()).toBe('day');
});

test.each(['time', 'sun', 'off'] as const)('the mode %s does not run the sensor', async (themeMode) => {
  const { platform } = await startThemeServices({ themeMode });

  expect(platform.lightSensor.getListenerCount()).toBe(0);
});

test.each(['sensor', 'time', 'sun'] as const)(
  'the mode %s runs no sensor or timer in the background',
  async (themeMode) => {
    const { platform } = await startThemeServices({ themeMode });
    platform.lightSensor.setIlluminance(5);

    platform.appLifecycle.showOtherApp('Maps');

    expect(platform.lightSensor.getListenerCount()).toBe(0);
    expect(platform.scheduler.getPendingTimeoutCount()).toBe(0);
  },
);
