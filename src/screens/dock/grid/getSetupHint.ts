import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { range } from 'es-toolkit/math';

import type { Button, SlotPosition } from '../../../features/buttons/Button';
import { findButton } from '../../../features/buttons/buttonLayout';
import type { Size } from '../../../features/buttons/gridLayout';

/** Indexed by the count of assigned buttons. */
const HINTS = [
  msg`Tap to add a button`,
  msg`Hold a button to edit it`,
  msg`Hold a label to move its button`,
  msg`Swipe down for voice control`,
];

/** In dp: the space for the plus sign and two lines of a hint. */
const MIN_TILE_SIZE = { width: 140, height: 88 };

/** Returns the hint for the empty slot at `position`. Only the first empty slot has one, while few buttons exist. */
export function getSetupHint(
  buttons: readonly Button[],
  position: SlotPosition,
  { width, height }: Size,
): MessageDescriptor | undefined {
  const hint = HINTS[buttons.length];
  if (!hint || position.pageIndex > 0 || width < MIN_TILE_SIZE.width || height < MIN_TILE_SIZE.height) {
    return undefined;
  }
  const isFirstEmptySlot = range(position.slotIndex).every((slotIndex) =>
    findButton(buttons, { ...position, slotIndex }),
  );
  return isFirstEmptySlot ? hint : undefined;
}
