import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidWidgetHost } from './createAndroidWidgetHost';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

const COMMON_FIELDS = {
  componentName: 'com.example.music/com.example.music.PlayerWidget',
  packageName: 'com.example.music',
  name: 'Player',
  appName: 'Music',
  hasConfiguration: true,
};
const INFO = { ...COMMON_FIELDS, minWidthDp: 250, minHeightDp: 40, isHiddenFromPicker: false };
const HIDDEN_INFO = { ...INFO, isHiddenFromPicker: true };
const PROVIDER = { ...COMMON_FIELDS, minSize: { width: 250, height: 40 } };

test('lists the providers that do not hide from pickers', async () => {
  mockNativeModule('CarDockWidgetHost', { listProviders: async () => [INFO, HIDDEN_INFO] });

  expect(await createAndroidWidgetHost().listProviders()).toEqual([PROVIDER]);
});

test("gives a provider with a blank label its app's name", async () => {
  mockNativeModule('CarDockWidgetHost', { listProviders: async () => [{ ...INFO, name: ' ' }] });

  expect(await createAndroidWidgetHost().listProviders()).toMatchObject([{ name: 'Music' }]);
});

test('finds a provider that hides from pickers', async () => {
  mockNativeModule('CarDockWidgetHost', { findProvider: async () => HIDDEN_INFO });

  expect(await createAndroidWidgetHost().findProvider(INFO.componentName)).toEqual(PROVIDER);
});

test('returns null for a provider that is not installed', async () => {
  mockNativeModule('CarDockWidgetHost', { findProvider: async () => null });

  expect(await createAndroidWidgetHost().findProvider(INFO.componentName)).toBeNull();
});
