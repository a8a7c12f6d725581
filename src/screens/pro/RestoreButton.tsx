import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { TextButton } from '../../components/controls/TextButton';
import { useServices } from '../../services/ServicesContext';

interface Props {
  label: string;
  variant: 'filled' | 'plain';
}

export function RestoreButton({ label, variant }: Props): ReactNode {
  const { t } = useLingui();
  const { pro } = useServices();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchase(): Promise<void> {
    setIsRestoring(true);
    await pro.restorePurchase();
    setIsRestoring(false);
  }

  return (
    <TextButton
      variant={variant}
      label={isRestoring ? t`Asking Google Play…` : label}
      isDisabled={isRestoring}
      onPress={() => void restorePurchase()}
    />
  );
}
