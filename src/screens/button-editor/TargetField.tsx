import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DestinationField } from '../../components/target-fields/DestinationField';
import { PhoneNumberField } from '../../components/target-fields/PhoneNumberField';
import { replaceTarget } from '../../features/button-actions/actionTarget';
import type { ButtonDraft } from '../../features/buttons/createButtonDraft';

/** The phone number or destination of the draft's action. Renders nothing for other actions. */
export function TargetField({ draft }: { draft: ButtonDraft }): ReactNode {
  const action = useStore(draft.store, (state) => state.button.action);

  function updateTarget(target: string): void {
    draft.updateDraft({ action: replaceTarget(draft.store.getInitialState().button.action, target) });
  }

  switch (action.type) {
    case 'dial':
      return <PhoneNumberField shouldValidate phoneNumber={action.phoneNumber} onChange={updateTarget} />;
    case 'destination':
      return <DestinationField shouldValidate destination={action.destination} onChange={updateTarget} />;
    default:
      return null;
  }
}
