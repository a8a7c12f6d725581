import { act, screen } from '@testing-library/react-native';

import { createButtons } from '../../support/createButton';
import { ALL_TRIGGERS, TRIGGER_PERMISSIONS } from '../../support/dockMode';
import { advanceTime, renderApp } from '../../support/renderApp';
import { selectMenuItem } from '../../support/userActions';

const triggerSetup = { settings: ALL_TRIGGERS, permissions: TRIGGER_PERMISSIONS };

test('shows the indicator once the menu has started dock mode', async () => {
  await renderApp();

  await selectMenuItem('Start dock mode');

  expect(screen.getByRole('img', { name: 'Dock mode is on' })).toBeOnTheScreen();
});

test('hides the indicator once the menu has stopped dock mode', async () => {
  await renderApp();
  await selectMenuItem('Start dock mode');

  await selectMenuItem('Stop dock mode');

  expect(screen.queryByRole('img', { name: 'Dock mode is on' })).not.toBeOnTheScreen();
});

test('keeps the screen on as the home app in dock mode', async () => {
  const { platform } = await renderApp({ permissions: { homeRole: 'granted' } });

  await selectMenuItem('Start dock mode');

  expect(platform.keepAwake.isEnabled()).toBe(true);
});

test('replaces a set-up screen left open in the background when a trigger fires', async () => {
  const { platform, services } = await renderApp(triggerSetup);
  await selectMenuItem('Settings');
  await act(() => platform.appLifecycle.showOtherApp('Maps'));

  await act(() => platform.dockWatcher.setPowerConnected(true));

  expect(services.navigation.store.getState().screenKind).toBe('dock');
});

test('leaves the user in Settings when a trigger fires there', async () => {
  const dockingApp = { packageName: 'com.example.maps', name: 'Maps' };
  const { platform } = await renderApp({ settings: { triggerOnPower: true, dockingApp } });
  await selectMenuItem('Settings');

  await act(() => platform.dockWatcher.setPowerConnected(true));
  await advanceTime(10_000);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(platform.appLifecycle.isForeground()).toBe(true);
});

test('leaves no timer, location watch or wake lock once dock mode has ended in the background', async () => {
  const { platform } = await renderApp({
    ...triggerSetup,
    buttons: createButtons({ type: 'speed' }, { type: 'time' }),
  });
  await act(() => platform.dockWatcher.setPowerConnected(true));
  await act(() => platform.locationSource.emitFix({ speedMps: 10 }));
  await act(() => platform.appLifecycle.showOtherApp('Maps'));

  await act(() => platform.dockWatcher.setPowerConnected(false));
  await advanceTime(18_000);

  expect(platform.scheduler.getPendingTimeoutCount()).toBe(0);
  expect(platform.locationSource.getWatchAccuracies()).toEqual([]);
  expect(platform.dockWatcher.isWakeLockHeld()).toBe(false);
});
