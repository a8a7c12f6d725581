import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidAppLauncher } from './createAndroidAppLauncher';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

test.each([
  { isLaunched: true, expected: 'launched' },
  { isLaunched: false, expected: 'notInstalled' },
])('returns $expected when the native launch returns $isLaunched', async ({ isLaunched, expected }) => {
  mockNativeModule('CarDockLauncher', { launchApp: async () => isLaunched });

  const result = await createAndroidAppLauncher().launchApp('com.example.maps');

  expect(result).toBe(expected);
});

test('reports the name of a changed package', () => {
  const nativeModule = mockNativeModule('CarDockLauncher', {});
  const listener = jest.fn();
  createAndroidAppLauncher().subscribeToAppChanges(listener);

  nativeModule.emitEvent('onPackageChange', { packageName: 'com.example.maps' });

  expect(listener).toHaveBeenCalledWith('com.example.maps');
});

test('removes the native listener on unsubscribe', () => {
  const nativeModule = mockNativeModule('CarDockLauncher', {});
  const unsubscribe = createAndroidAppLauncher().subscribeToAppChanges(jest.fn());

  unsubscribe();

  expect(nativeModule.getListenerCount()).toBe(0);
});
