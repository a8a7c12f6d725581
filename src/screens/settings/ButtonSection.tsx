import { useLingui } from '@lingui/react/macro';
import Files from 'lucide-react-native/icons/files';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Scaling from 'lucide-react-native/icons/scaling';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume1 from 'lucide-react-native/icons/volume-1';
import type { ReactNode } from 'react';

import { CountRow } from '../../components/rows/CountRow';
import { Section } from '../../components/rows/Section';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { MAX_BUTTONS_PER_PAGE, MAX_IMAGE_SCALE, MAX_PAGE_COUNT } from '../../features/settings/Settings';
import { useSetting } from '../../services/useSetting';

export function ButtonSection(): ReactNode {
  const { t } = useLingui();
  const [pageCount, setPageCount] = useSetting('pageCount');
  const [buttonsPerPage, setButtonsPerPage] = useSetting('buttonsPerPage');
  const [imageScale, setImageScale] = useSetting('imageScale');
  const [clickSound, setClickSound] = useSetting('clickSound');
  const [clickVibration, setClickVibration] = useSetting('clickVibration');

  return (
    <Section title={t`Buttons`}>
      <CountRow icon={Files} title={t`Pages`} count={pageCount} maxCount={MAX_PAGE_COUNT} onChange={setPageCount} />
      <CountRow
        icon={LayoutGrid}
        title={t`Buttons per page`}
        count={buttonsPerPage}
        maxCount={MAX_BUTTONS_PER_PAGE}
        onChange={setButtonsPerPage}
      />
      <CountRow
        icon={Scaling}
        title={t`Image size`}
        count={imageScale}
        maxCount={MAX_IMAGE_SCALE}
        onChange={setImageScale}
      />
      <SwitchRow icon={Volume1} title={t`Click sound`} value={clickSound} onChange={setClickSound} />
      <SwitchRow icon={Vibrate} title={t`Vibration`} value={clickVibration} onChange={setClickVibration} />
    </Section>
  );
}
