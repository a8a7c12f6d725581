import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ProblemRow } from '../../components/requirements/ProblemRow';
import { usePairedDevices } from '../../components/requirements/usePairedDevices';
import { useRequirements } from '../../components/requirements/useRequirements';
import { isSetupPermissionMissing, listUnpairedDeviceIds } from '../../features/diagnostics/requirements';
import { useSetting } from '../../services/useSetting';
import { useStackNavigation } from '../useStackNavigation';

export function DiagnosticsOffer(): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();
  const pairedDevices = usePairedDevices();
  const [selectedIds] = useSetting('triggerBluetoothIds');
  const isPermissionMissing = isSetupPermissionMissing(useRequirements());
  // While Bluetooth is off, no device is known to be paired.
  const isDeviceMissing =
    pairedDevices !== undefined && listUnpairedDeviceIds(selectedIds, pairedDevices ?? []).length > 0;

  return (
    (isPermissionMissing || isDeviceMissing) && (
      <ProblemRow
        title={t`Not everything works yet`}
        description={
          isPermissionMissing
            ? t`This setup needs permissions that Car Dock doesn’t have on this phone.`
            : t`A Bluetooth device in this setup is not paired, or Bluetooth is off.`
        }
        remedyLabel={t`Open Diagnostics`}
        onRemedy={() => navigation.navigate('Diagnostics')}
      />
    )
  );
}
