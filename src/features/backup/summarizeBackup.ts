import { compact, sortBy, uniqBy } from 'es-toolkit/array';

import type { InstalledApp } from '../../platform/AppLauncher';
import type { IntentDescription, IntentLauncher } from '../../platform/IntentLauncher';
import type { ShortcutHost } from '../../platform/ShortcutHost';
import { isVisiblePosition } from '../buttons/buttonLayout';
import type { SettingsService } from '../settings/createSettingsService';
import { applyDeviceCap, type DeviceCap } from '../settings/deviceCap';
import { classifyIntent } from '../shortcuts/classifyIntent';

import type { Backup, BackupAction, BackupButton } from './format/Backup';

const WEBSITE_HOST_PATTERN = /^https?:\/*([^/?]+)/i;

/** The phone number that a button dials, or the host of the website that it opens. */
interface Target {
  kind: 'phoneNumber' | 'website';
  address: string;
}

export interface ButtonTarget extends Target {
  button: BackupButton;
}

/** What importing a backup would mean on this device, beyond what the backup itself states. */
export interface BackupSummary {
  missingAppNames: string[];
  targets: ButtonTarget[];
  /** Null if the backup's page and button counts are within the device cap. */
  exceededCap: (DeviceCap & { hiddenButtons: BackupButton[] }) | null;
}

export interface SummaryDependencies {
  intentLauncher: IntentLauncher;
  shortcutHost: ShortcutHost;
  settings: SettingsService;
}

/** A shortcut or widget does not store its app's name, so the package name identifies the app. */
function listOwnerApps(action: BackupAction): InstalledApp[] {
  if (action.type !== 'widget' && !('packageName' in action)) {
    return [];
  }
  const packageName = action.type === 'widget' ? action.provider.replace(/\/.*/, '') : action.packageName;
  return [{ packageName, name: `${action.name} (${packageName})` }];
}

async function listMissingAppNames({ buttons, settings }: Backup, shortcutHost: ShortcutHost): Promise<string[]> {
  const actions = buttons.map(({ action }) => action);
  const namedApps = [
    ...actions.filter((action) => action.type === 'app'),
    ...(settings.dockingApp ? [settings.dockingApp] : []),
  ];
  const apps = uniqBy([...namedApps, ...actions.flatMap(listOwnerApps)], (app) => app.packageName);
  const installedFlags = await Promise.all(apps.map((app) => shortcutHost.isPackageInstalled(app.packageName)));
  return apps.filter((_app, index) => !installedFlags[index]).map((app) => app.name);
}

function findIntentTarget(intent: IntentDescription): Target | null {
  const classification = classifyIntent(intent);
  if (classification.kind === 'dial') {
    return { kind: 'phoneNumber', address: classification.phoneNumber };
  }
  const host = WEBSITE_HOST_PATTERN.exec([intent.dataScheme, intent.dataSchemeSpecificPart].join(':'))?.[1];
  return host ? { kind: 'website', address: host } : null;
}

async function findTarget(action: BackupAction, intentLauncher: IntentLauncher): Promise<Target | null> {
  if (action.type === 'intentShortcut') {
    const intent = await intentLauncher.describeIntent(action.intentUri);
    return intent && findIntentTarget(intent);
  }
  return action.type === 'dial' ? { kind: 'phoneNumber', address: action.phoneNumber } : null;
}

async function listTargets({ buttons }: Backup, intentLauncher: IntentLauncher): Promise<ButtonTarget[]> {
  const targets = await Promise.all(
    buttons.map(async (button) => {
      const target = await findTarget(button.action, intentLauncher);
      return target && { ...target, button };
    }),
  );
  return compact(targets);
}

function findExceededCap({ buttons, settings }: Backup, deviceCap: DeviceCap): BackupSummary['exceededCap'] {
  const cappedSettings = applyDeviceCap(settings, deviceCap);
  if (cappedSettings.pageCount === settings.pageCount && cappedSettings.buttonsPerPage === settings.buttonsPerPage) {
    return null;
  }
  const hiddenButtons = buttons.filter(
    (button) => isVisiblePosition(button, settings) && !isVisiblePosition(button, cappedSettings),
  );
  return { ...deviceCap, hiddenButtons: sortBy(hiddenButtons, ['pageIndex', 'slotIndex']) };
}

export async function summarizeBackup(backup: Backup, dependencies: SummaryDependencies): Promise<BackupSummary> {
  const { intentLauncher, shortcutHost, settings } = dependencies;
  return {
    missingAppNames: await listMissingAppNames(backup, shortcutHost),
    targets: await listTargets(backup, intentLauncher),
    exceededCap: findExceededCap(backup, settings.getDeviceCap()),
  };
}
