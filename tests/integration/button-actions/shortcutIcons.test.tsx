import { act, screen } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { createTestPlatform } from '../../support/createTestPlatform';
import { renderApp } from '../../support/renderApp';

const BUTTONS = [
  createButton({ type: 'appShortcut', name: 'Work', packageName: 'com.example.maps', shortcutId: 'work' }),
];

test("a shortcut button shows the shortcut's own icon", async () => {
  const platform = await createTestPlatform();
  jest.spyOn(platform.shortcutHost, 'getShortcutIconUri').mockResolvedValue('file:///work.png');

  await renderApp({ platform, buttons: BUTTONS, permissions: { location: 'granted' } });

  expect(screen.getByTestId('shortcut-icon')).toHaveProp('source', { uri: 'file:///work.png' });
});

test("a shortcut button shows only its app's icon without the home role", async () => {
  await renderApp({ buttons: BUTTONS });

  expect(screen.getByTestId(/-icon$/)).toHaveProp('testID', 'app-icon');
});

test("the shortcut's icon appears once the home role is granted", async () => {
  const { services } = await renderApp({ buttons: BUTTONS });

  await act(() => services.permissions.requestPermission('homeRole'));

  expect(screen.getByTestId('shortcut-icon')).toBeOnTheScreen();
});
