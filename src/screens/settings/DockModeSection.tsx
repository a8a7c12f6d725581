import { useLingui } from '@lingui/react/macro';
import CarFront from 'lucide-react-native/icons/car-front';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { LinkRow } from '../../components/rows/LinkRow';
import { Section } from '../../components/rows/Section';
import { SwitchRow } from '../../components/rows/SwitchRow';
import type { Trigger } from '../../features/dock-mode/DockEvent';
import { getEnabledTriggers } from '../../features/dock-mode/triggerSettings';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';
import { AutoResponseRows } from '../auto-response/AutoResponseRows';
import { useStackNavigation } from '../useStackNavigation';

function useTriggerSummary(): string {
  const { t } = useLingui();
  const { settings } = useServices();
  const enabledTriggers = useStore(settings.store, useShallow(getEnabledTriggers));
  const [triggerOnStart] = useSetting('triggerOnStart');

  const triggerNames: Record<Trigger, string> = { power: t`Power`, bluetooth: t`Bluetooth`, magnet: t`Magnet` };
  const names = enabledTriggers.map((trigger) => triggerNames[trigger]).concat(triggerOnStart ? t`App start` : []);
  return names.length > 0 ? names.join(', ') : t`Off`;
}

export function DockModeSection(): ReactNode {
  const { t } = useLingui();
  const navigation = useStackNavigation();
  const triggerSummary = useTriggerSummary();
  const [unlockOnStart, setUnlockOnStart] = useSetting('unlockOnStart');

  return (
    <Section title={t`Dock mode`}>
      <LinkRow
        icon={CarFront}
        title={t`Start with`}
        valueText={triggerSummary}
        onPress={() => navigation.navigate('Triggers')}
      />
      <AutoResponseRows />
      <LinkRow icon={ListChecks} title={t`Docking and leaving`} onPress={() => navigation.navigate('DockingActions')} />
      <SwitchRow
        icon={LockOpen}
        title={t`Unlock on start`}
        description={t`Skips the lock screen. In dock mode, your buttons work without your PIN.`}
        value={unlockOnStart}
        onChange={setUnlockOnStart}
      />
    </Section>
  );
}
