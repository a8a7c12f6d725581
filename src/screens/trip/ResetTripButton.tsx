import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { TextButton } from '../../components/controls/TextButton';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useServices } from '../../services/ServicesContext';

export function ResetTripButton(): ReactNode {
  const { t } = useLingui();
  const { trip } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    setIsConfirming(false);
    void trip.resetTrip();
  }

  return (
    <>
      <TextButton variant="plain" label={t`Reset`} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t`Reset the trip?`}
          message={t`Distance, time and speeds start again from zero.`}
          confirmLabel={t`Reset trip`}
          onConfirm={confirmReset}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
