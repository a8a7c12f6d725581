import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/controls/TextButton';
import { Dialog } from '../../components/dialogs/Dialog';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../components/theme/tokens';
import type { BackupProblem } from '../../features/backup/format/Backup';

import { getProblemMessage } from './getProblemMessage';

interface Props {
  problem: BackupProblem;
  onDismiss: () => void;
}

export function InvalidBackupDialog({ problem, onDismiss }: Props): ReactNode {
  const { i18n, t } = useLingui();
  return (
    <Dialog title={t`Invalid backup`} actions={<TextButton label={t`OK`} onPress={onDismiss} />} onDismiss={onDismiss}>
      <AppText style={styles.paragraph}>{t(getProblemMessage(problem, i18n))}</AppText>
      <AppText color="secondaryText" style={styles.paragraph}>
        {t`Your setup is unchanged.`}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});
