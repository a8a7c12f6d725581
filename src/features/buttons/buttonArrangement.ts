import { range } from 'es-toolkit/math';

import type { Button, SlotPosition } from './Button';
import { isSamePosition, type SlotCounts } from './buttonLayout';

/** Indexes into the result of `listVisiblePositions`. */
export interface SlotMove {
  fromIndex: number;
  toIndex: number;
}

/** Moves the content of each of `sources` to the element of `targets` with the same index. */
function relocateButtons(buttons: readonly Button[], sources: SlotPosition[], targets: SlotPosition[]): Button[] {
  return buttons.map((button) => {
    const target = targets[sources.findIndex((source) => isSamePosition(source, button))];
    return target && !isSamePosition(target, button)
      ? { ...button, pageIndex: target.pageIndex, slotIndex: target.slotIndex, updatedAtMs: Date.now() }
      : button;
  });
}

/** Returns every visible slot, page by page. */
export function listVisiblePositions({ pageCount, buttonsPerPage }: SlotCounts): SlotPosition[] {
  return range(pageCount).flatMap((pageIndex) => range(buttonsPerPage).map((slotIndex) => ({ pageIndex, slotIndex })));
}

/** Either slot may be empty. */
export function swapSlots(buttons: readonly Button[], first: SlotPosition, second: SlotPosition): Button[] {
  return relocateButtons(buttons, [first, second], [second, first]);
}

/** Moves one visible slot and shifts those in between by one, across pages too. Hidden buttons keep their slots. */
export function moveSlot(buttons: readonly Button[], { fromIndex, toIndex }: SlotMove, counts: SlotCounts): Button[] {
  const sources = listVisiblePositions(counts);
  sources.splice(toIndex, 0, ...sources.splice(fromIndex, 1));
  return relocateButtons(buttons, sources, listVisiblePositions(counts));
}
