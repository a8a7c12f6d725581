import { act } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { selectChoice, selectMenuItem } from '../../support/userActions';

describe('brightness', () => {
  test.each([
    [{}, 0.9],
    [{ dayBrightness: 0 }, 0.05],
    [{ themeMode: 'off' }, null],
  ] as const)('with the settings %j it is %s by day', async (settings, expectedBrightness) => {
    const { platform } = await renderApp({ settings });

    expect(platform.appWindow.store.getState().brightness).toBe(expectedBrightness);
  });

  test('is controlled by the system after a pause by day', async () => {
    const { platform } = await renderApp();

    await act(() => platform.appLifecycle.showOtherApp('Maps'));

    expect(platform.appWindow.store.getState().brightness).toBeNull();
  });

  test('stays at the night value after a pause at night', async () => {
    const { platform, services } = await renderApp();
    await act(services.theme.toggleTheme);

    await act(() => platform.appLifecycle.showOtherApp('Maps'));

    expect(platform.appWindow.store.getState().brightness).toBe(0.3);
  });
});

describe('system bars', () => {
  test('have dark icons by day', async () => {
    const { platform } = await renderApp();

    expect(platform.appWindow.store.getState()).toMatchObject({ statusBarStyle: 'dark', navigationBarStyle: 'dark' });
  });

  test('have light icons at night', async () => {
    const { platform, services } = await renderApp();

    await act(services.theme.toggleTheme);

    expect(platform.appWindow.store.getState()).toMatchObject({ statusBarStyle: 'light', navigationBarStyle: 'light' });
  });

  test('differ with a dark top bar over a light background', async () => {
    const { platform, services } = await renderApp();

    await act(() => services.colors.updateColors('day', { topBar: '#12294D' }));

    expect(platform.appWindow.store.getState()).toMatchObject({ statusBarStyle: 'light', navigationBarStyle: 'dark' });
  });

  test('follow the background in the Cockpit, which has no top bar', async () => {
    const { platform, services } = await renderApp();
    await act(() => services.colors.updateColors('day', { topBar: '#12294D' }));

    await selectMenuItem('Cockpit');

    expect(platform.appWindow.store.getState().statusBarStyle).toBe('dark');
  });
});

test.each([
  ['Upside down', 'reversePortrait'],
  ['Auto-rotate', 'auto'],
])('choosing the orientation %s requests %s', async (choiceLabel, expectedOrientation) => {
  const { platform } = await renderApp({ settings: { orientation: 'portrait' } });
  await selectMenuItem('Settings');

  await selectChoice('Orientation', choiceLabel);

  expect(platform.appWindow.store.getState().orientation).toBe(expectedOrientation);
});
