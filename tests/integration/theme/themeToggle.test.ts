import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { createRestartedPlatform, startTestServices } from '../../support/startTestServices';
import { pressButton } from '../../support/userActions';

import { flushWrites, HOUR_MS, startThemeServices } from './themeSupport';

test('a button assigned to Day/Night shows the night colours', async () => {
  await renderApp();
  await pressButton('Empty button 1');
  await pressButton('Day/Night');

  await pressButton('Day/Night');

  expect(screen.getByText('Day/Night')).toHaveStyle({ color: '#C9CED6' });
});

test('a second toggle returns to the automatic theme', async () => {
  const { services, getThemeName } = await startThemeServices();
  services.theme.toggleTheme();

  services.theme.toggleTheme();

  expect(getThemeName()).toBe('day');
});

test('the override persists through readings that cause no automatic change', async () => {
  const { platform, services, getThemeName } = await startThemeServices();
  services.theme.toggleTheme();

  platform.lightSensor.setIlluminance(9000);
  jest.advanceTimersByTime(60_000);

  expect(getThemeName()).toBe('night');
});

test('the override ends with the next automatic change', async () => {
  const { platform, services, getThemeName } = await startThemeServices();
  services.theme.toggleTheme();
  platform.lightSensor.setIlluminance(5);
  jest.advanceTimersByTime(10_000);
  expect(getThemeName()).toBe('night');

  platform.lightSensor.setIlluminance(500);
  jest.advanceTimersByTime(10_000);

  expect(getThemeName()).toBe('day');
});

test('the override ends when another mode is chosen', async () => {
  const { services, getThemeName } = await startThemeServices();
  services.theme.toggleTheme();

  await services.settings.updateSettings({ themeMode: 'off' });

  expect(getThemeName()).toBe('day');
});

test.each([
  ['time', 1, 'night'],
  ['time', 24, 'day'],
  ['off', 24, 'night'],
] as const)(
  'in the mode %s, toggling to night and pausing for %d h gives %s',
  async (themeMode, hourCount, expectedTheme) => {
    const { services, pauseApp, getThemeName } = await startThemeServices({ themeMode });
    services.theme.toggleTheme();

    pauseApp(hourCount * HOUR_MS);

    expect(getThemeName()).toBe(expectedTheme);
  },
);

test.each([
  ['sensor', 'day'],
  ['off', 'night'],
] as const)('in the mode %s, toggling to night and restarting gives %s', async (themeMode, expectedTheme) => {
  const firstRun = await startThemeServices({ themeMode });
  firstRun.services.theme.toggleTheme();
  await flushWrites();

  const { services } = await startTestServices({ platform: createRestartedPlatform(firstRun.platform) });

  expect(services.theme.store.getState().themeName).toBe(expectedTheme);
});
