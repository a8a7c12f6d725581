import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useServices } from '../../services/ServicesContext';

import { GateScreen } from './GateScreen';

export function UnlockPrompt(): ReactNode {
  const { t } = useLingui();
  const { lockScreen } = useServices();
  return (
    <GateScreen
      icon={Lock}
      title={t`The phone is locked`}
      message={t`Unlock it to change buttons or settings.`}
      confirmLabel={t`Unlock`}
      onConfirm={() => void lockScreen.requestUnlock()}
    />
  );
}
