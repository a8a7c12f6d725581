import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Magnet from 'lucide-react-native/icons/magnet';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { useAnswerOnPowerConfirmation } from '../../components/auto-response/useAnswerOnPowerConfirmation';
import { SetupScreen } from '../../components/layout/SetupScreen';
import { RequirementRow } from '../../components/requirements/RequirementRow';
import { useRequirements } from '../../components/requirements/useRequirements';
import { LinkRow } from '../../components/rows/LinkRow';
import { Section } from '../../components/rows/Section';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { useSetting } from '../../services/useSetting';
import type { ScreenProps } from '../routes';

import { useTriggerPermissionPrompts } from './useTriggerPermissionPrompts';

function MissingPermissionsSection(): ReactNode {
  const { t } = useLingui();
  const requirements = useRequirements()
    .filter(({ status }) => status !== 'granted')
    .filter(({ features }) => features.includes('automaticStart') || features.includes('bluetoothStart'));

  return (
    requirements.length > 0 && (
      <Section title={t`Still needed`}>
        {requirements.map((requirement) => (
          <RequirementRow key={requirement.permissionName} {...requirement} />
        ))}
      </Section>
    )
  );
}

export function TriggersScreen({ navigation }: ScreenProps<'Triggers'>): ReactNode {
  const { t } = useLingui();
  const { confirmChange, confirmationDialog } = useAnswerOnPowerConfirmation();
  const { updateTriggers, permissionDialog } = useTriggerPermissionPrompts();
  const [triggerOnPower] = useSetting('triggerOnPower');
  const [triggerOnMagnet] = useSetting('triggerOnMagnet');
  const [triggerOnStart, setTriggerOnStart] = useSetting('triggerOnStart');
  const [deviceIds] = useSetting('triggerBluetoothIds');
  const deviceCount = deviceIds.length;

  function setTriggerOnPower(isOn: boolean): void {
    const changes = { triggerOnPower: isOn };
    confirmChange(changes, () => void updateTriggers(changes));
  }

  return (
    <SetupScreen title={t`Start with`}>
      <Section
        footnote={t`Power, Bluetooth and magnet also work while Car Dock is closed. Dock mode ends 15 seconds after the last of them is gone.`}
      >
        <SwitchRow
          icon={PlugZap}
          title={t`Power`}
          description={t`Any charger, even the one at home.`}
          value={triggerOnPower}
          onChange={setTriggerOnPower}
        />
        <LinkRow
          icon={Bluetooth}
          title={t`Bluetooth`}
          valueText={deviceCount > 0 ? t`${plural(deviceCount, { one: '# device', other: '# devices' })}` : t`Off`}
          onPress={() => navigation.navigate('BluetoothTrigger')}
        />
        <LinkRow
          icon={Magnet}
          title={t`Magnet`}
          valueText={triggerOnMagnet ? t`On` : t`Off`}
          onPress={() => navigation.navigate('MagnetTrigger')}
        />
        <SwitchRow
          icon={Smartphone}
          title={t`App start`}
          description={t`Each time you open Car Dock by its icon.`}
          value={triggerOnStart}
          onChange={setTriggerOnStart}
        />
      </Section>
      <MissingPermissionsSection />
      {confirmationDialog}
      {permissionDialog}
    </SetupScreen>
  );
}
