import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { CAR_DEVICE } from '../../../dev/fakes/createFakeBluetoothDevices';
import { ALL_TRIGGERS, restartInBackground, startInBackground, TRIGGER_PERMISSIONS } from '../../support/dockMode';
import { renderApp } from '../../support/renderApp';
import { getRow, pressButton, pressRow, selectMenuItem } from '../../support/userActions';

async function openDiagnostics() {
  await selectMenuItem('Settings');
  await pressRow('Diagnostics');
}

function listEvents({ dockEvents }) {
  return dockEvents.store.getState().map(({ cause, outcome }) => `${cause}: ${outcome}`);
}

test('counts the missing permissions in Settings', async () => {
  await renderApp({ settings: { triggerOnPower: true }, permissions: { overlay: 'granted' } });

  await selectMenuItem('Settings');

  expect(getRow('Diagnostics')).toHaveTextContent(/2 to check/);
});

test('grants a missing permission with its button', async () => {
  await renderApp({ settings: { autoAnswer: true }, permissions: TRIGGER_PERMISSIONS });
  await openDiagnostics();

  await pressButton('Allow');

  expect(screen.getAllByText('Allowed')).toHaveLength(2);
});

test('offers no button for a permission that the build omits', async () => {
  await renderApp({ settings: { smsReply: true }, permissions: { notifications: 'granted', sms: 'undeclared' } });

  await openDiagnostics();

  expect(screen.getByText('Not in this app version')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Allow|Open settings/ })).not.toBeOnTheScreen();
});

test.each([
  [{ pairedDevices: [] }, 'Bluetooth device not paired'],
  [{ isEnabled: false }, 'Bluetooth is off'],
])('with the Bluetooth state %j reports "%s"', async (bluetoothState, expectedText) => {
  const { platform } = await renderApp({
    settings: { triggerBluetoothIds: [CAR_DEVICE.id] },
    permissions: TRIGGER_PERMISSIONS,
  });
  platform.bluetoothDevices.store.setState(bluetoothState);

  await openDiagnostics();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the event log', () => {
  test('shows an event with its outcome and time', async () => {
    const { platform } = await renderApp({ settings: { triggerOnPower: true } });
    await openDiagnostics();

    await act(() => platform.dockWatcher.setPowerConnected(true));

    expect(screen.getByText('Power connected')).toBeOnTheScreen();
    expect(screen.getByText('Dock mode started 08.01.2027, 14:05')).toBeOnTheScreen();
  });

  test('records a run with the newest event first', async () => {
    const { services, setPower, setCarBluetooth } = await startInBackground({ settings: ALL_TRIGGERS });

    await setPower(true);
    await setCarBluetooth(true);
    await setPower(false);
    await setCarBluetooth(false, 15_000);

    expect(listEvents(services)).toEqual([
      'triggerTimeout: ended',
      'bluetoothLoss: ending',
      'powerLoss: continued',
      'bluetooth: continued',
      'power: started',
    ]);
  });

  test.each([
    ['granted', 'openFailure: notified'],
    ['denied', 'openFailure: notNotified'],
  ])('with notifications %s records a blocked activity start as "%s"', async (notifications, expectedEvent) => {
    const { services, setPower } = await startInBackground({
      settings: ALL_TRIGGERS,
      permissions: { overlay: 'denied', notifications },
    });

    await setPower(true, 3_000);

    expect(listEvents(services)).toEqual([expectedEvent, 'power: started']);
  });

  test('keeps the last 20 of 25 events across a restart', async () => {
    const { platform } = await startInBackground({ settings: ALL_TRIGGERS });
    range(24).forEach((index) => platform.dockWatcher.setPowerConnected(index % 2 === 0));
    await jest.advanceTimersByTimeAsync(15_000);

    const { services } = await restartInBackground(platform);

    expect(listEvents(services)).toHaveLength(20);
    expect(listEvents(services)[0]).toBe('triggerTimeout: ended');
  });
});
