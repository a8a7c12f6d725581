import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { ProblemRow } from '../../components/requirements/ProblemRow';
import { useHasMagnetometer } from '../../components/requirements/useHasMagnetometer';
import { usePairedDevices } from '../../components/requirements/usePairedDevices';
import { Section } from '../../components/rows/Section';
import { listUnpairedDeviceIds } from '../../features/diagnostics/requirements';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';
import { useStackNavigation } from '../useStackNavigation';

/** Lists the switched-on triggers that cannot fire although they have their permissions. */
export function DeviceProblemSection(): ReactNode {
  const { t } = useLingui();
  const { errors, platform } = useServices();
  const hasMagnetometer = useHasMagnetometer();
  const navigation = useStackNavigation();
  const pairedDevices = usePairedDevices();
  const [selectedIds] = useSetting('triggerBluetoothIds');
  const [triggerOnMagnet, setTriggerOnMagnet] = useSetting('triggerOnMagnet');

  const isBluetoothOff = selectedIds.length > 0 && pairedDevices === null;
  const unpairedIds = pairedDevices ? listUnpairedDeviceIds(selectedIds, pairedDevices) : [];
  const isMagnetometerMissing = triggerOnMagnet && !hasMagnetometer;
  if (!isBluetoothOff && unpairedIds.length === 0 && !isMagnetometerMissing) {
    return null;
  }

  return (
    <Section title={t`Automatic start`}>
      {isBluetoothOff && (
        <ProblemRow
          title={t`Bluetooth is off`}
          remedyLabel={t`Open settings`}
          onRemedy={() => void errors.runGuarded(platform.bluetoothDevices.openSettings, 'actionFailed')}
        />
      )}
      {unpairedIds.length > 0 && (
        <ProblemRow
          title={t`Bluetooth device not paired`}
          description={unpairedIds.join(', ')}
          remedyLabel={t`Choose devices`}
          onRemedy={() => navigation.navigate('BluetoothTrigger')}
        />
      )}
      {isMagnetometerMissing && (
        <ProblemRow
          title={t`Magnet`}
          description={t`This phone has no magnetic field sensor.`}
          remedyLabel={t`Switch off`}
          onRemedy={() => setTriggerOnMagnet(false)}
        />
      )}
    </Section>
  );
}
