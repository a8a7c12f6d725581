import { uniqBy } from 'es-toolkit/array';

import type { InstalledApp } from '../../platform/AppLauncher';
import type { ShortcutHost } from '../../platform/ShortcutHost';

import type { Backup, BackupAction } from './format/Backup';

/** A shortcut or widget does not store its app's name, so the package name identifies the app. */
function listOwnerApps(action: BackupAction): InstalledApp[] {
  if (action.type !== 'widget' && !('packageName' in action)) {
    return [];
  }
  const packageName = action.type === 'widget' ? action.provider.replace(/\/.*/, '') : action.packageName;
  return [{ packageName, name: `${action.name} (${packageName})` }];
}

export async function listMissingAppNames(
  { buttons, settings }: Backup,
  shortcutHost: ShortcutHost,
): Promise<string[]> {
  const actions = buttons.map(({ action }) => action);
  const namedApps = [
    ...actions.filter((action) => action.type === 'app'),
    ...(settings.dockingApp ? [settings.dockingApp] : []),
  ];
  const apps = uniqBy([...namedApps, ...actions.flatMap(listOwnerApps)], (app) => app.packageName);
  const installedFlags = await Promise.all(apps.map((app) => shortcutHost.isPackageInstalled(app.packageName)));
  return apps.filter((_app, index) => !installedFlags[index]).map((app) => app.name);
}
