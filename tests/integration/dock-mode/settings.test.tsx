import { act, screen } from '@testing-library/react-native';

import { CAR_DEVICE } from '../../../dev/fakes/createFakeBluetoothDevices';
import { TRIGGER_PERMISSIONS } from '../../support/dockMode';
import { renderSettings, renderSettingsRow } from '../../support/settingsActions';
import { getRow, pressButton, pressRow } from '../../support/userActions';

test('names the switched-on triggers in Settings', async () => {
  await renderSettings({ settings: { triggerBluetoothIds: [CAR_DEVICE.id], triggerOnStart: true } });

  expect(getRow('Start with')).toHaveAccessibleName('Start with Bluetooth, App start');
});

describe('switching a trigger on', () => {
  test('shows the reason before the permission request', async () => {
    const { platform } = await renderSettingsRow('Start with');

    await pressRow('Power', 'switch');

    expect(screen.getByText(/^A notification shows that dock mode is on/)).toBeOnTheScreen();
    expect(platform.permissions.getRequestedNames()).toEqual([]);
  });

  test('requests each missing permission in turn', async () => {
    const { platform } = await renderSettingsRow('Start with');
    await pressRow('Power', 'switch');

    await pressButton('Continue');
    await pressButton('Continue');

    expect(platform.permissions.getRequestedNames()).toEqual(['notifications', 'overlay']);
  });

  test('lists what the user declined as still needed', async () => {
    await renderSettingsRow('Start with', { permissions: { notifications: 'granted' } });
    await pressRow('Power', 'switch');

    await pressButton('Not now');

    expect(getRow('Power', 'switch')).toBeChecked();
    expect(screen.getByLabelText('Display over other apps')).toHaveTextContent(/Not allowed/);
  });
});

describe('the Bluetooth screen', () => {
  test('lists the paired devices once the permission is granted', async () => {
    await renderSettingsRow('Start with');
    await pressRow('Bluetooth');

    await pressButton('Allow');

    expect(getRow('Car Audio', 'switch')).not.toBeChecked();
  });

  test('stores the chosen device', async () => {
    const { getSettings } = await renderSettingsRow('Start with', { permissions: TRIGGER_PERMISSIONS });
    await pressRow('Bluetooth');

    await pressRow('Car Audio', 'switch');

    expect(getSettings().triggerBluetoothIds).toEqual(['00:00:5E:00:53:01']);
  });

  test('lets the user remove a chosen device that is not paired', async () => {
    const settings = { triggerBluetoothIds: ['00:00:5E:00:53:FF'] };
    const { getSettings } = await renderSettingsRow('Start with', { settings, permissions: TRIGGER_PERMISSIONS });
    await pressRow('Bluetooth');

    await pressRow('00:00:5E:00:53:FF Not paired with this phone', 'switch');

    expect(getSettings().triggerBluetoothIds).toEqual([]);
  });

  test.each([
    ['without the permission', 'blocked', true],
    ['while Bluetooth is off', 'granted', false],
  ])('lets the user switch the trigger off %s', async (_description, bluetooth, isEnabled) => {
    const settings = { triggerBluetoothIds: [CAR_DEVICE.id] };
    const { platform, getSettings } = await renderSettingsRow('Start with', { settings, permissions: { bluetooth } });
    platform.bluetoothDevices.store.setState({ isEnabled });
    await pressRow('Bluetooth');

    await pressRow('Start with Bluetooth', 'switch');

    expect(getSettings().triggerBluetoothIds).toEqual([]);
  });

  test('shows that Bluetooth is off', async () => {
    const { platform } = await renderSettingsRow('Start with', { permissions: TRIGGER_PERMISSIONS });
    platform.bluetoothDevices.store.setState({ isEnabled: false });

    await pressRow('Bluetooth');

    expect(screen.getByText('Bluetooth is off. Switch it on to see your devices.')).toBeOnTheScreen();
  });
});

describe('the magnet screen', () => {
  test.each([
    [300, '300 µT', 'Does not count as docked'],
    [300.2, '301 µT', 'Counts as docked'],
  ])('shows a field of %d as "%s", "%s"', async (fieldMicrotesla, expectedReading, expectedStatus) => {
    const { platform } = await renderSettingsRow('Start with');
    await pressRow('Magnet');

    await act(() => platform.magnetometer.setFieldStrength(fieldMicrotesla));

    expect(screen.getByText(expectedReading)).toBeOnTheScreen();
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('stops the sensor in the background', async () => {
    const { platform } = await renderSettingsRow('Start with');
    await pressRow('Magnet');

    await act(() => platform.appLifecycle.showOtherApp('Maps'));

    expect(platform.magnetometer.getWatchCount()).toBe(0);
  });

  test('disables the switch with the reason on a phone without the sensor', async () => {
    const { platform } = await renderSettingsRow('Start with');
    platform.magnetometer.store.setState({ isAvailable: false });

    await pressRow('Magnet');

    expect(screen.getByRole('switch', { name: /This phone has no magnetic field sensor/ })).toBeDisabled();
  });
});

test('stores the app that opens on docking', async () => {
  const { getSettings } = await renderSettingsRow('Docking and leaving');
  await pressRow('Open an app', 'switch');

  await pressButton('Maps');

  expect(getSettings().dockingApp).toEqual({ packageName: 'com.example.maps', name: 'Maps' });
});
