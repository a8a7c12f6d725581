import { useLingui } from '@lingui/react/macro';
import Magnet from 'lucide-react-native/icons/magnet';
import type { ReactNode } from 'react';

import { SetupScreen } from '../../components/layout/SetupScreen';
import { useHasMagnetometer } from '../../components/requirements/useHasMagnetometer';
import { Section } from '../../components/rows/Section';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { MAGNET_THRESHOLD_MICROTESLA } from '../../features/dock-mode/DockState';
import { useSetting } from '../../services/useSetting';

import { FieldReadingSection } from './FieldReadingSection';
import { useTriggerPermissionPrompts } from './useTriggerPermissionPrompts';

export function MagnetTriggerScreen(): ReactNode {
  const { t } = useLingui();
  const isAvailable = useHasMagnetometer();
  const { updateTriggers, permissionDialog } = useTriggerPermissionPrompts();
  const [isOn] = useSetting('triggerOnMagnet');

  return (
    <SetupScreen title={t`Magnet`}>
      <Section>
        <SwitchRow
          icon={Magnet}
          title={t`Start in a magnetic mount`}
          description={
            isAvailable
              ? t`Above ${MAGNET_THRESHOLD_MICROTESLA} µT for 2 seconds, with the screen on.`
              : t`This phone has no magnetic field sensor.`
          }
          value={isOn}
          // A backup from another phone can have switched it on.
          isDisabled={!isAvailable && !isOn}
          onChange={(triggerOnMagnet) => void updateTriggers({ triggerOnMagnet })}
        />
      </Section>
      {isAvailable && <FieldReadingSection />}
      {permissionDialog}
    </SetupScreen>
  );
}
