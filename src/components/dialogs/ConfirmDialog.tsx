import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { TextButton } from '../controls/TextButton';

import { Dialog } from './Dialog';
import { DialogParagraph } from './DialogParagraph';

export interface ConfirmationTexts {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface Props extends ConfirmationTexts {
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({ title, message, confirmLabel, cancelLabel, onConfirm, onCancel }: Props): ReactNode {
  const { t } = useLingui();
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <TextButton variant="plain" label={cancelLabel ?? t`Cancel`} onPress={onCancel} />
          <TextButton label={confirmLabel} onPress={onConfirm} />
        </>
      }
    >
      <DialogParagraph color="secondaryText">{message}</DialogParagraph>
    </Dialog>
  );
}
