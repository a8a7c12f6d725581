import { act, screen } from '@testing-library/react-native';

import { createTestPlatform } from '../../support/createTestPlatform';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

import { suppressErrorLog } from './suppressErrorLog';

async function renderWithStartupError() {
  const platform = await createTestPlatform();
  jest.spyOn(platform.sqlDriver, 'executeQuery').mockRejectedValueOnce(new Error('database is locked'));
  await renderApp({ platform, permissions: { location: 'granted' } });
  return platform;
}

test('a start-up error shows the recovery screen', async () => {
  await renderWithStartupError();

  expect(screen.getByRole('heading', { name: 'Car Dock ran into a problem' })).toBeOnTheScreen();
});

test('"Try again" starts the app after a transient error', async () => {
  await renderWithStartupError();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Empty button 1' })).toBeOnTheScreen();
});

test('the recovery screen leads to the choice of another home app', async () => {
  const platform = await renderWithStartupError();

  await pressButton('Choose home app');

  expect(platform.appLifecycle.getOtherAppName()).toBe('System settings: homeRole');
});

test('a render error shows the recovery screen', async () => {
  const { services } = await renderApp();
  suppressErrorLog();

  await act(() => services.notices.showNotice({ code: 'unknownCode' }));

  expect(screen.getByRole('heading', { name: 'Car Dock ran into a problem' })).toBeOnTheScreen();
});
