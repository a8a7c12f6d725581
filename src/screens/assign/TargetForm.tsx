import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';

import { TextButton } from '../../components/controls/TextButton';
import { DiscardChangesDialog } from '../../components/dialogs/DiscardChangesDialog';
import { SetupScreen } from '../../components/layout/SetupScreen';

interface Props extends PropsWithChildren {
  title: string;
  /** If true, Back asks before it discards the input. */
  hasInput: boolean;
  onSave: () => void;
}

/** The frame of a screen on which the user types a button's target. */
export function TargetForm({ title, hasInput, onSave, children }: Props): ReactNode {
  const { t } = useLingui();
  return (
    <SetupScreen title={title} action={<TextButton variant="plain" label={t`Save`} onPress={onSave} />}>
      {children}
      <DiscardChangesDialog hasChanges={hasInput} />
    </SetupScreen>
  );
}
