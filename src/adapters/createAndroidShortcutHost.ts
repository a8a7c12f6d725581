import { shortcutIconsModule } from '../../modules/car-dock/src/ShortcutIconsModule';
import { shortcutsModule } from '../../modules/car-dock/src/ShortcutsModule';
import type { ShortcutHost } from '../platform/ShortcutHost';

export function createAndroidShortcutHost(): ShortcutHost {
  return {
    listProviders: () => shortcutsModule.listProviders(),

    runProvider: ({ packageName, className }) => shortcutsModule.runProvider(packageName, className),

    listAppShortcuts: () => shortcutsModule.listAppShortcuts(),

    getShortcutIconUri: ({ packageName, shortcutId }) => shortcutIconsModule.getIconUri(packageName, shortcutId),

    listPinnedShortcuts: () => shortcutsModule.listPinnedShortcuts(),

    setPinnedShortcuts: (packageName, shortcutIds) => shortcutsModule.setPinnedShortcuts(packageName, shortcutIds),

    startAppShortcut: ({ packageName, shortcutId }) => shortcutsModule.startAppShortcut(packageName, shortcutId),

    isPackageInstalled: (packageName) => shortcutsModule.isPackageInstalled(packageName),
  };
}
