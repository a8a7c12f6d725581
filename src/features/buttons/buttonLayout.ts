import type { Settings } from '../settings/Settings';

import type { Button, SlotPosition } from './Button';

export function isSamePosition(left: SlotPosition, right: SlotPosition): boolean {
  return left.pageIndex === right.pageIndex && left.slotIndex === right.slotIndex;
}

/** A button beyond the current counts is hidden but stays stored. */
export function isVisiblePosition(
  position: SlotPosition,
  { pageCount, buttonsPerPage }: Pick<Settings, 'pageCount' | 'buttonsPerPage'>,
): boolean {
  return position.pageIndex < pageCount && position.slotIndex < buttonsPerPage;
}

export function findButton(buttons: readonly Button[], position: SlotPosition): Button | undefined {
  return buttons.find((button) => isSamePosition(button, position));
}

/** Returns `buttons` with `button` added, replacing the button at its position. */
export function putButton(buttons: readonly Button[], button: Button): Button[] {
  return [...buttons.filter((otherButton) => !isSamePosition(otherButton, button)), button];
}
