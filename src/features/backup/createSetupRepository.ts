import { isNumber } from 'es-toolkit/predicate';

import type { ButtonService, ReleaseButtons } from '../buttons/createButtonService';
import type { ErrorReporter } from '../notices/createErrorReporter';
import type { SettingsService } from '../settings/createSettingsService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { createDeviceValue } from '../storage/createDeviceValue';
import type { PendingWrite, StorageService } from '../storage/createStorageService';
import { hasFields, isNullOr } from '../storage/typeGuards';
import type { ColorService } from '../theme/createColorService';

import type { Setup } from './format/Backup';
import { isStoredSetup } from './isStoredSetup';

export interface UndoRecord {
  previousSetup: Setup;
  replacedAtMs: number;
}

const isUndoRecord = hasFields<UndoRecord>({ previousSetup: isStoredSetup, replacedAtMs: isNumber });

/** Reads and replaces the setup as a whole. Each write is one transaction and resolves to whether it was committed. */
export interface SetupRepository {
  undoStore: ReadonlyStore<UndoRecord | null>;
  loadState: () => Promise<void>;
  getSetup: () => Setup;
  /** Stores the current setup as the undo record, replacing an earlier one. */
  replaceSetup: (setup: Setup) => Promise<boolean>;
  restorePreviousSetup: () => Promise<boolean>;
}

export interface RepositoryDependencies {
  buttons: ButtonService;
  colors: ColorService;
  errors: ErrorReporter;
  settings: SettingsService;
  storage: StorageService;
}

export function createSetupRepository(dependencies: RepositoryDependencies): SetupRepository {
  const { buttons, colors, errors, settings, storage } = dependencies;
  const undoRecord = createDeviceValue(storage, 'importUndo', null, isNullOr(isUndoRecord));
  let releaseUndoButtons: ReleaseButtons | undefined;

  function retainUndoButtons(): void {
    releaseUndoButtons?.();
    releaseUndoButtons = buttons.retainButtons(undoRecord.store.getState()?.previousSetup.buttons ?? []);
  }

  async function loadState(): Promise<void> {
    await undoRecord.loadValue();
    retainUndoButtons();
  }

  function getSetup(): Setup {
    return {
      settings: settings.store.getState(),
      colors: colors.store.getState(),
      buttons: buttons.store.getState().buttons,
    };
  }

  function prepareWrite(setup: Setup, nextUndoRecord: UndoRecord | null): PendingWrite {
    const writes = [
      undoRecord.prepareWrite(nextUndoRecord),
      colors.prepareWrite(setup.colors),
      buttons.prepareWrite(setup.buttons),
      settings.prepareWrite(setup.settings),
    ];
    return {
      statements: writes.flatMap((write) => write.statements),
      onCommit() {
        // Guarded one by one, so that a subscriber that throws leaves no later store out of date.
        writes.forEach((write) => void errors.runGuarded(write.onCommit));
        retainUndoButtons();
      },
    };
  }

  function replaceSetup(setup: Setup): Promise<boolean> {
    return storage.commitWrite(() => prepareWrite(setup, { previousSetup: getSetup(), replacedAtMs: Date.now() }));
  }

  function restorePreviousSetup(): Promise<boolean> {
    return storage.commitWrite(() => {
      const record = undoRecord.store.getState();
      return record && prepareWrite(record.previousSetup, null);
    });
  }

  return { undoStore: undoRecord.store, loadState, getSetup, replaceSetup, restorePreviousSetup };
}
