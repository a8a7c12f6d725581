import { useLingui } from '@lingui/react/macro';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useConfirmation } from '../../components/dialogs/useConfirmation';
import { useTimestampText } from '../../components/displays/useTimestampText';
import { LinkRow } from '../../components/rows/LinkRow';
import { Section } from '../../components/rows/Section';
import { useServices } from '../../services/ServicesContext';

import { DiagnosticsOffer } from './DiagnosticsOffer';

export function LastImportSection({ importedAtMs }: { importedAtMs: number }): ReactNode {
  const { t } = useLingui();
  const { backups } = useServices();
  const importTime = useTimestampText(importedAtMs);
  const { requestConfirmation, confirmationDialog } = useConfirmation({
    title: t`Undo the import?`,
    message: t`Your earlier buttons, colours and settings come back. Changes you have made since the import are lost.`,
    confirmLabel: t`Undo`,
  });

  return (
    <Section title={t`Last import`}>
      <DiagnosticsOffer />
      <LinkRow
        icon={Undo2}
        title={t`Undo import`}
        description={t`Back to your setup from ${importTime}`}
        onPress={() => requestConfirmation(() => void backups.undoImport())}
      />
      {confirmationDialog}
    </Section>
  );
}
