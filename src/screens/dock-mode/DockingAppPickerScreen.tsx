import type { ReactNode } from 'react';

import { AppSearchScreen } from '../../components/search/AppSearchScreen';
import type { InstalledApp } from '../../platform/AppLauncher';
import { useServices } from '../../services/ServicesContext';
import type { ScreenProps } from '../routes';

export function DockingAppPickerScreen({ navigation }: ScreenProps<'DockingAppPicker'>): ReactNode {
  const { settings } = useServices();

  async function selectApp({ packageName, name }: InstalledApp): Promise<void> {
    if (await settings.updateSettings({ dockingApp: { packageName, name } })) {
      navigation.popTo('DockingActions');
    }
  }

  return <AppSearchScreen onSelect={(app) => void selectApp(app)} />;
}
