import type { AppShortcut, ShortcutKey, ShortcutProvider } from '../../platform/ShortcutHost';
import type { ButtonAction } from '../buttons/ButtonAction';
import type { DialService } from '../dial/createDialService';

import { classifyIntent } from './classifyIntent';
import { createShortcutIcons, type ShortcutIcons } from './createShortcutIcons';
import { createShortcutPins, type PinDependencies } from './createShortcutPins';
import { runShortcutProvider, type IntentShortcutAction, type ProviderDependencies } from './runShortcutProvider';
import { showHomeRoleNotice } from './showHomeRoleNotice';

/** A shortcut that cannot start gives a notice with the reason. The `launch` methods reject if a device call fails. */
export interface ShortcutService extends ShortcutIcons {
  startService: () => void;
  /** Lists the providers and, with the home role, the app shortcuts. Never rejects. */
  listShortcuts: () => Promise<(ShortcutProvider | AppShortcut)[]>;
  /** Lets the user configure a shortcut in `provider`. Null if the user cancels, or with a notice if it fails. */
  createProviderAction: (provider: ShortcutProvider) => Promise<ButtonAction | null>;
  /** Requests the home role instead if the shortcut cannot start without it. */
  launchAppShortcut: (key: ShortcutKey) => Promise<void>;
  launchIntentShortcut: (action: IntentShortcutAction) => Promise<void>;
}

interface Dependencies extends PinDependencies, ProviderDependencies {
  dial: DialService;
}

export function createShortcutService(dependencies: Dependencies): ShortcutService {
  const { intentLauncher, shortcutHost, dial, errors, notices, permissions } = dependencies;
  const pins = createShortcutPins(dependencies);

  async function listShortcuts(): Promise<(ShortcutProvider | AppShortcut)[]> {
    const [providers = [], appShortcuts = []] = await Promise.all([
      errors.runGuarded(() => shortcutHost.listProviders(), 'actionFailed'),
      errors.runGuarded(() => shortcutHost.listAppShortcuts(), 'actionFailed'),
    ]);
    return [...providers, ...appShortcuts];
  }

  async function createProviderAction(provider: ShortcutProvider): Promise<ButtonAction | null> {
    return (await errors.runGuarded(() => runShortcutProvider(provider, dependencies), 'shortcutUnusable')) ?? null;
  }

  async function launchAppShortcut(key: ShortcutKey): Promise<void> {
    if (await shortcutHost.startAppShortcut(key)) {
      // The app may have been installed, or have published the shortcut, after the button was imported.
      await pins.pinStoredShortcuts();
    } else if (!(await shortcutHost.isPackageInstalled(key.packageName))) {
      notices.showNotice({ code: 'appNotInstalled' });
    } else if (permissions.isGranted('homeRole')) {
      notices.showNotice({ code: 'shortcutMissing' });
    } else if (!(await permissions.requestPermission('homeRole'))) {
      showHomeRoleNotice(dependencies);
    }
  }

  async function launchIntentShortcut({ packageName, intentUri }: IntentShortcutAction): Promise<void> {
    const classification = classifyIntent(await intentLauncher.describeIntent(intentUri));
    if (classification.kind === 'unsafe') {
      notices.showNotice({ code: 'shortcutUnsafe' });
    } else if (classification.kind === 'dial') {
      await dial.dialNumber(classification.phoneNumber);
    } else if (
      classification.kind === 'unresolved' ||
      !(await intentLauncher.startIntent(intentUri, classification.flags))
    ) {
      const isInstalled = await shortcutHost.isPackageInstalled(packageName);
      notices.showNotice({ code: isInstalled ? 'shortcutMissing' : 'appNotInstalled' });
    }
  }

  return {
    ...createShortcutIcons(dependencies),
    startService: pins.startPinning,
    listShortcuts,
    createProviderAction,
    launchAppShortcut,
    launchIntentShortcut,
  };
}
