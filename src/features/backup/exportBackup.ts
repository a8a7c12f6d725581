import { omit } from 'es-toolkit/object';

import type { DeviceInfo } from '../../platform/DeviceInfo';
import type { DocumentExchange } from '../../platform/DocumentExchange';
import type { ImageStore } from '../../platform/ImageStore';
import type { Button, ButtonImage } from '../buttons/Button';
import { padToTwoDigits } from '../displays/clockFormats';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Backup,
  type BackupButton,
  type BackupImage,
  type Setup,
} from './format/Backup';

export interface ExportDependencies {
  deviceInfo: DeviceInfo;
  documentExchange: DocumentExchange;
  imageStore: ImageStore;
}

async function embedImage(image: ButtonImage, imageStore: ImageStore): Promise<BackupImage> {
  if (image.kind !== 'gallery') {
    return image;
  }
  // A missing image file must not fail the export.
  const base64 = await imageStore.readImageBase64(image.imageId);
  return base64 === null ? { kind: 'default' } : { kind: 'gallery', base64 };
}

async function createBackupButton(button: Button, imageStore: ImageStore): Promise<BackupButton> {
  return {
    ...omit(button, ['id', 'updatedAtMs']),
    action: button.action.type === 'widget' ? omit(button.action, ['widgetId']) : button.action,
    image: await embedImage(button.image, imageStore),
  };
}

/** Uses the local date, in an order that sorts by age. */
function buildFileName(date: Date): string {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `car-dock-backup-${dateParts.map(padToTwoDigits).join('-')}.json`;
}

export async function exportBackup(setup: Setup, dependencies: ExportDependencies): Promise<void> {
  const { deviceInfo, documentExchange, imageStore } = dependencies;
  const now = new Date();
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    settings: setup.settings,
    colors: setup.colors,
    buttons: await Promise.all(setup.buttons.map((button) => createBackupButton(button, imageStore))),
  };
  const fileName = buildFileName(deviceInfo.getLocalDate(now.getTime()));
  await documentExchange.shareJsonFile(fileName, JSON.stringify(backup, null, 2));
}
