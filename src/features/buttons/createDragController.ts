import { createStore } from 'zustand/vanilla';

import { scheduleInterval } from '../../platform/scheduleInterval';
import type { CancelTimeout, Scheduler } from '../../platform/Scheduler';
import type { NavigationService } from '../navigation/createNavigationService';
import type { ReadonlyStore } from '../state/ReadonlyStore';

import type { Button } from './Button';
import { swapSlots } from './buttonArrangement';
import { findButtonById, isSamePosition } from './buttonLayout';
import type { ButtonService } from './createButtonService';

/** Long enough to drop on a tile at the edge without turning the page. */
const PAGE_TURN_INTERVAL_MS = 700;

/** -1 at the left edge, 1 at the right edge and 0 elsewhere. */
export type EdgeDirection = -1 | 0 | 1;

interface DragState {
  draggedButton: Button | null;
}

/** The discrete steps of dragging a button. The movement between them stays on the UI thread. */
export interface DragController {
  store: ReadonlyStore<DragState>;
  startDrag: (buttonId: string) => void;
  /** Turns one page in `direction` every `PAGE_TURN_INTERVAL_MS`, until the direction is 0 or the drag ends. */
  setEdgeDirection: (direction: EdgeDirection) => void;
  /** Swaps the dragged button with `slotIndex` of the current page. Null cancels and returns to its page. */
  endDrag: (slotIndex: number | null) => Promise<void>;
}

interface Dependencies {
  scheduler: Scheduler;
  buttons: ButtonService;
  navigation: NavigationService;
}

export function createDragController({ scheduler, buttons, navigation }: Dependencies): DragController {
  const store = createStore<DragState>(() => ({ draggedButton: null }));
  let cancelPageTurn: CancelTimeout | undefined;

  function startDrag(buttonId: string): void {
    store.setState({ draggedButton: findButtonById(buttons.store.getState().buttons, buttonId) ?? null });
  }

  function turnPage(direction: EdgeDirection): void {
    navigation.showPage(navigation.store.getState().pageIndex + direction);
  }

  function setEdgeDirection(direction: EdgeDirection): void {
    cancelPageTurn?.();
    if (direction !== 0) {
      cancelPageTurn = scheduleInterval(() => turnPage(direction), PAGE_TURN_INTERVAL_MS, scheduler);
    }
  }

  async function dropButton(button: Button, slotIndex: number | null): Promise<void> {
    if (slotIndex === null) {
      navigation.showPage(button.pageIndex);
      return;
    }
    const target = { pageIndex: navigation.store.getState().pageIndex, slotIndex };
    if (!isSamePosition(button, target)) {
      await buttons.updateButtons((storedButtons) => swapSlots(storedButtons, button, target));
    }
  }

  async function endDrag(slotIndex: number | null): Promise<void> {
    cancelPageTurn?.();
    const { draggedButton } = store.getState();
    if (draggedButton) {
      // Awaited, so that the button does not reappear in its old slot first.
      await dropButton(draggedButton, slotIndex);
      store.setState({ draggedButton: null });
    }
  }

  return { store, startDrag, setEdgeDirection, endDrag };
}
