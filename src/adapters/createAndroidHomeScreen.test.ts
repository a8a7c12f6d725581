import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidHomeScreen } from './createAndroidHomeScreen';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

const FALLBACK_HOME = {
  packageName: 'com.android.settings',
  className: 'com.android.settings.FallbackHome',
  priority: -1000,
};
const STOCK_LAUNCHER = {
  packageName: 'com.android.launcher3',
  className: 'com.android.launcher3.Launcher',
  priority: 0,
};

function mockHomeActivities(activities: object[]) {
  return mockNativeModule('CarDockHomeScreen', {
    listOtherHomeActivities: async () => activities,
    startHomeActivity: jest.fn(),
  });
}

test('opens the other launcher instead of FallbackHome', async () => {
  const nativeModule = mockHomeActivities([FALLBACK_HOME, STOCK_LAUNCHER]);

  const isOpened = await createAndroidHomeScreen().openOtherLauncher();

  expect(isOpened).toBe(true);
  expect(nativeModule.startHomeActivity).toHaveBeenCalledWith(
    'com.android.launcher3',
    'com.android.launcher3.Launcher',
  );
});

test('returns false when FallbackHome is the only other home activity', async () => {
  mockHomeActivities([FALLBACK_HOME]);

  const isOpened = await createAndroidHomeScreen().openOtherLauncher();

  expect(isOpened).toBe(false);
});

test('reports a Home press', () => {
  const nativeModule = mockNativeModule('CarDockHomeScreen', {});
  const listener = jest.fn();
  createAndroidHomeScreen().subscribeToHomePresses(listener);

  nativeModule.emitEvent('onHomePress');

  expect(listener).toHaveBeenCalledTimes(1);
});
