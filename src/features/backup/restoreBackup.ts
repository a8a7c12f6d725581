import { nanoid } from 'nanoid/non-secure';

import type { ImageStore } from '../../platform/ImageStore';
import type { Button, SlotPosition } from '../buttons/Button';
import type { ButtonAction } from '../buttons/ButtonAction';
import type { ButtonService } from '../buttons/createButtonService';

import type { SetupRepository } from './createSetupRepository';
import type { Backup, BackupAction, BackupButton, BackupProblem } from './format/Backup';

export type ImportResult = { kind: 'imported' } | { kind: 'saveFailed' } | { kind: 'invalid'; problem: BackupProblem };

interface Dependencies {
  imageStore: ImageStore;
  buttons: ButtonService;
  repository: SetupRepository;
}

export function createImportedAction(action: BackupAction): ButtonAction {
  return action.type === 'widget' ? { ...action, widgetId: null } : action;
}

/** Every id is new, so no value of the file names an image file or a widget. */
function createImportedButton({ action, image, ...fields }: BackupButton): Button {
  return {
    ...fields,
    id: nanoid(),
    action: createImportedAction(action),
    image: image.kind === 'gallery' ? { kind: 'gallery', imageId: nanoid() } : image,
    updatedAtMs: Date.now(),
  };
}

/** Writes one image at a time, so that one bitmap is in memory. Stops at a damaged image and returns its position. */
async function writeImages(
  backup: Backup,
  importedButtons: Button[],
  imageStore: ImageStore,
): Promise<SlotPosition | null> {
  for (const [index, { image, pageIndex, slotIndex }] of importedButtons.entries()) {
    const embeddedImage = backup.buttons[index]?.image;
    if (image.kind === 'gallery' && embeddedImage?.kind === 'gallery') {
      const result = await imageStore.writeImageBase64(image.imageId, embeddedImage.base64);
      if (result === 'unreadable') {
        return { pageIndex, slotIndex };
      }
    }
  }
  return null;
}

/**
 * Writes the images under new ids, then commits all rows in one transaction, so that a failure leaves the current
 * setup intact. The resource cleanup then deletes the written images. Rejects if an image cannot be stored.
 */
export async function restoreBackup(
  backup: Backup,
  { imageStore, buttons, repository }: Dependencies,
): Promise<ImportResult> {
  const { settings, colors } = backup;
  const importedButtons = backup.buttons.map(createImportedButton);
  return buttons.runWithRetainedButtons(importedButtons, async () => {
    const damagedPosition = await writeImages(backup, importedButtons, imageStore);
    if (damagedPosition) {
      return { kind: 'invalid', problem: { code: 'damagedImage', position: damagedPosition } };
    }
    const isCommitted = await repository.replaceSetup({ settings, colors, buttons: importedButtons });
    return { kind: isCommitted ? 'imported' : 'saveFailed' };
  });
}
