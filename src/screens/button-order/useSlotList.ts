import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import type { Button, SlotPosition } from '../../features/buttons/Button';
import { listVisiblePositions, moveSlot, type SlotMove } from '../../features/buttons/buttonArrangement';
import { findButton } from '../../features/buttons/buttonLayout';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/useSetting';

export interface Slot extends SlotPosition {
  /** Undefined for an empty slot. */
  button: Button | undefined;
}

interface SlotList {
  slots: Slot[];
  commitMove: (move: SlotMove) => void;
}

/** Lists the visible slots. A move shows at once, as a dropped row requires, and is reverted if its write fails. */
export function useSlotList(): SlotList {
  const { buttons } = useServices();
  const [pageCount] = useSetting('pageCount');
  const [buttonsPerPage] = useSetting('buttonsPerPage');
  const storedButtons = useStore(buttons.store, (state) => state.buttons);
  const [pendingButtons, setPendingButtons] = useState<Button[] | null>(null);

  const commitMove = useCallback(
    (move: SlotMove) => {
      function applyMove(currentButtons: readonly Button[]): Button[] {
        return moveSlot(currentButtons, move, { pageCount, buttonsPerPage });
      }
      setPendingButtons(applyMove(buttons.store.getState().buttons));
      void buttons.updateButtons(applyMove).then(() => setPendingButtons(null));
    },
    [buttons, pageCount, buttonsPerPage],
  );

  const slots = listVisiblePositions({ pageCount, buttonsPerPage }).map((position) => ({
    ...position,
    button: findButton(pendingButtons ?? storedButtons, position),
  }));

  return { slots, commitMove };
}
