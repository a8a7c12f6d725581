import type { IntentLauncher } from '../../platform/IntentLauncher';
import type { ShortcutHost, ShortcutProvider } from '../../platform/ShortcutHost';
import type { ButtonAction } from '../buttons/ButtonAction';
import { isPhoneNumber } from '../dial/phoneNumbers';
import type { NoticeService } from '../notices/createNoticeService';
import type { PermissionService } from '../permissions/createPermissionService';

import { classifyIntent } from './classifyIntent';
import { showHomeRoleNotice } from './showHomeRoleNotice';

/** `packageName` is the package of the provider that created the shortcut. */
export type IntentShortcutAction = Extract<ButtonAction, { type: 'intentShortcut' }>;

export interface ProviderDependencies {
  intentLauncher: IntentLauncher;
  shortcutHost: ShortcutHost;
  notices: NoticeService;
  permissions: PermissionService;
}

/** Turns a call intent into a direct dial. Returns null, with a notice, for an intent that cannot be started. */
async function resolveIntentAction(
  action: IntentShortcutAction,
  { intentLauncher, notices }: ProviderDependencies,
): Promise<ButtonAction | null> {
  const classification = classifyIntent(await intentLauncher.describeIntent(action.intentUri));
  if (classification.kind === 'dial' && isPhoneNumber(classification.phoneNumber)) {
    return { type: 'dial', name: action.name, phoneNumber: classification.phoneNumber };
  }
  if (classification.kind === 'start' || classification.kind === 'dial') {
    return action;
  }
  notices.showNotice({ code: classification.kind === 'unsafe' ? 'shortcutUnsafe' : 'shortcutUnusable' });
  return null;
}

/** Returns null if the user cancels, or with a notice if the result is unusable. Rejects if a device call fails. */
export async function runShortcutProvider(
  provider: ShortcutProvider,
  dependencies: ProviderDependencies,
): Promise<ButtonAction | null> {
  const { shortcutHost, notices, permissions } = dependencies;
  const result = await shortcutHost.runProvider(provider);
  if (result.kind === 'canceled') {
    return null;
  }
  if (result.kind === 'unusable') {
    if (permissions.isGranted('homeRole')) {
      notices.showNotice({ code: 'shortcutUnusable' });
    } else {
      showHomeRoleNotice(dependencies);
    }
    return null;
  }

  const name = result.name?.trim() || provider.name;
  if (result.kind === 'pinned') {
    return { type: 'appShortcut', name, packageName: result.packageName, shortcutId: result.shortcutId };
  }
  const { packageName } = provider;
  return resolveIntentAction({ type: 'intentShortcut', name, packageName, intentUri: result.intentUri }, dependencies);
}
