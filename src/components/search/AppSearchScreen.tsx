import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { InstalledApp } from '../../platform/AppLauncher';
import { useServices } from '../../services/ServicesContext';
import { AppIcon } from '../button-face/AppIcon';

import { SearchScreen } from './SearchScreen';

export function AppSearchScreen({ onSelect }: { onSelect: (app: InstalledApp) => void }): ReactNode {
  const { t } = useLingui();
  const { apps } = useServices();
  const installedApps = useStore(apps.store, (state) => state.installedApps);

  useEffect(() => apps.watchInstalledApps(), [apps]);

  return (
    <SearchScreen
      searchLabel={t`Search apps`}
      items={installedApps}
      emptyMessage={t`No apps found. Go back and try again.`}
      getKey={(app) => app.packageName}
      renderIcon={(app, size) => <AppIcon packageName={app.packageName} size={size} />}
      onSelect={onSelect}
    />
  );
}
