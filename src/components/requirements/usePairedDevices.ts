import { useEffect, useState } from 'react';

import type { PairedDevice } from '../../platform/BluetoothDevices';
import { useServices } from '../../services/ServicesContext';
import { useIsForeground } from '../state/useIsForeground';
import { usePermissionStatus } from '../state/usePermissionStatus';

/** Returns undefined while loading or without the permission, and null while Bluetooth is off. Rereads on resume. */
export function usePairedDevices(): PairedDevice[] | null | undefined {
  const { errors, platform } = useServices();
  const isForeground = useIsForeground();
  const isGranted = usePermissionStatus('bluetooth') === 'granted';
  const [devices, setDevices] = useState<PairedDevice[] | null>();

  useEffect(() => {
    if (isForeground && isGranted) {
      void errors.runGuarded(platform.bluetoothDevices.listPairedDevices, 'actionFailed').then(setDevices);
    }
  }, [errors, isForeground, isGranted, platform]);

  return isGranted ? devices : undefined;
}
