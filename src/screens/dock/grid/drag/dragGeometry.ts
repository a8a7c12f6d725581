import type { EdgeDirection } from '../../../../features/buttons/createDragController';
import { GRID_GAP } from '../../../../features/buttons/gridLayout';
import type { TileFrames } from '../../../../features/widgets/widgetLayout';

/** In dp. */
const EDGE_ZONE_WIDTH = 32;

/** In dp. A drag that starts inside an edge zone must move this far outwards before it turns the page. */
const MIN_EDGE_TRANSLATION = 8;

/** In dp. `startX` and `startY` are the finger's position in the grid when the drag started. */
export interface DragPointer {
  startX: number;
  startY: number;
  translationX: number;
  translationY: number;
}

/** Returns the slot of the tile under the finger, or null outside the grid. A gap belongs to an adjacent tile. */
export function findDropSlotIndex(pointer: DragPointer, tileFrames: TileFrames): number | null {
  'worklet';
  const x = pointer.startX + pointer.translationX;
  const y = pointer.startY + pointer.translationY;
  const slotIndex = tileFrames.findIndex(
    (frame) =>
      frame !== null &&
      x >= frame.left - GRID_GAP &&
      x <= frame.left + frame.width + GRID_GAP &&
      y >= frame.top - GRID_GAP &&
      y <= frame.top + frame.height + GRID_GAP,
  );
  return slotIndex === -1 ? null : slotIndex;
}

export function getEdgeDirection({ startX, translationX }: DragPointer, pageWidth: number): EdgeDirection {
  'worklet';
  const x = startX + translationX;
  if (x < EDGE_ZONE_WIDTH && translationX <= -MIN_EDGE_TRANSLATION) {
    return -1;
  }
  return x > pageWidth - EDGE_ZONE_WIDTH && translationX >= MIN_EDGE_TRANSLATION ? 1 : 0;
}
