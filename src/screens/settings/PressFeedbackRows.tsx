import { useLingui } from '@lingui/react/macro';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume1 from 'lucide-react-native/icons/volume-1';
import type { ReactNode } from 'react';

import { SwitchRow } from '../../components/rows/SwitchRow';
import { useSetting } from '../../services/useSetting';

export function PressFeedbackRows(): ReactNode {
  const { t } = useLingui();
  const [clickSound, setClickSound] = useSetting('clickSound');
  const [clickVibration, setClickVibration] = useSetting('clickVibration');

  return (
    <>
      <SwitchRow icon={Volume1} title={t`Click sound`} value={clickSound} onChange={setClickSound} />
      <SwitchRow icon={Vibrate} title={t`Vibration`} value={clickVibration} onChange={setClickVibration} />
    </>
  );
}
