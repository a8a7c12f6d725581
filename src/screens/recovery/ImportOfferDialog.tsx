import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useServices } from '../../services/ServicesContext';
import { useStackNavigation } from '../useStackNavigation';

/** Tells the user that a corrupt database was replaced, and leads to the Backup screen. */
export function ImportOfferDialog(): ReactNode {
  const { t } = useLingui();
  const { importOffer } = useServices();
  const navigation = useStackNavigation();
  // Local state, so that the dialog closes even if the answer cannot be saved.
  const [isOpen, setIsOpen] = useState(importOffer.isOfferDue);

  function closeDialog(): void {
    setIsOpen(false);
    void importOffer.closeOffer();
  }

  function openBackupScreen(): void {
    closeDialog();
    navigation.navigate('Backup');
  }

  return (
    isOpen && (
      <ConfirmDialog
        title={t`Your saved setup was damaged`}
        message={t`Car Dock kept what it could still read, but buttons or settings may be missing. A backup file brings them back.`}
        confirmLabel={t`Import backup`}
        cancelLabel={t`Not now`}
        onConfirm={openBackupScreen}
        onCancel={closeDialog}
      />
    )
  );
}
