import { compact, sortBy } from 'es-toolkit/array';

import type { IntentLauncher } from '../../platform/IntentLauncher';
import type { ShortcutHost } from '../../platform/ShortcutHost';
import { isVisiblePosition } from '../buttons/buttonLayout';
import type { SettingsService } from '../settings/createSettingsService';
import { applyDeviceCap, type DeviceCap } from '../settings/deviceCap';

import { findTarget, type Target } from './findTarget';
import type { Backup, BackupButton } from './format/Backup';
import { listMissingAppNames } from './listMissingAppNames';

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
