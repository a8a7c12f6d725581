import { useLingui } from '@lingui/react/macro';
import { partition } from 'es-toolkit/array';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/controls/TextButton';
import { usePendingTask } from '../../components/controls/usePendingTask';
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
import { TargetSection } from './TargetSection';

/** The confirmation comes last, so that the user scrolls past every warning to reach it. */
export function ImportSummaryScreen({ navigation, route }: ScreenProps<'ImportSummary'>): ReactNode {
  const { backup, summary } = route.params;
  const { t } = useLingui();
  const { backups, notices } = useServices();
  const [problem, setProblem] = useState<BackupProblem | null>(null);
  const [isImporting, startImport] = usePendingTask(async () => {
    const result = await backups.importBackup(backup);
    if (result.kind === 'invalid' && navigation.isFocused()) {
      setProblem(result.problem);
    } else if (result.kind === 'invalid') {
      notices.showNotice({ code: 'backupImageDamaged' });
    } else if (result.kind === 'imported' && navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const [phoneTargets, websiteTargets] = partition(summary.targets, ({ kind }) => kind === 'phoneNumber');

  return (
    <SetupScreen title={t`Import backup`}>
      <ContentSection backup={backup} />
      <AutomationSection settings={backup.settings} />
      <TargetSection icon={Phone} title={t`Direct dial numbers`} targets={phoneTargets} />
      <TargetSection icon={Globe} title={t`Websites that buttons open`} targets={websiteTargets} />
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
