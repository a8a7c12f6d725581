import { useLingui } from '@lingui/react/macro';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';

import { SwitchRow } from '../../components/rows/SwitchRow';
import { useIsHomeApp } from '../../components/state/useIsHomeApp';
import { useServices } from '../../services/ServicesContext';

export function HomeAppRow(): ReactNode {
  const { t } = useLingui();
  const { permissions } = useServices();
  const isHomeApp = useIsHomeApp();

  return (
    <SwitchRow
      icon={House}
      title={t`Use as home app`}
      description={t`The Home button then opens Car Dock.`}
      value={isHomeApp}
      // An app cannot give up the role: the user has to choose another home app.
      onChange={(isOn) =>
        void (isOn ? permissions.requestPermission('homeRole') : permissions.openSettings('homeRole'))
      }
    />
  );
}
