import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useServices } from '../../services/ServicesContext';

/** Gives the reason before the first request for the location permission. */
export function LocationIntro(): ReactNode {
  const { t } = useLingui();
  const { locationAccess } = useServices();
  // Local state, so that the dialog closes even if the answer cannot be saved.
  const [isOpen, setIsOpen] = useState(locationAccess.needsIntro);

  function answerIntro(isAccepted: boolean): void {
    setIsOpen(false);
    void locationAccess.answerIntro(isAccepted);
  }

  return (
    isOpen && (
      <ConfirmDialog
        title={t`Use your location?`}
        message={t`Car Dock needs your precise location to show speed, altitude, direction and the town you are in. To name the town, it sends your position, rounded to about 100 m, to its own server, which does not store it.`}
        confirmLabel={t`Continue`}
        cancelLabel={t`Not now`}
        onConfirm={() => answerIntro(true)}
        onCancel={() => answerIntro(false)}
      />
    )
  );
}
