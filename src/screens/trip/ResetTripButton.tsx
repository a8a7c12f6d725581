import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { TextButton } from '../../components/controls/TextButton';
import { useConfirmation } from '../../components/dialogs/useConfirmation';
import { useServices } from '../../services/ServicesContext';

export function ResetTripButton(): ReactNode {
  const { t } = useLingui();
  const { trip } = useServices();
  const { requestConfirmation, confirmationDialog } = useConfirmation({
    title: t`Reset the trip?`,
    message: t`Distance, time and speeds start again from zero.`,
    confirmLabel: t`Reset trip`,
  });

  return (
    <>
      <TextButton variant="plain" label={t`Reset`} onPress={() => requestConfirmation(() => void trip.resetTrip())} />
      {confirmationDialog}
    </>
  );
}
