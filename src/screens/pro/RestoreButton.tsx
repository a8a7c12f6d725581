import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { TextButton } from '../../components/controls/TextButton';
import { usePendingTask } from '../../components/controls/usePendingTask';
import { useServices } from '../../services/ServicesContext';

interface Props {
  label: string;
  variant: 'filled' | 'plain';
}

export function RestoreButton({ label, variant }: Props): ReactNode {
  const { t } = useLingui();
  const { pro } = useServices();
  const [isRestoring, startRestore] = usePendingTask(pro.restorePurchase);

  return (
    <TextButton
      variant={variant}
      label={isRestoring ? t`Asking Google Play…` : label}
      isDisabled={isRestoring}
      onPress={startRestore}
    />
  );
}
