import { useLingui } from '@lingui/react/macro';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { ProblemRow } from '../../components/requirements/ProblemRow';
import { usePairedDevices } from '../../components/requirements/usePairedDevices';
import { useRequirements } from '../../components/requirements/useRequirements';
import { LinkRow } from '../../components/rows/LinkRow';
import { Section } from '../../components/rows/Section';
import { listUnpairedDeviceIds } from '../../features/diagnostics/requirements';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';
import { useStackNavigation } from '../useStackNavigation';

import { useTimestampText } from './useTimestampText';

function DiagnosticsOffer(): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();
  const pairedDevices = usePairedDevices();
  const [chosenIds] = useSetting('triggerBluetoothIds');
  // Voice control counts as used by the phone's microphone status, which no backup changes.
  const lacksPermission = useRequirements().some(
    ({ status, features }) => status !== 'granted' && features.some((feature) => feature !== 'voiceControl'),
  );
  // While Bluetooth is off, no device is known to be paired.
  const lacksDevice = pairedDevices !== undefined && listUnpairedDeviceIds(chosenIds, pairedDevices ?? []).length > 0;

  return (
    (lacksPermission || lacksDevice) && (
      <ProblemRow
        title={t`Not everything works yet`}
        description={
          lacksPermission
            ? t`This setup needs permissions that Car Dock doesn’t have on this phone.`
            : t`A Bluetooth device in this setup is not paired, or Bluetooth is off.`
        }
        remedyLabel={t`Open Diagnostics`}
        onRemedy={() => navigation.navigate('Diagnostics')}
      />
    )
  );
}

export function LastImportSection({ importedAtMs }: { importedAtMs: number }): ReactNode {
  const { t } = useLingui();
  const { backups } = useServices();
  const importTime = useTimestampText(importedAtMs);
  const [isConfirming, setIsConfirming] = useState(false);

  function undoImport(): void {
    setIsConfirming(false);
    void backups.undoImport();
  }

  return (
    <Section title={t`Last import`}>
      <DiagnosticsOffer />
      <LinkRow
        icon={Undo2}
        title={t`Undo import`}
        description={t`Back to your setup from ${importTime}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t`Undo the import?`}
          message={t`Your earlier buttons, colours and settings come back. Changes you have made since the import are lost.`}
          confirmLabel={t`Undo`}
          onConfirm={undoImport}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
