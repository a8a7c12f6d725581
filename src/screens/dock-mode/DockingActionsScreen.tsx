import { useLingui } from '@lingui/react/macro';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';

import { SetupScreen } from '../../components/layout/SetupScreen';
import { LinkRow } from '../../components/rows/LinkRow';
import { Section } from '../../components/rows/Section';
import { SliderRow } from '../../components/rows/SliderRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { useSetting } from '../../services/useSetting';
import type { ScreenProps } from '../routes';

const INITIAL_VOLUME = 0.7;

export function DockingActionsScreen({ navigation }: ScreenProps<'DockingActions'>): ReactNode {
  const { t } = useLingui();
  const [volume, setVolume] = useSetting('dockingVolume');
  const [app, setApp] = useSetting('dockingApp');
  const [resumesMusic, setResumesMusic] = useSetting('resumeMusicOnDocking');
  const [pausesMusic, setPausesMusic] = useSetting('pauseMusicOnLeaving');

  function openAppPicker(): void {
    navigation.navigate('DockingAppPicker');
  }

  return (
    <SetupScreen title={t`Docking and leaving`}>
      <Section title={t`When dock mode starts`}>
        <SwitchRow
          icon={Volume2}
          title={t`Set the media volume`}
          description={t`The previous volume returns when dock mode ends.`}
          value={volume !== null}
          onChange={(isOn) => setVolume(isOn ? INITIAL_VOLUME : null)}
        />
        {volume !== null && (
          <SliderRow
            title={t`Volume`}
            value={Math.round(volume * 100)}
            min={0}
            max={100}
            step={5}
            formatValue={(percent) => t`${percent}%`}
            onChange={(percent) => setVolume(percent / 100)}
          />
        )}
        <SwitchRow icon={Play} title={t`Resume music`} value={resumesMusic} onChange={setResumesMusic} />
        <SwitchRow
          icon={LayoutGrid}
          title={t`Open an app`}
          value={app !== null}
          onChange={(isOn) => (isOn ? openAppPicker() : setApp(null))}
        />
        {app && <LinkRow title={t`App`} valueText={app.name} onPress={openAppPicker} />}
      </Section>
      <Section title={t`When dock mode ends`}>
        <SwitchRow icon={Pause} title={t`Pause music`} value={pausesMusic} onChange={setPausesMusic} />
      </Section>
    </SetupScreen>
  );
}
