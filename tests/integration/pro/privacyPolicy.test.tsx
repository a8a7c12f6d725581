import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { pressRow, selectMenuItem } from '../../support/userActions';

async function openAboutScreen() {
  await selectMenuItem('Settings');
  await pressRow('About');
}

test('the About screen opens the privacy policy', async () => {
  const { platform } = await renderApp();
  await openAboutScreen();

  await pressRow('Privacy policy');

  expect(platform.appLifecycle.getOtherAppName()).toBe('https://example.com/privacy');
});

test('opening the privacy policy without a browser shows a notice', async () => {
  const { platform } = await renderApp();
  platform.intentLauncher.store.setState({ uriHandlerPackageName: null });
  await openAboutScreen();

  await pressRow('Privacy policy');

  expect(screen.getByRole('alert')).toHaveTextContent('No browser installed');
});

test('a build without a privacy policy URL has no such row', async () => {
  const { platform } = await renderApp();
  jest.spyOn(platform.deviceInfo, 'getPrivacyPolicyUrl').mockReturnValue(null);

  await openAboutScreen();

  expect(screen.queryByText('Privacy policy')).not.toBeOnTheScreen();
});
