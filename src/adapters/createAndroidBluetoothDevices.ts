import { bluetoothModule } from '../../modules/car-dock/src/BluetoothModule';
import type { BluetoothDevices } from '../platform/BluetoothDevices';

export function createAndroidBluetoothDevices(): BluetoothDevices {
  return {
    async listPairedDevices() {
      const devices = await bluetoothModule.listBondedDevices();
      return devices?.map(({ address, name }) => ({ id: address, name: name ?? address })) ?? null;
    },

    openSettings: () => bluetoothModule.openSettings(),
  };
}
