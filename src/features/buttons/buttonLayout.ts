import { range } from 'es-toolkit/math';

import type { Settings } from '../settings/Settings';

import type { Button, SlotPosition } from './Button';

export type SlotCounts = Pick<Settings, 'pageCount' | 'buttonsPerPage'>;

export function isSamePosition(first: SlotPosition, second: SlotPosition): boolean {
  return first.pageIndex === second.pageIndex && first.slotIndex === second.slotIndex;
}

/** A button beyond the current counts is hidden but stays stored. */
export function isVisiblePosition(position: SlotPosition, { pageCount, buttonsPerPage }: SlotCounts): boolean {
  return position.pageIndex < pageCount && position.slotIndex < buttonsPerPage;
}

export function findButton(buttons: readonly Button[], position: SlotPosition): Button | undefined {
  return buttons.find((button) => isSamePosition(button, position));
}

export function findButtonById(buttons: readonly Button[], buttonId: string): Button | undefined {
  return buttons.find((button) => button.id === buttonId);
}

/** Returns `buttons` with `button` added, replacing the button at its position. */
export function putButton(buttons: readonly Button[], button: Button): Button[] {
  return [...buttons.filter((otherButton) => !isSamePosition(otherButton, button)), button];
}

/** Returns `preferredPosition` if it is empty, or else the first empty slot of the same page, if there is one. */
export function findFreePosition(
  buttons: readonly Button[],
  preferredPosition: SlotPosition,
  { buttonsPerPage }: SlotCounts,
): SlotPosition | undefined {
  return [preferredPosition.slotIndex, ...range(buttonsPerPage)]
    .map((slotIndex) => ({ pageIndex: preferredPosition.pageIndex, slotIndex }))
    .find((position) => !findButton(buttons, position));
}
