import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../state/ReadonlyStore';
import type { PendingWrite, StorageService } from '../storage/createStorageService';

import { createButton, type Button, type SlotPosition } from './Button';
import type { ButtonAction } from './ButtonAction';
import { putButton } from './buttonLayout';
import { buildButtonChangeStatements, parseButtonRow, SELECT_BUTTONS } from './buttonSql';

interface ButtonState {
  /** Every assigned button, hidden ones included, in no particular order. */
  buttons: readonly Button[];
}

/** Each write resolves to whether it was committed. */
export interface ButtonService {
  store: ReadonlyStore<ButtonState>;
  loadState: () => Promise<void>;
  /** Commits the result of `getNextButtons` in one transaction. An unchanged button must keep its identity. */
  updateButtons: (getNextButtons: (buttons: readonly Button[]) => readonly Button[]) => Promise<boolean>;
  assignButton: (position: SlotPosition, action: ButtonAction) => Promise<boolean>;
  /** Prepares replacing all buttons as part of a larger transaction. */
  prepareWrite: (buttons: readonly Button[]) => PendingWrite;
}

export function createButtonService({ storage }: { storage: StorageService }): ButtonService {
  const store = createStore<ButtonState>(() => ({ buttons: [] }));

  async function loadState(): Promise<void> {
    store.setState({ buttons: await storage.readRows(SELECT_BUTTONS, parseButtonRow) });
  }

  function prepareWrite(buttons: readonly Button[]): PendingWrite {
    return {
      statements: buildButtonChangeStatements(store.getState().buttons, buttons),
      onCommit: () => store.setState({ buttons }),
    };
  }

  function updateButtons(getNextButtons: (buttons: readonly Button[]) => readonly Button[]): Promise<boolean> {
    return storage.commitWrite(() => prepareWrite(getNextButtons(store.getState().buttons)));
  }

  function assignButton(position: SlotPosition, action: ButtonAction): Promise<boolean> {
    return updateButtons((buttons) => putButton(buttons, createButton(action, position)));
  }

  return { store, loadState, updateButtons, assignButton, prepareWrite };
}
