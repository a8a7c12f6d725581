import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { TextButton } from '../../components/controls/TextButton';
import { TextField } from '../../components/controls/TextField';
import { PhoneNumberField } from '../../components/target-fields/PhoneNumberField';
import { isPhoneNumber } from '../../features/dial/phoneNumbers';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

import { TargetForm } from './TargetForm';
import { useAssignAction } from './useAssignAction';

export function DialFormScreen({ route }: ScreenProps<'DialForm'>): ReactNode {
  const { t } = useLingui();
  const { dial } = useServices();
  const assignAction = useAssignAction(route.params);
  const [phoneNumber, setPhoneNumber] = useState('');
  const [name, setName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function pickContact(): Promise<void> {
    const contact = await dial.pickContactNumber();
    if (contact) {
      setPhoneNumber(contact.phoneNumber);
      setName(contact.name);
    }
  }

  function saveButton(): void {
    setIsSubmitted(true);
    if (isPhoneNumber(phoneNumber)) {
      void assignAction({ type: 'dial', name: name.trim() || phoneNumber.trim(), phoneNumber: phoneNumber.trim() });
    }
  }

  return (
    <TargetForm title={t`Direct dial`} hasInput={phoneNumber !== '' || name !== ''} onSave={saveButton}>
      <TextButton variant="outlined" label={t`Choose contact`} onPress={() => void pickContact()} />
      <PhoneNumberField phoneNumber={phoneNumber} shouldValidate={isSubmitted} onChange={setPhoneNumber} />
      <TextField label={t`Name (optional)`} value={name} onChangeText={setName} onSubmitEditing={saveButton} />
    </TargetForm>
  );
}
