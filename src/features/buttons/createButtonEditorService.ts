import type { SettingsService } from '../settings/createSettingsService';

import { getImageId, type Button } from './Button';
import { findButtonById, findFreePosition } from './buttonLayout';
import { createButtonDraft, type ButtonDraft, type DraftDependencies } from './createButtonDraft';
import { startResourceCleanup } from './startResourceCleanup';

export interface ButtonEditorService {
  /** Starts deleting the gallery images that are no longer needed. */
  startService: () => Promise<void>;
  createDraft: (button: Button) => ButtonDraft;
  /** Empties the button's slot and offers Undo in a notice. Resolves to whether the write was committed. */
  clearButton: (buttonId: string) => Promise<boolean>;
}

interface Dependencies extends DraftDependencies {
  settings: SettingsService;
}

export function createButtonEditorService(dependencies: Dependencies): ButtonEditorService {
  const { imageStore, buttons, notices, settings } = dependencies;

  function startService(): Promise<void> {
    return startResourceCleanup(
      { getResourceId: getImageId, listResourceIds: imageStore.listImageIds, deleteResource: imageStore.deleteImage },
      dependencies,
    );
  }

  /** Never replaces a button that was assigned or moved to the slot in the meantime. */
  function restoreButton(button: Button): Promise<boolean> {
    return buttons.updateButtons((storedButtons) => {
      const position = findFreePosition(storedButtons, button, settings.store.getState());
      if (!position) {
        notices.showNotice({ code: 'undoPageFull' });
        return null;
      }
      return [...storedButtons, { ...button, ...position }];
    });
  }

  async function clearButton(buttonId: string): Promise<boolean> {
    const button = findButtonById(buttons.store.getState().buttons, buttonId);
    if (!button) {
      return false;
    }
    const releaseButtons = buttons.retainButtons([button]);
    const isCommitted = await buttons.updateButtons((storedButtons) =>
      storedButtons.filter(({ id }) => id !== buttonId),
    );
    if (isCommitted) {
      notices.showNotice({
        code: 'buttonCleared',
        onAction: () => void restoreButton(button).then(releaseButtons),
        onExpire: releaseButtons,
      });
    } else {
      releaseButtons();
    }
    return isCommitted;
  }

  return { startService, createDraft: (button) => createButtonDraft(button, dependencies), clearButton };
}
