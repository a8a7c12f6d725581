import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { canCallDirectly, isPhoneNumber } from '../../features/dial/phoneNumbers';
import { TextField } from '../controls/TextField';

interface Props {
  phoneNumber: string;
  /** If false, an invalid `phoneNumber` shows no error yet. */
  shouldValidate: boolean;
  onChange: (phoneNumber: string) => void;
}

export function PhoneNumberField({ phoneNumber, shouldValidate, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const isValid = isPhoneNumber(phoneNumber);
  const isServiceCode = isValid && !canCallDirectly(phoneNumber);

  return (
    <TextField
      label={t`Phone number`}
      inputMode="tel"
      value={phoneNumber}
      onChangeText={onChange}
      hint={isServiceCode ? t`A code that starts with * or # only opens the phone app.` : undefined}
      errorMessage={shouldValidate && !isValid ? t`Enter a phone number in digits.` : undefined}
    />
  );
}
