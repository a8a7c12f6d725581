import { act, screen } from '@testing-library/react-native';

import { createButton } from '../../support/createButton';
import { createTestPlatform } from '../../support/createTestPlatform';
import { renderApp } from '../../support/renderApp';

const BUTTONS = [
  createButton({ type: 'appShortcut', name: 'Work', packageName: 'com.example.maps', shortcutId: 'work' }),
];

async function renderWithIconUri(iconUri) {
  const platform = await createTestPlatform();
  jest.spyOn(platform.shortcutHost, 'getShortcutIconUri').mockResolvedValue(iconUri);
  await renderApp({ platform, buttons: BUTTONS, permissions: { location: 'granted', homeRole: 'granted' } });
}

test("a shortcut button shows the shortcut's own icon", async () => {
  await renderWithIconUri('file:///work.png');

  expect(screen.getByTestId('shortcut-icon')).toHaveProp('source', { uri: 'file:///work.png' });
});

test("a shortcut without an icon shows only its app's icon", async () => {
  await renderWithIconUri(null);

  expect(screen.getByTestId(/-icon$/)).toHaveProp('testID', 'app-icon');
});

test("the shortcut's icon appears once the home role is granted", async () => {
  const { services } = await renderApp({ buttons: BUTTONS });

  await act(() => services.permissions.requestPermission('homeRole'));

  expect(screen.getByTestId('shortcut-icon')).toBeOnTheScreen();
});
