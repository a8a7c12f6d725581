import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';

import { RowContent } from '../../components/rows/RowContent';
import { Section } from '../../components/rows/Section';
import type { BackupSummary } from '../../features/backup/summarizeBackup';

import { useButtonNames } from './useButtonNames';

function DeviceCapRows({
  maxPageCount,
  maxButtonsPerPage,
  hiddenButtons,
}: NonNullable<BackupSummary['exceededCap']>): ReactNode {
  const { t } = useLingui();
  const hiddenNames = useButtonNames(hiddenButtons);

  return (
    <>
      <RowContent
        icon={MemoryStick}
        title={t`Smaller layout`}
        description={t`This phone’s memory allows up to ${maxPageCount} pages of ${maxButtonsPerPage} buttons.`}
      />
      {hiddenNames.length > 0 && (
        <RowContent icon={EyeOff} title={t`Buttons kept, but hidden`} description={hiddenNames.join(', ')} />
      )}
    </>
  );
}

/** Names the parts of a backup that this device cannot show or start. */
export function CompatibilitySection({
  summary: { missingAppNames, exceededCap },
}: {
  summary: BackupSummary;
}): ReactNode {
  const { t } = useLingui();
  if (missingAppNames.length === 0 && !exceededCap) {
    return null;
  }

  return (
    <Section title={t`On this phone`}>
      {missingAppNames.length > 0 && (
        <RowContent icon={PackageX} title={t`Apps not installed`} description={missingAppNames.join('\n')} />
      )}
      {exceededCap && <DeviceCapRows {...exceededCap} />}
    </Section>
  );
}
