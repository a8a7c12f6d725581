import { useLingui } from '@lingui/react/macro';
import { sortBy, union, without } from 'es-toolkit/array';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { SetupScreen } from '../../components/layout/SetupScreen';
import { RequirementRow } from '../../components/requirements/RequirementRow';
import { usePairedDevices } from '../../components/requirements/usePairedDevices';
import { LinkRow } from '../../components/rows/LinkRow';
import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { usePermissionStatus } from '../../components/state/usePermissionStatus';
import { listUnpairedDeviceIds } from '../../features/diagnostics/requirements';
import type { PairedDevice } from '../../platform/BluetoothDevices';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';

import { useTriggerPermissionPrompts } from './useTriggerPermissionPrompts';

function DeviceSection({ pairedDevices }: { pairedDevices: PairedDevice[] }): ReactNode {
  const { t } = useLingui();
  const { updateTriggers, permissionDialog } = useTriggerPermissionPrompts();
  const [selectedIds] = useSetting('triggerBluetoothIds');
  const unpairedIds = listUnpairedDeviceIds(selectedIds, pairedDevices);
  const devices = [
    ...sortBy(pairedDevices, [({ name }) => name.toLowerCase()]),
    ...unpairedIds.map((id) => ({ id, name: id })),
  ];

  function setDeviceSelected(id: string, isSelected: boolean): void {
    void updateTriggers({ triggerBluetoothIds: isSelected ? union(selectedIds, [id]) : without(selectedIds, id) });
  }

  return (
    <Section title={t`Paired devices`} footnote={t`Dock mode starts when one of the chosen devices connects.`}>
      {devices.length === 0 && (
        <RowContent title={t`No paired devices`} description={t`Pair the phone with your car first.`} />
      )}
      {devices.map(({ id, name }) => (
        <SwitchRow
          key={id}
          title={name}
          description={unpairedIds.includes(id) ? t`Not paired with this phone` : undefined}
          value={selectedIds.includes(id)}
          onChange={(isSelected) => setDeviceSelected(id, isSelected)}
        />
      ))}
      {permissionDialog}
    </Section>
  );
}

/** Lets the user switch the trigger off while its devices cannot be listed. */
function TriggerSwitchSection(): ReactNode {
  const { t } = useLingui();
  const [selectedIds, setSelectedIds] = useSetting('triggerBluetoothIds');

  return (
    selectedIds.length > 0 && (
      <Section>
        <SwitchRow icon={Bluetooth} title={t`Start with Bluetooth`} value onChange={() => setSelectedIds([])} />
      </Section>
    )
  );
}

export function BluetoothTriggerScreen(): ReactNode {
  const { t } = useLingui();
  const { errors, platform } = useServices();
  const status = usePermissionStatus('bluetooth');
  const pairedDevices = usePairedDevices();

  if (status !== 'granted') {
    return (
      <SetupScreen title={t`Bluetooth`}>
        <TriggerSwitchSection />
        <Section footnote={t`Car Dock needs this to list your paired devices and to detect when your car connects.`}>
          <RequirementRow permissionName="bluetooth" status={status} features={['bluetoothStart']} />
        </Section>
      </SetupScreen>
    );
  }

  return (
    <SetupScreen title={t`Bluetooth`}>
      {pairedDevices === null && <TriggerSwitchSection />}
      {pairedDevices && <DeviceSection pairedDevices={pairedDevices} />}
      <Section>
        <LinkRow
          icon={Settings}
          title={t`Bluetooth settings`}
          description={pairedDevices === null ? t`Bluetooth is off. Switch it on to see your devices.` : undefined}
          onPress={() => void errors.runGuarded(platform.bluetoothDevices.openSettings, 'actionFailed')}
        />
      </Section>
    </SetupScreen>
  );
}
