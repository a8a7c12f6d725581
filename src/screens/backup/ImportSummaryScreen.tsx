import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/controls/TextButton';
import { SetupScreen } from '../../components/layout/SetupScreen';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../components/theme/tokens';
import type { BackupProblem } from '../../features/backup/format/Backup';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

import { AutomationSection } from './AutomationSection';
import { CompatibilitySection } from './CompatibilitySection';
import { ContentSection } from './ContentSection';
import { InvalidBackupDialog } from './InvalidBackupDialog';
import { PhoneNumberSection } from './PhoneNumberSection';
import { usePendingTask } from './usePendingTask';

/** The confirmation comes last, so that the user scrolls past every warning to reach it. */
export function ImportSummaryScreen({ navigation, route }: ScreenProps<'ImportSummary'>): ReactNode {
  const { backup, summary } = route.params;
  const { t } = useLingui();
  const { backups } = useServices();
  const [problem, setProblem] = useState<BackupProblem | null>(null);
  const [isImporting, startImport] = usePendingTask(async () => {
    const result = await backups.importBackup(backup);
    if (result.kind === 'invalid') {
      setProblem(result.problem);
    } else if (result.kind === 'imported' && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <SetupScreen title={t`Import backup`}>
      <ContentSection backup={backup} />
      <AutomationSection settings={backup.settings} />
      <PhoneNumberSection dialingButtons={summary.dialingButtons} />
      <CompatibilitySection summary={summary} />
      <AppText variant="caption" color="secondaryText" style={styles.note}>
        {t`This replaces all your buttons, colours and settings. You can undo it afterwards.`}
      </AppText>
      <TextButton
        label={isImporting ? t`Importing…` : t`Replace my setup`}
        isDisabled={isImporting}
        onPress={startImport}
      />
      {problem && <InvalidBackupDialog problem={problem} onDismiss={() => navigation.goBack()} />}
    </SetupScreen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.md },
});
