import { act, screen } from '@testing-library/react-native';

import { CAR_DEVICE } from '../../../dev/fakes/createFakeBluetoothDevices';
import { TRIGGER_PERMISSIONS } from '../../support/dockMode';
import { renderSettings, renderSettingsRow } from '../../support/settingsActions';
import { getRow, pressButton, pressRow } from '../../support/userActions';

test('counts the missing permissions in Settings', async () => {
  await renderSettings({ settings: { triggerOnPower: true }, permissions: { overlay: 'granted' } });

  expect(getRow('Diagnostics')).toHaveTextContent(/2 to check/);
});

test('grants a missing permission with its button', async () => {
  await renderSettingsRow('Diagnostics', { settings: { autoAnswer: true }, permissions: TRIGGER_PERMISSIONS });

  await pressButton('Allow');

  expect(screen.getAllByText('Allowed')).toHaveLength(2);
});

test('offers no button for a permission that the build omits', async () => {
  await renderSettingsRow('Diagnostics', {
    settings: { smsReply: true },
    permissions: { notifications: 'granted', sms: 'undeclared' },
  });

  expect(screen.getByText('Not in this app version')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Allow|Open settings/ })).not.toBeOnTheScreen();
});

test.each([
  [{ pairedDevices: [] }, 'Bluetooth device not paired'],
  [{ isEnabled: false }, 'Bluetooth is off'],
])('with the Bluetooth state %j reports "%s"', async (bluetoothState, expectedText) => {
  const { platform } = await renderSettings({
    settings: { triggerBluetoothIds: [CAR_DEVICE.id] },
    permissions: TRIGGER_PERMISSIONS,
  });
  platform.bluetoothDevices.store.setState(bluetoothState);

  await pressRow('Diagnostics');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows an event with its outcome and time', async () => {
  const { platform } = await renderSettingsRow('Diagnostics', { settings: { triggerOnPower: true } });

  await act(() => platform.dockWatcher.setPowerConnected(true));

  expect(screen.getByText('Power connected')).toBeOnTheScreen();
  expect(screen.getByText('Dock mode started 08.01.2027, 14:05')).toBeOnTheScreen();
});
