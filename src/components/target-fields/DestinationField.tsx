import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { parseDestination } from '../../features/destinations/parseDestination';
import { TextField } from '../controls/TextField';

interface Props {
  destination: string;
  /** If false, an invalid `destination` shows no error yet. */
  shouldValidate: boolean;
  autoFocus?: boolean;
  onChange: (destination: string) => void;
}

export function DestinationField({ destination, shouldValidate, autoFocus, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const errorMessage =
    destination.trim() === ''
      ? t`Enter an address or coordinates.`
      : t`Enter the latitude (−90 to 90), then the longitude (−180 to 180).`;

  return (
    <TextField
      label={t`Address or coordinates`}
      autoFocus={autoFocus}
      autoCorrect={false}
      value={destination}
      onChangeText={onChange}
      hint={t`For example “Marienplatz 8, München” or “48.137, 11.576”.`}
      errorMessage={shouldValidate && !parseDestination(destination) ? errorMessage : undefined}
    />
  );
}
