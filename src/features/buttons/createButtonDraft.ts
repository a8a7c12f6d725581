import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand/vanilla';

import type { ImageStore } from '../../platform/ImageStore';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { NoticeService } from '../notices/createNoticeService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { runStoreEffect } from '../state/runStoreEffect';

import type { Button } from './Button';
import type { ButtonService, ReleaseButtons } from './createButtonService';

type ButtonEdits = Pick<Button, 'action' | 'label' | 'image' | 'formatOverrides'>;

interface DraftState {
  button: Button;
  /** True from opening the photo picker until its image is stored. */
  isPickingImage: boolean;
}

/** The editor's copy of a button. The stored button changes only in `saveDraft`. */
export interface ButtonDraft {
  store: ReadonlyStore<DraftState>;
  /** Protects the draft's current image from cleanup until released. */
  retainDraft: () => ReleaseButtons;
  updateDraft: (edits: Partial<ButtonEdits>) => void;
  /** Keeps the previous image if the picker is canceled or its file is unreadable. */
  pickGalleryImage: () => Promise<void>;
  /** Resolves to whether the write was committed. */
  saveDraft: () => Promise<boolean>;
}

export interface DraftDependencies {
  imageStore: ImageStore;
  buttons: ButtonService;
  errors: ErrorReporter;
  notices: NoticeService;
}

export function createButtonDraft(originalButton: Button, dependencies: DraftDependencies): ButtonDraft {
  const { imageStore, buttons, errors, notices } = dependencies;
  const store = createStore<DraftState>(() => ({ button: originalButton, isPickingImage: false }));

  function getDraftButton(): Button {
    return store.getState().button;
  }

  function retainDraft(): ReleaseButtons {
    return runStoreEffect([store], getDraftButton, (button) => buttons.retainButtons([button]));
  }

  function updateDraft(edits: Partial<ButtonEdits>): void {
    store.setState({ button: { ...getDraftButton(), ...edits } });
  }

  async function pickGalleryImage(): Promise<void> {
    const image = { kind: 'gallery', imageId: nanoid() } as const;
    await buttons.runWithRetainedButtons([{ ...originalButton, image }], async () => {
      store.setState({ isPickingImage: true });
      const result = await errors.runGuarded(() => imageStore.pickImage(image.imageId), 'actionFailed');
      store.setState({ isPickingImage: false });
      if (result === 'saved') {
        updateDraft({ image });
      } else if (result === 'unreadable') {
        notices.showNotice({ code: 'imageUnreadable' });
      }
    });
  }

  function saveDraft(): Promise<boolean> {
    // Only the edits are written, because the button may have moved since the draft was created.
    const { id, action, label, image, formatOverrides } = getDraftButton();
    // An unedited action is left out, because a widget may have been bound to a new id in the meantime.
    const actionEdit = action === originalButton.action ? {} : { action };
    const edits = { ...actionEdit, label: label?.trim() ?? null, image, formatOverrides, updatedAtMs: Date.now() };
    // The editor may close, and release the draft, before the write is committed.
    return buttons.runWithRetainedButtons([getDraftButton()], () =>
      buttons.updateButtons((storedButtons) =>
        storedButtons.map((button) => (button.id === id ? { ...button, ...edits } : button)),
      ),
    );
  }

  return { store, retainDraft, updateDraft, pickGalleryImage, saveDraft };
}
