import { mockNativeModule } from '../../tests/support/mockNativeModule';

import { createAndroidBluetoothDevices } from './createAndroidBluetoothDevices';

jest.mock('expo', () => jest.requireActual('../../tests/support/mockNativeModule'));

test.each([
  ['Car Audio', 'Car Audio'],
  [null, '00:00:5E:00:53:01'],
])('lists a device with the name %s as %s', async (name, expectedName) => {
  mockNativeModule('CarDockBluetooth', { listBondedDevices: async () => [{ address: '00:00:5E:00:53:01', name }] });

  const devices = await createAndroidBluetoothDevices().listPairedDevices();

  expect(devices).toEqual([{ id: '00:00:5E:00:53:01', name: expectedName }]);
});

test('returns null while Bluetooth is off', async () => {
  mockNativeModule('CarDockBluetooth', { listBondedDevices: async () => null });

  expect(await createAndroidBluetoothDevices().listPairedDevices()).toBeNull();
});
