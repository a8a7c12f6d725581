import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothDevices, PairedDevice } from '../../src/platform/BluetoothDevices';

import type { FakeAppLifecycle } from './createFakeAppLifecycle';
import type { FakePermissions } from './createFakePermissions';

export const CAR_DEVICE: PairedDevice = { id: '00:00:5E:00:53:01', name: 'Car Audio' };
export const WATCH_DEVICE: PairedDevice = { id: '00:00:5E:00:53:02', name: 'Watch' };

interface BluetoothState {
  isEnabled: boolean;
  pairedDevices: PairedDevice[];
  connectedIds: string[];
}

export interface FakeBluetoothDevices extends BluetoothDevices {
  store: StoreApi<BluetoothState>;
  setConnected: (id: string, isConnected: boolean) => void;
}

export function createFakeBluetoothDevices(
  appLifecycle: FakeAppLifecycle,
  permissions: FakePermissions,
): FakeBluetoothDevices {
  const store = createStore<BluetoothState>(() => ({
    isEnabled: true,
    pairedDevices: [WATCH_DEVICE, CAR_DEVICE],
    connectedIds: [],
  }));

  return {
    store,
    async listPairedDevices() {
      if (permissions.store.getState().bluetooth !== 'granted') {
        throw new Error('listPairedDevices requires the bluetooth permission');
      }
      const { isEnabled, pairedDevices } = store.getState();
      return isEnabled ? pairedDevices : null;
    },
    openSettings: async () => appLifecycle.showOtherApp('System settings: Bluetooth'),
    setConnected(id, isConnected) {
      const otherIds = store.getState().connectedIds.filter((connectedId) => connectedId !== id);
      store.setState({ connectedIds: isConnected ? [...otherIds, id] : otherIds });
    },
  };
}
