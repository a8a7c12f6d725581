import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { TextButton } from '../../components/controls/TextButton';
import { Dialog } from '../../components/dialogs/Dialog';
import { DialogParagraph } from '../../components/dialogs/DialogParagraph';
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
      <DialogParagraph>{t(getProblemMessage(problem, i18n))}</DialogParagraph>
      <DialogParagraph color="secondaryText">{t`Your setup is unchanged.`}</DialogParagraph>
    </Dialog>
  );
}
