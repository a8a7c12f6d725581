import { useLingui } from '@lingui/react/macro';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';

import { useServices } from '../../services/ServicesContext';

import { GateScreen } from './GateScreen';

export function PassengerPrompt(): ReactNode {
  const { t } = useLingui();
  const { drivingLock } = useServices();
  return (
    <GateScreen
      icon={CarFront}
      title={t`Are you a passenger?`}
      message={t`The car is moving. If you are driving, make changes once you have stopped.`}
      confirmLabel={t`I am a passenger`}
      onConfirm={drivingLock.confirmPassenger}
    />
  );
}
