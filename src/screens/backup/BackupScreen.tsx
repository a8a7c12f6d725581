import { useLingui } from '@lingui/react/macro';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { usePendingTask } from '../../components/controls/usePendingTask';
import { SetupScreen } from '../../components/layout/SetupScreen';
import { Section } from '../../components/rows/Section';
import type { BackupProblem } from '../../features/backup/format/Backup';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

import { InvalidBackupDialog } from './InvalidBackupDialog';
import { LastImportSection } from './LastImportSection';
import { TaskRow } from './TaskRow';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useLingui();
  const { backups } = useServices();
  const importedAtMs = useStore(backups.undoStore, (record) => record?.replacedAtMs);
  const [problem, setProblem] = useState<BackupProblem | null>(null);
  const [isExporting, startExport] = usePendingTask(backups.exportSetup);
  const [isPicking, startPicking] = usePendingTask(async () => {
    const result = await backups.pickBackup();
    if (result.kind === 'invalid') {
      setProblem(result.problem);
    } else if (result.kind === 'valid' && navigation.isFocused()) {
      navigation.navigate('ImportSummary', result);
    }
  });
  const isBusy = isExporting || isPicking;

  return (
    <SetupScreen title={t`Backup`}>
      {importedAtMs !== undefined && <LastImportSection importedAtMs={importedAtMs} />}
      <Section
        title={t`Backup file`}
        footnote={t`The file is not encrypted and contains the phone numbers and addresses on your buttons. Pro is not part of it: it stays with your Google account.`}
      >
        <TaskRow
          icon={Share2}
          title={t`Export`}
          description={t`Save or send all buttons, images, colours and settings as one file.`}
          isPending={isExporting}
          isDisabled={isBusy}
          onPress={startExport}
        />
        <TaskRow
          icon={FolderOpen}
          title={t`Import`}
          description={t`Choose a file. You’ll see a summary before anything changes.`}
          isPending={isPicking}
          isDisabled={isBusy}
          onPress={startPicking}
        />
      </Section>
      {problem && <InvalidBackupDialog problem={problem} onDismiss={() => setProblem(null)} />}
    </SetupScreen>
  );
}
