import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { TextField } from '../../components/controls/TextField';
import { DestinationField } from '../../components/target-fields/DestinationField';
import { parseDestination } from '../../features/destinations/parseDestination';
import type { ScreenProps } from '../routes';

import { TargetForm } from './TargetForm';
import { useAssignAction } from './useAssignAction';

export function DestinationFormScreen({ route }: ScreenProps<'DestinationForm'>): ReactNode {
  const { t } = useLingui();
  const assignAction = useAssignAction(route.params);
  const [destinationInput, setDestinationInput] = useState('');
  const [name, setName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const destination = destinationInput.trim();

  function saveButton(): void {
    setIsSubmitted(true);
    if (parseDestination(destination)) {
      void assignAction({ type: 'destination', name: name.trim() || destination, destination });
    }
  }

  return (
    <TargetForm title={t`Destination`} hasInput={destination !== '' || name !== ''} onSave={saveButton}>
      <DestinationField
        autoFocus
        destination={destinationInput}
        shouldValidate={isSubmitted}
        onChange={setDestinationInput}
      />
      <TextField label={t`Name (optional)`} value={name} onChangeText={setName} onSubmitEditing={saveButton} />
    </TargetForm>
  );
}
