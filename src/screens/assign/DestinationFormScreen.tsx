import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { TextField } from '../../components/controls/TextField';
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
  const isValid = parseDestination(destination) !== null;
  const errorMessage =
    destination === ''
      ? t`Enter an address or coordinates.`
      : t`Enter the latitude (−90 to 90), then the longitude (−180 to 180).`;

  function saveButton(): void {
    setIsSubmitted(true);
    if (isValid) {
      void assignAction({ type: 'destination', name: name.trim() || destination, destination });
    }
  }

  return (
    <TargetForm title={t`Destination`} hasInput={destination !== '' || name !== ''} onSave={saveButton}>
      <TextField
        label={t`Address or coordinates`}
        autoFocus
        autoCorrect={false}
        value={destinationInput}
        onChangeText={setDestinationInput}
        hint={t`For example “Marienplatz 8, München” or “48.137, 11.576”.`}
        errorMessage={isSubmitted && !isValid ? errorMessage : undefined}
      />
      <TextField label={t`Name (optional)`} value={name} onChangeText={setName} onSubmitEditing={saveButton} />
    </TargetForm>
  );
}
