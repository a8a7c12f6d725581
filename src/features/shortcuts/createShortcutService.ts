import type { IntentLauncher } from '../../platform/IntentLauncher';
import type { AppShortcut, ShortcutKey, ShortcutProvider } from '../../platform/ShortcutHost';
import type { ButtonAction } from '../buttons/ButtonAction';
import type { DialService } from '../dial/createDialService';
import { isPhoneNumber } from '../dial/phoneNumbers';
import type { NoticeService } from '../notices/createNoticeService';
import type { Notice } from '../notices/Notice';

import { createShortcutIcons, type ShortcutIcons } from './createShortcutIcons';
import { createShortcutPins, type PinDependencies } from './createShortcutPins';
import { vetIntent } from './vetIntent';

interface IntentShortcut {
  /** The package of the provider that created the shortcut. */
  packageName: string;
  intentUri: string;
}

/** A shortcut that cannot start gives a notice with the reason. The `launch` methods reject if a device call fails. */
export interface ShortcutService extends ShortcutIcons {
  startService: () => void;
  /** Lists the providers and, with the home role, the app shortcuts. Never rejects. */
  listShortcuts: () => Promise<(ShortcutProvider | AppShortcut)[]>;
  /** Lets the user configure a shortcut in `provider`. Null if the user cancels, or with a notice if it fails. */
  createProviderAction: (provider: ShortcutProvider) => Promise<ButtonAction | null>;
  /** Requests the home role instead if the shortcut cannot start without it. */
  launchAppShortcut: (key: ShortcutKey) => Promise<void>;
  launchIntentShortcut: (shortcut: IntentShortcut) => Promise<void>;
}

interface Dependencies extends PinDependencies {
  intentLauncher: IntentLauncher;
  dial: DialService;
  notices: NoticeService;
}

export function createShortcutService(dependencies: Dependencies): ShortcutService {
  const { intentLauncher, shortcutHost, dial, errors, notices, permissions } = dependencies;
  const pins = createShortcutPins(dependencies);
  const homeRoleNotice: Notice = {
    code: 'shortcutNeedsHomeRole',
    onAction: () => void permissions.requestPermission('homeRole'),
  };

  async function listShortcuts(): Promise<(ShortcutProvider | AppShortcut)[]> {
    const [providers = [], appShortcuts = []] = await Promise.all([
      errors.runGuarded(() => shortcutHost.listProviders(), 'actionFailed'),
      errors.runGuarded(() => shortcutHost.listAppShortcuts(), 'actionFailed'),
    ]);
    return [...providers, ...appShortcuts];
  }

  async function createIntentAction(name: string, shortcut: IntentShortcut): Promise<ButtonAction | null> {
    const verdict = vetIntent(await intentLauncher.describeIntent(shortcut.intentUri));
    if (verdict.kind === 'dial' && isPhoneNumber(verdict.phoneNumber)) {
      return { type: 'dial', name, phoneNumber: verdict.phoneNumber };
    }
    if (verdict.kind === 'start' || verdict.kind === 'dial') {
      return { type: 'intentShortcut', name, ...shortcut };
    }
    notices.showNotice({ code: verdict.kind === 'unsafe' ? 'shortcutUnsafe' : 'shortcutUnusable' });
    return null;
  }

  async function runProvider(provider: ShortcutProvider): Promise<ButtonAction | null> {
    const result = await shortcutHost.runProvider(provider);
    if (result.kind === 'cancelled') {
      return null;
    }
    if (result.kind === 'unusable') {
      notices.showNotice(permissions.isGranted('homeRole') ? { code: 'shortcutUnusable' } : homeRoleNotice);
      return null;
    }
    const name = result.name?.trim() || provider.name;
    return result.kind === 'pinned'
      ? { type: 'appShortcut', name, packageName: result.packageName, shortcutId: result.shortcutId }
      : createIntentAction(name, { packageName: provider.packageName, intentUri: result.intentUri });
  }

  async function createProviderAction(provider: ShortcutProvider): Promise<ButtonAction | null> {
    return (await errors.runGuarded(() => runProvider(provider), 'shortcutUnusable')) ?? null;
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
      notices.showNotice(homeRoleNotice);
    }
  }

  async function launchIntentShortcut({ packageName, intentUri }: IntentShortcut): Promise<void> {
    const verdict = vetIntent(await intentLauncher.describeIntent(intentUri));
    if (verdict.kind === 'unsafe') {
      notices.showNotice({ code: 'shortcutUnsafe' });
    } else if (verdict.kind === 'dial') {
      await dial.dialNumber(verdict.phoneNumber);
    } else if (verdict.kind === 'unresolved' || !(await intentLauncher.startIntent(intentUri, verdict.flags))) {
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
