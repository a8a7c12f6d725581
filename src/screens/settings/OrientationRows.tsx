import { useLingui } from '@lingui/react/macro';
import FlipVertical from 'lucide-react-native/icons/flip-vertical-2';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import type { ReactNode } from 'react';

import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import type { Orientation } from '../../platform/AppWindow';
import { useSetting } from '../../services/useSetting';

export function OrientationRows(): ReactNode {
  const { t } = useLingui();
  const [orientation, setOrientation] = useSetting('orientation');
  const [isCockpitMirrored, setIsCockpitMirrored] = useSetting('mirrorCockpit');

  return (
    <>
      <ChoiceRow<Orientation>
        icon={RotateCwSquare}
        title={t`Orientation`}
        choices={[
          { value: 'auto', label: t`Auto-rotate` },
          { value: 'portrait', label: t`Portrait` },
          { value: 'reversePortrait', label: t`Upside down`, description: t`Charging port at the top` },
          { value: 'landscape', label: t`Landscape`, description: t`Charging port on the right` },
          { value: 'reverseLandscape', label: t`Reverse landscape`, description: t`Charging port on the left` },
        ]}
        value={orientation}
        onChange={setOrientation}
      />
      <SwitchRow
        icon={FlipVertical}
        title={t`Mirror the Cockpit`}
        description={t`To read its reflection in the windscreen at night`}
        value={isCockpitMirrored}
        onChange={setIsCockpitMirrored}
      />
    </>
  );
}
