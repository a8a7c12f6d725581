import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PairedDevice } from '../../platform/BluetoothDevices';
import { useServices } from '../../services/ServicesContext';

/** Returns undefined while loading or without the permission, and null while Bluetooth is off. Rereads on resume. */
export function usePairedDevices(): PairedDevice[] | null | undefined {
  const { errors, lifecycle, permissions, platform } = useServices();
  const isForeground = useStore(lifecycle.store, (state) => state.isForeground);
  const isGranted = useStore(permissions.store, (statuses) => statuses.bluetooth === 'granted');
  const [devices, setDevices] = useState<PairedDevice[] | null>();

  useEffect(() => {
    if (isForeground && isGranted) {
      void errors.runGuarded(platform.bluetoothDevices.listPairedDevices, 'actionFailed').then(setDevices);
    }
  }, [errors, isForeground, isGranted, platform]);

  return isGranted ? devices : undefined;
}
