import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidShortcutHost } from './createAndroidShortcutHost';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

test('starts a provider by its package and class name', async () => {
  const { runProvider } = mockNativeModule('CarDockShortcuts', { runProvider: jest.fn() });
  const provider = { name: 'Playlist', appName: 'Music', packageName: 'com.example.music', className: 'Picker' };

  await createAndroidShortcutHost().runProvider(provider);

  expect(runProvider).toHaveBeenCalledWith('com.example.music', 'Picker');
});

test('starts an app shortcut by its package name and id', async () => {
  const { startAppShortcut } = mockNativeModule('CarDockShortcuts', { startAppShortcut: jest.fn() });

  await createAndroidShortcutHost().startAppShortcut({ packageName: 'com.example.maps', shortcutId: 'home' });

  expect(startAppShortcut).toHaveBeenCalledWith('com.example.maps', 'home');
});

test("requests a shortcut's icon by its package name and id", async () => {
  const { getIconUri } = mockNativeModule('CarDockShortcutIcons', { getIconUri: jest.fn() });

  await createAndroidShortcutHost().getShortcutIconUri({ packageName: 'com.example.maps', shortcutId: 'home' });

  expect(getIconUri).toHaveBeenCalledWith('com.example.maps', 'home');
});
