import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { CALCULATOR_ACTION, createButton } from '../../support/createButton';
import { createTestPlatform } from '../../support/createTestPlatform';
import { renderApp } from '../../support/renderApp';
import { longPressButton, pressButton } from '../../support/userActions';

async function openAppList(setup) {
  const { platform } = await renderApp(setup);
  await pressButton('Empty button 1');
  await pressButton('App');
  return platform;
}

test('a long press on an empty button opens the Assign sheet', async () => {
  await renderApp();

  await longPressButton('Empty button 3');

  expect(screen.getByRole('heading', { name: 'Assign button' })).toBeOnTheScreen();
});

describe('the app list', () => {
  test('shows only the apps that match the search', async () => {
    await openAppList();

    await fireEvent.changeText(screen.getByRole('searchbox'), 'METEO');

    expect(screen.getByRole('button', { name: 'Météo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Maps' })).not.toBeOnTheScreen();
  });

  test('shows a message when nothing matches', async () => {
    await openAppList();

    await fireEvent.changeText(screen.getByRole('searchbox'), 'xyz');

    expect(screen.getByText('Nothing found for “xyz”. Try a shorter search.')).toBeOnTheScreen();
  });

  test('follows an install', async () => {
    const platform = await openAppList();

    await act(() => platform.appLauncher.installApp({ packageName: 'com.example.parking', name: 'Parking' }));

    expect(screen.getByRole('button', { name: 'Parking' })).toBeOnTheScreen();
  });

  test('follows a removal', async () => {
    const platform = await openAppList();

    await act(() => platform.appLauncher.uninstallApp('com.example.maps'));

    expect(screen.queryByRole('button', { name: 'Maps' })).not.toBeOnTheScreen();
  });

  test('loads only the first screen of icons of 500 apps', async () => {
    const platform = await createTestPlatform();
    const apps = range(500).map((index) => ({ packageName: `com.example.app${index}`, name: `App ${index}` }));
    jest.spyOn(platform.appLauncher, 'listApps').mockResolvedValue(apps);
    const getAppIconUri = jest.spyOn(platform.appLauncher, 'getAppIconUri');

    await openAppList({ platform, permissions: { location: 'granted' } });

    expect(getAppIconUri).toHaveBeenCalledTimes(12);
  });
});

describe('the button of a removed app', () => {
  async function renderButtonOfRemovedApp() {
    const { platform } = await renderApp({ buttons: [createButton(CALCULATOR_ACTION)] });
    await act(() => platform.appLauncher.uninstallApp(CALCULATOR_ACTION.packageName));
    return platform;
  }

  test('stays and shows "App not installed" when pressed', async () => {
    await renderButtonOfRemovedApp();

    await pressButton('Calculator');

    expect(screen.getByRole('alert')).toHaveTextContent('App not installed');
    expect(screen.getByRole('button', { name: 'Calculator' })).toBeOnTheScreen();
  });

  test('shows its icon again when the app is installed again', async () => {
    const platform = await renderButtonOfRemovedApp();

    await act(() => platform.appLauncher.installApp(CALCULATOR_ACTION));

    expect(screen.getByTestId('app-icon')).toBeOnTheScreen();
  });
});
