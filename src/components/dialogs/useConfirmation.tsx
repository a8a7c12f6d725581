import { useState, type ReactNode } from 'react';

import { ConfirmDialog, type ConfirmationTexts } from './ConfirmDialog';

interface Confirmation {
  /** Opens the dialog, and calls `onConfirm` if the user confirms. */
  requestConfirmation: (onConfirm: () => void) => void;
  confirmationDialog: ReactNode;
}

export function useConfirmation(texts: ConfirmationTexts): Confirmation {
  const [request, setRequest] = useState<{ onConfirm: () => void } | null>(null);

  return {
    requestConfirmation: (onConfirm) => setRequest({ onConfirm }),
    confirmationDialog: request && (
      <ConfirmDialog
        {...texts}
        onConfirm={() => {
          setRequest(null);
          request.onConfirm();
        }}
        onCancel={() => setRequest(null)}
      />
    ),
  };
}
