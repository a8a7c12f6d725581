import { without } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';

import type { NoticeService } from '../notices/createNoticeService';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import type { PendingWrite, StorageService } from '../storage/createStorageService';

import { createButton, type Button, type SlotPosition } from './Button';
import type { ButtonAction } from './ButtonAction';
import { putButton } from './buttonLayout';
import { buildButtonChangeStatements, parseButtonRow, SELECT_BUTTONS } from './buttonSql';
import { findPageOverWidgetLimit } from './widgetLimit';

interface ButtonState {
  /** Every assigned button, hidden ones included, in no particular order. */
  buttons: readonly Button[];
}

interface RetentionState {
  /** One list for each `retainButtons` call that is not yet released. */
  buttonLists: readonly (readonly Button[])[];
}

/** Has no effect when called again. */
export type ReleaseButtons = () => void;

/** Returns null to write nothing. An unchanged button must keep its identity. */
type ButtonUpdater = (buttons: readonly Button[]) => readonly Button[] | null;

/** Each write resolves to whether it was committed. */
export interface ButtonService {
  store: ReadonlyStore<ButtonState>;
  retentionStore: ReadonlyStore<RetentionState>;
  loadState: () => Promise<void>;
  /** If true, a resource that no known button refers to may belong to an unreadable one, and must not be deleted. */
  mayHaveUnreadableButtons: () => boolean;
  /** Commits the result of `getNextButtons` in one transaction. Refuses, with a notice, to exceed the widget limit. */
  updateButtons: (getNextButtons: ButtonUpdater) => Promise<boolean>;
  assignButton: (position: SlotPosition, action: ButtonAction) => Promise<boolean>;
  /** Prepares replacing all buttons as part of a larger transaction. Throws if `buttons` exceeds the widget limit. */
  prepareWrite: (buttons: readonly Button[]) => PendingWrite;
  /**
   * Keeps `startResourceCleanup` from deleting what `buttons` refer to, for a draft or an undo. Retain a button before
   * creating its resource. An undo that survives a restart retains its buttons again in its `loadState`.
   */
  retainButtons: (buttons: readonly Button[]) => ReleaseButtons;
  /** Retains `buttons` until `task` has settled. */
  runWithRetainedButtons: <Result>(buttons: readonly Button[], task: () => Promise<Result>) => Promise<Result>;
  /** Lists the stored and the retained buttons. The result changes with `store` and with `retentionStore`. */
  listReferencedButtons: () => Button[];
}

interface Dependencies {
  notices: NoticeService;
  storage: StorageService;
}

export function createButtonService({ notices, storage }: Dependencies): ButtonService {
  const store = createStore<ButtonState>(() => ({ buttons: [] }));
  const retentionStore = createStore<RetentionState>(() => ({ buttonLists: [] }));

  async function loadState(): Promise<void> {
    store.setState({ buttons: await storage.readRows(SELECT_BUTTONS, parseButtonRow) });
  }

  function prepareWrite(buttons: readonly Button[]): PendingWrite {
    const pageIndex = findPageOverWidgetLimit(buttons);
    if (pageIndex !== null) {
      throw new RangeError(`buttons exceeds the widget limit at pageIndex ${pageIndex}`);
    }
    return {
      statements: buildButtonChangeStatements(store.getState().buttons, buttons),
      onCommit: () => store.setState({ buttons }),
    };
  }

  function updateButtons(getNextButtons: ButtonUpdater): Promise<boolean> {
    return storage.commitWrite(() => {
      const nextButtons = getNextButtons(store.getState().buttons);
      if (nextButtons && findPageOverWidgetLimit(nextButtons) !== null) {
        notices.showNotice({ code: 'widgetLimitReached' });
        return null;
      }
      return nextButtons && prepareWrite(nextButtons);
    });
  }

  function assignButton(position: SlotPosition, action: ButtonAction): Promise<boolean> {
    return updateButtons((buttons) => putButton(buttons, createButton(action, position)));
  }

  function retainButtons(buttons: readonly Button[]): ReleaseButtons {
    // A copy, so that two calls with the same array are released separately.
    const buttonList = [...buttons];
    retentionStore.setState(({ buttonLists }) => ({ buttonLists: [...buttonLists, buttonList] }));
    return () => retentionStore.setState(({ buttonLists }) => ({ buttonLists: without(buttonLists, buttonList) }));
  }

  async function runWithRetainedButtons<Result>(
    buttons: readonly Button[],
    task: () => Promise<Result>,
  ): Promise<Result> {
    const releaseButtons = retainButtons(buttons);
    try {
      return await task();
    } finally {
      releaseButtons();
    }
  }

  function listReferencedButtons(): Button[] {
    return [...store.getState().buttons, ...retentionStore.getState().buttonLists.flat()];
  }

  return {
    store,
    retentionStore,
    loadState,
    mayHaveUnreadableButtons: storage.hasUnreadableData,
    updateButtons,
    assignButton,
    prepareWrite,
    retainButtons,
    runWithRetainedButtons,
    listReferencedButtons,
  };
}
