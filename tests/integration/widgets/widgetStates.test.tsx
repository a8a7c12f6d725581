import { act, screen } from '@testing-library/react-native';

import { FORECAST_PROVIDER } from '../../../dev/fakes/createFakeWidgetHost';
import { createWidget, renderProApp, reopenApp } from '../../support/pro';
import { advanceTime } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

function refundPro(platform) {
  platform.billing.refundPurchases();
  return reopenApp(platform);
}

function stayOfflineForEightDays(platform) {
  platform.connectivity.store.setState({ isOnline: false });
  jest.setSystemTime(new Date('2027-01-16T14:05:00'));
  return reopenApp(platform);
}

function lockPhone({ keyguard }) {
  keyguard.setStatus('dismissible');
}

function uninstallProvider({ appLauncher }) {
  appLauncher.uninstallApp('com.example.music');
}

async function renderWidgetAfter(changeDeviceState) {
  const { platform } = await renderProApp({ buttons: [createWidget(1)] });
  await act(() => changeDeviceState(platform));
  await advanceTime(0);
  return platform;
}

test.each([
  ['Player Needs Pro', refundPro],
  ['Player Connect once', stayOfflineForEightDays],
  ['Player Unlock to show', lockPhone],
  ['Player Not installed', uninstallProvider],
])('the tile "%s" replaces the widget', async (expectedName, changeDeviceState) => {
  await renderWidgetAfter(changeDeviceState);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  expect(screen.queryByText('Player widget')).not.toBeOnTheScreen();
});

test('buying Pro from the "Needs Pro" tile restores the widget', async () => {
  await renderWidgetAfter(refundPro);

  await pressButton('Player Needs Pro');
  await pressButton('Buy for €4.99');
  await pressButton('Back');

  expect(screen.getByText('Player widget')).toBeOnTheScreen();
});

test('a tap on the tile of a locked phone unlocks it and shows the widget', async () => {
  await renderWidgetAfter(lockPhone);

  await pressButton('Player Unlock to show');

  expect(screen.getByText('Player widget')).toBeOnTheScreen();
});

test('a tap on the tile of a removed provider shows a notice with the remedy', async () => {
  await renderWidgetAfter(uninstallProvider);

  await pressButton('Player Not installed');

  expect(screen.getByRole('alert')).toHaveTextContent(/Install its app or clear the button/);
});

test('one tap sets up an imported widget', async () => {
  await renderProApp({ buttons: [createWidget(null, {}, FORECAST_PROVIDER)] });

  await pressButton('Forecast Tap to set up');

  expect(screen.getByText('Forecast widget')).toBeOnTheScreen();
});

test.each([
  ['listens while the app shows a widget', () => undefined, true],
  ['stops listening behind another app', ({ appLifecycle }) => appLifecycle.showOtherApp('Maps'), false],
  ['stops listening without Pro', refundPro, false],
])('the host %s', async (_description, changeDeviceState, expectedIsListening) => {
  const platform = await renderWidgetAfter(changeDeviceState);

  expect(platform.widgetHost.isListening()).toBe(expectedIsListening);
});
