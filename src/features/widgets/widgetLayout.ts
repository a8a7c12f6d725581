import { difference, orderBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import type { Frame, Size } from '../buttons/gridLayout';

/** In dp: the strip below a widget that names it and by which it is dragged. */
export const WIDGET_LABEL_HEIGHT = 32;

/** In dp. Absorbs the rounding errors of fractional slot frames. */
const TOLERANCE = 0.01;

/** The frame in which each slot's tile is drawn, or null for an empty slot that a widget covers. */
export type TileFrames = readonly (Frame | null)[];

export interface WidgetPlacement {
  slotIndex: number;
  minSize: Size;
}

/** A rectangle that consists of whole slots. */
interface Area {
  frame: Frame;
  slotIndexes: number[];
}

function getBoundingFrame(first: Frame, second: Frame): Frame {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.left + first.width, second.left + second.width);
  const bottom = Math.max(first.top + first.height, second.top + second.height);
  return { left, top, width: right - left, height: bottom - top };
}

function isOverlapping(first: Frame, second: Frame): boolean {
  const { width, height } = getBoundingFrame(first, second);
  return width < first.width + second.width && height < first.height + second.height;
}

function containsFrame(outer: Frame, inner: Frame): boolean {
  const { width, height } = getBoundingFrame(outer, inner);
  return width <= outer.width + TOLERANCE && height <= outer.height + TOLERANCE;
}

/** Lists the areas that include `slotIndex`, beginning with those that extend only to the right and downwards. */
function listAreas(slotFrames: readonly Frame[], slotIndex: number): Area[] {
  const firstFrames = slotFrames.slice(0, slotIndex + 1).reverse();
  const lastFrames = slotFrames.slice(slotIndex);
  return firstFrames
    .flatMap((first) => lastFrames.map((last) => getBoundingFrame(first, last)))
    .filter((frame) => slotFrames.every((slot) => containsFrame(frame, slot) || !isOverlapping(frame, slot)))
    .map((frame) => ({
      frame,
      slotIndexes: slotFrames.flatMap((slot, index) => (containsFrame(frame, slot) ? [index] : [])),
    }))
    .filter((area) => area.slotIndexes.includes(slotIndex));
}

/** Returns how much of `minSize`'s width and height fit into `frame`, as a sum in whole dp. */
function getFittingLength(frame: Frame, minSize: Size): number {
  return Math.round(Math.min(frame.width, minSize.width) + Math.min(frame.height, minSize.height));
}

/**
 * Spreads each of `widgets`, in order, over the fewest empty slots that bring it closest to its `minSize`. One empty
 * slot always stays uncovered, so that the user can still assign a button.
 */
export function calculateTileFrames(
  slotFrames: readonly Frame[],
  assignedSlotIndexes: readonly number[],
  widgets: readonly WidgetPlacement[],
): TileFrames {
  const tileFrames: (Frame | null)[] = [...slotFrames];
  let emptySlotIndexes = difference(range(slotFrames.length), assignedSlotIndexes);

  for (const { slotIndex, minSize } of widgets) {
    const availableAreas = listAreas(slotFrames, slotIndex).filter(({ slotIndexes }) => {
      const coveredIndexes = difference(slotIndexes, [slotIndex]);
      const leavesEmptySlot = coveredIndexes.length < emptySlotIndexes.length;
      return leavesEmptySlot && coveredIndexes.every((index) => emptySlotIndexes.includes(index));
    });
    const [bestArea] = orderBy(
      availableAreas,
      [(area) => getFittingLength(area.frame, minSize), (area) => area.slotIndexes.length],
      ['desc', 'asc'],
    );
    if (bestArea) {
      for (const index of bestArea.slotIndexes) {
        tileFrames[index] = index === slotIndex ? bestArea.frame : null;
      }
      emptySlotIndexes = difference(emptySlotIndexes, bestArea.slotIndexes);
    }
  }
  return tileFrames;
}
