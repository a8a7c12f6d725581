import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { Settings } from '../../features/settings/Settings';
import { useServices } from '../../services/ServicesContext';
import { useConfirmation } from '../dialogs/useConfirmation';

type SettingChange = Pick<Settings, 'autoAnswer'> | Pick<Settings, 'triggerOnPower'>;

interface AnswerOnPowerConfirmation {
  /** Calls `applyChange` at once, unless `change` leaves both settings on: then only if the user confirms. */
  confirmChange: (change: SettingChange, applyChange: () => void) => void;
  confirmationDialog: ReactNode;
}

/** Asks before auto-answer is combined with the power trigger, whichever of the two is switched on second. */
export function useAnswerOnPowerConfirmation(): AnswerOnPowerConfirmation {
  const { t } = useLingui();
  const { settings } = useServices();
  const { requestConfirmation, confirmationDialog } = useConfirmation({
    title: t`Answer calls on any charger?`,
    message: t`When power starts dock mode, every charger counts as your car. Calls are then also answered at your desk or bedside, and the caller hears the room.`,
    confirmLabel: t`Switch on`,
  });

  function confirmChange(change: SettingChange, applyChange: () => void): void {
    const { autoAnswer, triggerOnPower } = { ...settings.store.getState(), ...change };
    if (autoAnswer && triggerOnPower) {
      requestConfirmation(applyChange);
    } else {
      applyChange();
    }
  }

  return { confirmChange, confirmationDialog };
}
